import { formatTime, toIso, toMs } from '@trundle/shared/londonTime';
import { buildLine } from '@trundle/shared/orderLines';
import { placeOrder } from '../../support/customer';
import { query } from '../../support/database';
import { listCharges } from '../steps/checkout';
import { abortRequests, dropNextResponse } from '../steps/network';
import {
  getTicket,
  HOURS_IN_TWO_DAYS,
  setUpBoard,
  setUpVendorMode,
  tapTicketButton,
} from '../steps/trader';
import { advanceOrder, getMenuItem, listBoardOrders } from '../steps/traderApi';
import { expect, test } from '../support/journey';

const MINUTE_MS = 60_000;
const ADDRESS = { line1: '1 Sample Street', town: 'Manchester', postcode: 'M1 1AE' };

test('three taps take a collection order from placed to completed', async ({
  backend,
  openPhone,
}) => {
  const { phone, order, fetchOrder } = await setUpBoard({ backend, openPhone });
  await tapTicketButton(phone, order, 'Accept');
  await tapTicketButton(phone, order, 'Ready to collect');
  await tapTicketButton(phone, order, 'Completed');

  await expect(phone.text('No new orders')).toBeVisible();
  const { timeline } = await fetchOrder();
  expect(timeline.map(entry => entry.status)).toEqual(['placed', 'accepted', 'ready', 'completed']);
});

test('a delivery order goes out with its address on the ticket', async ({ backend, openPhone }) => {
  const { phone, order, ticket, fetchOrder } = await setUpBoard(
    { backend, openPhone },
    { fulfilment: 'delivery', address: ADDRESS },
    { vendor: { deliveryEnabled: true } },
  );
  await tapTicketButton(phone, order, 'Accept');
  await tapTicketButton(phone, order, 'Out for delivery');

  await expect.poll(fetchOrder).toMatchObject({ status: 'out_for_delivery' });
  await expect(ticket).toContainText('1 Sample Street, Manchester, M1 1AE');
});

test('a ticket says that an extra applies to each of a quantity', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  const taco = getMenuItem(trader, 'Taco');
  const guacamole = taco.groups[0]!.options[0]!;
  const order = await placeOrder(backend.client(), trader, {
    lines: [buildLine(taco, [guacamole.id], 2)],
  });
  await phone.tap(/^Live orders/);

  await expect(getTicket(phone, order)).toContainText(/2 × Taco.*Each with Guacamole/);
});

test('a new ticket counts down from ten minutes', async ({ backend, openPhone }) => {
  const { ticket } = await setUpBoard({ backend, openPhone });
  const countdown = ticket.getByText(/^[89]:\d\d to accept$/);
  const initialText = await countdown.innerText();

  await expect(countdown).not.toHaveText(initialText);
});

test('tickets are sorted by ready time', async ({ backend, openPhone }) => {
  const { trader, phone, order } = await setUpBoard({ backend, openPhone });
  const placeOrderAfter = (minutes: number) =>
    placeOrder(backend.client(), trader, {
      readyAt: toIso(toMs(order.readyAt) + minutes * MINUTE_MS),
    });
  const laterOrder = await placeOrderAfter(30);
  const earlierOrder = await placeOrderAfter(15);

  await expect(async () => {
    const earlierBox = await getTicket(phone, earlierOrder).boundingBox();
    const laterBox = await getTicket(phone, laterOrder).boundingBox();
    expect(earlierBox!.y).toBeLessThan(laterBox!.y);
  }).toPass();
});

test('an accepted order for another day waits in the Later lane', async ({
  backend,
  openPhone,
}) => {
  const { phone, order, ticket } = await setUpBoard(
    { backend, openPhone },
    {},
    { hours: HOURS_IN_TWO_DAYS },
  );
  await tapTicketButton(phone, order, 'Accept');
  await phone.role('tab', 'Later, 1').click();

  await expect(ticket).toBeVisible();
  await expect(ticket).not.toContainText('Ready to collect');
});

test('rejecting an order sends the reason and returns the money', async ({
  backend,
  openPhone,
}) => {
  const { phone, order, fetchOrder } = await setUpBoard({ backend, openPhone });
  await tapTicketButton(phone, order, 'Reject');
  await phone.role('radio', "We've sold out").click();
  await phone.tap('Reject and refund £7.00');

  await expect
    .poll(fetchOrder)
    .toMatchObject({ status: 'rejected', rejectReason: "We've sold out", money: 'returned' });
});

test('an order cannot be rejected without a reason', async ({ backend, openPhone }) => {
  const { phone, order, fetchOrder } = await setUpBoard({ backend, openPhone });
  await tapTicketButton(phone, order, 'Reject');
  await phone.tap('Reject and refund £7.00');

  await expect(phone.field('Reason')).toHaveAttribute('aria-invalid', 'true');
  expect(await fetchOrder()).toMatchObject({ status: 'placed' });
});

test('cancelling an accepted order sends the reason and refunds it', async ({
  backend,
  openPhone,
}) => {
  const { phone, order, fetchOrder } = await setUpBoard({ backend, openPhone });
  await tapTicketButton(phone, order, 'Accept');
  await expect.poll(fetchOrder).toMatchObject({ money: 'paid' });
  await tapTicketButton(phone, order, 'Cancel');
  await phone.fill({ Reason: 'The gas ran out' });
  await phone.tap('Cancel and refund £7.00');

  await expect
    .poll(fetchOrder)
    .toMatchObject({ status: 'cancelled', rejectReason: 'The gas ran out' });
  await expect.poll(() => listCharges(backend)).toEqual([]);
});

