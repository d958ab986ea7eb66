import { buildJsonObject, jsonList } from '../database/json.sql';

const toEpochMs = (instant: string) => `(extract(epoch FROM ${instant}) * 1000)::bigint`;

const SESSIONS = jsonList(
  buildJsonObject('s', ['id', 'lat', 'lng', 'acceptingOrders'], {
    startsAt: toEpochMs('s.starts_at'),
    endsAt: toEpochMs('s.ends_at'),
  }),
  `FROM trading_sessions s
   WHERE s.vendor_id = v.id AND v.active AND s.cancelled_at IS NULL AND s.ends_at BETWEEN $2 AND $3
   ORDER BY s.starts_at, s.id`,
);

/** The vendors with ids in $1, each with its sessions that end from $2 to $3. */
export const SELECT_VENDORS = {
  name: 'select-indexed-vendors',
  text: `SELECT id, name, search_key AS "searchKey", to_json(cuisines) AS cuisines,
           delivery_enabled AS "deliveryEnabled", is_independent AS "isIndependent", ${SESSIONS} AS sessions
         FROM vendors v WHERE id = ANY($1)`,
};

export const SELECT_ALL_IDS = `
  SELECT pg_current_snapshot() AS snapshot, ${jsonList('id', 'FROM vendors WHERE active')} AS "vendorIds"`;

// A timestamp or a sequence would miss a transaction that took its value early and committed late.
// The upper bound skips rows restored from a dump, whose transaction ids came from another cluster.
const CHANGED_IDS = jsonList(
  'vendor_id',
  `FROM listing_changes
   WHERE transaction_id BETWEEN pg_snapshot_xmin($1) AND pg_snapshot_xmax(pg_current_snapshot())
     AND NOT pg_visible_in_snapshot(transaction_id, $1)`,
);

/** The vendors changed by transactions that had not committed at the snapshot $1. */
export const SELECT_CHANGED_IDS = {
  name: 'select-changed-vendor-ids',
  text: `SELECT pg_current_snapshot() AS snapshot, ${CHANGED_IDS} AS "vendorIds"`,
};
