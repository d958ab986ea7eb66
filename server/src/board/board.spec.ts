import { toIso, toMs } from '@trundle/shared/londonTime';
import { describe, expect, it } from 'vitest';
import { MINUTE, NEARBY, NO_MONEY, pushesTo, titlesTo, useOrdering } from '../../test/ordering';

const { server, openStall, placed, settle, moneyOf, mailsTo } = useOrdering();

const WRONG_STATUS = { status: 409, code: 'wrong_status' };
const allergy: any = { allergens: ['lupin'], details: 'Also kiwi', consent: true };

const subjectsTo = async (address: string) => (await mailsTo(address)).map(mail => mail.subject);

describe('an order', () => {
  it.each([
    ['collection', 'ready', 'out_for_delivery', 700, 'Your order is ready to collect'],
    ['delivery', 'out_for_delivery', 'ready', 950, 'Your order is out for delivery'],
  ] as const)(
    'for %s goes to completed with one push a step, though every tap repeats',
    async (fulfilment, handover, wrong, taken, title) => {
      const stall = await openStall({ vendor: { deliveryEnabled: true } });
      const order = await placed(stall, { fulfilment, address: NEARBY });
      for (const to of ['accepted', handover, 'completed'] as const) {
        await expect(stall.move(order.id, wrong)).rejects.toMatchObject(WRONG_STATUS);
        const taps = await Promise.all([stall.move(order.id, to), stall.move(order.id, to)]);
        expect(taps.map(tap => tap.status)).toEqual([to, to]);
      }
      const { timeline } = await stall.move(order.id, 'accepted');
      expect(timeline.map(entry => entry.status)).toEqual([
        'placed',
        'accepted',
        handover,
        'completed',
      ]);
      expect(await moneyOf(order.id)).toEqual({ held: 0, taken });
      expect(await titlesTo(order)).toEqual([
        'Order placed',
        'Order accepted',
        title,
        'Order completed',
      ]);
      expect(await pushesTo(stall)).toMatchObject([
        { kind: 'new_order', target: { screen: 'board', orderId: order.id } },
      ]);
      expect(await stall.board()).toEqual([]);
    },
  );

  it.each(['rejected', 'cancelled'] as const)(
    'is %s only with a reason, which is e-mailed once with the refund',
    async to => {
      const stall = await openStall();
      const order = await placed(stall);
      if (to === 'cancelled') await stall.move(order.id, 'accepted');
      await settle();
      await expect(stall.move(order.id, to)).rejects.toMatchObject({
        fields: { reason: 'Give the customer a reason' },
      });
      await stall.move(order.id, to, { reason: 'Out of gas' });
      await server.advance(2 * MINUTE);
      expect(await moneyOf(order.id)).toEqual(NO_MONEY);
      expect(await order.read()).toMatchObject({
        status: to,
        money: 'returned',
        rejectReason: 'Out of gas',
      });
      expect((await mailsTo(order.email)).slice(1)).toMatchObject([
        { text: expect.stringMatching(/Out of gas\s+Your £7\.00 is being returned/) },
      ]);
    },
  );

  it('can be cancelled by its customer until it is accepted', async () => {
    const stall = await openStall();
    const [early, late] = [await placed(stall), await placed(stall)];
    await stall.move(late.id, 'accepted');
    await early.cancel();
    expect(await early.cancel()).toMatchObject({ status: 'cancelled', cancelCause: 'customer' });
    await expect(late.cancel()).rejects.toMatchObject(WRONG_STATUS);
    expect((await titlesTo(stall)).slice(2)).toEqual([`Order ${early.publicRef} cancelled`]);
  });

  it("is out of another trader's reach", async () => {
    const [stall, rival] = [await openStall(), await openStall()];
    const { id } = await placed(stall);
    await expect(rival.move(id, 'accepted')).rejects.toMatchObject({ status: 404 });
    const list = rival.client.call('GET /v1/trader/sessions/:id/orders', {
      id: stall.session.id,
      query: {},
    });
    await expect(list).rejects.toMatchObject({ status: 404 });
  });

  it('reaches both sides by e-mail when no phone takes the push', async () => {
    const stall = await openStall();
    const order = await placed(stall);
    await stall.move(order.id, 'accepted');
    await stall.move(order.id, 'ready');
    await settle();
    await server.advance(2 * MINUTE);
    expect((await subjectsTo(order.email)).slice(1)).toEqual(['Your order is ready to collect']);
    expect(await subjectsTo(stall.client.profile.email)).toContain(`New order ${order.publicRef}`);
  });
});

