import { LIMITS } from '@trundle/shared/limits';
import { buildLine } from '@trundle/shared/orderLines';
import { beforeAll, describe, expect, it } from 'vitest';
import { payByCard, TEST_CARDS } from '../../../test/stand-ins/switch';
import { MINUTE, NO_MONEY, useOrdering, type Stall } from '../../test/ordering';

const { server, openStall, unpaid, placed, moneyOf } = useOrdering();

let instances: Pick<typeof server, 'url' | 'client'>[];
beforeAll(async () => void (instances = [server, await server.another()]));

const many = <T>(length: number, each: (index: number) => T) =>
  Array.from({ length }, (_, index) => each(index));

describe.each<[string, string, (stall: Stall, room: number) => Promise<unknown>]>([
  ['portions', 'sold_out', (stall, portionsLeft) => stall.stock({ portionsLeft })],
  ['places in a slot', 'slot_full', (stall, ordersPerSlot) => stall.rush({ ordersPerSlot })],
])('%s', (_, kind, limit) => {
  const gone = { changes: [{ kind }] };

  async function stallWithRoomFor(room: number) {
    const stall = await openStall();
    await limit(stall, room);
    return stall;
  }

  it.each([
    [5, 50],
    [1, 2],
  ])('go to exactly %i of %i buyers at once, on two servers', async (room, buyers) => {
    const stall = await stallWithRoomFor(room);
    const before = server.switch.ledger.size;
    const tries = await Promise.allSettled(
      many(buyers, n => placed(stall, {}, instances[n % 2].client())),
    );
    const refusals = tries.flatMap(each => (each.status === 'rejected' ? each.reason : []));
    expect(refusals).toMatchObject(Array(buyers - room).fill(gone));
    expect(await stall.board()).toHaveLength(room);
    expect(server.switch.ledger.size - before).toBe(room);
  });

  it('come back however an order dies, and not when it is completed', async () => {
    const stall = await stallWithRoomFor(1);
    const given = { readyAt: stall.session.endsAt };
    const declined = await unpaid(stall, given);
    await payByCard(declined.payment, TEST_CARDS.declined);
    await declined.confirm();
    await (await unpaid(stall, given)).finish();
    await (await placed(stall, given)).cancel();
    await stall.move((await placed(stall, given)).id, 'rejected', { reason: 'Too busy' });
    await placed(stall, given);
    await server.advance(10 * MINUTE);

    const { id } = await placed(stall, given);
    for (const to of ['accepted', 'ready', 'completed'] as const) await stall.move(id, to);
    await expect(placed(stall, given)).rejects.toMatchObject(gone);
  });

  it('are kept for only a minute by an unpaid order', async () => {
    const stall = await stallWithRoomFor(2);
    const [slow, slower] = [await unpaid(stall), await unpaid(stall)];
    await expect(placed(stall)).rejects.toMatchObject(gone);
    await server.advance(MINUTE);
    await placed(stall);

    await payByCard(slow.payment);
    expect((await slow.confirm()).state).toBe('placed');
    await payByCard(slower.payment);
    expect(await slower.confirm()).toMatchObject(gone);
    expect(await moneyOf(slower.id)).toEqual(NO_MONEY);
  });

  it('cannot be hogged from fresh devices, and others on that network can still buy', async () => {
    const stall = await stallWithRoomFor(3);
    await Promise.all(many(3, () => unpaid(stall)));
    await server.advance(MINUTE);
    await Promise.all(many(10, () => unpaid(stall)));
    await Promise.allSettled(many(8, () => placed(stall)));
    expect(await stall.board()).toHaveLength(3);
  });

  it('are counted for an order that was being paid for when the limit was set', async () => {
    const stall = await openStall();
    const order = await unpaid(stall);
    await limit(stall, 1);
    await payByCard(order.payment);
    await order.confirm();
    await expect(placed(stall)).rejects.toMatchObject(gone);
  });
});

it('marks a full slot, and only that one', async () => {
  const stall = await openStall();
  await stall.rush({ ordersPerSlot: 1 });
  const { slotAt } = await placed(stall);
  expect((await stall.slots()).filter(slot => slot.full)).toEqual([{ at: slotAt, full: true }]);
});

it('keeps the count right as baskets in opposite orders are bought and cancelled amid edits', async () => {
  const stall = await openStall();
  for (const index of [0, 1]) await stall.stock({ portionsLeft: 100 }, index);
  const lines = [0, 1, 0].map(index => buildLine(stall.items[index], [], 1));
  await Promise.all(
    many(24, async n => {
      const order = await placed(
        stall,
        { lines: n % 2 ? lines : lines.slice(1) },
        instances[n % 2].client(),
      );
      if (n % 6 === 0) await stall.editVendor({ description: `Edit ${n}` });
      if (n < 12) await order.cancel();
    }),
  );
  expect([await stall.portionsLeft(0), await stall.portionsLeft(1)]).toEqual([82, 88]);
});

describe('attempts that are never paid for', () => {
  it('are limited for a device across servers, while paid ones are not', async () => {
    const [stall, client] = [await openStall(), server.client()];
    await Promise.all(many(3, () => placed(stall, {}, client)));
    const tries = await Promise.allSettled(
      many(LIMITS.unpaidOrdersPerDevice + 2, n => {
        client.url = instances[n % 2].url;
        return unpaid(stall, {}, client);
      }),
    );
    expect(tries.filter(each => each.status === 'rejected')).toMatchObject(
      Array(2).fill({ reason: { status: 429 } }),
    );
    expect((await placed(stall)).status).toBe('placed');
    await server.advance(10 * MINUTE);
    expect((await placed(stall, {}, client)).status).toBe('placed');
  });

  it('are limited for a whole network', async () => {
    const stall = await openStall();
    const first = await unpaid(stall);
    await first.finish();
    await server.sql(
      `INSERT INTO orders SELECT copy.* FROM orders o, generate_series(2, $2) n,
         jsonb_populate_record(o, jsonb_build_object('id', md5(n::text), 'public_ref', n,
           'idempotency_key', null, 'money_check_at', null)) copy
       WHERE o.id = $1`,
      [first.id, LIMITS.unpaidOrdersPerNetwork],
    );
    await expect(unpaid(stall, {}, instances[1].client())).rejects.toMatchObject({ status: 429 });
  });
});
