import { LIMITS } from '@trundle/shared/limits';
import { formatTime } from '@trundle/shared/londonTime';
import { addMinutes } from 'date-fns/addMinutes';
import { chooseDelivery, payWithCard, waitForTracking } from '../steps/checkout';
import { abortRequests } from '../steps/network';
import { setUpCheckout, setUpTracking, type Fixtures } from '../steps/orderSetup';
import { waitForStoredText } from '../steps/storage';
import { advanceOrder, getOnlyOrder, moveSession } from '../steps/traderApi';
import { expect, test } from '../support/journey';

/** Reopens tracking with the push stream blocked and the page's clock under the test's control. */
async function setUpTrackingWithoutPush(fixtures: Fixtures) {
  const { trader, phone, order } = await setUpTracking(fixtures);
  await abortRequests(phone, '**/v1/push/**');
  await phone.page.clock.install();
  await phone.restart();
  await Promise.all([
    phone.page.waitForResponse(`**/v1/orders/${order.id}`),
    phone.tap(new RegExp(order.publicRef)),
  ]);
  return { trader, phone, order };
}

test('Tracking shows where to find the vendor and how to call them', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpTracking({ backend, openPhone });
  await expect(phone.text('Market Square, M1 1AE')).toBeVisible();
  await expect(phone.button(/^Call Taco Trike/)).toContainText('07700 900100');
});

test('The timeline shows the time of each status', async ({ backend, openPhone }) => {
  const { trader, phone, order } = await setUpTracking({ backend, openPhone });
  await advanceOrder(trader, order, 'accepted', 'ready', 'completed');

  const labels = ['Placed', 'Accepted', 'Ready to collect', 'Completed'];
  await expect(phone.role('listitem')).toHaveText(
    labels.map(label => new RegExp(`^${label}.*\\d\\d:\\d\\d$`)),
  );
});

test('A delivery shows when it left the vendor', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckout(
    { backend, openPhone },
    { vendor: { deliveryEnabled: true } },
  );
  await chooseDelivery(phone, 'M1 1AE');
  await payWithCard(phone);
  await waitForTracking(phone);
  await advanceOrder(trader, await getOnlyOrder(trader), 'accepted', 'out_for_delivery');

  await expect(phone.role('heading', 'On its way')).toBeVisible();
  await expect(phone.text(/^Left the vendor at \d\d:\d\d$/)).toBeVisible();
});

test('The payment is shown as held until the order is accepted, then as paid', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone, order } = await setUpTracking({ backend, openPhone });
  await expect(phone.text('£7.00 held')).toBeVisible();
  await advanceOrder(trader, order, 'accepted');
  await expect(phone.text('£7.00 paid')).toBeVisible();
});

test('A delay shows the new time beside the original', async ({ backend, openPhone }) => {
  const { trader, phone, order } = await setUpTracking({ backend, openPhone });
  await advanceOrder(trader, order, 'accepted');
  const readyAt = addMinutes(order.readyAt, 10).toISOString();
  await trader.client.call('POST /v1/trader/orders/:id/delay', { id: order.id, body: { readyAt } });

  await expect(phone.role('alert')).toContainText(
    `ready at ${formatTime(readyAt)}, not ${formatTime(order.slotAt)}`,
  );
});

test('A moved session is marked in the list of orders', async ({ backend, openPhone }) => {
  const { trader, phone, order } = await setUpTracking({ backend, openPhone });
  await phone.tap('Back');
  await phone.tab('Orders');
  await moveSession(trader, 'Canal Yard');
  await expect(phone.button(new RegExp(order.publicRef))).toContainText('New pitch or hours');
});

test('The app listens in the background only while an order is live', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone, order } = await setUpTracking({ backend, openPhone });
  await expect(phone.page.locator('body')).toHaveAttribute('data-listening', 'order');
  await advanceOrder(trader, order, 'accepted', 'ready', 'completed');
  await expect(phone.page.locator('body')).toHaveAttribute('data-listening', '');
});

test('Tracking updates by polling when no push arrives', async ({ backend, openPhone }) => {
  const { trader, phone, order } = await setUpTrackingWithoutPush({ backend, openPhone });
  await advanceOrder(trader, order, 'accepted');
  await phone.page.clock.runFor(LIMITS.orderPollMs);
  await expect(phone.role('heading', 'Order accepted')).toBeVisible();
});

test('Polling stops when tracking is closed', async ({ backend, openPhone }) => {
  const { phone, order } = await setUpTrackingWithoutPush({ backend, openPhone });
  await phone.tap('Back');
  await expect(phone.role('heading', 'Discover')).toBeVisible();
  const requestUrls: string[] = [];
  phone.page.on('request', request => requestUrls.push(request.url()));
  await phone.page.clock.runFor(3 * LIMITS.orderPollMs);
  await phone.tab('Account');

  expect(requestUrls).not.toContain(`${backend.url}/v1/orders/${order.id}`);
});

test('The reference is available offline after a restart', async ({ backend, openPhone }) => {
  const { phone, order } = await setUpTracking({ backend, openPhone });
  await waitForStoredText(phone, order.id);
  await abortRequests(phone, `${backend.url}/**`);
  await phone.restart();
  await phone.tab('Orders');
  await phone.tap(new RegExp(order.publicRef));

  expect(await waitForTracking(phone)).toBe(order.publicRef);
  await expect(phone.text('Offline')).toBeVisible();
});

test('The first order requests notification permission', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckout(
    { backend, openPhone },
    {},
    { device: 'notifications=undetermined' },
  );
  await payWithCard(phone);
  await waitForTracking(phone);
  await advanceOrder(trader, await getOnlyOrder(trader), 'accepted');

  await expect(phone.notifications('Order accepted')).toHaveCount(1);
  await expect(phone.text('Notifications are off')).toBeHidden();
});

test('Tracking updates when notification permission is denied', async ({ backend, openPhone }) => {
  const { trader, phone, order } = await setUpTracking(
    { backend, openPhone },
    { device: 'notifications=denied' },
  );
  await expect(phone.text('Notifications are off')).toBeVisible();
  await advanceOrder(trader, order, 'accepted', 'ready');
  await expect(phone.role('heading', 'Your order is ready')).toBeVisible();
});
