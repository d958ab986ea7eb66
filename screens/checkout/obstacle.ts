import { amountProblem } from '@trundle/shared/orderCheck';
import type { CheckoutState } from './useCheckout';

export interface Obstacle {
  label: string;
  where: 'changes' | 'address' | 'time' | 'basket';
  why?: string;
}

/** The first thing that stands between the customer and paying, and where they can mend it. */
export function obstacleOf({ basket, totals, delivery, time }: CheckoutState): Obstacle | null {
  const toBasket = { label: 'Back to basket', where: 'basket' } as const;
  if (basket.changes.length > 0) return { label: 'See what has changed', where: 'changes' };
  if (time.noneLeft) return toBasket;
  const why = amountProblem(totals, basket.vendor.minOrderPence);
  if (why) return { ...toBasket, why };
  if (delivery.problem) return { label: 'Choose how to get your order', where: 'address' };
  if (delivery.place.unknown && !delivery.place.position)
    return { label: 'Check your postcode', where: 'address' };
  return time.lost ? { label: 'Choose a new time', where: 'time' } : null;
}
