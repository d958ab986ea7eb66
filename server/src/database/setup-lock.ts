import type { DataSource } from 'typeorm';

/** Makes servers that start together take turns at changing the schema. */
export async function withSetupLock<T>(dataSource: DataSource, work: () => Promise<T>): Promise<T> {
  const holder = dataSource.createQueryRunner();
  try {
    await holder.query("SELECT pg_advisory_lock(hashtext('trundle setup'))");
    return await work();
  } finally {
    await holder.query('SELECT pg_advisory_unlock_all()').finally(() => holder.release());
  }
}
