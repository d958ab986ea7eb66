import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import type { Point } from '@trundle/shared/distance';
import { FIELDS } from '@trundle/shared/fields';
import { useGeocodeQuery } from '../store/geocodeApi';

type Placed = Point & { postcode: string };

/**
 * Looks a postcode up as it is typed. One that the table lacks is `unknown`, and lies at `position`:
 * the phone's, or that of a `saved` address. A position never carries over to another postcode.
 */
export function usePostcodePlace(typed: string, saved?: Placed | null) {
  const postcode = FIELDS.postcode(typed).value;
  const { currentData, error, isFetching } = useGeocodeQuery(
    postcode ? { query: { q: postcode } } : skipToken,
  );
  const [located, setLocated] = useState<Placed>();

  const own = [located, saved].find(each => each && each.postcode === postcode);
  const position = own ? { lat: own.lat, lng: own.lng } : undefined;
  const point: Point | undefined = currentData ?? position;
  const lookupError = postcode && !isFetching ? error : undefined;
  return {
    point,
    isChecking: isFetching,
    hasLookupFailed: !!lookupError && lookupError.code !== 'not_found',
    unknown: lookupError?.code === 'not_found',
    position,
    onPosition: (found: Point) => postcode && setLocated({ ...found, postcode }),
  };
}
