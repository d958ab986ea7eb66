import { expect, test } from 'vitest';
import { administer } from '../../../test/support/database';
import { useServer } from '../../test/harness';

const server = useServer({ LOG_LEVEL: 'silent' });

const anonymous = (method: string, path: string) =>
  server.client().request(method, path, undefined, {});

test.each(['GET', 'HEAD'])('%s /v1/ping answers 204 to anybody', async method => {
  expect(await anonymous(method, '/v1/ping')).toMatchObject({ status: 204 });
});

test('it is not ready while the database is away, and recovers by itself', async () => {
  const customer = await server.signedIn();
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const admin = (text: string) => administer(server.databaseUrl, text);
  expect(await anonymous('GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });

  await admin(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await admin(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}' AND usename = current_user`,
  );
  expect(await anonymous('GET', '/health')).toMatchObject({ status: 503 });
  await expect(customer.signOut()).rejects.toMatchObject({ status: 503, code: 'unavailable' });

  await admin(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
  expect(await anonymous('GET', '/health')).toMatchObject({ status: 200 });
  await customer.signOut();
});
