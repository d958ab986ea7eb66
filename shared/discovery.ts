import type { NearbyQuery, Vendor } from './api/vendors';
import { shownKm } from './distance';
import { toMs, type Instant } from './londonTime';
import { isListedMs, isOpenMs, toHoursMs, type Hours, type HoursMs } from './trading';

/** Sessions sorted by `startsAt`, in an array or a packed form. */
export interface SortedSessions {
  length: number;
  at(index: number): HoursMs | undefined;
}

/**
 * The index of the one session that a card shows: the open one, else the earliest, else -1.
 * A search passes `isEligible` to exclude the sessions outside its radius.
 */
export function findFeaturedIndex(
  sessions: SortedSessions,
  now: number,
  isEligible?: (index: number) => boolean,
): number {
  let earliestIndex = -1;
  for (let index = 0; index < sessions.length; index++) {
    const session = sessions.at(index);
    if (!session || !isListedMs(session.endsAt, now)) continue;
    if (earliestIndex >= 0 && session.startsAt > now) break;
    if (isEligible && !isEligible(index)) continue;
    if (isOpenMs(session, now)) return index;
    if (earliestIndex < 0) earliestIndex = index;
  }
  return earliestIndex;
}

export function featuredSession<T extends Hours>(
  sessions: readonly T[],
  now: Instant,
): T | undefined {
  const sorted = [...sessions].sort((a, b) => toMs(a.startsAt) - toMs(b.startsAt));
  return sorted[findFeaturedIndex(sorted.map(toHoursMs), toMs(now))];
}

interface Ranked {
  id: string;
  openNow: boolean;
  distanceKm: number;
  isIndependent: boolean;
}

/** Open first, then nearest; independents lead at an equal shown distance. */
export const compareListings = (a: Ranked, b: Ranked) =>
  Number(b.openNow) - Number(a.openNow) ||
  shownKm(a.distanceKm) - shownKm(b.distanceKm) ||
  Number(b.isIndependent) - Number(a.isIndependent) ||
  Number(a.id > b.id) - Number(a.id < b.id);

/** What Unicode's own decomposition leaves alone. */
const PLAIN: Record<string, string> = {
  '&': 'and',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
};

/** A name as it is matched: case, accents, spaces and punctuation don't matter, and `&` is `and`. */
export const searchKey = (name: string) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z]/g, character => PLAIN[character] ?? character)
    .replace(/[\u0300-\u036f\u02bc\u2000-\u206f\s!-/:-@[-`{-~]/g, '');

/** Creates the predicate for a search's `q`, `cuisine` and `delivers` filters. */
export function createVendorFilter<T extends Pick<Vendor, 'cuisines' | 'deliveryEnabled'>>(
  { q = '', cuisine, delivers }: NearbyQuery,
  getSearchKey: (vendor: T) => string,
) {
  const queryKey = searchKey(q);
  return (vendor: T) =>
    (!delivers || vendor.deliveryEnabled) &&
    (!cuisine || vendor.cuisines.includes(cuisine)) &&
    (!queryKey || getSearchKey(vendor).includes(queryKey));
}
