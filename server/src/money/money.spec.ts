import { createHmac } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { payByCard, TEST_CARDS } from '../../../test/stand-ins/switch';
import { MINUTE, NO_MONEY, titlesTo, useOrdering } from '../../test/ordering';
import { Database } from '../database/database.service';
import { recordFinding, takeLease } from './money-lease';

const { server, openStall, unpaid, placed, settle, moneyOf, paymentOf, mailsTo } = useOrdering();

const PAID = { held: 0, taken: 700 };
const OUT_OF_GAS = { reason: 'Out of gas' };

async function accepted(faults = {}) {
  const stall = await openStall();
  const order = await placed(stall);
  server.switch.setFaults(faults);
  await stall.move(order.id, 'accepted');
  await settle();
  return { stall, order };
}

function sendWebhook(type: string, object: object, key = server.switch.webhookKey) {
  const body = JSON.stringify({ content: { type, object } }, null, 1);
  const signature = createHmac('sha512', key).update(body).digest('hex');
  return server
    .client()
    .request('POST', '/v1/payments/webhook', body, { 'x-webhook-signature-512': signature });
}

describe('a capture', () => {
  it('happens once when its reply is lost and its webhooks repeat', async () => {
    const { order } = await accepted({
      timeOut: 1,
      only: ['capture'],
      lingerMs: 0,
      repeatWebhook: 1,
    });
    expect(await moneyOf(order.id)).toEqual(PAID);
    expect((await order.read()).money).toBe('paid');
  });

  it('waits out a long outage of the switch', async () => {
    const { order } = await accepted({ fail: 1 });
    for (let looks = 0; looks < 4; looks++) await server.advance(10 * MINUTE);
    expect(await order.read()).toMatchObject({ status: 'accepted', money: 'held' });
    server.switch.setFaults({});
    await server.advance(10 * MINUTE);
    expect(await moneyOf(order.id)).toEqual(PAID);
  });

  it.each([
    ['is declined', { declineCapture: 1 }],
    ['keeps failing', { fail: 1, only: ['capture'] }],
  ])('that %s cancels the order and tells both sides', async (_, faults) => {
    const { stall, order } = await accepted(faults);
    for (let looks = 0; looks < 2; looks++) await server.advance(10 * MINUTE);
    expect(await moneyOf(order.id)).toEqual(NO_MONEY);
    expect(await stall.board()).toMatchObject([
      { status: 'cancelled', cancelCause: 'capture_failed', money: 'returned' },
    ]);
    expect(await titlesTo(order)).toContain('Order cancelled');
    expect(await titlesTo(stall)).toContain(`Order ${order.publicRef} cancelled`);
    expect((await mailsTo(order.email))[1].text).toContain("We couldn't take your payment.");
  });

  it('that is declined after the handover is reported to the vendor', async () => {
    const { stall, order } = await accepted({ processing: 1, declineCapture: 1 });
    await stall.move(order.id, 'ready');
    await stall.move(order.id, 'completed');
    server.switch.release();
    await settle();
    expect(await order.read()).toMatchObject({ status: 'completed', money: 'none' });
    expect((await titlesTo(stall)).slice(1)).toEqual([`Order ${order.publicRef} wasn't paid for`]);
  });
});

