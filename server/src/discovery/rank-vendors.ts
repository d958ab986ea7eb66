import type { NearbyQuery } from '@trundle/shared/api/vendors';
import { compareListings, createVendorFilter, findFeaturedIndex } from '@trundle/shared/discovery';
import { distanceKm, SHOWN_STEP_KM, type Point } from '@trundle/shared/distance';
import { LIMITS } from '@trundle/shared/limits';
import { isOpenMs } from '@trundle/shared/trading';
import quickselect from 'quickselect';
import type { SpatialMap } from './spatial-map';
import type { IndexedVendor } from './vendor-index';

export type SortKey = Parameters<typeof compareListings>[0];

export interface Match extends SortKey {
  vendor: IndexedVendor;
  /** The featured session's index in `vendor.sessions`. */
  sessionIndex: number;
}

export interface Search {
  query: NearbyQuery;
  now: number;
  limit: number;
  /** The last result of the previous page. */
  after?: SortKey;
}

/** Matches are truncated to `limit` on reaching this multiple of it. */
const TRUNCATION_FACTOR = 4;

const toMatch = (vendor: IndexedVendor, sessionIndex: number, centre: Point, now: number) => ({
  id: vendor.id,
  openNow: isOpenMs(vendor.sessions.at(sessionIndex), now),
  distanceKm: distanceKm(centre, vendor.sessions.readPoint(sessionIndex)),
  isIndependent: vendor.isIndependent,
  sessionIndex,
  vendor,
});

function findIndexInRadius(
  { sessions }: IndexedVendor,
  centre: Point,
  radiusKm: number,
  now: number,
) {
  const isInRadius = (index: number) => distanceKm(centre, sessions.readPoint(index)) <= radiusKm;
  return findFeaturedIndex(sessions, now, isInRadius);
}

/** Undefined if `vendor` has no listed session within `radiusKm` of `centre`. */
function matchVendor(vendor: IndexedVendor, centre: Point, radiusKm: number, now: number) {
  // The overall featured session is usually inside the radius, and then one distance is enough.
  const overallIndex = findFeaturedIndex(vendor.sessions, now);
  if (overallIndex < 0) return undefined;
  const match = toMatch(vendor, overallIndex, centre, now);
  if (match.distanceKm <= radiusKm) return match;

  const indexInRadius = findIndexInRadius(vendor, centre, radiusKm, now);
  return indexInRadius < 0 ? undefined : toMatch(vendor, indexInRadius, centre, now);
}

function hasOpenSession({ sessions }: IndexedVendor, now: number): boolean {
  const index = findFeaturedIndex(sessions, now);
  return index >= 0 && isOpenMs(sessions.at(index), now);
}

/** Truncates `matches` to its first `limit` in listing order, unsorted. Returns the last of them. */
function truncateMatches(matches: Match[], limit: number): Match {
  quickselect(matches, limit - 1, 0, matches.length - 1, compareListings);
  matches.length = limit;
  return matches[limit - 1] as Match;
}

/** The first `search.limit` matching vendors, in the shared listing order. */
export function rankVendors(vendors: SpatialMap<IndexedVendor>, search: Search): Match[] {
  const { query, now, limit, after } = search;
  const { lat, lng, radiusKm = LIMITS.searchRadiusKm } = query;
  const centre = { lat, lng };
  const passesFilter = createVendorFilter<IndexedVendor>(query, vendor => vendor.searchKey);
  const matches: Match[] = [];
  // How far away an open vendor, and a closed one, can be and still rank within `limit`.
  let openCutoffKm = radiusKm;
  let closedCutoffKm = radiusKm;

  function addMatch(match: Match) {
    matches.push(match);
    if (matches.length < TRUNCATION_FACTOR * limit) return;
    const lastMatch = truncateMatches(matches, limit);
    closedCutoffKm = lastMatch.distanceKm + SHOWN_STEP_KM;
    if (lastMatch.openNow) openCutoffKm = closedCutoffKm;
  }

  vendors.forEachNear(centre, radiusKm, (vendor, minDistanceKm) => {
    if (minDistanceKm > openCutoffKm || !passesFilter(vendor)) return;
    if (minDistanceKm > closedCutoffKm && !hasOpenSession(vendor, now)) return;
    const match = matchVendor(vendor, centre, radiusKm, now);
    if (match && (!after || compareListings(after, match) < 0)) addMatch(match);
  });
  if (matches.length > limit) truncateMatches(matches, limit);
  return matches.sort(compareListings);
}
