import { LIMITS } from '@trundle/shared/limits';
import { describe, expect, it } from 'vitest';
import type { ApiClient } from '../../../test/support/api-client';
import {
  FAR_AWAY,
  MINUTE,
  NEARBY,
  NO_MONEY,
  pushesTo,
  titlesTo,
  useOrdering,
  type Stall,
} from '../../test/ordering';

const { server, openStall, unpaid, placed, settle, moneyOf, mailsTo } = useOrdering();

const NOT_FOUND = { status: 404 };

const currentIds = async (client: ApiClient) =>
  (await client.call('GET /v1/orders')).orders.map(order => order.id);

async function findOrder(
  client: ApiClient,
  { publicRef, email }: { publicRef: string; email: string },
) {
  await client.call('POST /v1/order-lookup/code', {
    body: { publicRef: ` #${publicRef.toLowerCase()}` },
  });
  return client.call('POST /v1/order-lookup', {
    body: { publicRef, code: await server.inbox.codeFor(email) },
  });
}

describe("a guest's order", () => {
  it("is out of everyone else's reach", async () => {
    const { id } = await placed(await openStall());
    const routes = [
      'GET /v1/orders/:id',
      'POST /v1/orders/:id/cancel',
      'POST /v1/orders/:id/confirm',
    ] as const;
    for (const stranger of [server.client(), await server.signedIn()])
      for (const route of routes)
        await expect(stranger.call(route, { id })).rejects.toMatchObject(NOT_FOUND);
  });

  it('stays in their list for 24 hours after it ends', async () => {
    const stall = await openStall();
    const order = await placed(stall);
    await order.cancel();
    await server.advance(23 * 60 * MINUTE);
    await stall.client.call('POST /v1/trader/orders/:id/dismiss', { id: order.id });
    expect(await currentIds(order.client)).toEqual([order.id]);
    await server.advance(61 * MINUTE);
    expect(await currentIds(order.client)).toEqual([]);
  });

  it('moves to their account, and leaves the phone when they sign out', async () => {
    const stall = await openStall();
    const order = await placed(stall);
    const { email } = (await order.client.signIn()).profile;
    await order.client.signOut();
    await expect(order.read()).rejects.toMatchObject(NOT_FOUND);
    await order.client.signIn();
    const client = await server.signedIn(email);
    await stall.move(order.id, 'accepted');

    expect([await currentIds(order.client), await pushesTo(order)]).toEqual([[], []]);
    expect(await currentIds(client)).toEqual([order.id]);
    expect(await titlesTo({ client })).toEqual(['Order accepted']);
  });
});

it("pages a customer's history and a session's orders, and adds up the takings", async () => {
  const [stall, client] = [await openStall(), await server.signedIn()];
  const ids: string[] = [];
  for (let n = 0; n < LIMITS.pageSize + 3; n++) {
    const order = await placed(stall, {}, client);
    ids.unshift(order.id);
    const steps = [['accepted'], ['accepted', 'ready', 'completed']][n] ?? ['cancelled'];
    for (const to of steps) await stall.move(order.id, to as any, { reason: 'Out of gas' });
  }
  async function everyPage(
    route: 'GET /v1/order-history' | 'GET /v1/trader/sessions/:id/orders',
    reader: ApiClient,
  ) {
    const read = (cursor?: string) =>
      reader.call(route, { id: stall.session.id, query: { cursor } });
    const first = await read();
    const second = await read(first.nextCursor!);
    expect([first.orders.length, second.nextCursor]).toEqual([LIMITS.pageSize, null]);
    return [...first.orders, ...second.orders].map(order => order.id);
  }
  expect(await currentIds(client)).toEqual(ids.slice(-1));
  expect(await everyPage('GET /v1/order-history', client)).toEqual(ids.slice(0, -1));
  expect((await everyPage('GET /v1/trader/sessions/:id/orders', stall.client)).sort()).toEqual(
    ids.sort(),
  );

  await settle();
  const { sessions } = await stall.client.call('GET /v1/trader/sessions', {
    query: { when: 'upcoming' },
  });
  expect(sessions).toMatchObject([{ liveOrders: 1, completedOrders: 1, takingsPence: 1400 }]);
});

