import { LIMITS } from '@trundle/shared/limits';
import { isoTime, jsonList, buildJsonObject } from '../database/json.sql';

/** A TradingSession. A cancelled one reads as not accepting orders. */
export const sessionJson = (session: string) =>
  buildJsonObject(session, ['id', 'vendorId', 'placeLabel', 'postcode', 'lat', 'lng'], {
    startsAt: isoTime(`${session}.starts_at`),
    endsAt: isoTime(`${session}.ends_at`),
    acceptingOrders: `${session}.accepting_orders AND ${session}.cancelled_at IS NULL`,
  });

/** The shared `isListed`, in a form that the indexes serve. */
const buildListedCondition = (session: string, now: string) =>
  `${session}.cancelled_at IS NULL AND ${session}.ends_at > ${now}
   AND ${session}.ends_at <= ${now} + interval '${LIMITS.daysAhead * 24} hours'`;

/** The sessions that customers see, earliest first. */
export const listedSessionsJson = (vendor: string, now: string) =>
  jsonList(
    sessionJson('listed'),
    `FROM trading_sessions listed
     WHERE listed.vendor_id = ${vendor}.id AND ${vendor}.active AND ${buildListedCondition('listed', now)}
     ORDER BY listed.starts_at, listed.id`,
  );
