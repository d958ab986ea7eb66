import type { CancelCause, Order } from './api/orders';
import { LIMITS } from './limits';
import { formatDate, formatHours, formatTime } from './londonTime';
import { formatPence } from './money';

// A message may be read on another day than it was sent, so none says "today".

const CAUSES: Record<CancelCause, (vendor: string) => string> = {
  declined: () => "Your payment didn't go through.",
  unpaid: () => "Your payment didn't arrive in time.",
  changed: () => "Something in your order changed while you were paying, so we didn't place it.",
  unanswered: vendor => `${vendor} didn't answer within ${LIMITS.minutesToAccept} minutes.`,
  customer: () => 'You cancelled this order.',
  vendor: vendor => `${vendor} had to cancel your order.`,
  session_cancelled: vendor => `${vendor} is no longer trading at that time.`,
  session_moved: vendor => `${vendor} changed their pitch or hours, and can't make your order.`,
  vendor_closed: vendor => `${vendor} has closed down.`,
  capture_failed: () => "We couldn't take your payment.",
};

export const whyItEnded = ({ cancelCause, vendor }: Order) =>
  cancelCause ? CAUSES[cancelCause](vendor.name) : `${vendor.name} couldn't take your order.`;

const VENDOR_CAUSES: Record<CancelCause, string> = {
  declined: "The customer's card was declined.",
  unpaid: "The customer didn't pay.",
  changed: 'It changed while the customer was paying.',
  unanswered: `It wasn't accepted within ${LIMITS.minutesToAccept} minutes.`,
  customer: 'The customer cancelled it.',
  vendor: 'You cancelled it.',
  session_cancelled: 'You cancelled its session.',
  session_moved: 'It no longer fits your pitch or hours.',
  vendor_closed: 'You closed down.',
  capture_failed: "The customer's payment couldn't be taken.",
};

export const whyItEndedForVendor = ({ cancelCause }: Order) =>
  cancelCause ? VENDOR_CAUSES[cancelCause] : 'You rejected it.';

export const refundWords = ({ cancelCause, totalPence }: Order) =>
  cancelCause === 'capture_failed' || cancelCause === 'declined'
    ? 'Anything held on your card will be released.'
    : `Your ${formatPence(totalPence)} is being returned.`;

export const dueWords = ({ readyAt }: Order) => `${formatTime(readyAt)} on ${formatDate(readyAt)}`;

export const pitchWords = ({ session }: Pick<Order, 'session'>) =>
  [session.placeLabel, session.postcode].filter(Boolean).join(', ');

export const movedTitle = ({ vendor }: Order) => `${vendor.name} has a new pitch or new hours`;

export const movedWords = (order: Order) =>
  `They'll be at ${pitchWords(order)}, ${formatHours(order.session)} on ${formatDate(order.session.startsAt)}.`;

export const correctionTitle = ({ publicRef }: Order) =>
  `Allergen correction for order ${publicRef}`;

export const MAY_CANCEL = 'You can cancel in the app for a full refund.';
