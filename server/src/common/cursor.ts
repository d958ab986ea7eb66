import type { FieldRule } from '@trundle/shared/fields/rule';
import { LIMITS } from '@trundle/shared/limits';
import { invalidField } from './api-error';

/** One row more than a page shows whether another page follows. */
export const PAGE_FETCH = LIMITS.pageSize + 1;

export const createCursorError = () =>
  invalidField('cursor', 'This list is out of date. Please refresh it');

export function toPage<Row>(fetched: Row[], sortKey: (row: Row) => unknown[]) {
  const rows = fetched.slice(0, LIMITS.pageSize);
  const last = fetched.length > rows.length ? rows.at(-1) : undefined;
  const nextCursor = last ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url') : null;
  return { rows, nextCursor };
}

/** The sort key in a cursor, each part checked by its rule. Null for the first page. */
export function readCursor<Key extends unknown[]>(
  cursor: string | undefined,
  ...rules: { [Part in keyof Key]: FieldRule<Key[Part]> }
): Key | null {
  if (!cursor) return null;
  const parts = decode(cursor);
  const checked = rules.map((rule, index) => rule(parts[index]));
  if (checked.some(part => part.error !== undefined)) throw createCursorError();
  return checked.map(part => part.value) as Key;
}

function decode(cursor: string): unknown[] {
  try {
    return [JSON.parse(Buffer.from(cursor, 'base64url').toString())].flat();
  } catch {
    return [];
  }
}
