import { amountProblem } from '@trundle/shared/orderCheck';
import type { CheckoutState } from './useCheckout';

export interface CheckoutBlocker {
  /** The label of the button that replaces Pay. */
  actionLabel: string;
  /** Whether that button returns to the basket instead of scrolling to `section`. */
  opensBasket?: boolean;
  /** The section of the form that explains the blocker. */
  section?: 'changes' | 'delivery' | 'readyTime';
  /** The explanation, when no section has one. */
  message?: string;
}

const BACK_TO_BASKET = { actionLabel: 'Back to basket', opensBasket: true };

/** Returns the first condition that prevents payment, other than an invalid field. */
export function getCheckoutBlocker(checkout: CheckoutState): CheckoutBlocker | null {
  const { basket, totals, delivery, readyTime } = checkout;
  if (basket.changes.length > 0) return { actionLabel: 'See what has changed', section: 'changes' };
  if (!readyTime.hasFreeSlot) return { ...BACK_TO_BASKET, section: 'readyTime' };

  const amountError = amountProblem(totals, basket.vendor.minOrderPence);
  if (amountError) return { ...BACK_TO_BASKET, message: amountError };

  if (delivery.errorMessage) return { actionLabel: 'See delivery options', section: 'delivery' };
  if (delivery.place.unknown && !delivery.place.position)
    return { actionLabel: 'Check your postcode', section: 'delivery' };
  if (readyTime.unavailableSlot) return { actionLabel: 'Choose a new time', section: 'readyTime' };
  return null;
}
