import { Injectable } from '@nestjs/common';
import type { IsoTime } from '@trundle/shared/api/common';
import type { NearbyQuery } from '@trundle/shared/api/vendors';
import { searchKey } from '@trundle/shared/discovery';
import { LIMITS } from '@trundle/shared/limits';
import { Database } from '../database/database.service';
import { FAVOURITES, FEW_MATCHES, RANK_OPEN_RING, RANK_RING, RANK_VENDORS } from './ranking.sql';
import { ringBounds } from './ring';

/** A place in the list, which is sorted by these in turn. `closed` and `chain` are 0 or 1. */
export type Rank = [closed: number, tenths: number, chain: number, vendorId: string];

interface Ranked {
  closed: number;
  tenths: number;
  chain: number;
  vendorId: string;
  sessionId: string;
}

interface Search {
  query: NearbyQuery;
  /** Narrows the search to this person's favourites. */
  followerId: string | null;
  now: IsoTime;
  after?: Rank;
  wanted: number;
}

const TOP: Rank = [0, 0, -1, '00000000-0000-0000-0000-000000000000'];
const FIRST_RING_TENTHS = 8;

@Injectable()
export class RankingService {
  constructor(private readonly db: Database) {}

  /**
   * A city has tens of thousands of sessions a week, too many to sort for one page. So a narrow
   * search starts from its few vendors, and a broad one looks in widening rings until the page is full.
   */
  async rank({ query, followerId, now, after = TOP, wanted }: Search): Promise<Ranked[]> {
    const { lat, lng, radiusKm = LIMITS.searchRadiusKm } = query;
    const filters = [searchKey(query.q ?? ''), query.cuisine ?? null, query.delivers ?? false];
    const search = [...filters, lat, lng, radiusKm, now];
    const edge = Math.ceil(radiusKm * 10);

    const few = await this.fewVendors(followerId, filters);
    if (few) return this.db.rows(RANK_VENDORS, [...search, ...after, 1, edge, wanted, few.ids]);

    const found: Ranked[] = [];
    for (let closed = after[0]; closed <= 1; closed++) {
      let from: Rank = closed === after[0] ? after : [closed, 0, -1, TOP[3]];
      for (let width = FIRST_RING_TENTHS; from[1] <= edge && found.length < wanted; width *= 2) {
        const to = Math.min(edge, from[1] + width);
        const ring = await this.db.rows<Ranked>(closed ? RANK_RING : RANK_OPEN_RING, [
          ...search,
          ...from,
          closed,
          to,
          wanted - found.length,
          ...ringBounds(query, from[1], to),
        ]);
        found.push(...ring);
        from = [closed, to + 1, -1, TOP[3]];
      }
    }
    return found;
  }

  private async fewVendors(followerId: string | null, filters: unknown[]) {
    type Few = { ids: string[] | null };
    if (followerId) return (await this.db.rows<Few>(FAVOURITES, [followerId]))[0];
    return filters.some(Boolean) ? (await this.db.rows<Few>(FEW_MATCHES, filters))[0] : undefined;
  }
}