describe('money goes back', () => {
  it('as a refund that shows as returned only once it is', async () => {
    const { stall, order } = await accepted({ pendingRefund: 1 });
    expect((await stall.move(order.id, 'cancelled', OUT_OF_GAS)).money).toBe('returning');
    await settle();
    await server.advance(60 * MINUTE);
    expect((await order.read()).money).toBe('returning');
    server.switch.release();
    expect(await moneyOf(order.id)).toEqual(NO_MONEY);
    expect((await order.read()).money).toBe('returned');
    expect(paymentOf(order.id).refunds).toHaveLength(1);
  });

  it('after a refund has failed', async () => {
    const { stall, order } = await accepted({ declineRefund: 1 });
    await stall.move(order.id, 'cancelled', OUT_OF_GAS);
    expect(await moneyOf(order.id)).toEqual(PAID);
    server.switch.setFaults({});
    await server.advance(24 * 60 * MINUTE);
    expect(await moneyOf(order.id)).toEqual(NO_MONEY);
    expect(paymentOf(order.id).refunds.map(refund => refund.status)).toEqual([
      'failed',
      'succeeded',
    ]);
  });

  it('when a capture lands after the cancellation', async () => {
    const { stall, order } = await accepted({ processing: 1, dropWebhook: 1 });
    await stall.move(order.id, 'cancelled', OUT_OF_GAS);
    await settle();
    server.switch.release();
    await server.advance(MINUTE);
    expect(paymentOf(order.id)).toMatchObject({ captured: 700, refunds: [{ amount: 700 }] });
  });

  it('when the bank agrees after the order has expired', async () => {
    const order = await unpaid(await openStall());
    server.switch.setFaults({ processing: 1, dropWebhook: 1 });
    await payByCard(order.payment);
    await server.advance(11 * MINUTE);
    server.switch.release();
    await server.advance(MINUTE);
    expect(paymentOf(order.id)).toMatchObject({ authorised: true, status: 'cancelled' });
    expect(await order.confirm()).toEqual({ state: 'abandoned' });
  });

  it('when a switch that allows retries takes a second card for a declined order', async () => {
    const order = await unpaid(await openStall());
    await payByCard(order.payment, TEST_CARDS.declined);
    await settle();
    server.switch.setFaults({ dropWebhook: 1 });
    paymentOf(order.id).status = 'requires_payment_method';
    expect((await payByCard(order.payment)).status).toBe('requires_capture');
    await server.advance(15 * MINUTE);
    expect(await moneyOf(order.id)).toEqual(NO_MONEY);
  });

  it('from a processor that takes it at once instead of holding it', async () => {
    const order = await unpaid(await openStall());
    paymentOf(order.id).manualCapture = false;
    await payByCard(order.payment);
    expect(await order.confirm()).toMatchObject({ order: { status: 'placed', money: 'paid' } });
    await order.cancel();
    expect(await moneyOf(order.id)).toEqual(NO_MONEY);
  });
});

describe('a money job', () => {
  it('has an order to itself, and is taken over if it dies', async () => {
    const { order } = await accepted({ fail: 1 });
    const db = server.get(Database);
    let lease: any;
    await expect.poll(async () => (lease = await takeLease(db, order.id))).toBeDefined();
    expect(await takeLease(db, order.id)).toBeUndefined();
    server.switch.setFaults({});
    await server.advance(MINUTE);
    expect(await moneyOf(order.id)).toEqual(PAID);
    expect(await recordFinding(db, lease, { money: 'held', checkAt: null })).toBe(false);
    expect((await order.read()).money).toBe('paid');
  });

  it('notices a cancellation made while it waits for the switch', async () => {
    const stall = await openStall();
    const order = await placed(stall);
    server.switch.setFaults({ timeOut: 1, only: ['capture'], dropWebhook: 1 });
    await stall.move(order.id, 'accepted');
    await expect.poll(() => paymentOf(order.id).captured).toBe(700);
    await stall.move(order.id, 'cancelled', OUT_OF_GAS);
    server.switch.release();
    expect(await moneyOf(order.id)).toEqual(NO_MONEY);
  });
});

describe('a webhook', () => {
  it('needs the right signature', async () => {
    expect((await sendWebhook('payment_details', {}, 'another key' as any)).status).toBe(401);
    expect((await server.client().request('POST', '/v1/payments/webhook', {})).status).toBe(401);
    expect(
      (await sendWebhook('payment_details', { payment_id: 'pay_of_another_shop' })).status,
    ).toBe(204);
  });

  it('is not believed over the switch itself', async () => {
    const order = await unpaid(await openStall());
    await sendWebhook('payment_details', {
      payment_id: order.payment.paymentId,
      status: 'succeeded',
    });
    await settle();
    expect((await order.confirm()).state).toBe('unpaid');
  });

  it('brings news of a refund that the operator made at the switch', async () => {
    const { order } = await accepted();
    const payment = paymentOf(order.id);
    payment.refunds.push({ id: 'by-hand', amount: 700, status: 'succeeded' });
    await sendWebhook('refund_details', { payment_id: payment.id, status: 'succeeded' });
    await settle();
    expect((await order.read()).money).toBe('returned');
  });
});
