import { beforeEach, expect, it } from 'vitest';
import { balanceOf, payByCard, TEST_CARDS } from '../stand-ins/switch';
import type { ApiClient } from '../support/api-client';
import { orderRequest, placeOrder, startOrder } from '../support/customer';
import { listenForPushes } from '../support/push-listener';
import { contains, hoursFromNow, setUpTrader } from '../support/trader';
import { refusalOf, type Side } from './sides';

export function ordering(side: Side) {
  let stall: Awaited<ReturnType<typeof setUpTrader>>;
  let guest: ApiClient;
  const move = (id: string, body: any) =>
    stall.client.call('POST /v1/trader/orders/:id/status', { id, body });
  const read = (id: string) => guest.call('GET /v1/orders/:id', { id });

  beforeEach(async () => {
    stall = await setUpTrader(await side.client().signIn());
    guest = side.client();
  });

  it('takes an order from payment to the hatch, charging once', async () => {
    const body = orderRequest(stall);
    const { orderId: id, payment } = await startOrder(guest, body);
    expect((await startOrder(guest, body)).orderId).toBe(id);
    expect(await refusalOf(startOrder(guest, { ...body, note: 'Other' }))).toBe('409 key_reused');
    expect(await refusalOf(move(id, { to: 'accepted' }))).toBe('404 not_found');

    await payByCard(payment);
    expect(await guest.call('POST /v1/orders/:id/confirm', { id })).toMatchObject({
      state: 'placed',
      order: { status: 'placed', money: 'held', totalPence: 700, phone: '+447700900123' },
    });
    expect(await refusalOf(side.client().call('GET /v1/orders/:id', { id }))).toBe('404 not_found');
    expect(await refusalOf(move(id, { to: 'ready' }))).toBe('409 wrong_status');
    for (const to of ['accepted', 'accepted', 'ready', 'completed']) await move(id, { to });

    await expect.poll(async () => (await read(id)).money).toBe('paid');
    expect(balanceOf(side.switch.ledger.get(payment.paymentId)!)).toEqual({ held: 0, taken: 700 });
    const { orders } = await guest.call('GET /v1/orders');
    expect(orders[0].timeline.map(each => each.status)).toEqual([
      'placed',
      'accepted',
      'ready',
      'completed',
    ]);
    await guest.signIn();
    expect(await guest.call('GET /v1/order-history', { query: {} })).toMatchObject({
      orders: [{ id }],
      nextCursor: null,
    });
  });

  it.each([
    [TEST_CARDS.accepted, 'placed', 1],
    [TEST_CARDS.declined, 'declined', 0],
    [TEST_CARDS.threeDSecure, 'abandoned', 0],
  ])('settles an interrupted payment with card %s as %s', async (card, state, orders) => {
    const body = orderRequest(stall);
    await payByCard((await startOrder(guest, body)).payment, card);
    expect(
      await guest.call('POST /v1/checkouts/:id/settle', { id: body.idempotencyKey }),
    ).toMatchObject({ state });
    expect((await guest.call('GET /v1/orders')).orders).toHaveLength(orders);
  });

  it('refuses a changed price and a full slot, saying what differs', async () => {
    const [taco] = stall.items;
    await stall.client.call('PATCH /v1/trader/rush', { body: { ordersPerSlot: 1 } });
    const { readyAt } = await placeOrder(side.client(), stall);
    await stall.client.call('PUT /v1/trader/items/:id', {
      id: taco.id,
      body: { ...taco, pricePence: 750 },
    });
    await expect(placeOrder(guest, stall, { readyAt })).rejects.toMatchObject({
      status: 409,
      code: 'order_changed',
      changes: [
        { kind: 'price', lineIndex: 0, was: 700, now: 750 },
        { kind: 'slot_full', was: readyAt },
      ],
    });
  });

  it('makes the kitchen see an allergy, and lets the customer cancel after a correction', async () => {
    const [taco] = stall.items;
    const { id } = await placeOrder(guest, stall, {
      allergy: { allergens: ['sesame'], details: '', consent: true },
    });
    expect(await refusalOf(move(id, { to: 'accepted' }))).toBe('409 wrong_status');
    await stall.client.call('POST /v1/trader/orders/:id/allergy-seen', { id });
    await move(id, { to: 'accepted' });
    const cancel = () => guest.call('POST /v1/orders/:id/cancel', { id });
    expect(await refusalOf(cancel())).toBe('409 wrong_status');

    await stall.client.call('PUT /v1/trader/items/:id', {
      id: taco.id,
      body: { ...taco, allergens: contains('milk', 'sesame') },
    });
    expect(await cancel()).toMatchObject({
      cancelCause: 'customer',
      lines: [{ allergens: contains('milk') }],
      corrections: [{ added: contains('sesame') }],
    });
    await expect.poll(async () => (await read(id)).money).toBe('returned');
    expect((await stall.client.call('GET /v1/trader/board')).orders).toMatchObject([{ id }]);
    await stall.client.call('POST /v1/trader/orders/:id/dismiss', { id });
    expect((await stall.client.call('GET /v1/trader/board')).orders).toEqual([]);
  });

  it('tells the customer of a delay and of changed hours, until the device takes the messages', async () => {
    const { id, readyAt } = await placeOrder(guest, stall);
    await guest.call('PUT /v1/push/token', { body: { token: 'ab'.repeat(32) } });
    const stream = await listenForPushes(guest);
    await move(id, { to: 'accepted' });
    const later = new Date(Date.parse(readyAt) + 600_000).toISOString();
    await stall.client.call('POST /v1/trader/orders/:id/delay', { id, body: { readyAt: later } });
    const shorten = (confirmed: boolean) =>
      stall.client.call('PUT /v1/trader/sessions/:id', {
        id: stall.session.id,
        body: { ...hoursFromNow(-60, 180), confirmed },
      });
    expect(await refusalOf(shorten(false))).toBe('409 has_live_orders');
    await shorten(true);

    expect(await read(id)).toMatchObject({
      readyAt: later,
      slotAt: readyAt,
      sessionMovedAt: expect.any(String),
    });
    await expect
      .poll(() => stream.messages.map(each => each.kind))
      .toEqual(['order_status', 'order_status', 'order_late', 'session_moved']);
    stream.close();
    await guest.call('POST /v1/push/receipts', { body: { ids: [stream.messages[0].id] } });
    expect((await guest.call('GET /v1/push/messages')).messages).toEqual(stream.messages.slice(1));
  });

  it('finds a rejected order on another phone by its reference and a code', async () => {
    const { id, publicRef, email } = await placeOrder(side.client(), stall);
    expect(await refusalOf(move(id, { to: 'rejected' }))).toBe('422 invalid reason');
    await move(id, { to: 'rejected', reason: 'Out of gas' });

    await guest.call('POST /v1/order-lookup/code', {
      body: { publicRef: publicRef.toLowerCase() },
    });
    await guest.call('POST /v1/order-lookup', {
      body: { publicRef, code: await side.inbox.codeFor(email) },
    });
    expect(await read(id)).toMatchObject({ status: 'rejected', rejectReason: 'Out of gas' });
  });
}
