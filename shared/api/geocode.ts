import type { Point } from '../distance';

export interface Place extends Point {
  label: string;
}

export interface Geocoded extends Place {
  /** Only `postcode` is exact enough for an address or a pitch. */
  kind: 'postcode' | 'district' | 'town';
  /** Smaller towns of the same name, labelled with their county. */
  others: Place[];
}

export interface Address extends Point {
  line1: string;
  town: string;
  postcode: string;
}

/** The server places an address by its postcode. `position` counts only for one that the table lacks. */
export interface AddressInput extends Omit<Address, keyof Point> {
  position?: Point;
}

export interface GeocodeRoutes {
  'GET /v1/geocode': { query: { q: string }; reply: Geocoded };
}
