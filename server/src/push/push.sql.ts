import { isoTime, buildJsonObject } from '../database/json.sql';

export const pushMessageJson = (message: string) =>
  buildJsonObject(message, ['id', 'kind', 'title', 'body', 'target'], {
    createdAt: isoTime(`${message}.created_at`),
  });

/** The sessions that a nearby alert can be about. The 25 hours, a session's longest, bound the scan. */
export const sessionsUnderWay = (now: string) => `(
  SELECT s.*, v.name AS vendor_name FROM trading_sessions s JOIN vendors v ON v.id = s.vendor_id
  WHERE v.active AND s.cancelled_at IS NULL AND s.ends_at > ${now}
    AND s.starts_at BETWEEN ${now} - interval '25 hours' AND ${now})`;

/** An alert is checked as it leaves, since its session may have been cancelled or cut short. */
export const isCurrent = (message: string, now: string) => `
  ${message}.expires_at > ${now} AND (${message}.session_id IS NULL OR EXISTS (
    SELECT FROM ${sessionsUnderWay(now)} s WHERE s.id = ${message}.session_id))`;
