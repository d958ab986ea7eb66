import type { Sql } from './database.service';

const BATCH_SIZE = 1_000;

/**
 * Deletes the rows of `table` that match the SQL `condition`, in statements small enough that no
 * backlog can exceed the query timeout. A locked row is left for the next call.
 */
export async function deleteInBatches(
  sql: Sql,
  table: string,
  condition: string,
  values: unknown[],
) {
  const statement = `
    DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
      SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED))
    RETURNING 1`;
  let deletedCount: number;
  do {
    deletedCount = (await sql.rows(statement, values)).length;
  } while (deletedCount === BATCH_SIZE);
}
