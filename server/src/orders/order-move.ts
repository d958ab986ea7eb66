import type { CancelCause } from '@trundle/shared/api/orders';
import { needsDismissal } from '@trundle/shared/boardRules';
import { LIMITS } from '@trundle/shared/limits';
import { toIso } from '@trundle/shared/londonTime';
import {
  isLive,
  mayMove,
  moneyGoal,
  STATUS_LABELS,
  type Actor,
  type OrderStatus,
} from '@trundle/shared/orderStatus';
import { addMinutes } from 'date-fns/addMinutes';
import { ApiError } from '../common/api-error';
import { moneyJobDeadline } from './order-queues';
import { NO_PERSONAL_DETAILS, wasPlaced, type OrderRecord } from './order-record';
import type { OrderPatch } from './order-store';

/** A change of status, with anything else that is written in the same step. */
export interface Move extends OrderPatch {
  to: OrderStatus;
  by: Actor;
}

export const cancellation = (cancelCause: CancelCause, by: Actor = 'system'): Move => ({
  to: 'cancelled',
  by,
  cancelCause,
});

export const isDead = (status: OrderStatus) => moneyGoal(status) === 'returned';

export const wrongStatus = ({ status }: OrderRecord) =>
  new ApiError(
    'wrong_status',
    `That can't be done, as this order is ${STATUS_LABELS[status].toLowerCase()}`,
  );

export const refusalOf = (order: OrderRecord, { to, by }: Move) =>
  mayMove({ ...order, allergy: null }, to, by)
    ? new ApiError('wrong_status', "Confirm that you've read the customer's allergy first")
    : wrongStatus(order);

function onPlacing(now: string): OrderPatch {
  const expiresAt = toIso(addMinutes(now, LIMITS.minutesToAccept));
  return { placedAt: now, expiresAt, networkHash: null, moneyCheckAt: null };
}

function onDying(order: OrderRecord, money = order.money): OrderPatch {
  const owed = money === 'held' || money === 'paid';
  const patch: OrderPatch = { heldPortions: {}, money: owed ? 'returning' : money };
  if (wasPlaced(order)) return patch;
  // Nobody will see this order. Its e-mail address is kept only to say that money is coming back.
  const email = owed ? order.email : '';
  return { ...patch, ...NO_PERSONAL_DETAILS, email, timeline: [], onBoard: false };
}

/** Everything that a move changes on the order itself. */
export function patchFor(order: OrderRecord, { to, by, ...given }: Move): OrderPatch {
  const now = toIso(Date.now());
  const moneyMoves = moneyGoal(to) !== moneyGoal(order.status);
  const awaitsDismissal = !!given.cancelCause && needsDismissal(order, given.cancelCause, now);
  return {
    ...given,
    status: to,
    timeline: [...order.timeline, { status: to, at: now }],
    onBoard: isLive(to) || awaitsDismissal,
    expiresAt: null,
    holdUntil: null,
    ...(moneyMoves && { moneyCheckAt: moneyJobDeadline(), moneyTries: 0 }),
    ...(to === 'placed' && onPlacing(now)),
    ...(isDead(to) && onDying(order, given.money)),
  };
}
