import type { TestServer } from './harness';

const TABLES = `
  SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
  WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`;

/** Every row of every table, by table, apart from the bundled postcodes. */
export async function dumpDatabase(server: TestServer): Promise<Record<string, object[]>> {
  const dump: Record<string, object[]> = {};
  for (const { name } of await server.sql(TABLES)) {
    if (name.startsWith('public.postcode')) continue;
    const rows = await server.sql(`SELECT to_jsonb(t) AS row FROM ${name} t ORDER BY 1`);
    dump[name] = rows.map(({ row }) => row);
  }
  return dump;
}
