// The shared `featuredSession` and `compareListings` in SQL. A property test holds the two equal.
import { distanceKmSql } from '../geocode/distance.sql';
import { isListedSql } from '../sessions/session.sql';

const [NAME, CUISINE, DELIVERS] = ['$1::text', '$2::text', '$3::boolean'];
const [LAT, LNG, RADIUS_KM, NOW] = ['$4::float8', '$5::float8', '$6::float8', '$7::timestamptz'];
const AFTER = '($8::int, $9::int, $10::int, $11::uuid)';
const [UP_TO, WANTED] = ['($12::int, $13::int)', '$14::int'];

const MATCHES = `v.active AND strpos(v.search_key, ${NAME}) > 0
  AND (v.delivery_enabled OR NOT ${DELIVERS}) AND (${CUISINE} IS NULL OR ${CUISINE} = ANY(v.cuisines))`;

const KM = distanceKmSql({ lat: LAT, lng: LNG }, { lat: 's.lat', lng: 's.lng' });
const OPEN = `s.accepting_orders AND s.starts_at <= ${NOW}`;

const ranking = (name: string, candidates: string) => ({
  name,
  text: `
    SELECT closed, tenths, chain, candidate.id AS "vendorId", featured.id AS "sessionId"
    FROM (${candidates}) candidate (id), LATERAL (
      SELECT s.id, (NOT (${OPEN}))::int AS closed, floor(${KM} * 10 + 0.5)::int AS tenths,
        (NOT v.is_independent)::int AS chain
      FROM vendors v JOIN trading_sessions s ON s.vendor_id = v.id
      WHERE v.id = candidate.id AND ${MATCHES} AND ${isListedSql('s', NOW)} AND ${KM} <= ${RADIUS_KM}
      ORDER BY closed, s.starts_at, s.id LIMIT 1
    ) featured
    WHERE (closed, tenths, chain, candidate.id) > ${AFTER} AND (closed, tenths) <= ${UP_TO}
    ORDER BY closed, tenths, chain, candidate.id LIMIT ${WANTED}`,
});

/** Takes a box (south, north, west, east), then the ring's inner and outer radius. */
const IN_RING = `
  SELECT DISTINCT s.vendor_id FROM trading_sessions s
  WHERE s.band = ANY(ARRAY(SELECT generate_series(latitude_band($15), latitude_band($16))))
    AND s.lat BETWEEN $15 AND $16 AND s.lng BETWEEN $17 AND $18
    AND ${isListedSql('s', NOW)} AND ${KM} BETWEEN $19 AND $20`;

export const RANK_RING = ranking('rank-ring', IN_RING);

// No session is longer than 25 hours, so the index is read for one day and not the week.
export const RANK_OPEN_RING = ranking(
  'rank-open-ring',
  `${IN_RING} AND ${OPEN} AND s.ends_at <= ${NOW} + interval '25 hours'`,
);

export const RANK_VENDORS = ranking('rank-vendors', 'SELECT unnest($15::uuid[])');

const FEW = 500;

/** The vendors anywhere that match the filters, or no row when there are more than a few. */
export const FEW_MATCHES = {
  name: 'few-matching-vendors',
  text: `SELECT array_agg(id) AS ids FROM (SELECT id FROM vendors v WHERE ${MATCHES} LIMIT ${FEW + 1}) found
         HAVING count(*) <= ${FEW}`,
};

export const FAVOURITES = {
  name: 'favourite-vendor-ids',
  text: 'SELECT array_agg(vendor_id) AS ids FROM favourites WHERE user_id = $1',
};
