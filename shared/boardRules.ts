import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { CancelCause, Order } from './api/orders';
import { LIMITS } from './limits';
import { londonDay, type Instant } from './londonTime';

const BULK_CANCEL_CAUSES: readonly CancelCause[] = ['session_cancelled', 'vendor_closed'];

/** False within `LIMITS.prepMinutes` of the session's start, even when that is after midnight. */
export const isOnLaterDay = ({ session }: Order, now: Instant) =>
  differenceInMinutes(session.startsAt, now) > LIMITS.prepMinutes &&
  londonDay(session.startsAt) > londonDay(now);

/**
 * Whether `liveOrder` stays on the board until dismissed, once it is cancelled with `cause`.
 * A bulk cancellation keeps only the orders that the kitchen may already be making.
 */
export function needsDismissal(liveOrder: Order, cause: CancelCause, now: Instant): boolean {
  if (!BULK_CANCEL_CAUSES.includes(cause)) return true;
  return liveOrder.status !== 'placed' && !isOnLaterDay(liveOrder, now);
}