test('running late notifies the customer of the new time', async ({ backend, openPhone }) => {
  const { phone, guest, order, ticket } = await setUpBoard({ backend, openPhone });
  const guestPhone = await openPhone({ near: 'M1 1AE', as: guest });
  const expectedTime = formatTime(toMs(order.readyAt) + 10 * MINUTE_MS);
  await tapTicketButton(phone, order, 'Running late');
  await phone.tap(/^10 more minutes/);

  await expect(ticket).toContainText(`Ready ${expectedTime}`);
  await expect(guestPhone.notifications('is running late')).toContainText(expectedTime);
});

test('a cancelled order stays on the board until it is dismissed', async ({
  backend,
  openPhone,
}) => {
  const { phone, guest, order, ticket } = await setUpBoard({ backend, openPhone });
  await guest.call('POST /v1/orders/:id/cancel', { id: order.id });
  await expect(ticket).toContainText("Cancelled: don't make it");
  await phone.tab('Preparing');
  await expect(ticket).toBeVisible();

  await tapTicketButton(phone, order, 'Dismiss');
  await expect(ticket).toBeHidden();
});

test("an order cancelled on the trader's other phone stays on the board", async ({
  backend,
  openPhone,
}) => {
  const { trader, phone, order, ticket } = await setUpBoard({ backend, openPhone });
  await tapTicketButton(phone, order, 'Accept');
  await expect(phone.role('tab', 'Preparing, 1')).toBeVisible();
  await trader.client.call('POST /v1/trader/orders/:id/status', {
    id: order.id,
    body: { to: 'cancelled', reason: 'The gas ran out' },
  });

  await expect(ticket).toContainText("Cancelled: don't make it");
});

test('accepting after the deadline leaves the order cancelled', async ({ backend, openPhone }) => {
  const { phone, order, ticket } = await setUpBoard({ backend, openPhone });
  await phone.page.route('**/v1/trader/orders/*/status', async route => {
    await query(backend.databaseUrl, "UPDATE orders SET expires_at = now() - interval '1 minute'");
    await route.continue();
  });
  await tapTicketButton(phone, order, 'Accept');

  await expect(ticket).toContainText("Cancelled: don't make it");
  await expect(ticket).toContainText("It wasn't accepted within 10 minutes.");
});

test('a tap repeated after a lost response changes the status once', async ({
  backend,
  openPhone,
}) => {
  const { phone, order, ticket, fetchOrder } = await setUpBoard({ backend, openPhone });
  await expect(ticket).toBeVisible();
  await abortRequests(phone, '**/v1/trader/board');
  await dropNextResponse(phone, '**/v1/trader/orders/*/status');
  await tapTicketButton(phone, order, 'Accept');
  await expect(ticket.getByRole('alert')).toBeVisible();
  await tapTicketButton(phone, order, 'Accept');

  await expect(phone.role('tab', 'Preparing, 1')).toBeVisible();
  const { timeline } = await fetchOrder();
  expect(timeline.map(entry => entry.status)).toEqual(['placed', 'accepted']);
});

test('a ticket that has just moved under the finger ignores taps', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone, order } = await setUpBoard({ backend, openPhone });
  const nextOrder = await placeOrder(backend.client(), trader, {
    readyAt: toIso(toMs(order.readyAt) + 15 * MINUTE_MS),
  });
  const nextAcceptButton = phone.button(`Accept, ${nextOrder.publicRef}`);
  await expect(nextAcceptButton).toBeEnabled();
  await phone.page.clock.install();
  await phone.page.clock.pauseAt(Date.now() + MINUTE_MS);
  await tapTicketButton(phone, order, 'Accept');
  await expect(async () => {
    // Store notifications are batched by animation frame, which the paused clock also controls.
    await phone.page.clock.runFor(16);
    expect(await getTicket(phone, order).isVisible()).toBe(false);
  }).toPass();

  await nextAcceptButton.click({ force: true });
  await expect(nextAcceptButton).toBeDisabled();
  expect(await listBoardOrders(trader)).toMatchObject([
    { status: 'accepted' },
    { status: 'placed' },
  ]);
});

test("a tapped new-order notification opens the board at that order's lane", async ({
  backend,
  openPhone,
}) => {
  const { trader, phone, order } = await setUpBoard({ backend, openPhone });
  await advanceOrder(trader, order, 'accepted');
  await expect(phone.role('tab', 'Preparing, 1')).toBeVisible();
  await phone.tap('Rush controls');
  const newOrder = await placeOrder(backend.client(), trader);
  await phone.notifications(`New order ${newOrder.publicRef}`).getByRole('button').click();

  await expect(phone.button(`Accept, ${newOrder.publicRef}`)).toBeVisible();
});

test('an open trader reaches the board in one tap after launching the app', async ({
  backend,
  openPhone,
}) => {
  const { phone, ticket } = await setUpBoard({ backend, openPhone });
  await phone.restart();
  await phone.tap('Live orders (1)');

  await expect(ticket).toBeVisible();
});

test('the board is marked stale only while it cannot update', async ({ backend, openPhone }) => {
  const { phone, ticket } = await setUpBoard({ backend, openPhone });
  const staleBanner = phone.text(/orders as at \d\d:\d\d$/);
  await expect(ticket).toBeVisible();

  await phone.setOffline(true);
  await expect(staleBanner).toBeVisible();
  await expect(ticket).toBeVisible();
  await phone.setOffline(false);
  await expect(staleBanner).toBeHidden();
});

test('the screen stays awake only while the board is open', async ({ backend, openPhone }) => {
  const { phone } = await setUpBoard({ backend, openPhone });
  const body = phone.page.locator('body');

  await expect(body).toHaveAttribute('data-awake');
  await phone.tap('Back');
  await expect(body).not.toHaveAttribute('data-awake');
});

test("an open trader's phone listens for orders in the background", async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });

  await expect(phone.page.locator('body')).toHaveAttribute('data-listening', 'board');
});
