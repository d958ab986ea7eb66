import { setUpTrader } from '../../support/trader';
import { completeCheckout } from '../steps/checkout';
import { openDish, openVendor, viewBasket } from '../steps/menu';
import { expect, test } from '../support/journey';

test('11. Allergens on the order', async ({ backend, openPhone }) => {
  await setUpTrader(await backend.client().signIn());
  const phone = await openPhone({ near: 'M1 1AE' });
  await openVendor(phone);
  const sheet = await openDish(phone, 'Burrito');
  for (const tag of ['Milk', 'Gluten'])
    await expect(sheet.getByText(tag, { exact: true }).first()).toBeVisible();

  await phone.tap('Add £8.50');
  await viewBasket(phone);
  await completeCheckout(phone);
  for (const tag of ['Milk', 'Gluten']) await expect(phone.text(tag)).toBeVisible();
});
