import { EARTH_RADIUS_KM, type Point } from '@trundle/shared/distance';

const DEGREES = 180 / Math.PI;

/** A box and two radii that enclose every point whose shown distance, in tenths of a km, is in range. */
export function ringBounds({ lat, lng }: Point, fromTenths: number, toTenths: number): number[] {
  const [innerKm, outerKm] = [(fromTenths - 0.6) / 10, (toTenths + 0.6) / 10];
  const tall = (outerKm / EARTH_RADIUS_KM) * DEGREES;
  const wide = tall / Math.cos(Math.min(Math.abs(lat) + tall, 90) / DEGREES);
  return [lat - tall, lat + tall, lng - wide, lng + wide, innerKm, outerKm];
}
