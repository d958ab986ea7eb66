import { EARTH_RADIUS_KM, type Point } from '@trundle/shared/distance';

/** A bounding box in whole thousandths of a degree. V8 stores small integers without boxing them. */
export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

const UNITS_PER_DEGREE = 1_000;
const DEGREES_PER_RADIAN = 180 / Math.PI;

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

export function getCircleBounds({ lat, lng }: Point, radiusKm: number): Bounds {
  const latDelta = (radiusKm / EARTH_RADIUS_KM) * DEGREES_PER_RADIAN;
  const polewardLat = Math.min(Math.abs(lat) + latDelta, 90);
  const lngDelta = Math.min(latDelta / Math.cos(polewardLat / DEGREES_PER_RADIAN), 360);
  return getPointBounds([
    { lat: lat - latDelta, lng: lng - lngDelta },
    { lat: lat + latDelta, lng: lng + lngDelta },
  ]);
}

export const hasOverlap = (first: Bounds, second: Bounds) =>
  first.south <= second.north &&
  second.south <= first.north &&
  first.west <= second.east &&
  second.west <= first.east;
