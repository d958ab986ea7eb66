import type { Point } from '@trundle/shared/distance';

/** A bounding box in whole millionths of a degree. V8 stores small integers without boxing them. */
export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export const UNITS_PER_DEGREE = 1_000_000;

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
