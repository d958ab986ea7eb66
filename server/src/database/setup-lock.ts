import pg from 'pg';

/**
 * Serialises schema changes across servers that start together. The lock has a connection of its
 * own with no query timeout, because it waits for as long as another server's migration runs.
 */
export async function withSetupLock<T>(databaseUrl: string, work: () => Promise<T>): Promise<T> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('trundle setup'))");
    return await work();
  } finally {
    await client.end();
  }
}
