import { createHmac } from 'node:crypto';
import type { OrderRequest } from '@trundle/shared/api/checkout';
import { LIMITS } from '@trundle/shared/limits';
import { addSeconds } from 'date-fns/addSeconds';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import type { Caller } from '../access/caller';
import { ApiError } from '../common/api-error';
import type { Tx } from '../database/database.service';
import { vendorLockSql } from '../vendors/vendor-lock';
import { networkOf } from './network';

// Only attempts that were never paid for count against anyone, so a crowd of real customers
// behind one mobile network's address is not held back.

/** Who is trying to order, and with which request. */
export type Attempt = ReturnType<typeof attemptOf>;

const LOCK = {
  name: 'lock-attempt',
  text: `SELECT pg_advisory_xact_lock(hashtextextended($1, 0)), ${vendorLockSql('vendor_id', 'shared')}
         FROM trading_sessions WHERE id = $2`,
};

const unpaidCount = (where: string) =>
  `(SELECT count(*) FROM orders WHERE ${where} AND placed_at IS NULL AND created_at > $5)`;

const EARLIER = {
  name: 'earlier-attempts',
  text: `SELECT earlier.id, earlier.device_hash = $2 AND earlier.request_hash = $3 AS "isRepeat",
           ${unpaidCount('device_hash = $2')} >= ${LIMITS.unpaidOrdersPerDevice}
             OR ${unpaidCount('network_hash = $4')} >= ${LIMITS.unpaidOrdersPerNetwork} AS "tooMany"
         FROM (SELECT) always LEFT JOIN orders earlier ON earlier.idempotency_key = $1`,
};

const WASTED_HOLDS = {
  name: 'wasted-holds',
  text: `SELECT FROM orders WHERE network_hash = $1 AND placed_at IS NULL AND vendor_id = $2
         AND created_at BETWEEN $3 AND $4 LIMIT ${LIMITS.wastedHoldsPerHour}`,
};

const sortKeys = (_key: string, value: unknown) =>
  value instanceof Object && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

export function attemptOf(caller: Caller, request: OrderRequest, secret: string) {
  const digest = (text: string) => createHmac('sha256', secret).update(text).digest('base64url');
  return {
    userId: caller.userId,
    deviceHash: caller.deviceHash,
    networkHash: digest(networkOf(caller.ip)),
    idempotencyKey: request.idempotencyKey,
    requestHash: digest(JSON.stringify(request, sortKeys)),
  };
}

/**
 * Takes the device's turn and the vendor's lock. Gives the id of the order that this very request
 * has already made, or null if it may make one.
 */
export async function beginAttempt(tx: Tx, attempt: Attempt, sessionId: string) {
  const [, [earlier]] = await Promise.all([
    tx.rows(LOCK, [attempt.deviceHash, sessionId]),
    tx.rows<{ id: string | null; isRepeat: boolean; tooMany: boolean }>(EARLIER, [
      attempt.idempotencyKey,
      attempt.deviceHash,
      attempt.requestHash,
      attempt.networkHash,
      subMinutes(Date.now(), LIMITS.minutesToPay),
    ]),
  ]);
  if (earlier?.isRepeat) return earlier.id;
  if (earlier?.id)
    throw new ApiError('key_reused', 'That payment was started for a different order');
  if (earlier?.tooMany)
    throw new ApiError('too_many', 'Too many payment attempts. Please try again in a few minutes.');
  return null;
}

/**
 * Until when an unpaid order may keep portions or a slot from others. A network that keeps leaving
 * this vendor's orders unpaid gets no hold: its orders take what they need as they are paid for.
 */
export async function holdAllowed(
  tx: Tx,
  attempt: Attempt,
  vendorId: string,
): Promise<Date | null> {
  const now = Date.now();
  const since = subHours(now, 1);
  const until = subSeconds(now, LIMITS.unpaidHoldSeconds);
  const wasted = await tx.rows(WASTED_HOLDS, [attempt.networkHash, vendorId, since, until]);
  return wasted.length < LIMITS.wastedHoldsPerHour
    ? addSeconds(now, LIMITS.unpaidHoldSeconds)
    : null;
}
