import { formatTime, toIso } from '@trundle/shared/londonTime';
import { optionsOf } from '@trundle/shared/menuRules';
import { buildLine } from '@trundle/shared/orderLines';
import { describe, expect, it } from 'vitest';
import { payByCard } from '../../../test/stand-ins/switch';
import { orderRequest } from '../../../test/support/customer';
import { addSession, contains, NONE } from '../../../test/support/trader';
import { FAR_AWAY, MINUTE, NEARBY, NO_MONEY, useOrdering, type Stall } from '../../test/ordering';

const { server, openStall, unpaid, placed, moneyOf, mailsTo } = useOrdering();

const today = (time: string) => toIso(`${toIso(Date.now()).slice(0, 10)}T${time}Z`);

const times = async (stall: Stall) => (await stall.slots()).map(slot => formatTime(slot.at));

/** Gives the refusal, having checked that it left no order and no payment. */
async function refusalOf(body: any) {
  const payments = server.switch.ledger.size;
  const reply = await server.client().request('POST', '/v1/orders', body);
  expect(server.switch.ledger.size).toBe(payments);
  expect(await server.sql('SELECT FROM orders WHERE email = $1', [body.email])).toEqual([]);
  return { status: reply.status, ...reply.body };
}

describe('ready times', () => {
  it('run on over midnight', async () => {
    const stall = await openStall({ vendor: { prepMinutes: 30 }, hours: [600, 780] });
    await server.setClock(today('23:20'));
    expect(await times(stall)).toEqual(['00:00', '00:15', '00:30', '00:45', '01:00']);
    expect(formatTime((await placed(stall, { readyAt: stall.session.endsAt })).readyAt)).toBe(
      '01:00',
    );
  });

  it('end when there is no time left to cook', async () => {
    const stall = await openStall({ vendor: { prepMinutes: 30 }, hours: [0, 660] });
    await server.setClock(today('22:29'));
    expect(await times(stall)).toEqual(['23:00']);
    await server.setClock(today('22:37'));
    expect(await times(stall)).toEqual([]);
    expect(await refusalOf(orderRequest(stall, { readyAt: today('23:00') }))).toMatchObject({
      status: 409,
      message: 'Not taking orders now',
    });
  });

  it('begin at opening time', async () => {
    const stall = await openStall({ vendor: { prepMinutes: 20 }, hours: [60, 180] });
    await server.setClock(today('09:00'));
    expect((await times(stall))[0]).toBe('13:00');
    expect((await refusalOf(orderRequest(stall, { readyAt: today('09:30') }))).status).toBe(422);
  });

  it('are never moved when they lapse, before or during payment', async () => {
    const stall = await openStall({ vendor: { prepMinutes: 15 }, hours: [0, 120] });
    const readyAt = today('14:00');
    await server.setClock(today('13:44'));
    const order = await unpaid(stall, { readyAt });
    await server.setClock(today('13:47'));
    expect((await refusalOf(orderRequest(stall, { readyAt }))).code).toBe('not_taking_orders');
    await payByCard(order.payment);
    expect(await order.confirm()).toEqual({
      state: 'changed',
      changes: [{ kind: 'slot_lapsed', was: readyAt }],
    });
    expect(await moneyOf(order.id)).toEqual(NO_MONEY);
  });

  it('read 12:00 on both sides of a clock change', async () => {
    await server.setClock('2027-03-25T09:00Z');
    const stall = await openStall();
    const { sessions } = await stall.client.call('POST /v1/trader/sessions', {
      body: {
        pitchId: stall.pitch.id,
        day: '2027-03-26',
        startTime: '12:00',
        endTime: '14:00',
        acceptingOrders: true,
        weeks: 2,
      },
    });
    for (const [week, readyAt] of [
      '2027-03-26T12:00:00.000Z',
      '2027-04-02T11:00:00.000Z',
    ].entries()) {
      await server.setClock(Date.parse(readyAt) - 120 * MINUTE);
      const order = await placed({ ...stall, session: sessions[week] }, { readyAt });
      const ticket = (await stall.board()).at(-1)!;
      expect([order.session.startsAt, (await order.read()).readyAt, ticket.readyAt]).toEqual(
        Array(3).fill(readyAt),
      );
      expect((await mailsTo(order.email))[0].text).toContain('Collect it at 12:00 on Fri');
    }
  });
});

