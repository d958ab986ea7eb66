import type { Fulfilment, Order } from './api/orders';

export const STATUS_LABELS = {
  pending_payment: 'Waiting for payment',
  placed: 'Placed',
  accepted: 'Accepted',
  ready: 'Ready to collect',
  out_for_delivery: 'Out for delivery',
  completed: 'Completed',
  rejected: 'Rejected',
  cancelled: 'Cancelled',
} as const;

export type OrderStatus = keyof typeof STATUS_LABELS;

export const LIVE_STATUSES: readonly OrderStatus[] = [
  'placed',
  'accepted',
  'ready',
  'out_for_delivery',
];

export const isLive = (status: OrderStatus) => LIVE_STATUSES.includes(status);

/** `system` is a payment, a timer or a vendor's standing choice. */
export type Actor = 'customer' | 'vendor' | 'system';

const ANYONE: readonly Actor[] = ['customer', 'vendor', 'system'];

const MOVES: Record<OrderStatus, Partial<Record<OrderStatus, readonly Actor[]>>> = {
  pending_payment: { placed: ['system'], cancelled: ['system'] },
  placed: { accepted: ['vendor', 'system'], rejected: ['vendor'], cancelled: ANYONE },
  accepted: { ready: ['vendor'], out_for_delivery: ['vendor'], cancelled: ANYONE },
  ready: { completed: ['vendor'], cancelled: ANYONE },
  out_for_delivery: { completed: ['vendor'], cancelled: ANYONE },
  completed: {},
  rejected: {},
  cancelled: {},
};

/** The status in which the food leaves the kitchen. */
export const handoverStatus = (fulfilment: Fulfilment) =>
  fulfilment === 'delivery' ? 'out_for_delivery' : 'ready';

export const awaitsAllergyCheck = (order: Pick<Order, 'allergy' | 'allergySeenAt'>) =>
  order.allergy !== null && order.allergySeenAt === null;

type Movable = Pick<
  Order,
  'status' | 'fulfilment' | 'allergy' | 'allergySeenAt' | 'corrections' | 'sessionMovedAt'
>;

export function mayMove(order: Movable, to: OrderStatus, by: Actor): boolean {
  if (!MOVES[order.status][to]?.includes(by)) return false;
  switch (to) {
    case 'accepted':
      return by === 'system' || !awaitsAllergyCheck(order);
    case 'ready':
    case 'out_for_delivery':
      return to === handoverStatus(order.fulfilment) && !awaitsAllergyCheck(order);
    case 'cancelled':
      return (
        by !== 'customer' ||
        order.status === 'placed' ||
        order.corrections.length > 0 ||
        order.sessionMovedAt !== null
      );
    default:
      return true;
  }
}

/** A ready time can move until the food leaves the kitchen. */
export const mayDelay = (status: OrderStatus) => status === 'placed' || status === 'accepted';

/** Where the money belongs in a status. */
export function moneyGoal(status: OrderStatus): 'held' | 'paid' | 'returned' {
  if (status === 'rejected' || status === 'cancelled') return 'returned';
  return status === 'pending_payment' || status === 'placed' ? 'held' : 'paid';
}
