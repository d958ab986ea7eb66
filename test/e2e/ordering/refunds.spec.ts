import { query } from '../../support/database';
import { listCharges } from '../steps/checkout';
import { setUpTracking } from '../steps/orderSetup';
import { advanceOrder, moveSession } from '../steps/traderApi';
import { expect, test } from '../support/journey';

test('Cancelling a placed order releases the hold', async ({ backend, openPhone }) => {
  const { phone } = await setUpTracking({ backend, openPhone });
  await phone.tap('Cancel order');
  await phone.tap('Yes, cancel it');

  await expect(phone.text('You cancelled this order.')).toBeInViewport();
  await expect(phone.text('£7.00 returned')).toBeVisible();
  expect(listCharges(backend)).toEqual([]);
});

test('An accepted order has no Cancel button', async ({ backend, openPhone }) => {
  const { trader, phone, order } = await setUpTracking({ backend, openPhone });
  await expect(phone.button('Cancel order')).toBeVisible();
  await advanceOrder(trader, order, 'accepted');
  await expect(phone.button('Cancel order')).toBeHidden();
});

test('A cancellation confirmed after the order was accepted is refused', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone, order } = await setUpTracking({ backend, openPhone });
  await phone.tap('Cancel order');
  await advanceOrder(trader, order, 'accepted');
  await phone.tap('Yes, cancel it');

  await expect(phone.text(/too late to cancel/)).toBeVisible();
  await expect(phone.role('heading', 'Order accepted')).toBeVisible();
});

test('A moved session lets the customer cancel an accepted order', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone, order } = await setUpTracking({ backend, openPhone });
  await advanceOrder(trader, order, 'accepted');
  await moveSession(trader, 'Canal Yard');
  await expect(phone.role('alert')).toContainText("They'll be at Canal Yard");
  await phone.tap('Cancel for a full refund');
  await phone.tap('Yes, cancel it');

  await expect(phone.text('£7.00 returned')).toBeVisible();
});

test("A rejection shows the vendor's reason and the refund", async ({ backend, openPhone }) => {
  const { trader, phone, order } = await setUpTracking({ backend, openPhone });
  await trader.client.call('POST /v1/trader/orders/:id/status', {
    id: order.id,
    body: { to: 'rejected', reason: 'Out of gas' },
  });

  await expect(phone.role('status')).toContainText('They said: “Out of gas”');
  await expect(phone.text('£7.00 returned')).toBeInViewport();
});

test('A pending refund is shown as being returned until the bank confirms it', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone, order } = await setUpTracking({ backend, openPhone });
  await advanceOrder(trader, order, 'accepted');
  await expect(phone.text('£7.00 paid')).toBeVisible();
  backend.switch.setFaults({ pendingRefund: 1 });
  await trader.client.call('POST /v1/trader/orders/:id/status', {
    id: order.id,
    body: { to: 'cancelled', reason: 'Out of gas' },
  });
  await expect(phone.text('£7.00 being returned')).toBeVisible();

  backend.switch.setFaults({});
  backend.switch.release();
  await expect(phone.text('£7.00 returned')).toBeVisible();
});

test('An order that the vendor does not answer is cancelled and refunded', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpTracking({ backend, openPhone });
  await query(backend.databaseUrl, 'UPDATE orders SET expires_at = placed_at');

  await expect(phone.role('status')).toContainText("Taco Trike didn't answer within 10 minutes.");
  await expect(phone.text('£7.00 returned')).toBeVisible();
});
