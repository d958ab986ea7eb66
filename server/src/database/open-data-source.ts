import type { ClientBase } from 'pg';
import { DataSource, type DataSourceOptions } from 'typeorm';
import { SetupError } from '../settings/setup-error';
import { ENTITIES } from './entities';
import { MIGRATIONS } from './migrations';
import { SnakeCaseNames } from './snake-case-names';
import { withSetupLock } from './setup-lock';

/**
 * Between the pool handing out a client and TypeORM receiving it, nothing listens for `error`, so a
 * disconnection just then would crash the process. The client's next query reports the failure.
 */
function ignoreErrorEvents(client: ClientBase) {
  client.on('error', () => {});
}

/** Connects, and brings the schema up to date. */
export async function openDataSource(connection?: DataSourceOptions): Promise<DataSource> {
  if (connection?.type !== 'postgres') throw new TypeError('Expected PostgreSQL options');
  const dataSource = new DataSource({
    ...connection,
    applicationName: 'trundle',
    entities: ENTITIES,
    migrations: MIGRATIONS,
    namingStrategy: new SnakeCaseNames(),
    installExtensions: false,
    uuidExtension: 'pgcrypto',
    connectTimeoutMS: 10_000,
    extra: {
      // A connection's prepared statements close with it, and a new one must plan each of them again.
      idleTimeoutMillis: 300_000,
      onConnect: ignoreErrorEvents,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
      // A server that freezes or is cut off must not keep a vendor's orders locked.
      idle_in_transaction_session_timeout: 30_000,
      // Compiling a query takes PostgreSQL longer than running any of ours.
      options: '-c jit=off',
    },
  });
  await dataSource.initialize().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Could not open the database (${error.message || error.code}): check that PostgreSQL is running, and DATABASE_URL.`,
    );
  });
  await withSetupLock(dataSource, () => dataSource.runMigrations({ transaction: 'each' }));
  return dataSource;
}
