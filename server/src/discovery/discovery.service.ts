import { Injectable } from '@nestjs/common';
import type { PageQuery } from '@trundle/shared/api/common';
import type {
  NearbyQuery,
  NearbyVendors,
  TradingSession,
  VendorPin,
  VendorSummary,
} from '@trundle/shared/api/vendors';
import { distanceKm } from '@trundle/shared/distance';
import { FIELDS } from '@trundle/shared/fields';
import { whole } from '@trundle/shared/fields/numbers';
import { LIMITS } from '@trundle/shared/limits';
import { isOpen } from '@trundle/shared/trading';
import { unauthorised } from '../common/api-error';
import { PAGE_FETCH, readCursor, toPage } from '../common/cursor';
import { uuid } from '../common/uuid';
import { Database } from '../database/database.service';
import { sessionJson } from '../sessions/session.sql';
import { vendorSummaryJson } from '../vendors/vendor.sql';
import { RankingService } from './ranking.service';

const IN_ORDER = `FROM unnest($1::uuid[]) WITH ORDINALITY ranked (id, place)
  JOIN trading_sessions s USING (id) JOIN vendors v ON v.id = s.vendor_id ORDER BY place`;

const LISTINGS = {
  name: 'listings',
  text: `SELECT ${vendorSummaryJson('v')} AS vendor, ${sessionJson('s')} AS session ${IN_ORDER}`,
};

const PINS = {
  name: 'pins',
  text: `SELECT v.id AS "vendorId", s.id AS "sessionId", v.name, s.lat, s.lng, place <= $2 AS "openNow" ${IN_ORDER}`,
};

const bit = whole(0, 1);
const tenths = whole(0, LIMITS.wideSearchRadiusKm * 10);

function followerOf({ favourites }: NearbyQuery, userId: string | null): string | null {
  if (favourites && !userId) throw unauthorised();
  return favourites ? userId : null;
}

@Injectable()
export class DiscoveryService {
  constructor(
    private readonly db: Database,
    private readonly ranking: RankingService,
  ) {}

  async list(query: NearbyQuery & PageQuery, userId: string | null): Promise<NearbyVendors> {
    const now = new Date().toISOString();
    const search = {
      query,
      followerId: followerOf(query, userId),
      now,
      wanted: PAGE_FETCH,
      ...this.resume(query),
    };
    const { rows, nextCursor } = toPage(await this.ranking.rank(search), row => [
      search.now,
      row.closed,
      row.tenths,
      row.chain,
      row.vendorId,
    ]);
    const listings = await this.db.rows<{ vendor: VendorSummary; session: TradingSession }>(
      LISTINGS,
      [rows.map(row => row.sessionId)],
    );
    const vendors = listings.map(({ vendor, session }) => ({
      ...vendor,
      session,
      openNow: isOpen(session, now),
      distanceKm: distanceKm(query, session),
    }));
    return { vendors, nextCursor, now };
  }

  async pins(query: NearbyQuery, userId: string | null): Promise<VendorPin[]> {
    const rows = await this.ranking.rank({
      query,
      followerId: followerOf(query, userId),
      now: new Date().toISOString(),
      wanted: LIMITS.mapPins,
    });
    const openCount = rows.filter(row => !row.closed).length;
    return this.db.rows(PINS, [rows.map(row => row.sessionId), openCount]);
  }

  /** Later pages are ranked at the first page's time, so a vendor who opens meanwhile is not lost. */
  private resume({ cursor }: PageQuery) {
    const read = readCursor(cursor, FIELDS.instant, bit, tenths, bit, uuid);
    if (!read) return undefined;
    const [now, ...after] = read;
    return { now, after };
  }
}
