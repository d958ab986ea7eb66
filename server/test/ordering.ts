import type { StatusMove } from '@trundle/shared/api/board';
import type { ItemInput } from '@trundle/shared/api/menu';
import { formatTime, londonDay } from '@trundle/shared/londonTime';
import { itemsOf } from '@trundle/shared/menuRules';
import { beforeEach, expect } from 'vitest';
import { balanceOf } from '../../test/stand-ins/switch';
import type { ApiClient } from '../../test/support/api-client';
import { orderRequest, placeOrder, startOrder } from '../../test/support/customer';
import { setUpTrader } from '../../test/support/trader';
import { paymentIdOf } from '../src/payments/payment-ids';
import { useServer } from './harness';

export const MINUTE = 60_000;

export const NO_MONEY = { held: 0, taken: 0 };

/** About 1 km and 8 km from the default pitch. */
export const NEARBY = { line1: '1 Test Street', town: 'Manchester', postcode: 'M2 5DB' };
export const FAR_AWAY = { line1: '2 Test Road', town: 'Stockport', postcode: 'SK1 1ES' };

type Given = Parameters<typeof orderRequest>[1];

function withControls(stall: Awaited<ReturnType<typeof setUpTrader>>) {
  const { client, session, vendor } = stall;
  const item = async (index = 0) => itemsOf(await client.call('GET /v1/trader/menu'))[index];
  const hours = {
    day: londonDay(session.startsAt),
    startTime: formatTime(session.startsAt),
    endTime: formatTime(session.endsAt),
    acceptingOrders: true,
  };
  return {
    ...stall,
    item,
    portionsLeft: async (index = 0) => (await item(index)).portionsLeft,
    board: async () => (await client.call('GET /v1/trader/board')).orders,
    slots: async () => (await client.call('GET /v1/sessions/:id/slots', { id: session.id })).slots,
    move: (id: string, to: StatusMove['to'], more?: Partial<StatusMove>) =>
      client.call('POST /v1/trader/orders/:id/status', { id, body: { to, ...more } }),
    rush: (body: object) => client.call('PATCH /v1/trader/rush', { body }),
    stock: (body: object, index = 0) =>
      client.call('PATCH /v1/trader/items/:id/stock', { id: stall.items[index].id, body }),
    editVendor: (edit: object) =>
      client.call('PUT /v1/trader/vendor', { body: { ...vendor, confirmed: true, ...edit } }),
    async editItem(edit: Partial<ItemInput>, index = 0) {
      const body = { ...(await item(index)), ...edit };
      await client.call('PUT /v1/trader/items/:id', { id: body.id, body });
    },
    async editSession({ postcode, ...edit }: any) {
      const body = { placeLabel: 'Canal Side', postcode };
      const pitch = postcode && (await client.call('POST /v1/trader/pitches', { body }));
      return client.call('PUT /v1/trader/sessions/:id', {
        id: session.id,
        body: { ...hours, pitchId: pitch?.id, confirmed: true, ...edit },
      });
    },
    cancelSession: () =>
      client.call('POST /v1/trader/sessions/:id/cancel', {
        id: session.id,
        body: { confirmed: true },
      }),
  };
}

export type Stall = ReturnType<typeof withControls>;

const following = (client: ApiClient, id: string) => ({
  id,
  client,
  read: () => client.call('GET /v1/orders/:id', { id }),
  confirm: () => client.call('POST /v1/orders/:id/confirm', { id }),
  cancel: () => client.call('POST /v1/orders/:id/cancel', { id }),
});

/** A server for tests of ordering. Each test starts at noon on a winter day of its own. */
export function useOrdering() {
  const server = useServer();
  let day = 0;

  /** Waits until the switch's webhooks and the server's jobs have run their course. */
  async function settle() {
    await server.drain();
    await expect.poll(server.switch.outstandingWebhooks, { interval: 5 }).toBe(0);
    await server.drain();
  }

  beforeEach(async () => {
    server.switch.setFaults({});
    server.switch.release();
    await server.setClock(Date.UTC(2026, 10, ++day, 12));
  });

  const paymentOf = (id: string) => server.switch.ledger.get(paymentIdOf(id))!;

  return {
    server,
    settle,
    paymentOf,
    openStall: async (options?: Parameters<typeof setUpTrader>[1]) =>
      withControls(await setUpTrader(await server.signedIn(), options)),
    async unpaid(stall: Stall, given?: Given, client = server.client()) {
      const body = orderRequest(stall, given);
      const { orderId, payment } = await startOrder(client, body);
      const finish = () =>
        client.call('POST /v1/checkouts/:id/settle', { id: body.idempotencyKey });
      return { ...following(client, orderId), body, payment, finish };
    },
    async placed(stall: Stall, given?: Given, client = server.client()) {
      const order = await placeOrder(client, stall, given);
      return { ...order, ...following(client, order.id) };
    },
    async moneyOf(id: string) {
      await settle();
      return balanceOf(paymentOf(id));
    },
    async mailsTo(address: string) {
      await settle();
      return server.inbox.mails.filter(mail => mail.to === address);
    },
  };
}

export const pushesTo = async ({ client }: { client: ApiClient }) =>
  (await client.call('GET /v1/push/messages')).messages;

export const titlesTo = async (person: { client: ApiClient }) =>
  (await pushesTo(person)).map(push => push.title);
