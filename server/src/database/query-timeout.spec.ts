import { DataSource } from 'typeorm';
import { expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../../test/database-proxy';
import { useServer } from '../../test/harness';
import { buildDataSourceOptions } from './data-source';
import { Database } from './database.service';

const server = useServer({ LOG_LEVEL: 'silent' });

const SEARCH_PATH = '/v1/vendors?lat=53.48&lng=-2.24';

const SLEEPING_BACKENDS = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'PgSleep'`;

async function startInstanceBehindProxy() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const instance = await server.another({
    DATABASE_URL: proxy.url,
    DATABASE_POOL_SIZE: '2',
    DATABASE_TIMEOUT_SECONDS: '3',
  });
  onTestFinished(() => instance.stop().finally(proxy.stop));
  const search = () => instance.client().request('GET', SEARCH_PATH, undefined, {});
  return { proxy, search, database: instance.app.get(Database) };
}

test('a request whose query times out answers 503', async () => {
  const { search } = await startInstanceBehindProxy();

  const reply = await server.get(Database).transaction(async tx => {
    await tx.rows('LOCK TABLE listing_changes');
    return search();
  });

  expect(reply).toMatchObject({ status: 503 });
});

test('search recovers after its connections become unresponsive', async () => {
  const { proxy, search } = await startInstanceBehindProxy();

  proxy.dropTraffic();

  await expect.poll(search).toMatchObject({ status: 200 });
});

test('PostgreSQL stops a statement that exceeds the query timeout', async () => {
  const { database } = await startInstanceBehindProxy();

  await expect(database.rows('SELECT pg_sleep(600)')).rejects.toThrow(/timeout/);

  await expect.poll(() => server.sql(SLEEPING_BACKENDS)).toEqual([]);
});

test('a query that waits for the connection of a timed-out statement succeeds', async () => {
  const settings = { databaseUrl: server.databaseUrl, poolSize: 1, queryTimeoutMs: 1_000 };
  const dataSource = await new DataSource(buildDataSourceOptions(settings)).initialize();
  onTestFinished(() => dataSource.destroy());
  const database = new Database(dataSource);

  const [, queuedResult] = await Promise.allSettled([
    database.rows('SELECT pg_sleep(600)'),
    database.rows('SELECT 1 AS id'),
  ]);

  expect(queuedResult).toEqual({ status: 'fulfilled', value: [{ id: 1 }] });
});
