import { optionsOf } from '@trundle/shared/menuRules';
import { buildLine } from '@trundle/shared/orderLines';
import { placeOrder } from '../../support/customer';
import { contains, setUpTrader } from '../../support/trader';
import { getBasketChanges, getBasketLine } from '../steps/menu';
import { updateStock } from '../steps/menuSetup';
import { advanceOrder, getMenuItem, updateMenuItem } from '../steps/traderApi';
import { expect, test } from '../support/journey';
import type { Fixtures } from '../steps/orderSetup';

/** A customer on the Orders tab, with a completed order of two Tacos with Guacamole and a Burrito. */
async function setUpPastOrder({ backend, openPhone }: Fixtures) {
  const trader = await setUpTrader(await backend.client().signIn());
  const customer = await backend.client().signIn();
  const taco = getMenuItem(trader, 'Taco');
  const guacamole = optionsOf(taco)[0]!;
  const lines = [
    buildLine(taco, [guacamole.id], 2),
    buildLine(getMenuItem(trader, 'Burrito'), [], 1),
  ];
  const order = await placeOrder(customer, trader, { lines });
  await advanceOrder(trader, order, 'accepted', 'ready', 'completed');

  const phone = await openPhone({ near: 'M1 1AE', as: customer, device: 'notifications=denied' });
  await phone.tab('Orders');
  return { trader, phone };
}

test('Order again rebuilds the lines with their options and quantities', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpPastOrder({ backend, openPhone });
  await phone.tap(/^Order again/);
  await expect(getBasketLine(phone, 'Taco with Guacamole')).toContainText('2 × Taco');
  await expect(getBasketLine(phone, 'Burrito')).toContainText('1 × Burrito');
});

test('Order again shows the old price beside the new', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpPastOrder({ backend, openPhone });
  await updateMenuItem(trader, 'Burrito', { pricePence: 900 });
  await phone.tap(/^Order again/);
  await expect(getBasketChanges(phone)).toContainText(/Was\s*£8\.50\s*Now\s*£9\.00/);
});

test('Order again names an allergen added since the past order', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpPastOrder({ backend, openPhone });
  await updateMenuItem(trader, 'Taco', { allergens: contains('milk', 'peanuts') });
  await phone.tap(/^Order again/);
  await expect(getBasketChanges(phone)).toContainText('It now contains Peanuts');
});

test('Order again reports a dish that has left the menu', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpPastOrder({ backend, openPhone });
  await trader.client.call('DELETE /v1/trader/items/:id', {
    id: getMenuItem(trader, 'Burrito').id,
  });
  await phone.tap(/^Order again/);
  await expect(getBasketChanges(phone)).toContainText(/Burrito\s*No longer on the menu/);
});

test('Order again says so when nothing from the order is on sale', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpPastOrder({ backend, openPhone });
  await updateStock(trader, 'Taco', { soldOut: true });
  await updateStock(trader, 'Burrito', { soldOut: true });
  await phone.tap(/^Order again/);
  await expect(phone.text('Nothing from that order is on sale today')).toBeVisible();
});
