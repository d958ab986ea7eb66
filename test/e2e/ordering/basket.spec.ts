import { setUpTrader } from '../../support/trader';
import {
  addDish,
  getBasketLine,
  getOptionRow,
  openDish,
  openVendor,
  viewBasket,
} from '../steps/menu';
import { setUpMenu } from '../steps/menuSetup';
import { expect, test } from '../support/journey';
import { waitForStoredText } from '../steps/storage';

test('A new basket says that it is empty', async ({ openPhone }) => {
  const phone = await openPhone({ near: 'M1 1AE' });
  await phone.tab('Basket');
  await expect(phone.role('heading', 'Your basket is empty')).toBeVisible();
});

test("The subtotal multiplies a line's options by its quantity", async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Taco', { options: ['Guacamole'] });
  await viewBasket(phone);
  await phone.tap('Increase Taco with Guacamole');
  await expect(phone.text('Subtotal £17.00')).toBeVisible();
});

test('The basket bar shows the count, the subtotal and the delivery fee', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpMenu({ backend, openPhone }, { vendor: { deliveryEnabled: true } });
  await addDish(phone, 'Burrito', { qty: 2 });
  await expect(phone.button('View basket, 2 items, £17.00, + £2.50 if delivered')).toBeVisible();
});

test('The Basket tab shows the item count', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Burrito', { qty: 3 });
  await phone.tap('Back');
  await expect(phone.role('tab', /^Basket/)).toContainText('3');
});

test('The basket survives a restart', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Taco', { options: ['Guacamole'], qty: 2 });
  await waitForStoredText(phone, 'Guacamole');

  await phone.restart();
  await phone.tab('Basket');
  await expect(getBasketLine(phone, 'Taco with Guacamole')).toContainText('2 × Taco');
});

test('Only lines with the same options merge', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Taco', { options: ['Guacamole', 'Satay'] });
  await addDish(phone, 'Taco');
  await addDish(phone, 'Taco', { options: ['Satay', 'Guacamole'] });
  await viewBasket(phone);
  await expect(phone.text(/^\d+ × /)).toHaveText(['2 × Taco', '1 × Taco']);
});

test("Editing a line's options replaces that line", async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Taco', { options: ['Satay'] });
  await viewBasket(phone);

  await phone.tap('Edit Taco with Satay');
  await getOptionRow(phone, 'Satay').click();
  await getOptionRow(phone, 'Guacamole').click();
  await phone.tap('Update £8.50');
  await expect(getBasketLine(phone, 'Taco with Guacamole')).toBeVisible();
  await expect(getBasketLine(phone, 'Taco with Satay')).toBeHidden();
});

test('Undo restores a removed line at its index', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Taco', { qty: 2 });
  await addDish(phone, 'Burrito');
  await viewBasket(phone);

  await phone.tap('Remove Taco');
  await expect(phone.text(/^\d+ × /)).toHaveText(['1 × Burrito']);
  await phone.tap('Undo');
  await expect(phone.text(/^\d+ × /)).toHaveText(['2 × Taco', '1 × Burrito']);
});

test('Undo restores the only line of a basket', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Burrito');
  await viewBasket(phone);
  await phone.tap('Remove Burrito');
  await phone.tap('Undo');
  await expect(getBasketLine(phone, 'Burrito')).toBeVisible();
});

test('Below the minimum, Checkout is disabled and the shortfall is shown', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpMenu({ backend, openPhone }, { vendor: { minOrderPence: 1000 } });
  await addDish(phone, 'Burrito');
  await viewBasket(phone);
  await expect(phone.text('Add £1.50 more to reach the £10.00 minimum')).toBeVisible();
  await expect(phone.button('Checkout')).toBeDisabled();
});

test('A subtotal equal to the minimum enables Checkout', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone }, { vendor: { minOrderPence: 850 } });
  await addDish(phone, 'Burrito');
  await viewBasket(phone);
  await expect(phone.button('Checkout')).toBeEnabled();
});

test('Offline, Checkout is disabled with the reason beside it', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Burrito');
  await viewBasket(phone);
  await phone.setOffline(true);
  await expect(phone.text('You need a connection to order')).toBeVisible();
  await expect(phone.button('Checkout')).toBeDisabled();
});

test('Declining a new basket keeps the old one', async ({ backend, openPhone }) => {
  await setUpTrader(await backend.client().signIn(), {
    vendor: { name: 'Chip Van' },
    items: [{ name: 'Chips' }],
  });
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Burrito');
  await phone.tap('Back');

  await openVendor(phone, 'Chip Van');
  await openDish(phone, 'Chips');
  await phone.tap('Add £3.00');
  await phone.tap('Keep my basket');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tab('Basket');
  await expect(phone.text(/^\d+ × /)).toHaveText(['1 × Burrito']);
});
