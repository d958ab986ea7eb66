import type { MoneyState } from '@trundle/shared/api/orders';
import type { Sql } from '../database/database.service';
import type { OrderEntity } from '../orders/entities/order.entity';
import { SWITCH_TIMEOUT_MS } from '../payments/switch-client.service';

// A lease, not a lock, keeps an order to one money job at a time, as no connection is held while
// the switch is called. Whatever wants the order looked at again moves money_check_at, and the
// holder notices that when it comes to write.

/** Outlasts the three calls that a job can make. */
const LEASE_MS = 4 * SWITCH_TIMEOUT_MS;

export type Leased = Pick<OrderEntity, 'id' | 'status' | 'money' | 'timeline'> & {
  createdAt: Date;
  /** Looks at this order since its money last had somewhere new to go, this one included. */
  tries: number;
  until: Date;
};

export interface Finding {
  money: MoneyState;
  checkAt: Date | null;
}

const TAKE = {
  name: 'take-money-lease',
  text: `UPDATE orders SET money_lease_until = $3, money_check_at = $3, money_tries = money_tries + 1
         WHERE id = $1 AND money_check_at IS NOT NULL
           AND (money_lease_until IS NULL OR money_lease_until <= $2)
         RETURNING id, status, money, timeline, created_at AS "createdAt", money_tries AS tries,
           money_lease_until AS until`,
};

const RECORD = {
  name: 'record-money',
  text: `UPDATE orders SET money_lease_until = NULL, money = $3, money_check_at = $4,
           updated_at = CASE WHEN money = $3 THEN updated_at ELSE $5 END
         WHERE id = $1 AND money_lease_until = $2 AND money_check_at = $2 RETURNING id`,
};

const GIVE_UP =
  'UPDATE orders SET money_lease_until = NULL WHERE id = $1 AND money_lease_until = $2';

/** Gives nothing if the order needs no look, or another job has it. */
export async function takeLease(sql: Sql, orderId: string): Promise<Leased | undefined> {
  const now = new Date();
  const [leased] = await sql.rows<Leased>(TAKE, [orderId, now, new Date(+now + LEASE_MS)]);
  return leased;
}

/** Ends the lease. False if the order changed meanwhile, so that the finding was out of date. */
export async function recordFinding(sql: Sql, { id, until }: Leased, finding: Finding) {
  const recorded = await sql.rows(RECORD, [id, until, finding.money, finding.checkAt, new Date()]);
  if (recorded.length === 0) await sql.rows(GIVE_UP, [id, until]);
  return recorded.length > 0;
}
