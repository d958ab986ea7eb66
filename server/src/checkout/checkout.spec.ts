import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { answerBank, payByCard, TEST_CARDS } from '../../../test/stand-ins/switch';
import { orderRequest, startOrder } from '../../../test/support/customer';
import { MINUTE, NO_MONEY, pushesTo, titlesTo, useOrdering } from '../../test/ordering';

const { server, openStall, unpaid, placed, settle, moneyOf, paymentOf, mailsTo } = useOrdering();

describe('one attempt', () => {
  it('gives one order and one payment, however often Pay is tapped', async () => {
    const stall = await openStall({ items: [{ pricePence: 850 }] });
    await stall.stock({ portionsLeft: 1 });
    const [client, body, before] = [
      server.client(),
      orderRequest(stall),
      server.switch.ledger.size,
    ];
    const [first, ...repeats] = await Promise.all([1, 2, 3].map(() => startOrder(client, body)));
    expect(repeats).toEqual([first, first]);

    await payByCard(first.payment);
    const reordered: any = Object.fromEntries(Object.entries(body).reverse());
    const outcomes = await Promise.all([
      client.call('POST /v1/orders', { body: reordered }),
      client.call('POST /v1/orders/:id/confirm', { id: first.orderId }),
      client.call('POST /v1/checkouts/:id/settle', { id: body.idempotencyKey }),
    ]);
    const order = await client.call('GET /v1/orders/:id', { id: first.orderId });
    expect(outcomes).toEqual(Array(3).fill({ state: 'placed', order }));
    expect(await stall.board()).toEqual([order]);
    expect(server.switch.ledger.size).toBe(before + 1);
    expect(await moneyOf(order.id)).toEqual({ held: 850, taken: 0 });
    expect(await titlesTo({ client })).toEqual(['Order placed']);
    expect(await mailsTo(body.email)).toHaveLength(1);
  });

  it('has a key that fits only its own device and body', async () => {
    const { client, body } = await unpaid(await openStall());
    const reused = { status: 409, code: 'key_reused' };
    await expect(startOrder(client, { ...body, note: 'Extra hot' })).rejects.toMatchObject(reused);
    await expect(startOrder(server.client(), body)).rejects.toMatchObject(reused);
    await server.client().call('POST /v1/checkouts/:id/settle', { id: body.idempotencyKey });
    expect((await startOrder(client, body)).state).toBe('unpaid');
  });

  it.each(['fail', 'timeOut'])('survives a %s in creating its payment', async fault => {
    const [client, body] = [server.client(), orderRequest(await openStall())];
    const before = server.switch.ledger.size;
    server.switch.setFaults({ [fault]: 1, only: ['create'], lingerMs: 0 });
    await expect(startOrder(client, body)).rejects.toMatchObject({ status: 503 });
    server.switch.setFaults({});
    await payByCard((await startOrder(client, body)).payment);
    expect((await client.call('POST /v1/orders', { body })).state).toBe('placed');
    expect(server.switch.ledger.size).toBe(before + 1);
  });

  it('draws another reference when the first is taken', async () => {
    const stall = await openStall();
    const { publicRef } = await placed(stall);
    await server.sql('CREATE SEQUENCE draws');
    await server.sql(`
      CREATE FUNCTION clash() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
        IF nextval('draws') = 1 THEN NEW.public_ref = '${publicRef}'; END IF; RETURN NEW; END $$`);
    await server.sql(
      'CREATE TRIGGER clash BEFORE INSERT ON orders FOR EACH ROW EXECUTE FUNCTION clash()',
    );
    expect((await placed(stall)).publicRef).not.toBe(publicRef);
    expect(await server.sql('SELECT last_value::int FROM draws')).toEqual([{ last_value: 2 }]);
  });
});

describe('a phone that dies after paying', () => {
  it('has its order placed by the webhook, and finds it by its key', async () => {
    const order = await unpaid(await openStall());
    await payByCard(order.payment);
    await settle();
    expect((await order.read()).status).toBe('placed');
    expect(await order.finish()).toMatchObject({ state: 'placed', order: { id: order.id } });
  });

  it('has its order placed even when the webhook is lost', async () => {
    const order = await unpaid(await openStall());
    server.switch.setFaults({ dropWebhook: 1 });
    await payByCard(order.payment);
    await server.advance(MINUTE);
    expect((await order.read()).status).toBe('placed');
  });
});

