import { addTrader, getVendorCard, POSTCODE, searchPlace } from '../steps/discover';
import { expect, test } from '../support/journey';

test('2. Open vendor listing', async ({ backend, openPhone }) => {
  await addTrader(backend, { northKm: 2 });
  const phone = await openPhone();
  await searchPlace(phone, POSTCODE);

  const card = getVendorCard(phone);
  await expect(card.getByText('Open', { exact: true })).toBeVisible();
  await expect(card.getByText('2.0 km', { exact: true })).toBeVisible();
});
