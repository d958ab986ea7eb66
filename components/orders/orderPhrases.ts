import type { Order, OrderLine } from '@trundle/shared/api/orders';
import { formatDay, formatTime, type Instant } from '@trundle/shared/londonTime';

export const listLines = (lines: OrderLine[]) =>
  lines.map(({ qty, itemName }) => (qty > 1 ? `${qty} × ${itemName}` : itemName)).join(', ');

/** `today`, `tomorrow` or `Fri 26 Mar`. */
export const formatDayInSentence = (at: Instant, now: Instant) =>
  formatDay(at, now).replace(/^To/, 'to');

/** `today at 12:15`, or `Fri 26 Mar at 12:15`. */
export const formatDayAndTime = (at: Instant, now: Instant) =>
  `${formatDayInSentence(at, now)} at ${formatTime(at)}`;

/** A delivery's time is when it leaves the vendor, and says so. */
export const describeDue = (
  { fulfilment, readyAt }: Pick<Order, 'fulfilment' | 'readyAt'>,
  now: Instant,
) =>
  `${fulfilment === 'delivery' ? 'Leaves the vendor' : 'Collect'} ${formatDayAndTime(readyAt, now)}`;

const SINCE: Partial<Record<Order['status'], string>> = {
  ready: 'Ready since',
  out_for_delivery: 'Left the vendor at',
};

/** For a live order: when it is due or, once it has left the kitchen, when it did. */
export function describeTiming(order: Order, now: Instant) {
  const since = SINCE[order.status];
  const reached = order.timeline.find(entry => entry.status === order.status);
  return since && reached ? `${since} ${formatTime(reached.at)}` : describeDue(order, now);
}