describe('a payment', () => {
  it('that is declined leaves nothing to see, and nothing about the customer', async () => {
    const stall = await openStall();
    const allergy = { allergens: [], details: 'Kiwi', consent: true as const };
    const order = await unpaid(stall, { allergy, note: 'Blue door' }, await server.signedIn());
    await payByCard(order.payment, TEST_CARDS.declined);
    expect(await order.confirm()).toEqual({ state: 'declined' });

    await expect(order.read()).rejects.toMatchObject({ status: 404 });
    const lists = [
      await order.client.call('GET /v1/orders'),
      await order.client.call('GET /v1/order-history', { query: {} }),
      await stall.client.call('GET /v1/trader/board'),
      await stall.client.call('GET /v1/trader/sessions/:id/orders', {
        id: stall.session.id,
        query: {},
      }),
    ];
    expect(lists.flatMap(list => list.orders)).toEqual([]);
    expect(
      [await mailsTo(order.body.email), await pushesTo(order), await pushesTo(stall)].flat(),
    ).toEqual([]);

    const stored = () =>
      server.sql('SELECT orders::text AS row FROM orders WHERE id = $1', [order.id]);
    expect((await stored())[0].row).not.toMatch(
      /Kiwi|Blue door|Test Customer|example\.com|7700900123/,
    );
    await server.advance(20 * MINUTE);
    await server.advance(24 * 60 * MINUTE);
    expect(await stored()).toEqual([]);
  });

  it.each([
    ['approve', 'placed'],
    ['fail', 'declined'],
  ] as const)('waits for 3-D Secure to %s', async (answer, state) => {
    const order = await unpaid(await openStall());
    await payByCard(order.payment, TEST_CARDS.threeDSecure);
    expect((await order.confirm()).state).toBe('unpaid');
    const back = await answerBank(order.payment, answer);
    expect(back.split('?')[0]).toBe(order.payment.returnUrl);
    expect(await (await fetch(back)).text()).toContain('Checking with your bank');
    expect((await order.confirm()).state).toBe(state);
  });

  it('that the bank is slow over is waited for, not abandoned', async () => {
    const order = await unpaid(await openStall());
    server.switch.setFaults({ processing: 1 });
    await payByCard(order.payment);
    expect(await order.confirm()).toEqual({ state: 'processing', orderId: order.id });
    expect((await order.finish()).state).toBe('processing');
    server.switch.release();
    expect((await order.finish()).state).toBe('placed');
  });

  it.each([{ amount: 699 }, { currency: 'EUR' }])(
    'with %j places nothing, and goes back',
    async wrong => {
      const order = await unpaid(await openStall());
      Object.assign(paymentOf(order.id), wrong);
      await payByCard(order.payment);
      expect(await order.confirm()).toEqual({ state: 'declined' });
      expect(await moneyOf(order.id)).toEqual(NO_MONEY);
    },
  );
});

describe('an unpaid order', () => {
  it('cannot be accepted, and is cancelled after 10 minutes', async () => {
    const stall = await openStall();
    const order = await unpaid(stall);
    await expect(stall.move(order.id, 'accepted')).rejects.toMatchObject({ status: 404 });
    await server.advance(9 * MINUTE);
    expect((await order.confirm()).state).toBe('unpaid');
    await server.advance(MINUTE);
    expect(await order.confirm()).toEqual({ state: 'abandoned' });
    expect(await stall.board()).toEqual([]);
  });

  it('cannot be paid for once the app has given it up', async () => {
    const order = await unpaid(await openStall());
    expect(await order.finish()).toEqual({ state: 'abandoned' });
    await settle();
    expect(await payByCard(order.payment)).toHaveProperty('error');
  });

  it('that never arrived counts as abandoned', async () => {
    const outcome = await server
      .client()
      .call('POST /v1/checkouts/:id/settle', { id: randomUUID() });
    expect(outcome).toEqual({ state: 'abandoned' });
  });
});
