import type { CancelCause } from '@trundle/shared/api/orders';
import { needsDismissal } from '@trundle/shared/boardRules';
import type { PushKind } from '@trundle/shared/api/push';
import { LIMITS } from '@trundle/shared/limits';
import { toIso, toMs, type Instant } from '@trundle/shared/londonTime';
import {
  type Actor,
  isLive,
  mayMove,
  moneyGoal,
  type OrderStatus,
  STATUS_LABELS,
} from '@trundle/shared/orderStatus';
import { notify } from './push';
import { found, refuse } from './refusals';
import { type Caller, now, type Sale, type Stall, type World } from './world';

export async function askSwitch({ paymentSwitch }: World, path: string, body?: object) {
  const response = await fetch(paymentSwitch.url + path, {
    method: body ? 'POST' : 'GET',
    headers: { 'api-key': paymentSwitch.secretKey, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return (await response.json()) as { status: string; client_secret: string };
}

export const wasPlaced = ({ order }: Sale) => order.timeline.length > 0;

export const live = (sales: Sale[]) => sales.filter(sale => isLive(sale.order.status));

export const ordersIn = (sales: Sale[]) => sales.map(sale => sale.order);

export const saleIn = (sales: Sale[], id: string) =>
  found(sales.find(sale => sale.order.id === id));

export const purchases = ({ world, account, deviceId }: Caller) =>
  world.sales.filter(
    sale => (account && sale.account === account) || sale.devices.includes(deviceId),
  );

export const salesAt = (world: World, stall: Stall, sessionIds?: string[]) =>
  world.sales.filter(
    sale =>
      sale.stall === stall &&
      wasPlaced(sale) &&
      (sessionIds?.includes(sale.order.session.id) ?? true),
  );

export function isSlotFull(world: World, stall: Stall, sessionId: string, at: Instant) {
  const holding = ordersIn(world.sales).filter(
    order =>
      order.session.id === sessionId &&
      toMs(order.slotAt) === toMs(at) &&
      moneyGoal(order.status) !== 'returned',
  );
  return holding.length >= (stall.ordersPerSlot ?? Infinity);
}

export function tellCustomer(world: World, sale: Sale, kind: PushKind, title: string) {
  const { id: orderId, publicRef } = sale.order;
  notify(world, sale, {
    kind,
    title,
    body: `Order ${publicRef}`,
    target: { screen: 'order', orderId },
  });
}

async function moveMoney(world: World, { order, payment: { paymentId } }: Sale) {
  const [was, goal] = [order.money, moneyGoal(order.status)];
  if (was === 'none' || was === goal) return;
  order.money = goal;
  if (was === 'paid')
    await askSwitch(world, '/refunds', { payment_id: paymentId, refund_id: paymentId });
  else
    await askSwitch(world, `/payments/${paymentId}/${goal === 'paid' ? 'capture' : 'cancel'}`, {});
}

export async function move(
  world: World,
  sale: Sale,
  to: OrderStatus,
  by: Actor,
  cause?: CancelCause,
) {
  const { order } = sale;
  if (order.timeline.some(entry => entry.status === to)) return order;
  if (!mayMove(order, to, by)) refuse('wrong_status', 'This order has moved on');

  order.status = to;
  order.updatedAt = now();
  order.cancelCause = (to === 'cancelled' && cause) || null;
  order.expiresAt = to === 'placed' ? toIso(Date.now() + LIMITS.minutesToAccept * 60_000) : null;
  if (to === 'placed' || wasPlaced(sale)) {
    order.timeline.push({ status: to, at: now() });
    tellCustomer(world, sale, 'order_status', STATUS_LABELS[to]);
  }
  await moveMoney(world, sale);
  return order;
}

export const cancelAll = (world: World, sales: Sale[], cause: CancelCause) =>
  Promise.all(
    live(sales).map(sale => {
      sale.dismissed = !needsDismissal(sale.order, cause, Date.now());
      return move(world, sale, 'cancelled', 'system', cause);
    }),
  );

export function askFirst(sales: Sale[], confirmed?: boolean) {
  const liveOrders = live(sales).length;
  if (liveOrders > 0 && !confirmed)
    refuse('has_live_orders', 'This affects live orders', { liveOrders });
}

/** Stands in for the server's timers, by running before each call. */
export async function expireOrders(world: World) {
  for (const sale of world.sales) {
    if (sale.order.expiresAt && sale.order.expiresAt <= now()) {
      await move(world, sale, 'cancelled', 'system', wasPlaced(sale) ? 'unanswered' : 'unpaid');
    }
  }
}