describe('amounts', () => {
  it('must reach the minimum without the fee', async () => {
    const stall = await openStall({
      vendor: { minOrderPence: 1000, deliveryEnabled: true },
      items: [1000, 999, 800].map(pricePence => ({ pricePence })),
    });
    const [exact, short, cheap] = stall.items.map(item => [buildLine(item, [], 1)]);
    expect((await placed(stall, { lines: exact })).totalPence).toBe(1000);
    expect((await refusalOf(orderRequest(stall, { lines: short }))).code).toBe('invalid_amount');
    const delivered = orderRequest(stall, {
      lines: cheap,
      fulfilment: 'delivery',
      address: NEARBY,
    });
    expect((await refusalOf(delivered)).code).toBe('invalid_amount');
  });

  it('include the fee, and keep the address, for delivery alone', async () => {
    const stall = await openStall({
      vendor: { deliveryEnabled: true },
      items: [{ pricePence: 850 }],
    });
    const delivery = await placed(stall, { fulfilment: 'delivery', address: NEARBY });
    const collection = await placed(stall, { address: NEARBY });
    expect(await moneyOf(delivery.id)).toEqual({ held: 1100, taken: 0 });
    expect(await moneyOf(collection.id)).toEqual({ held: 850, taken: 0 });
    expect(await delivery.read()).toMatchObject({ totalPence: 1100, address: NEARBY });
    expect(await collection.read()).toMatchObject({ totalPence: 850, address: null });
  });

  it('count an extra once for each portion', async () => {
    const stall = await openStall();
    const [taco] = stall.items;
    const order = await placed(stall, { lines: [buildLine(taco, [optionsOf(taco)[0].id], 2)] });
    expect(await stall.board()).toMatchObject([
      { totalPence: 1700, lines: [{ qty: 2, optionNames: ['Guacamole'] }] },
    ]);
    expect((await mailsTo(order.email))[0].text).toContain(
      '2 × Taco: £17.00\n  Each with Guacamole',
    );
  });

  it('must be what the customer saw', async () => {
    const body = orderRequest(await openStall(), { totalPence: 699 });
    expect(await refusalOf(body)).toMatchObject({
      status: 422,
      message: 'The total for this order is £7.00',
    });
  });
});

it("refuses no choice, too many, a repeat and another item's option", async () => {
  const options = ['Red', 'Green', 'Brown'].map(name => ({ name, pricePence: 0, allergens: NONE }));
  const item = { groups: [{ name: 'Sauce', minChoices: 1, maxChoices: 2, options }] };
  const stall = await openStall({ items: [item, item] });
  const [own, foreign] = stall.items.map(each => optionsOf(each).map(option => option.id));
  const line = buildLine(stall.items[0], own.slice(1), 1);
  for (const optionIds of [[], own, [own[0], own[0]], [foreign[0]], [own[0], foreign[0]]])
    expect((await refusalOf(orderRequest(stall, { lines: [{ ...line, optionIds }] }))).status).toBe(
      422,
    );
  expect((await placed(stall, { lines: [line] })).lines).toEqual([line]);
});

it("refuses another vendor's item", async () => {
  const [stall, { items }] = [await openStall(), await openStall()];
  expect((await refusalOf(orderRequest({ ...stall, items }))).changes).toEqual([
    { kind: 'off_menu', lineIndex: 0 },
  ]);
});

describe('delivery', () => {
  it('is measured from the pitch of the session ordered for', async () => {
    const stall = await openStall({ vendor: { deliveryEnabled: true } });
    const body = { placeLabel: 'Stockport', postcode: FAR_AWAY.postcode };
    const pitch = await stall.client.call('POST /v1/trader/pitches', { body });
    const session = await addSession(stall.client, pitch.id, 4 * 1440, 4 * 1440 + 120);
    const given = { fulfilment: 'delivery', address: NEARBY } as const;
    expect((await placed(stall, given)).status).toBe('placed');
    expect(await refusalOf(orderRequest({ ...stall, session }, given))).toMatchObject({
      code: 'no_delivery',
      message: expect.stringMatching(/\d\.\d km away.*collect instead/),
    });
  });

  it('needs an address, and believes its postcode over a claimed position', async () => {
    const stall = await openStall({ vendor: { deliveryEnabled: true } });
    const body = orderRequest(stall, { fulfilment: 'delivery' });
    expect((await refusalOf(body)).fields).toHaveProperty('address');
    const address = { ...FAR_AWAY, position: stall.pitch };
    expect((await refusalOf({ ...body, address })).code).toBe('no_delivery');
  });

  it.each([
    ['sw1a1aa', 'SW1A 1AA', '07700 900123'],
    [' SW1A  1AA ', 'SW1A 1AA', '+44 (0)7700 900123'],
    ['m11ae', 'M1 1AE', '07700900123'],
  ])('takes "%s" as %s, and the phone number %s', async (typed, postcode, phone) => {
    const stall = await openStall({ vendor: { deliveryEnabled: true }, pitch: { postcode } });
    const address = { ...NEARBY, postcode: typed };
    expect(await placed(stall, { fulfilment: 'delivery', address, phone })).toMatchObject({
      phone: '+447700900123',
      address: { postcode },
    });
  });
});

