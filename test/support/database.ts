import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { withDatabaseUser } from '../../server/src/settings/addresses';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/postgres';

function sibling(databaseUrl: string, name: string): string {
  const url = new URL(withDatabaseUser(databaseUrl));
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function query(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new pg.Client(withDatabaseUser(databaseUrl));
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs a statement on the same server, from outside that database. */
export const administer = (databaseUrl: string, text: string, values?: unknown[]) =>
  query(sibling(databaseUrl, 'postgres'), text, values);

function createDatabase(databaseUrl: string) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return administer(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  await query(databaseUrl, 'SELECT 1').catch(error => {
    if (error.code !== '3D000') throw error;
    return createDatabase(databaseUrl);
  });
}

/** An empty database on the server that DATABASE_URL names. */
export async function createScratchDatabase() {
  const name = `trundle_test_${randomBytes(6).toString('hex')}`;
  const url = sibling(SERVER_URL, name);
  await createDatabase(url);
  return { name, url, drop: () => administer(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** The URL of the database `name` on the server that DATABASE_URL names, created if missing. */
export async function openNamedDatabase(name: string) {
  const url = sibling(SERVER_URL, name);
  await createDatabaseIfMissing(url);
  return url;
}
