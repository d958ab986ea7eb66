import type { Database, Tx } from '../database/database.service';

/** Orders share the lock; a trader's edit takes it alone, so neither sees the other half done. */
type LockMode = 'shared' | 'exclusive';

export const vendorLockSql = (vendorId: string, mode: LockMode) =>
  `pg_advisory_xact_lock${mode === 'shared' ? '_shared' : ''}(uuid_hash_extended(${vendorId}, 0))`;

/** Take it before any row lock, and read afterwards: a statement does not see what it waited for. */
export async function lockVendor(tx: Tx, vendorId: string, mode: LockMode): Promise<void> {
  await tx.rows(`SELECT ${vendorLockSql('$1', mode)}`, [vendorId]);
}

export const editVendor = <T>(db: Database, vendorId: string, edit: (tx: Tx) => Promise<T>) =>
  db.transaction(async tx => {
    await lockVendor(tx, vendorId, 'exclusive');
    return edit(tx);
  });
