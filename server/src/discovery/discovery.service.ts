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
import { LIMITS } from '@trundle/shared/limits';
import { toIso } from '@trundle/shared/londonTime';
import { isOpen } from '@trundle/shared/trading';
import { unauthorised } from '../common/api-error';
import { createCursorError, PAGE_FETCH, toPage } from '../common/cursor';
import { Database } from '../database/database.service';
import { sessionJson } from '../sessions/session.sql';
import { vendorSummaryJson } from '../vendors/vendor.sql';
import { rankVendors, type Match, type Search } from './rank-vendors';
import { parseSearchCursor, toCursorParts } from './search-cursor';
import { SpatialMap } from './spatial-map';
import { VendorIndexService } from './vendor-index.service';

const SELECT_LISTINGS = {
  name: 'select-listings',
  text: `SELECT ${vendorSummaryJson('v')} AS vendor, ${sessionJson('s')} AS session
         FROM unnest($1::uuid[]) WITH ORDINALITY ranked (id, ordinal)
         JOIN trading_sessions s USING (id) JOIN vendors v ON v.id = s.vendor_id ORDER BY ordinal`,
};

const SELECT_FAVOURITE_IDS = {
  name: 'select-favourite-ids',
  text: 'SELECT vendor_id AS id FROM favourites WHERE user_id = $1',
};

const getSessionId = ({ vendor, sessionIndex }: Match) => vendor.sessions.readId(sessionIndex);

function toPin(match: Match): VendorPin {
  const { vendor, sessionIndex, openNow } = match;
  const { lat, lng } = vendor.sessions.readPoint(sessionIndex);
  return {
    vendorId: vendor.id,
    sessionId: getSessionId(match),
    name: vendor.name,
    lat,
    lng,
    openNow,
  };
}

@Injectable()
export class DiscoveryService {
  constructor(
    private readonly db: Database,
    private readonly indexes: VendorIndexService,
  ) {}

  async listVendors(query: NearbyQuery & PageQuery, userId: string | null): Promise<NearbyVendors> {
    const now = Date.now();
    const search = { query, now, limit: PAGE_FETCH, ...parseSearchCursor(query.cursor) };
    const matches = await this.searchVendors(search, userId);
    const { rows, nextCursor } = toPage(matches, match => toCursorParts(search.now, match));
    const listings = await this.db.rows<{ vendor: VendorSummary; session: TradingSession }>(
      SELECT_LISTINGS,
      [rows.map(getSessionId)],
    );
    const vendors = listings.map(({ vendor, session }) => ({
      session,
      openNow: isOpen(session, now),
      distanceKm: distanceKm(query, session),
      ...vendor,
    }));
    return { vendors, nextCursor, now: toIso(now) };
  }

  async listPins(query: NearbyQuery, userId: string | null): Promise<VendorPin[]> {
    const search = { query, now: Date.now(), limit: LIMITS.mapPins };
    return (await this.searchVendors(search, userId)).map(toPin);
  }

  private async searchVendors(search: Search, userId: string | null): Promise<Match[]> {
    const { query } = search;
    if (query.favourites && !userId) throw unauthorised();
    const index = await this.indexes.getCurrentIndex();
    if (!index.coversTime(search.now)) throw createCursorError();
    if (!query.favourites) return rankVendors(index.vendors, search);

    const favourites = await this.db.rows<{ id: string }>(SELECT_FAVOURITE_IDS, [userId]);
    const vendors = favourites.flatMap(({ id }) => index.vendors.get(id) ?? []);
    return rankVendors(new SpatialMap(vendors), search);
  }
}
