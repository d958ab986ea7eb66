import { shownKm } from './distance';
import { toMs, type Instant } from './londonTime';
import { isListed, isOpen, type Hours } from './trading';

/**
 * The one session that a card speaks of: the open one, else the earliest. Discover passes only the
 * sessions inside the search radius.
 */
export function featuredSession<T extends Hours>(
  sessions: readonly T[],
  now: Instant,
): T | undefined {
  const listed = sessions
    .filter(session => isListed(session, now))
    .sort((a, b) => toMs(a.startsAt) - toMs(b.startsAt));
  return listed.find(session => isOpen(session, now)) ?? listed[0];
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
