import { UNDECLARED } from '@trundle/shared/allergens';
import { itemsOf, optionsOf } from '@trundle/shared/menuRules';
import { buildLine } from '@trundle/shared/orderLines';
import { beforeAll, describe, expect, it } from 'vitest';
import { placeOrder } from '../../../test/support/customer';
import { contains, itemInput, setUpTrader, vendorInput } from '../../../test/support/trader';
import { useServer } from '../../test/harness';

const server = useServer();

beforeAll(() => server.setClock('2037-01-09T12:00:00Z'));

/** A trader with one live order, for a taco with guacamole. */
async function busyTrader() {
  const stall = await setUpTrader(await server.signedIn());
  const [taco] = stall.items;
  const guest = server.client();
  const { id } = await placeOrder(guest, stall, {
    lines: [buildLine(taco, [optionsOf(taco)[0].id], 1)],
  });
  return { ...stall, taco, order: () => guest.call('GET /v1/orders/:id', { id }) };
}

describe('changes that touch live orders', () => {
  const editSession = ({ client, session }, changes) =>
    client.call('PUT /v1/trader/sessions/:id', {
      id: session.id,
      body: {
        day: '2037-01-09',
        startTime: '10:00',
        endTime: '18:00',
        acceptingOrders: true,
        ...changes,
      },
    });

  const CHANGES = {
    vendor_closed: ({ client }, confirmed) =>
      client.call('PUT /v1/trader/vendor', { body: vendorInput({ active: false, confirmed }) }),
    session_cancelled: ({ client, session }, confirmed) =>
      client.call('POST /v1/trader/sessions/:id/cancel', { id: session.id, body: { confirmed } }),
    session_moved: (trader, confirmed) => editSession(trader, { startTime: '17:00', confirmed }),
  };

  it.each(Object.entries(CHANGES))('asks before %s', async (cancelCause, change) => {
    const trader = await busyTrader();
    await expect(change(trader, false)).rejects.toMatchObject({
      code: 'has_live_orders',
      liveOrders: 1,
    });
    expect(await trader.client.call('GET /v1/vendors/:id', { id: trader.vendor.id })).toMatchObject(
      {
        sessions: [{ startsAt: trader.session.startsAt }],
      },
    );
    expect(await trader.order()).toMatchObject({ status: 'placed' });

    await change(trader, true);
    expect(await trader.order()).toMatchObject({ status: 'cancelled', cancelCause });
  });

  it('troubles nobody for longer hours, or to stop taking orders', async () => {
    const trader = await busyTrader();
    expect(await editSession(trader, { acceptingOrders: false })).toMatchObject({ liveOrders: 1 });
    expect(await trader.order()).toMatchObject({ status: 'placed', sessionMovedAt: null });
  });

  it('keeps the takings of a session cancelled part-way through', async () => {
    const trader = await busyTrader();
    const { id } = await trader.order();
    for (const to of ['accepted', 'ready', 'completed'] as const)
      await trader.client.call('POST /v1/trader/orders/:id/status', { id, body: { to } });
    await CHANGES.session_cancelled(trader, false);
    await server.drain();
    await expect
      .poll(() => trader.client.call('GET /v1/trader/sessions', { query: { when: 'past' } }))
      .toMatchObject({ sessions: [{ completedOrders: 1, takingsPence: 850 }] });
  });
});

describe('an allergen correction reaches the order', () => {
  const SESAME = [{ lineIndex: 0, added: { contains: ['sesame'] } }];

  it('when an option is removed and added afresh', async () => {
    const { client, taco, order } = await busyTrader();
    const [guacamole, satay] = optionsOf(taco);
    const save = async (item, options) => {
      const body = { ...item, groups: [{ ...item.groups[0], maxChoices: 1, options }] };
      return itemsOf(await client.call('PUT /v1/trader/items/:id', { id: taco.id, body }))[0];
    };
    await save(await save(taco, [satay]), [
      satay,
      { ...guacamole, id: undefined, allergens: contains('sesame') },
    ]);
    expect((await order()).corrections).toMatchObject(SESAME);
  });

  it.each(['before', 'after'])('when a dish is removed %s its replacement is added', async when => {
    const { client, taco, order } = await busyTrader();
    const body = itemInput({
      sectionId: taco.sectionId,
      name: 'TACO',
      allergens: contains('milk', 'sesame'),
    });
    const steps = [
      () => client.call('DELETE /v1/trader/items/:id', { id: taco.id }),
      () => client.call('POST /v1/trader/items', { body }),
    ];
    const [first, second] = when === 'before' ? steps : steps.reverse();
    await first();
    expect((await order()).corrections).toEqual([]);
    await second();
    expect((await order()).corrections).toMatchObject(SESAME);
  });
});

it('never sells an undeclared draft, even by its id', async () => {
  const stall = await setUpTrader(await server.signedIn(), { items: [{ allergens: UNDECLARED }] });
  await expect(placeOrder(server.client(), stall)).rejects.toMatchObject({ code: 'order_changed' });
});
