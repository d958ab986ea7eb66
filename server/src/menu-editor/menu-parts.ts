import { ApiError, notFound } from '../common/api-error';
import type { Tx } from '../database/database.service';

interface Part {
  id: string;
}

export const idsOf = (parts: Part[]) => parts.map(part => part.id);

/** Looking only in the caller's own menu is what keeps one trader out of another's. */
export function partOf<T extends Part>(parts: T[], id: string): T {
  const found = parts.find(part => part.id === id);
  if (!found) throw notFound("That isn't on your menu any more");
  return found;
}

export function requireSameParts(parts: Part[], ids: string[]): void {
  if (String(idsOf(parts).sort()) !== String(ids.toSorted()))
    throw new ApiError('conflict', 'Your menu has changed. Check it and try again.');
}

export const saveOrder = (tx: Tx, table: 'menu_sections' | 'menu_items', ids: string[]) =>
  tx.rows(
    `UPDATE ${table} SET sort = array_position($1::uuid[], id)
     WHERE id = ANY($1) AND sort <> array_position($1, id)`,
    [ids],
  );
