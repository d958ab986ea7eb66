import { Injectable } from '@nestjs/common';
import type { Reply } from '@trundle/shared/api/routes';
import type { OwnSession, SessionQuery } from '@trundle/shared/api/trader';
import type { TradingSession } from '@trundle/shared/api/vendors';
import { FIELDS } from '@trundle/shared/fields';
import { PAGE_FETCH, readCursor, toPage } from '../common/cursor';
import { uuid } from '../common/uuid';
import { Database, type Sql } from '../database/database.service';
import { OrderTallies } from '../orders/order-tallies.service';
import { sessionJson } from '../sessions/session.sql';

const page = (condition: string, beyond: '>' | '<', direction: 'ASC' | 'DESC') =>
  `s.vendor_id = $1 AND ${condition}
   AND ($3::timestamptz IS NULL OR (s.starts_at, s.id) ${beyond} ($3, $4::uuid))
   ORDER BY s.starts_at ${direction}, s.id ${direction} LIMIT ${PAGE_FETCH}`;

// A session called off part-way through still has takings to show.
const FINISHED = `CASE WHEN s.cancelled_at IS NULL THEN s.ends_at <= $2
  ELSE (SELECT true FROM orders WHERE session_id = s.id AND status = 'completed' LIMIT 1) END`;

const PAGES = {
  upcoming: page('s.cancelled_at IS NULL AND s.ends_at > $2', '>', 'ASC'),
  past: page(FINISHED, '<', 'DESC'),
};

type Row = { session: TradingSession } & Pick<OwnSession, 'pitchId' | 'seriesId'>;

const NO_ORDERS = { liveOrders: 0, completedOrders: 0, takingsPence: 0 };

@Injectable()
export class OwnSessionsService {
  constructor(
    private readonly db: Database,
    private readonly tallies: OrderTallies,
  ) {}

  async list(
    vendorId: string,
    { when, cursor }: SessionQuery,
  ): Promise<Reply<'GET /v1/trader/sessions'>> {
    const now = new Date().toISOString();
    const after = readCursor(cursor, FIELDS.instant, uuid) ?? [null, null];
    const fetched = await this.read(this.db, PAGES[when], [vendorId, now, ...after]);
    const { rows, nextCursor } = toPage(fetched, session => [session.startsAt, session.id]);
    return { sessions: rows, nextCursor, now };
  }

  byIds(sql: Sql, ids: string[]): Promise<OwnSession[]> {
    return this.read(sql, 's.id = ANY($1) ORDER BY s.starts_at', [ids]);
  }

  private async read(sql: Sql, filter: string, values: unknown[]): Promise<OwnSession[]> {
    const rows = await sql.rows<Row>(
      `SELECT ${sessionJson('s')} AS session, s.pitch_id AS "pitchId", s.series_id AS "seriesId"
       FROM trading_sessions s WHERE ${filter}`,
      values,
    );
    const tallies = await this.tallies.forSessions(
      sql,
      rows.map(row => row.session.id),
    );
    return rows.map(({ session, ...links }) => ({
      ...session,
      ...links,
      ...NO_ORDERS,
      ...tallies.get(session.id),
    }));
  }
}
