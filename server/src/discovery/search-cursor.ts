import { shownKm } from '@trundle/shared/distance';
import { FIELDS } from '@trundle/shared/fields';
import { whole } from '@trundle/shared/fields/numbers';
import { LIMITS } from '@trundle/shared/limits';
import { toIso, toMs } from '@trundle/shared/londonTime';
import { readCursor } from '../common/cursor';
import { uuid } from '../common/uuid';
import type { SortKey } from './rank-vendors';

// A cursor carries the first page's time, so that a vendor who opens between pages is not skipped.

const BIT = whole(0, 1);
const TENTHS_OF_KM = whole(0, LIMITS.wideSearchRadiusKm * 10);

export const toCursorParts = (now: number, sortKey: SortKey) => [
  toIso(now),
  Number(sortKey.openNow),
  Math.round(shownKm(sortKey.distanceKm) * 10),
  Number(sortKey.isIndependent),
  sortKey.id,
];

export function parseSearchCursor(cursor?: string): { now: number; after: SortKey } | undefined {
  const parts = readCursor(cursor, FIELDS.instant, BIT, TENTHS_OF_KM, BIT, uuid);
  if (!parts) return undefined;
  const [now, openBit, tenthsOfKm, independentBit, id] = parts;
  return {
    now: toMs(now),
    after: {
      id,
      openNow: openBit === 1,
      distanceKm: tenthsOfKm / 10,
      isIndependent: independentBit === 1,
    },
  };
}
