import { useMemo, useState } from 'react';
import {
  distanceKm,
  getKmPerDegreeLng,
  KM_PER_DEGREE_LAT,
  type Point,
} from '@trundle/shared/distance';
import type { MapRegion } from '../services/types';

const MIN_RADIUS_KM = 1;

/** Keeps a pin at the edge of the fitted radius fully visible. */
const MARGIN_FACTOR = 1.25;

export interface MapSize {
  width: number;
  height: number;
}

/** Rounded up to whole kilometres, so that a background refresh rarely changes it. */
function getEnclosingRadiusKm(centre: Point, pins: readonly Point[]) {
  const distancesKm = pins.map(pin => distanceKm(centre, pin));
  return Math.ceil(Math.max(MIN_RADIUS_KM, ...distancesKm));
}

function fitRegion({ lat, lng }: Point, radiusKm: number, { width, height }: MapSize): MapRegion {
  const kmPerPoint = (2 * radiusKm * MARGIN_FACTOR) / Math.min(width, height);
  return {
    lat,
    lng,
    latSpan: (height * kmPerPoint) / KM_PER_DEGREE_LAT,
    lngSpan: (width * kmPerPoint) / getKmPerDegreeLng(lat),
  };
}

/** The visible region. It is refitted around `centre` when `pins` outgrow the fitted radius. */
export function useMapRegion(centre: Point, pins: readonly Point[], size: MapSize) {
  const radiusKm = useMemo(() => getEnclosingRadiusKm(centre, pins), [centre, pins]);
  const [fittedRadiusKm, setFittedRadiusKm] = useState(radiusKm);
  const [region, setRegion] = useState(() => fitRegion(centre, radiusKm, size));

  if (radiusKm > fittedRadiusKm) {
    setFittedRadiusKm(radiusKm);
    setRegion(fitRegion(centre, radiusKm, size));
  }

  return { region, setRegion };
}
