import type { ClientBase, PoolConfig } from 'pg';
import { DataSource } from 'typeorm';
import type { Settings } from '../settings/settings';
import { SetupError } from '../settings/setup-error';
import { ENTITIES } from './entities';
import { MIGRATIONS } from './migrations';
import { SnakeCaseNames } from './snake-case-names';
import { withSetupLock } from './setup-lock';

type DatabaseSettings = Pick<Settings, 'databaseUrl' | 'poolSize' | 'queryTimeoutMs'>;

const BASE_OPTIONS = {
  type: 'postgres',
  applicationName: 'trundle',
  installExtensions: false,
  uuidExtension: 'pgcrypto',
  connectTimeoutMS: 10_000,
} as const;

/**
 * How long after `statement_timeout` the driver's `query_timeout` fires. PostgreSQL must cancel a slow
 * statement first: the driver would close the connection, failing the next query that waits for it.
 */
const DRIVER_TIMEOUT_MARGIN_MS = 2_000;

/**
 * Between the pool handing out a client and TypeORM receiving it, nothing listens for `error`, so a
 * disconnection just then would crash the process. The client's next query reports the failure.
 */
function ignoreErrorEvents(client: ClientBase) {
  client.on('error', () => {});
}

/** Uses connections with no query timeout, because a migration may rewrite a large table. */
export async function runMigrations(databaseUrl: string): Promise<void> {
  const dataSource = new DataSource({ ...BASE_OPTIONS, url: databaseUrl, migrations: MIGRATIONS });
  await dataSource.initialize().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Could not open the database (${error.message || error.code}): check that PostgreSQL is running, and DATABASE_URL.`,
    );
  });
  try {
    await withSetupLock(databaseUrl, () => dataSource.runMigrations({ transaction: 'each' }));
  } finally {
    await dataSource.destroy();
  }
}

export const buildDataSourceOptions = ({
  databaseUrl,
  poolSize,
  queryTimeoutMs,
}: DatabaseSettings) => ({
  ...BASE_OPTIONS,
  url: databaseUrl,
  poolSize,
  entities: ENTITIES,
  namingStrategy: new SnakeCaseNames(),
  extra: {
    // A connection's prepared statements close with it, and a new one must plan each of them again.
    idleTimeoutMillis: 300_000,
    onConnect: ignoreErrorEvents,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // In pipeline mode, the driver also closes a connection on which a query times out.
    pipeline: true,
    query_timeout: queryTimeoutMs + DRIVER_TIMEOUT_MARGIN_MS,
    statement_timeout: queryTimeoutMs,
    // A server that freezes or is cut off must not keep a vendor's orders locked.
    idle_in_transaction_session_timeout: 30_000,
    // Compiling a query takes PostgreSQL longer than running any of ours.
    options: '-c jit=off',
  } satisfies PoolConfig,
});
