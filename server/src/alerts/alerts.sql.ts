import { distanceKmSql } from '../geocode/distance.sql';
import { sessionsUnderWay } from '../push/push.sql';

const NOW = '$1::timestamptz';

/** A session that has moved gets a new round, and its undelivered alerts, now wrong, expire. */
export const OPEN_ROUNDS = `
  WITH opened AS (
    INSERT INTO alert_rounds AS r (session_id, lat, lng, starts_at)
    SELECT id, lat, lng, starts_at FROM ${sessionsUnderWay(NOW)} s
    EXCEPT SELECT session_id, lat, lng, starts_at FROM alert_rounds
    ORDER BY id
    ON CONFLICT (session_id) DO UPDATE
      SET lat = excluded.lat, lng = excluded.lng, starts_at = excluded.starts_at,
        after_user_id = DEFAULT, steps = 0
      WHERE (r.lat, r.lng, r.starts_at) <> (excluded.lat, excluded.lng, excluded.starts_at)
    RETURNING session_id)
  UPDATE push_messages SET expires_at = ${NOW} WHERE session_id = ANY(ARRAY(TABLE opened))`;

/** The least advanced come first, so that a famous vendor does not keep the rest waiting. */
export const CLAIM_ROUNDS = `
  SELECT session_id AS id FROM alert_rounds WHERE after_user_id IS NOT NULL
  ORDER BY steps LIMIT 50 FOR UPDATE SKIP LOCKED`;

const HOME = {
  lat: "(u.default_address -> 'lat')::float8",
  lng: "(u.default_address -> 'lng')::float8",
};

/** Walks $3 followers further in each of the rounds $2, logs those to alert, and gives them. */
export const STEP_ROUNDS = `
  WITH followers AS (
    SELECT s.*, f.user_id, f.muted
    FROM alert_rounds r
    JOIN ${sessionsUnderWay(NOW)} s ON s.id = r.session_id, LATERAL (
      SELECT user_id, muted FROM favourites
      WHERE vendor_id = s.vendor_id AND user_id > r.after_user_id ORDER BY user_id LIMIT $3) f
    WHERE r.session_id = ANY($2) AND (r.lat, r.lng, r.starts_at) = (s.lat, s.lng, s.starts_at)
  ), stepped AS (
    UPDATE alert_rounds r SET steps = steps + 1, after_user_id = (
      SELECT user_id FROM followers WHERE id = r.session_id ORDER BY user_id OFFSET $3 - 1)
    WHERE session_id = ANY($2)
  ), near AS (
    SELECT f.*, home.km FROM followers f, LATERAL (
      SELECT ${distanceKmSql({ lat: 'f.lat', lng: 'f.lng' }, HOME)} AS km, alert_radius_km
      FROM users u WHERE u.id = f.user_id AND u.nearby_alerts FOR KEY SHARE) home
    WHERE NOT f.muted AND home.km <= home.alert_radius_km
  ), logged AS (
    INSERT INTO alert_log (user_id, session_id, vendor_id, sent_at)
    SELECT user_id, id, vendor_id, ${NOW} FROM near
    ON CONFLICT DO NOTHING RETURNING user_id, session_id
  )
  SELECT user_id AS "userId", id AS "sessionId", vendor_id AS "vendorId", km,
    vendor_name AS "vendorName", place_label AS "placeLabel", ends_at AS "endsAt"
  -- IS TRUE makes this a hashed look-up, where a join would be planned for a handful of rows.
  FROM near WHERE ((user_id, id) IN (TABLE logged)) IS TRUE`;

export const IS_EXPIRED_ROUND = `starts_at < ${NOW} - interval '26 hours'`;

export const IS_EXPIRED_LOG_ROW = `sent_at < ${NOW} - interval '30 days'
  AND EXISTS (SELECT FROM trading_sessions s WHERE s.id = session_id AND s.ends_at < ${NOW})`;