it('names a bad phone number, and an allergy given without consent', async () => {
  const allergy: any = { allergens: ['peanuts'], details: '', consent: false };
  const { fields } = await refusalOf(orderRequest(await openStall(), { phone: '123', allergy }));
  expect(Object.keys(fields).sort()).toEqual(['allergy.consent', 'phone']);
});

describe('a change by the trader', () => {
  const sellOutGuacamole = ({ client, items }: Stall) =>
    client.call('PATCH /v1/trader/options/:id/stock', {
      id: optionsOf(items[0])[0].id,
      body: { soldOut: true },
    });

  it.each<[string, (stall: Stall) => Promise<unknown>, object]>([
    ['price', stall => stall.editItem({ pricePence: 750 }), { was: 850, now: 900 }],
    [
      'allergens',
      stall => stall.editItem({ allergens: contains('eggs') }),
      { was: contains('milk'), now: contains('eggs') },
    ],
    [
      'name',
      stall => stall.editItem({ name: 'Pork taco' }),
      { was: { itemName: 'Taco' }, now: { itemName: 'Pork taco' } },
    ],
    ['sold_out', stall => stall.stock({ soldOut: true }), {}],
    ['option_sold_out', sellOutGuacamole, {}],
    [
      'pitch',
      stall => stall.editSession({ postcode: NEARBY.postcode }),
      { now: { placeLabel: 'Canal Side' } },
    ],
  ])('(%s) is shown before payment, and undoes one under way', async (kind, edit, detail) => {
    const stall = await openStall();
    const lines = [buildLine(stall.items[0], [optionsOf(stall.items[0])[0].id], 1)];
    const order = await unpaid(stall, { lines });
    await edit(stall);
    const changes = [{ kind, ...detail }];
    expect(await refusalOf(orderRequest(stall, { lines }))).toMatchObject({ status: 409, changes });

    await payByCard(order.payment);
    expect(await order.confirm()).toMatchObject({ state: 'changed', changes });
    expect(await order.finish()).toMatchObject({ state: 'changed', changes });
    expect(await moneyOf(order.id)).toEqual(NO_MONEY);
    expect(await stall.board()).toEqual([]);
    expect(await mailsTo(order.body.email)).toMatchObject([
      { subject: "Your order from Taco Trike wasn't placed" },
    ]);
  });

  it.each<[string, (stall: Stall) => Promise<unknown>]>([
    ['cancelling the session', stall => stall.cancelSession()],
    ['closing down', stall => stall.editVendor({ active: false })],
  ])('(%s) stops new orders and those being paid for', async (_, edit) => {
    const stall = await openStall();
    const order = await unpaid(stall);
    await edit(stall);
    expect((await refusalOf(orderRequest(stall))).code).toBe('not_taking_orders');
    await payByCard(order.payment);
    expect((await order.confirm()).state).toBe('changed');
  });

  it('to the fee is shown before payment', async () => {
    const stall = await openStall({ vendor: { deliveryEnabled: true } });
    await stall.editVendor({ deliveryFeePence: 300 });
    const { changes } = await refusalOf(
      orderRequest(stall, { fulfilment: 'delivery', address: NEARBY }),
    );
    expect(changes).toEqual([{ kind: 'fee', was: 250, now: 300 }]);
  });

  it('that pauses orders ends by itself', async () => {
    const stall = await openStall();
    await stall.rush({ pauseMinutes: 15 });
    expect((await refusalOf(orderRequest(stall))).code).toBe('not_taking_orders');
    await server.advance(16 * MINUTE);
    expect((await placed(stall)).status).toBe('placed');
  });
});
