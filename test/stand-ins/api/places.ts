import type { Address, AddressInput, GeocodeRoutes } from '@trundle/shared/api/geocode';
import type { Point } from '@trundle/shared/distance';
import { FIELDS } from '@trundle/shared/fields';
import { MESSAGES } from '@trundle/shared/messages';
import { clean, refuse } from './refusals';
import type { Handlers } from './world';

export const POSTCODES = new Map<string | undefined, Point>([
  ['M1 1AE', { lat: 53.4835, lng: -2.2312 }],
  ['M2 5DB', { lat: 53.4793, lng: -2.2446 }],
  ['M20 2RN', { lat: 53.4168, lng: -2.2312 }],
  ['SW1A 1AA', { lat: 51.501, lng: -0.1416 }],
]);

const MANCHESTER = { label: 'Manchester', lat: 53.481, lng: -2.2374 };

export const locate = (postcode?: string, position?: Point) =>
  POSTCODES.get(postcode) ?? position ?? refuse('unknown_postcode', "We don't know that postcode");

export function placeAddress({ position, ...input }: AddressInput): Address {
  const address = clean(input, {
    line1: FIELDS.addressLine,
    town: FIELDS.town,
    postcode: FIELDS.postcode,
  });
  return { ...address, ...locate(address.postcode, position) };
}

export const geocode: Handlers<GeocodeRoutes> = {
  'GET /v1/geocode'({ query }) {
    const { q } = clean(query, { q: FIELDS.place });
    const label = FIELDS.postcode(q).value;
    const point = POSTCODES.get(label);
    if (label && point) return { label, ...point, kind: 'postcode', others: [] };
    if (q.toLowerCase() === 'manchester') return { ...MANCHESTER, kind: 'town', others: [] };
    return refuse('not_found', MESSAGES.placeNotFound);
  },
};
