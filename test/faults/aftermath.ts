import { setTimeout as sleep } from 'node:timers/promises';
import type { World } from './world';

const sooner = (...columns: string[]) =>
  columns.map(column => `${column} = ${column} - interval '20 minutes'`).join();

// Only deadlines that the servers set themselves come nearer, so forgotten work stays forgotten.
// Orders awaiting the trader keep theirs, to leave some holds on cards for the audit to check.
const PASS_TIME = `
  UPDATE orders SET ${sooner('created_at', 'expires_at', 'hold_until', 'money_check_at')}
  WHERE id IN (
    SELECT id FROM orders WHERE (status = 'pending_payment' OR money_check_at IS NOT NULL)
      AND (money_lease_until IS NULL OR money_lease_until < now())
    FOR NO KEY UPDATE SKIP LOCKED)`;

const HASTEN_RETRIES = `UPDATE pgboss.job SET start_after = now() WHERE state = 'retry'`;

const MAKE_FALLBACKS_DUE = 'UPDATE push_messages SET fallback_at = now() WHERE fallback_at > now()';

const END_LEASES = `UPDATE orders SET ${sooner('money_lease_until')} WHERE money_lease_until > now()`;

const EXPIRE_JOBS = `UPDATE pgboss.job SET ${sooner('started_on')} WHERE state = 'active'`;

const UNFINISHED = `
  SELECT FROM orders WHERE status = 'pending_payment' OR money_check_at IS NOT NULL
  UNION ALL SELECT FROM push_messages WHERE fallback_at IS NOT NULL
  UNION ALL SELECT FROM pgboss.job`;

/** Stops injecting faults, then brings deadlines forward until the servers have no pending work. */
export async function waitUntilIdle({ backend, sql }: World, maxRounds: number) {
  backend.switch.setFaults({});
  backend.switch.release();
  await sleep(2_000);
  await sql(END_LEASES);
  await sql(EXPIRE_JOBS);
  for (let round = 0; round < maxRounds; round++) {
    await sql(PASS_TIME);
    await sql(HASTEN_RETRIES);
    await sql(MAKE_FALLBACKS_DUE);
    await sleep(1_000);
    if (backend.switch.outstandingWebhooks() === 0 && (await sql(UNFINISHED)).length === 0) return;
  }
}
