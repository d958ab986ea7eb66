import { addTrader, getVendorCards, POSTCODE, toggleFilter } from '../steps/discover';
import { expect, test } from '../support/journey';

test('3. Delivers filter', async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'Pizza Pedaller', deliveryEnabled: true });
  await addTrader(backend, { name: 'Taco Trike', deliveryEnabled: false });
  const phone = await openPhone({ near: POSTCODE });
  await expect(getVendorCards(phone)).toHaveCount(2);

  await toggleFilter(phone, 'Delivers');
  await expect(getVendorCards(phone)).toHaveText([/^Pizza Pedaller/]);
});
