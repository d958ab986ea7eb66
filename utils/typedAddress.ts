import type { AddressInput } from '@trundle/shared/api/geocode';
import type { Point } from '@trundle/shared/distance';
import { FIELDS } from '@trundle/shared/fields';
import { clean } from './clean';

/** An address as a form holds it. */
export type TypedAddress = Omit<AddressInput, 'position'>;

export const typedAddress = (saved?: TypedAddress | null): TypedAddress => ({
  line1: saved?.line1 ?? '',
  town: saved?.town ?? '',
  postcode: saved?.postcode ?? '',
});

export const cleanAddress = (typed: TypedAddress, position?: Point): AddressInput => ({
  line1: clean(FIELDS.addressLine, typed.line1),
  town: clean(FIELDS.town, typed.town),
  postcode: clean(FIELDS.postcode, typed.postcode),
  position,
});
