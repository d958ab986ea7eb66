import { setUpTrader } from '../../support/trader';
import { addDish, openDish, openVendor, viewBasket } from '../steps/menu';
import { setUpMenu } from '../steps/menuSetup';
import { expect, test } from '../support/journey';

test('5. Single-vendor basket', async ({ backend, openPhone }) => {
  await setUpTrader(await backend.client().signIn(), {
    vendor: { name: 'Chip Van' },
    items: [{ name: 'Chips' }],
  });
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Burrito', { qty: 2 });
  await phone.tap('Back');

  await openVendor(phone, 'Chip Van');
  await openDish(phone, 'Chips');
  await phone.tap('Add £3.00');
  await expect(phone.role('heading', 'Start a new basket?')).toBeVisible();
  await phone.tap('Start a new basket');

  await viewBasket(phone);
  await expect(phone.text(/^\d+ × /)).toHaveText(['1 × Chips']);
});
