import { getKmPerDegreeLng, KM_PER_DEGREE_LAT, type Point } from '@trundle/shared/distance';

/** A bounding box in whole millionths of a degree. V8 stores small integers without boxing them. */
export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

const UNITS_PER_DEGREE = 1_000_000;

export function getPointBounds(points: Point[]): Bounds {
  const lats = points.map(point => point.lat * UNITS_PER_DEGREE);
  const lngs = points.map(point => point.lng * UNITS_PER_DEGREE);
  // Math.ceil can return -0, which is not a small integer.
  return {
    south: Math.floor(Math.min(...lats)),
    north: Math.floor(Math.max(...lats)) + 1,
    west: Math.floor(Math.min(...lngs)),
    east: Math.floor(Math.max(...lngs)) + 1,
  };
}

/**
 * Creates a function that, with no trigonometry, returns a lower bound on the distance in kilometres
 * from `centre` to any point that is both inside `bounds` and within `radiusKm`.
 */
export function createDistanceBound(centre: Point, radiusKm: number) {
  const polewardLat = Math.min(Math.abs(centre.lat) + radiusKm / KM_PER_DEGREE_LAT, 90);
  const kmPerLatUnit = KM_PER_DEGREE_LAT / UNITS_PER_DEGREE;
  const kmPerLngUnit = getKmPerDegreeLng(polewardLat) / UNITS_PER_DEGREE;
  const { south, north, west, east } = getPointBounds([centre]);

  return (bounds: Bounds): number => {
    const latGapKm = Math.max(bounds.south - north, south - bounds.north, 0) * kmPerLatUnit;
    const lngGapKm = Math.max(bounds.west - east, west - bounds.east, 0) * kmPerLngUnit;
    return Math.sqrt(latGapKm * latGapKm + lngGapKm * lngGapKm);
  };
}
