import type { NearbyQuery } from '@trundle/shared/api/vendors';
import { compareListings, searchKey } from '@trundle/shared/discovery';
import { LIMITS } from '@trundle/shared/limits';
import quickselect from 'quickselect';
import { getCircleBounds, hasOverlap } from './bounds';
import type { FeaturedSession } from './packed-sessions';
import type { IndexedVendor } from './vendor-index';

export type SortKey = Parameters<typeof compareListings>[0];

export interface Match extends SortKey, FeaturedSession {
  vendor: IndexedVendor;
}

export interface Search {
  query: NearbyQuery;
  now: number;
  limit: number;
  /** The last result of the previous page. */
  after?: SortKey;
}

function findMatches(vendors: Iterable<IndexedVendor>, { query, now, after }: Search): Match[] {
  const { lat, lng, q = '', cuisine, delivers, radiusKm = LIMITS.searchRadiusKm } = query;
  const area = { lat, lng, radiusKm };
  const nameKey = searchKey(q);
  const searchBounds = getCircleBounds(area, radiusKm);

  const matches: Match[] = [];
  for (const vendor of vendors) {
    if (!hasOverlap(vendor, searchBounds)) continue;
    if (delivers && !vendor.deliveryEnabled) continue;
    if (cuisine && !vendor.cuisines.includes(cuisine)) continue;
    if (nameKey && !vendor.searchKey.includes(nameKey)) continue;
    const session = vendor.sessions.findFeatured(now, area);
    if (!session) continue;

    const match = {
      id: vendor.id,
      openNow: session.openNow,
      distanceKm: session.distanceKm,
      isIndependent: vendor.isIndependent,
      byteOffset: session.byteOffset,
      vendor,
    };
    if (!after || compareListings(after, match) < 0) matches.push(match);
  }
  return matches;
}

/** The first `search.limit` matching vendors, in the shared listing order. */
export function rankVendors(vendors: Iterable<IndexedVendor>, search: Search): Match[] {
  const { limit } = search;
  const matches = findMatches(vendors, search);
  // Moves the first `limit` matches to the front in linear time, so that only they need sorting.
  if (matches.length > limit) quickselect(matches, limit, 0, matches.length - 1, compareListings);
  return matches.slice(0, limit).sort(compareListings);
}
