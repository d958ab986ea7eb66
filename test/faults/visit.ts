import { setTimeout as sleep } from 'node:timers/promises';
import type { StatusMove } from '@trundle/shared/api/board';
import type { Checkout, OrderRequest } from '@trundle/shared/api/checkout';
import type { Order } from '@trundle/shared/api/orders';
import { toIso } from '@trundle/shared/londonTime';
import { buildLine } from '@trundle/shared/orderLines';
import { handoverStatus } from '@trundle/shared/orderStatus';
import { readySlots } from '@trundle/shared/trading';
import { answerBank, payByCard, TEST_CARDS } from '../stand-ins/switch';
import { seededChance } from '../stand-ins/switch/faults';
import type { ApiClient } from '../support/api-client';
import { orderRequest } from '../support/customer';
import type { World } from './world';

/** One customer's attempt, and what they and the trader were told. */
export interface Visit {
  request: OrderRequest;
  told: Checkout['state'] | 'refused' | 'nothing';
  statusesSeen: Set<Order['status']>;
}

type Chooser = <T>(...choices: T[]) => T;

const ADDRESS = { line1: '1 Test Street', town: 'Manchester', postcode: 'M2 5DB' };

const unless = (code: string) => (error: any) => {
  if (error.code !== code) throw error;
};

async function pay({ call }: World, client: ApiClient, body: OrderRequest, pick: Chooser) {
  const tapPay = () => call(client, 'POST /v1/orders', { body }).catch(unless('order_changed'));
  const taps = await Promise.all([tapPay(), pick(true, false, false) ? tapPay() : undefined]);
  const started = taps.find(Boolean);
  if (started?.state !== 'unpaid') return started ?? { state: 'refused' as const };

  const { orderId: id, payment } = started;
  const confirm = () => call(client, 'POST /v1/orders/:id/confirm', { id });
  const settle = () => call(client, 'POST /v1/checkouts/:id/settle', { id: body.idempotencyKey });
  const mishap = pick('walks away', 'gives up', 'phone dies', 'phone dies', ...Array(16).fill(''));
  if (mishap === 'walks away') return { state: 'nothing' as const };

  const { accepted, declined, threeDSecure } = TEST_CARDS;
  const card = pick(declined, threeDSecure, threeDSecure, ...Array(12).fill(accepted));
  const answer = pick<'approve' | 'fail'>('approve', 'approve', 'fail');
  const paying = payByCard(payment, card).then(
    reply => reply.next_action && answerBank(payment, answer),
  );
  await Promise.allSettled([paying, mishap === 'gives up' && settle()]);
  if (mishap === 'phone dies') return { state: 'nothing' as const };

  let outcome = await confirm();
  while (outcome.state === 'unpaid' || outcome.state === 'processing')
    outcome = await sleep(200).then(settle);
  return outcome;
}

async function serve(
  { call, sql }: World,
  trader: ApiClient,
  client: ApiClient,
  order: Order,
  pick: Chooser,
) {
  const { id } = order;
  const seen = new Set([order.status]);
  const note = (reply: Promise<Order>) =>
    reply.then(({ status }) => seen.add(status), unless('wrong_status'));
  const cancel = () => note(call(client, 'POST /v1/orders/:id/cancel', { id }));
  const tap = (to: StatusMove['to']) =>
    note(
      call(trader, 'POST /v1/trader/orders/:id/status', { id, body: { to, reason: 'Out of gas' } }),
    );
  async function doubleTap(...steps: StatusMove['to'][]) {
    for (const to of steps) await Promise.all([tap(to), tap(to), sleep(pick(0, 0, 150))]);
  }
  const runOutOfTime = () =>
    sql(`UPDATE orders SET expires_at = now() WHERE id = $1 AND status = 'placed'`, [id]);

  const handover = handoverStatus(order.fulfilment);
  const ending = pick<() => Promise<unknown>[]>(
    ...Array(6).fill(() => [doubleTap('accepted', handover, 'completed')]),
    () => [doubleTap('accepted')],
    () => [doubleTap('accepted', 'cancelled')],
    () => [
      doubleTap('accepted', handover).then(() => Promise.all([tap('cancelled'), tap('completed')])),
    ],
    () => [cancel(), tap('accepted')],
    () => [cancel(), tap('rejected'), runOutOfTime()],
    () => [runOutOfTime().then(() => doubleTap(pick('accepted', 'rejected')))],
    () => [],
  );
  await Promise.all(ending());
  return seen;
}

export async function visit(world: World, seed: number, number: number): Promise<Visit> {
  let draws = 0;
  const pick: Chooser = (...choices) =>
    choices[Math.floor(seededChance(seed, number, draws++) * choices.length)]!;
  const stall = pick(...world.stalls);
  const lines = [1, 2, 3].map(() => buildLine(pick(...stall.items), [], pick(1, 2, 3)));
  const request = orderRequest(stall, {
    lines,
    email: `customer-${number}@example.com`,
    fulfilment: pick('collection', 'delivery'),
    address: ADDRESS,
    readyAt: toIso(pick(...readySlots(stall.vendor, stall.session, Date.now()).slice(-4))),
  });

  const client = world.backend.client();
  const outcome = await pay(world, client, request, pick);
  const statusesSeen =
    outcome.state === 'placed'
      ? await serve(world, stall.client, client, outcome.order, pick)
      : new Set<never>();
  return { request, told: outcome.state, statusesSeen };
}
