import { LIMITS } from '@trundle/shared/limits';
import { isLive, moneyGoal } from '@trundle/shared/orderStatus';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { isPast } from 'date-fns/isPast';
import { nextPaymentCheck } from '../orders/order-queues';
import { isDecided, type Payment } from '../payments/payment';
import type { Finding, Leased } from './money-lease';

const LONGEST_WAIT_SECONDS = 600;
const CAPTURE_MINUTES = 15;
const CAPTURE_TRIES = 3;

/** A payment stays open a little longer than its order, as the switch has a shortest expiry. */
const PAYABLE_MINUTES = LIMITS.minutesToPay + 5;

/** There is no last try: money that is owed is looked at until it is back. */
export const lookAgain = (order: Leased, money = order.money): Finding => ({
  money,
  checkAt:
    order.status === 'pending_payment'
      ? nextPaymentCheck()
      : addSeconds(Date.now(), Math.min(2 ** order.tries, LONGEST_WAIT_SECONDS)),
});

const isRefunded = (payment: Payment) => payment.refundedPence >= payment.pence;

/** For an order that is rejected or cancelled. */
export function findingOnReturn(order: Leased, payment: Payment | null): Finding {
  if (payment && !isDecided(payment)) return lookAgain(order);
  if (payment?.phase === 'held' || (payment?.phase === 'paid' && !isRefunded(payment)))
    return lookAgain(order, 'returning');

  // Neither a missing nor a declined payment can be cancelled, and either might yet be paid.
  const closesAt = addMinutes(order.createdAt, PAYABLE_MINUTES);
  const mayYetBePaid = (!payment || payment.phase === 'declined') && !isPast(closesAt);
  return {
    money: order.money === 'none' ? 'none' : 'returned',
    checkAt: mayYetBePaid ? closesAt : null,
  };
}

function captureHasRunOut({ status, timeline, tries }: Leased) {
  const accepted = timeline.find(entry => entry.status === 'accepted');
  const isLate = accepted !== undefined && isPast(addMinutes(accepted.at, CAPTURE_MINUTES));
  return isLive(status) && isLate && tries >= CAPTURE_TRIES;
}

/** For an order that is live or completed. Null when its money is not to be had. */
export function findingOnCharge(order: Leased, payment: Payment): Finding | null {
  switch (payment.phase) {
    case 'paid':
      // The operator can refund an order at the switch itself.
      return { money: isRefunded(payment) ? 'returned' : 'paid', checkAt: null };
    case 'held':
      if (moneyGoal(order.status) === 'held') return { money: 'held', checkAt: null };
      return captureHasRunOut(order) ? null : lookAgain(order);
    case 'processing':
      return lookAgain(order);
    default:
      return null;
  }
}
