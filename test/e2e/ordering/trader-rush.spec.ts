import { orderRequest, placeOrder } from '../../support/customer';
import { NONE } from '../../support/trader';
import { getVendorCard } from '../steps/discover';
import { abortRequests } from '../steps/network';
import type { Fixtures } from '../steps/orderSetup';
import { fetchPublicItem, saveForm, setUpVendorMode, tapTicketButton } from '../steps/trader';
import { getMenuItem } from '../steps/traderApi';
import { expect, test } from '../support/journey';

const EXTRAS = {
  name: 'Extras',
  minChoices: 0,
  maxChoices: 1,
  options: [{ name: 'Guacamole', pricePence: 150, allergens: NONE }],
};

async function setUpRushControls(
  fixtures: Fixtures,
  traderOptions?: Parameters<typeof setUpVendorMode>[1],
) {
  const { trader, phone } = await setUpVendorMode(fixtures, traderOptions);
  await phone.tap(/^Rush controls/);
  return { trader, phone };
}

test('a slot at its order limit refuses the next order', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpRushControls({ backend, openPhone });
  await phone.tap(/^Orders per slot/);
  await phone.fill({ 'Orders every 15 minutes': '1' });
  await saveForm(phone);

  const { readyAt } = await placeOrder(backend.client(), trader);
  const nextOrder = backend
    .client()
    .call('POST /v1/orders', { body: orderRequest(trader, { readyAt }) });
  await expect(nextOrder).rejects.toMatchObject({ changes: [{ kind: 'slot_full' }] });
});

test('a pause is shown to customers', async ({ backend, openPhone }) => {
  const { phone } = await setUpRushControls({ backend, openPhone });
  await phone.tap('Pause for 20 minutes');
  await expect(phone.text(/^New orders are paused until/)).toBeVisible();

  const guestPhone = await openPhone({ near: 'M1 1AE' });
  await expect(getVendorCard(guestPhone)).toContainText('orders paused');
});

test('resuming ends a pause early', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpRushControls({ backend, openPhone });
  await phone.tap('Pause for 45 minutes');
  await phone.tap('Resume now');
  await expect(phone.text(/^New orders are paused/)).toBeHidden();

  expect(await placeOrder(backend.client(), trader)).toMatchObject({ status: 'placed' });
});

test('one tap marks a dish sold out', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpRushControls({ backend, openPhone });
  await phone.role('switch', 'Burrito sold out').click();

  await expect.poll(() => fetchPublicItem(trader, 'Burrito')).toMatchObject({ soldOut: true });
});

test('a sold-out option can be applied to every dish that has it', async ({
  backend,
  openPhone,
}) => {
  const items = [
    { name: 'Taco', groups: [EXTRAS] },
    { name: 'Burrito', groups: [EXTRAS] },
  ];
  const { trader, phone } = await setUpRushControls({ backend, openPhone }, { items });
  await phone.role('switch', 'Guacamole sold out').first().click();
  await phone.tap('All sold out');

  const expectedItem = { groups: [{ options: [{ soldOut: true }] }] };
  await expect.poll(() => fetchPublicItem(trader, 'Taco')).toMatchObject(expectedItem);
  await expect.poll(() => fetchPublicItem(trader, 'Burrito')).toMatchObject(expectedItem);
});

test('a sold-out switch is reverted with a message when its request fails', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpRushControls({ backend, openPhone });
  const soldOutSwitch = phone.role('switch', 'Burrito sold out');
  await abortRequests(phone, '**/stock');
  await soldOutSwitch.click();

  await expect(phone.text(/^Burrito is still on sale/)).toBeVisible();
  await expect(soldOutSwitch).not.toBeChecked();
});

test('a dish sells out when its last counted portion is ordered', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpRushControls({ backend, openPhone });
  await phone.tap('Taco: Count portions');
  await phone.fill({ 'Portions left': '1' });
  await saveForm(phone);
  await expect(phone.button('Taco: 1 left')).toBeVisible();
  await phone.tap('Back');
  await placeOrder(backend.client(), trader);
  await phone.tap(/^Rush controls/);

  await expect(phone.role('switch', 'Taco sold out')).toBeChecked();
});

test('rejecting an order releases its portion', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  const { id } = getMenuItem(trader, 'Taco');
  await trader.client.call('PATCH /v1/trader/items/:id/stock', { id, body: { portionsLeft: 1 } });
  const order = await placeOrder(backend.client(), trader);
  await phone.tap(/^Live orders/);
  await tapTicketButton(phone, order, 'Reject');
  await phone.role('radio', "We're too busy").click();
  await saveForm(phone, 'Reject and refund £7.00');
  await phone.tap('Rush controls');

  await expect(phone.button('Taco: 1 left')).toBeVisible();
});