describe('after 10 minutes with no answer', () => {
  it('an order is cancelled, and stays on the board until it is dismissed', async () => {
    const stall = await openStall();
    const [order, answered] = [await placed(stall), await placed(stall)];
    const dismiss = (id: string) => stall.client.call('POST /v1/trader/orders/:id/dismiss', { id });
    await server.advance(9 * MINUTE);
    await stall.move(answered.id, 'accepted');
    await server.advance(2 * MINUTE);

    expect(await stall.board()).toMatchObject([
      { cancelCause: 'unanswered' },
      { status: 'accepted' },
    ]);
    await expect(stall.move(order.id, 'accepted')).rejects.toMatchObject(WRONG_STATUS);
    expect((await pushesTo(stall)).at(-1)!.body).toContain("Don't make it");
    await expect(dismiss(answered.id)).rejects.toMatchObject(WRONG_STATUS);
    await dismiss(order.id);
    await dismiss(order.id);
    expect(await stall.board()).toMatchObject([{ id: answered.id }]);
  });

  it('an accept loses even before the timer has run', async () => {
    const stall = await openStall();
    const order = await placed(stall);
    await server.sql('UPDATE orders SET expires_at = placed_at WHERE id = $1', [order.id]);
    await expect(stall.move(order.id, 'accepted')).rejects.toMatchObject(WRONG_STATUS);
    expect((await order.read()).status).toBe('cancelled');
  });

  it('the timer, a rejection and the customer together make one ending', async () => {
    const stall = await openStall();
    const orders = await Promise.all(Array.from({ length: 8 }, () => placed(stall)));
    await settle();
    const end = (order: (typeof orders)[0]) =>
      Promise.allSettled([
        stall.move(order.id, 'rejected', { reason: 'Too busy' }),
        order.cancel(),
      ]);
    const endings = orders.map(end);
    await Promise.race(endings);
    await Promise.all([server.advance(10 * MINUTE), ...endings]);
    for (const order of orders) {
      expect((await order.read()).timeline).toHaveLength(2);
      expect(await moneyOf(order.id)).toEqual(NO_MONEY);
      expect(await pushesTo(order)).toHaveLength(2);
      expect(await mailsTo(order.email)).toHaveLength(2);
    }
  });
});

describe('a declared allergy', () => {
  it('must be acknowledged to accept, and is in no push, e-mail or job', async () => {
    const stall = await openStall();
    await server.inbox.stop();
    const order = await placed(stall, { allergy, note: 'No kiwi please' });
    expect(order.allergy).toEqual({ allergens: ['lupin'], details: 'Also kiwi' });
    await expect(stall.move(order.id, 'accepted')).rejects.toThrow(/read the customer's allergy/);
    await stall.move(order.id, 'accepted', { allergySeen: true });
    expect((await order.read()).allergySeenAt).not.toBeNull();
    await settle();
    const jobs = await server.sql('SELECT data, output FROM pgboss.job');
    await server.inbox.start();
    await server.advance(2 * MINUTE);

    expect(jobs).not.toEqual([]);
    expect(await mailsTo(order.email)).toHaveLength(1);
    const sent = [jobs, server.inbox.mails, await pushesTo(order), await pushesTo(stall)];
    expect(JSON.stringify(sent)).not.toMatch(/kiwi|lupin/i);
  });

  it('holds back an order that was accepted automatically', async () => {
    const stall = await openStall({ vendor: { autoAcceptAdvance: true }, hours: [60, 180] });
    const { id, status } = await placed(stall, { allergy });
    expect(status).toBe('accepted');
    await expect(stall.move(id, 'ready')).rejects.toMatchObject(WRONG_STATUS);
    const see = () => stall.client.call('POST /v1/trader/orders/:id/allergy-seen', { id });
    const { allergySeenAt } = await see();
    await server.advance(MINUTE);
    await see();
    expect(await stall.move(id, 'ready')).toMatchObject({ status: 'ready', allergySeenAt });
  });

  it('that is empty is none', async () => {
    const order = await placed(await openStall(), {
      allergy: { allergens: [], details: ' ', consent: true },
    });
    expect(order.allergy).toBeNull();
  });
});

it.each([
  [true, 60, 'accepted', 700],
  [true, -60, 'cancelled', 0],
  [false, 60, 'cancelled', 0],
])(
  'with automatic acceptance %s, leaves an untouched order for a session in %i minutes %s',
  async (autoAcceptAdvance, from, status, taken) => {
    const order = await placed(
      await openStall({ vendor: { autoAcceptAdvance }, hours: [from, 180] }),
    );
    await server.advance(10 * MINUTE);
    expect(await moneyOf(order.id)).toEqual({ held: 0, taken });
    expect(await titlesTo(order)).toEqual(['Order placed', `Order ${status}`]);
  },
);

it('moves a late order down the board, tells the customer once and keeps its slot', async () => {
  const stall = await openStall();
  const order = await placed(stall);
  const later = (minutes: number) => toIso(toMs(order.slotAt) + minutes * MINUTE);
  const next = await placed(stall, { readyAt: later(15) });
  const delay = (minutes: number) =>
    stall.client.call('POST /v1/trader/orders/:id/delay', {
      id: order.id,
      body: { readyAt: later(minutes) },
    });
  await stall.move(order.id, 'accepted');
  for (const minutes of [20, 20, 10])
    expect(await delay(minutes)).toMatchObject({ readyAt: later(20), slotAt: order.slotAt });
  for (const minutes of [-5, 200])
    await expect(delay(minutes)).rejects.toMatchObject({ status: 422 });
  expect((await pushesTo(order)).slice(2)).toMatchObject([
    { kind: 'order_late', body: expect.stringContaining('12:50') },
  ]);
  expect(await stall.board()).toMatchObject([{ id: next.id }, { id: order.id }]);
});
