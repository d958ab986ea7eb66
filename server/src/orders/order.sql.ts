import type { Order } from '@trundle/shared/api/orders';
import { LIVE_STATUSES } from '@trundle/shared/orderStatus';
import { isoTime, jsonList, buildJsonObject } from '../database/json.sql';
import { sessionJson } from '../sessions/session.sql';
import { BOOKKEEPING, customerOf, type Person } from './order-record';

const STORED = [
  'id',
  'publicRef',
  'customerName',
  'phone',
  'email',
  'fulfilment',
  'address',
  'note',
  'lines',
  'allergy',
  'corrections',
  'subtotalPence',
  'deliveryFeePence',
  'totalPence',
  'status',
  'timeline',
  'money',
  'cancelCause',
  'rejectReason',
] as const;

const COMPUTED: Record<Exclude<keyof Order, (typeof STORED)[number]>, string> = {
  vendor: buildJsonObject('v', ['id', 'name', 'phone', 'cuisines']),
  session: sessionJson('s'),
  sessionMovedAt: isoTime('o.session_moved_at'),
  readyAt: isoTime('o.ready_at'),
  slotAt: isoTime('o.slot_at'),
  allergySeenAt: isoTime('o.allergy_seen_at'),
  expiresAt: isoTime('o.expires_at'),
  createdAt: isoTime('o.created_at'),
  updatedAt: isoTime('o.updated_at'),
};

export const ORDER_KEYS = new Set([...STORED, ...Object.keys(COMPUTED)]);

const FOLLOWERS = jsonList(
  buildJsonObject('follower', ['userId', 'deviceHash']),
  `FROM (SELECT o.user_id, CASE WHEN o.user_id IS NULL THEN o.device_hash END AS device_hash
         UNION ALL SELECT user_id, device_hash FROM order_grants WHERE order_id = o.id) follower`,
);

const ORDER_JSON = buildJsonObject('o', STORED, COMPUTED);

const RECORD_JSON = buildJsonObject('o', [...STORED, ...BOOKKEEPING], {
  ...COMPUTED,
  followers: FOLLOWERS,
  traderId: 'v.owner_user_id',
});

const buildSelect = (columns: string, where: string) =>
  `SELECT ${columns} FROM orders o
   JOIN vendors v ON v.id = o.vendor_id JOIN trading_sessions s ON s.id = o.session_id
   WHERE ${where}`;

/** Rows of `{ order: Order }`. */
export const selectOrders = (where: string) => buildSelect(`${ORDER_JSON} AS "order"`, where);

/** Rows of `{ order: OrderRecord }`. */
export const selectRecords = (where: string) => buildSelect(`${RECORD_JSON} AS "order"`, where);

/** Rows of `OrderPageRow`, whose `sortTime` is read from `sortColumn`. */
export const selectPageRows = (sortColumn: string, where: string) =>
  buildSelect(`${ORDER_JSON}::text AS json, ${isoTime(sortColumn)} AS "sortTime", o.id`, where);

export const WAS_PLACED = 'o.placed_at IS NOT NULL';

/** Every live order is on its board; saying so lets the board's small index serve. */
export const IS_LIVE = `(o.on_board AND o.status IN ('${LIVE_STATUSES.join("', '")}'))`;

/** The first two parameters of a statement that uses any of the conditions below. */
export function customerParams(person: Person) {
  const { userId, deviceHash } = customerOf(person);
  return [userId, deviceHash];
}

export const GRANTED_IDS =
  'ARRAY(SELECT order_id FROM order_grants WHERE user_id = $1 OR device_hash = $2)';

export const IS_FOLLOWED = `(o.user_id = $1 OR (o.user_id IS NULL AND o.device_hash = $2)
  OR o.id = ANY(${GRANTED_IDS}))`;
