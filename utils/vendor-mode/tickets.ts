import type { Delay, StatusMove } from '@trundle/shared/api/board';
import type { Order } from '@trundle/shared/api/orders';
import {
  awaitsAllergyCheck,
  handoverStatus,
  isLive,
  STATUS_LABELS,
} from '@trundle/shared/orderStatus';

export type TicketStep = StatusMove | Delay | 'allergy-seen' | 'dismiss';

/** What a ticket's big button says and does. */
export function nextStep(order: Order): { label: string; step: TicketStep } {
  if (!isLive(order.status)) return { label: 'Dismiss', step: 'dismiss' };
  const unread = awaitsAllergyCheck(order);
  if (order.status === 'placed') {
    const label = unread ? 'Allergy read, accept' : 'Accept';
    return { label, step: { to: 'accepted', allergySeen: unread } };
  }
  if (unread) return { label: "I've read the allergy", step: 'allergy-seen' };
  const to = order.status === 'accepted' ? handoverStatus(order.fulfilment) : 'completed';
  return { label: STATUS_LABELS[to], step: { to } };
}

/**
 * On a bad signal a poll can answer after a later tap, and must not undo it. This goes by what only
 * ever advances, since two servers' clocks may disagree. An unchanged order keeps its identity.
 */
export function furthestOn(known: Order | undefined, arrived: Order): Order {
  if (!known) return arrived;
  const gains = [
    arrived.timeline.length - known.timeline.length,
    arrived.corrections.length - known.corrections.length,
    Date.parse(arrived.readyAt) - Date.parse(known.readyAt),
    Number(awaitsAllergyCheck(known)) - Number(awaitsAllergyCheck(arrived)),
  ];
  const unchanged = arrived.updatedAt === known.updatedAt && gains.every(gain => gain === 0);
  return unchanged || gains.some(gain => gain < 0) ? known : arrived;
}
