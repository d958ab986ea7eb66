import { Injectable } from '@nestjs/common';
import type { OwnSession } from '@trundle/shared/api/trader';
import type { Sql } from '../database/database.service';
import { IS_LIVE } from './order.sql';

type Tally = Pick<OwnSession, 'liveOrders' | 'completedOrders' | 'takingsPence'>;

const BY_SESSION = `
  SELECT given.id, tally.* FROM unnest($1::uuid[]) given (id), LATERAL (
    SELECT count(*) FILTER (WHERE ${IS_LIVE})::int AS "liveOrders",
      count(*) FILTER (WHERE o.status = 'completed')::int AS "completedOrders",
      coalesce(sum(o.total_pence) FILTER (WHERE o.money = 'paid'), 0)::float8 AS "takingsPence"
    FROM orders o WHERE o.session_id = given.id) tally`;

async function countLive(sql: Sql, where: string, value: unknown) {
  const text = `SELECT count(*)::int FROM orders o WHERE ${IS_LIVE} AND ${where}`;
  const [row] = await sql.rows<{ count: number }>(text, [value]);
  return row?.count ?? 0;
}

@Injectable()
export class OrderTallies {
  liveForVendor(sql: Sql, vendorId: string): Promise<number> {
    return countLive(sql, 'o.vendor_id = $1', vendorId);
  }

  liveForSessions(sql: Sql, sessionIds: string[]): Promise<number> {
    return countLive(sql, 'o.session_id = ANY($1)', sessionIds);
  }

  async forSessions(sql: Sql, sessionIds: string[]): Promise<Map<string, Tally>> {
    const rows = await sql.rows<Tally & { id: string }>(BY_SESSION, [sessionIds]);
    return new Map(rows.map(({ id, ...tally }) => [id, tally]));
  }
}
