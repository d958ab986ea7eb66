import type { Pool } from 'pg';
import { DataSource } from 'typeorm';
import { expect, onTestFinished, test } from 'vitest';
import { createScratchDatabase } from '../../../test/support/database';
import { buildDataSourceOptions, runMigrations } from './data-source';
import { MIGRATIONS } from './migrations';

const COLUMNS = `
  SELECT attname AS name, format_type(atttypid, NULL) AS type, NOT attnotnull AS nullable
  FROM pg_attribute WHERE attrelid = $1::regclass AND attnum > 0 AND NOT attisdropped`;

const TABLES = "SELECT tablename FROM pg_tables WHERE schemaname = 'public'";

async function openMigratedDatabase(): Promise<DataSource> {
  const { url, drop } = await createScratchDatabase();
  await runMigrations(url);
  const options = buildDataSourceOptions({ databaseUrl: url, poolSize: 2, queryTimeoutMs: 60_000 });
  const dataSource = await new DataSource({ ...options, migrations: MIGRATIONS }).initialize();
  onTestFinished(async () => void (await dataSource.destroy().then(drop)));
  return dataSource;
}

test('each entity has exactly the columns of its table', async () => {
  const dataSource = await openMigratedDatabase();
  expect(dataSource.entityMetadatas.length).toBeGreaterThan(10);
  for (const { tableName, columns } of dataSource.entityMetadatas) {
    const declared = columns.map(column => ({
      name: column.databaseName,
      type: dataSource.driver.normalizeType(column) + (column.isArray ? '[]' : ''),
      nullable: column.isNullable,
    }));
    const actual = await dataSource.query(COLUMNS, [tableName]);
    expect.soft(new Set(declared), tableName).toEqual(new Set(actual));
  }
});

test('every migration can be reverted, and applied again', async () => {
  const dataSource = await openMigratedDatabase();
  const { length } = dataSource.migrations;
  for (let left = length; left > 0; left--) await dataSource.undoLastMigration();
  expect(await dataSource.query(TABLES)).toEqual([{ tablename: 'migrations' }]);
  expect(await dataSource.runMigrations()).toHaveLength(length);
});

test('a connection terminated before TypeORM receives it raises no uncaught exception', async () => {
  const dataSource = await openMigratedDatabase();
  const pool: Pool = (dataSource.driver as any).master;
  const client = await pool.connect();
  // events.once would add an error listener of its own.
  const ended = new Promise(resolve => client.once('end', resolve));

  await expect(client.query('SELECT pg_terminate_backend(pg_backend_pid())')).rejects.toThrow();
  await ended;
  client.release();

  expect(await dataSource.query('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});
