import type { Delay, StatusMove } from '@trundle/shared/api/board';
import type { Order } from '@trundle/shared/api/orders';
import {
  awaitsAllergyCheck,
  handoverStatus,
  isLive,
  STATUS_LABELS,
} from '@trundle/shared/orderStatus';

export type TicketStep = StatusMove | Delay | 'allergy-seen' | 'dismiss';

/** The label and request of a ticket's primary button. */
export function getNextStep(order: Order): { label: string; step: TicketStep } {
  if (!isLive(order.status)) return { label: 'Dismiss', step: 'dismiss' };
  const hasUnreadAllergy = awaitsAllergyCheck(order);
  if (order.status === 'placed') {
    const label = hasUnreadAllergy ? 'Allergy read, accept' : 'Accept';
    return { label, step: { to: 'accepted', allergySeen: hasUnreadAllergy } };
  }
  if (hasUnreadAllergy) return { label: "I've read the allergy", step: 'allergy-seen' };
  const nextStatus = order.status === 'accepted' ? handoverStatus(order.fulfilment) : 'completed';
  return { label: STATUS_LABELS[nextStatus], step: { to: nextStatus } };
}

/**
 * A poll's response can arrive after that of a later mutation, and must not revert it. Compares
 * monotonic fields, because server clocks may be skewed. Returns `cached` when nothing changed.
 */
export function pickNewerOrder(cached: Order | undefined, received: Order): Order {
  if (!cached) return received;
  const deltas = [
    received.timeline.length - cached.timeline.length,
    received.corrections.length - cached.corrections.length,
    Date.parse(received.readyAt) - Date.parse(cached.readyAt),
    Number(awaitsAllergyCheck(cached)) - Number(awaitsAllergyCheck(received)),
  ];
  const isUnchanged = received.updatedAt === cached.updatedAt && deltas.every(delta => delta === 0);
  const isStale = deltas.some(delta => delta < 0);
  return isUnchanged || isStale ? cached : received;
}

export const getCustomerLabel = (order: Order) => order.customerName || 'Customer details deleted';

export const formatOrderLines = (order: Order) =>
  order.lines.map(line => `${line.qty} × ${line.itemName}`).join(', ');
