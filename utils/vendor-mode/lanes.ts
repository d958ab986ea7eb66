import type { Order } from '@trundle/shared/api/orders';
import { isOnLaterDay } from '@trundle/shared/boardRules';
import { toMs } from '@trundle/shared/londonTime';
import { awaitsAllergyCheck, isLive } from '@trundle/shared/orderStatus';

export const LANES = ['new', 'preparing', 'ready', 'later'] as const;

export type Lane = (typeof LANES)[number];

export type Lanes = Record<Lane | 'cancelled', Order[]>;

/** Returns null for a completed or rejected order. */
function getLane(order: Order, now: number): keyof Lanes | null {
  if (order.status === 'cancelled') return 'cancelled';
  if (!isLive(order.status)) return null;
  if (order.status === 'placed' || awaitsAllergyCheck(order)) return 'new';
  if (order.status !== 'accepted') return 'ready';
  return isOnLaterDay(order, now) ? 'later' : 'preparing';
}

/** The board's orders, each lane by ready time. */
export function sortIntoLanes(orders: readonly Order[], now: number): Lanes {
  const lanes: Lanes = { cancelled: [], new: [], preparing: [], ready: [], later: [] };
  for (const order of [...orders].sort((a, b) => toMs(a.readyAt) - toMs(b.readyAt))) {
    const lane = getLane(order, now);
    if (lane) lanes[lane].push(order);
  }
  return lanes;
}

/** How many orders need the trader today. */
export const countInHand = (lanes: Lanes) =>
  lanes.new.length + lanes.preparing.length + lanes.ready.length;