describe('finding an order', () => {
  it('lets another phone or an account follow it too', async () => {
    const stall = await openStall();
    const order = await placed(stall, {}, await server.signedIn());
    const finders = [server.client(), await server.signedIn()];
    for (const client of finders) expect((await findOrder(client, order)).id).toBe(order.id);
    await stall.move(order.id, 'accepted');
    for (const client of finders) {
      expect(await currentIds(client)).toEqual([order.id]);
      expect(await titlesTo({ client })).toEqual(['Order accepted']);
    }
    await finders[0].signIn();
    expect(await currentIds(finders[0])).toEqual([order.id]);
    await finders[0].signOut();
    expect(await currentIds(finders[0])).toEqual([]);
  });

  it('needs its own code, and does not say whether a reference exists', async () => {
    const stall = await openStall();
    const [mine, theirs, client] = [await placed(stall), await placed(stall), server.client()];
    await client.call('POST /v1/order-lookup/code', { body: { publicRef: mine.publicRef } });
    const code = await server.inbox.codeFor(mine.email);
    for (const publicRef of [theirs.publicRef, 'BBBBBB']) {
      expect(
        await client.call('POST /v1/order-lookup/code', { body: { publicRef } }),
      ).toBeUndefined();
      await expect(
        client.call('POST /v1/order-lookup', { body: { publicRef, code } }),
      ).rejects.toMatchObject({ code: 'wrong_code' });
    }
  });
});

describe('when a trader changes plans', () => {
  it('orders that no longer fit are refunded, and the rest are told and may cancel', async () => {
    const stall = await openStall({ vendor: { deliveryEnabled: true } });
    const delivery = { fulfilment: 'delivery', address: NEARBY } as const;
    const orders = await Promise.all(
      [{}, delivery, delivery, { readyAt: stall.session.endsAt }].map(given =>
        placed(stall, given),
      ),
    );
    const [fits, onItsWay, ...misfits] = orders;
    for (const { id } of orders) await stall.move(id, 'accepted');
    await stall.move(onItsWay.id, 'out_for_delivery');
    await settle();
    await stall.editSession({ postcode: FAR_AWAY.postcode, endTime: '15:00' });
    await server.advance(2 * MINUTE);

    for (const order of misfits) {
      expect(await moneyOf(order.id)).toEqual(NO_MONEY);
      expect((await order.read()).cancelCause).toBe('session_moved');
      expect(await mailsTo(order.email)).toHaveLength(2);
    }
    expect(await onItsWay.read()).toMatchObject({
      status: 'out_for_delivery',
      sessionMovedAt: null,
    });
    const news = expect.stringContaining('Canal Side, SK1 1ES, 11:00–15:00');
    expect((await pushesTo(fits)).slice(2)).toMatchObject([{ kind: 'session_moved', body: news }]);
    expect((await mailsTo(fits.email)).slice(1)).toMatchObject([{ text: news }]);
    await fits.cancel();
    expect(await moneyOf(fits.id)).toEqual(NO_MONEY);
  });

  it.each<[string, (stall: Stall) => Promise<unknown>]>([
    ['session_cancelled', stall => stall.cancelSession()],
    ['vendor_closed', stall => stall.editVendor({ active: false })],
  ])('live orders are refunded as %s, and completed ones stand', async (cancelCause, change) => {
    const stall = await openStall();
    const [live, done] = [await placed(stall), await placed(stall)];
    for (const to of ['accepted', 'ready', 'completed'] as const) await stall.move(done.id, to);
    await change(stall);
    expect(await moneyOf(live.id)).toEqual(NO_MONEY);
    expect(await live.read()).toMatchObject({ cancelCause, money: 'returned' });
    expect(await done.read()).toMatchObject({ status: 'completed', money: 'paid' });
  });
});

it('settles and anonymises the orders of someone who deletes their data', async () => {
  const stall = await openStall({ vendor: { deliveryEnabled: true } });
  await stall.stock({ portionsLeft: 5 });
  const allergy: any = { allergens: ['lupin'], details: 'Kiwi', consent: true };
  const given = { fulfilment: 'delivery', address: NEARBY, note: 'Blue door', allergy } as const;
  const client = server.client();
  const [eaten, waiting] = [await placed(stall, given, client), await placed(stall, given, client)];
  await unpaid(stall, given, client);
  const erase = () => client.call('POST /v1/deletion', { body: { confirmed: true } });

  await stall.move(eaten.id, 'accepted', { allergySeen: true });
  expect(await client.call('GET /v1/deletion')).toMatchObject({
    ordersToCancel: 1,
    ordersInProgress: 1,
  });
  await expect(erase()).rejects.toMatchObject({ code: 'conflict' });
  for (const to of ['out_for_delivery', 'completed'] as const) await stall.move(eaten.id, to);
  await erase();

  expect(await moneyOf(waiting.id)).toEqual(NO_MONEY);
  expect(await stall.portionsLeft()).toBe(4);
  expect(await stall.board()).toMatchObject([
    { status: 'cancelled', customerName: '', totalPence: 950 },
  ]);
  const rows = await server.sql('SELECT * FROM orders WHERE vendor_id = $1', [stall.vendor.id]);
  expect(rows).toMatchObject(
    Array(3).fill({ device_hash: null, request_hash: null, idempotency_key: null }),
  );
  expect(JSON.stringify(rows)).not.toMatch(/Kiwi|lupin|Blue door|Test |example\.com|7700900123/);
});
