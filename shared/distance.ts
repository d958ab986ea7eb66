export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371.0088;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

export const KM_PER_DEGREE_LAT = EARTH_RADIUS_KM * radians(1);

export const getKmPerDegreeLng = (lat: number) => KM_PER_DEGREE_LAT * Math.cos(radians(lat));

/** Haversine distance. */
export function distanceKm(from: Point, to: Point): number {
  const half =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(half)));
}

const SHOWN_STEPS_PER_KM = 10;

/** Distances that differ by more than this are never shown, or ranked, as equal. */
export const SHOWN_STEP_KM = 1 / SHOWN_STEPS_PER_KM;

/** The distance as people see it: to one decimal place. */
export const shownKm = (km: number) => Math.round(km * SHOWN_STEPS_PER_KM) / SHOWN_STEPS_PER_KM;

export const formatDistance = (km: number) => `${shownKm(km).toFixed(1)} km`;
