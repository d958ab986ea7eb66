import { LIMITS } from '@trundle/shared/limits';
import type { Backend } from '../../support/backend';
import { placeOrder } from '../../support/customer';
import { query } from '../../support/database';
import { setUpTrader } from '../../support/trader';
import { signIn } from '../steps/account';
import { payWithCard, waitForTracking } from '../steps/checkout';
import { setUpCheckout, setUpTracking, type Fixtures } from '../steps/orderSetup';
import { waitForStoredText } from '../steps/storage';
import { advanceOrder, getOnlyOrder } from '../steps/traderApi';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/Phone';

const BACKDATE_LAST_STATUS = `UPDATE orders
  SET timeline = jsonb_set(timeline::jsonb, '{-1,at}', to_jsonb(now() - interval '25 hours'))`;

/** A guest orders and closes the app, then reopens it 25 hours after the order was completed. */
async function setUpReturningGuest(fixtures: Fixtures) {
  const { trader, phone } = await setUpCheckout(fixtures, { hours: [30, 240] });
  await payWithCard(phone);
  const reference = await waitForTracking(phone);
  await waitForStoredText(phone, reference);

  const appUrl = phone.page.url();
  await phone.page.goto('about:blank');
  await advanceOrder(trader, await getOnlyOrder(trader), 'accepted', 'ready', 'completed');
  await query(fixtures.backend.databaseUrl, BACKDATE_LAST_STATUS);
  await phone.page.goto(appUrl);
  return phone;
}

/** Returns a function that gives the number of taps made since this call. */
async function startTapCounter({ page }: Phone) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}

/** Places an order from another device, and returns it with the lookup code that `phone` requested. */
async function requestLookupCode(backend: Backend, phone: Phone) {
  const trader = await setUpTrader(await backend.client().signIn());
  const order = await placeOrder(backend.client(), trader);
  await phone.tab('Orders');
  await phone.tap('Find my order');
  await phone.fill({ 'Order reference': ` #${order.publicRef.toLowerCase()} ` });
  await phone.tap('Send me a code');
  return { order, code: await backend.inbox.codeFor(order.email) };
}

test('A returning customer reaches the Pay button for their usual in 2 taps', async ({
  backend,
  openPhone,
}) => {
  const phone = await setUpReturningGuest({ backend, openPhone });
  const getTapCount = await startTapCounter(phone);
  await phone.tap('Order again');
  await phone.tap(/^Checkout/);
  await expect(phone.button('Pay £8.50')).toBeInViewport();
  expect(await getTapCount()).toBe(2);

  // Paying shows that no field but the card was left to fill in.
  await payWithCard(phone);
  await waitForTracking(phone);
});

test("A guest's finished order is listed under Orders", async ({ backend, openPhone }) => {
  const { trader, phone, order } = await setUpTracking({ backend, openPhone });
  await advanceOrder(trader, order, 'accepted', 'ready', 'completed');
  await phone.restart();
  await phone.tab('Orders');
  await expect(phone.button(new RegExp(order.publicRef))).toContainText('Completed');
});

test("A guest's finished order is not listed after 24 hours", async ({ backend, openPhone }) => {
  const phone = await setUpReturningGuest({ backend, openPhone });
  await phone.tab('Orders');
  await expect(phone.text('No orders yet')).toBeVisible();
});

test("Signing in moves the device's orders to the account", async ({ backend, openPhone }) => {
  const { phone, order } = await setUpTracking({ backend, openPhone });
  await phone.tap('Back');
  await signIn(phone, backend, 'regular@example.com');

  const secondPhone = await openPhone({
    near: 'M1 1AE',
    as: await backend.client().signIn('regular@example.com'),
  });
  await secondPhone.tab('Orders');
  await expect(secondPhone.button(new RegExp(order.publicRef))).toContainText('Placed');
});

test("A new phone offers the usual from the account's history", async ({ backend, openPhone }) => {
  const trader = await setUpTrader(await backend.client().signIn());
  const order = await placeOrder(await backend.client().signIn('regular@example.com'), trader);
  await advanceOrder(trader, order, 'accepted', 'ready', 'completed');

  const phone = await openPhone({
    near: 'M1 1AE',
    as: await backend.client().signIn('regular@example.com'),
  });
  await expect(phone.text('Your usual').locator('..')).toContainText('from Taco Trike');
});

test('Scrolling the history loads its second page', async ({ backend, openPhone }) => {
  const trader = await setUpTrader(await backend.client().signIn());
  const customer = await backend.client().signIn();
  const references: string[] = [];
  while (references.length <= LIMITS.pageSize) {
    const { id, publicRef } = await placeOrder(customer, trader);
    await customer.call('POST /v1/orders/:id/cancel', { id });
    references.push(publicRef);
  }
  const phone = await openPhone({
    near: 'M1 1AE',
    as: await backend.client().signIn(customer.profile.email),
  });
  await phone.tab('Orders');

  await phone.text(references.at(-1)!).hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 5000);
    await expect(phone.text(references[0]!)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('Find my order opens an order by its reference and the e-mailed code', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ near: 'M1 1AE' });
  const { order, code } = await requestLookupCode(backend, phone);
  await phone.fill({ Code: code });
  expect(await waitForTracking(phone)).toBe(order.publicRef);
});

test('Find my order rejects an incorrect code', async ({ backend, openPhone }) => {
  const phone = await openPhone({ near: 'M1 1AE' });
  const { code } = await requestLookupCode(backend, phone);
  await phone.fill({ Code: code === '111111' ? '222222' : '111111' });
  await expect(phone.role('alert')).toContainText('code');
});
