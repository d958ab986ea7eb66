import { EARTH_RADIUS_KM, type Point } from '@trundle/shared/distance';

type PointSql = Record<keyof Point, string>;

/** The shared `distanceKm`, for filtering and sorting in the database. */
export const distanceKmSql = (from: PointSql, to: PointSql) =>
  `(${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
     sin(radians(${to.lat} - ${from.lat}) / 2) ^ 2
     + cos(radians(${from.lat})) * cos(radians(${to.lat})) * sin(radians(${to.lng} - ${from.lng}) / 2) ^ 2
   ))))`;
