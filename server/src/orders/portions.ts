import type { MenuItem } from '@trundle/shared/api/menu';
import type { OrderLine } from '@trundle/shared/api/orders';
import { LIMITS } from '@trundle/shared/limits';
import type { Tx } from '../database/database.service';
import type { Portions } from './entities/order.entity';

const LOCK = {
  name: 'lock-portions',
  text: `SELECT id, portions_left AS left FROM menu_items
         WHERE id = ANY($1) AND portions_left IS NOT NULL ORDER BY id FOR NO KEY UPDATE`,
};

const EXCHANGE = {
  name: 'exchange-portions',
  text: `UPDATE menu_items SET portions_left = least(${LIMITS.portions}, portions_left
           + coalesce(($2::jsonb ->> id::text)::int, 0) - coalesce(($3::jsonb ->> id::text)::int, 0))
         WHERE id = ANY($1) AND portions_left IS NOT NULL`,
};

/** What is left of each counted item, which then stays so until the transaction ends. */
export async function lockPortions(tx: Tx, itemIds: string[]): Promise<Portions> {
  if (itemIds.length === 0) return {};
  const rows = await tx.rows<{ id: string; left: number }>(LOCK, [itemIds]);
  return Object.fromEntries(rows.map(row => [row.id, row.left]));
}

export function portionsNeeded(items: MenuItem[], lines: OrderLine[]): Portions {
  const ordered = (itemId: string) =>
    lines.reduce((sum, line) => sum + (line.itemId === itemId ? line.qty : 0), 0);
  const counted = items.filter(item => item.portionsLeft !== null);
  return Object.fromEntries(counted.map(item => [item.id, ordered(item.id)]));
}

/** Puts `returned` back and takes `taken`, on items that are already locked. */
export async function exchangePortions(tx: Tx, returned: Portions, taken: Portions) {
  const itemIds = Object.keys({ ...returned, ...taken }).filter(id => returned[id] !== taken[id]);
  if (itemIds.length > 0) await tx.rows(EXCHANGE, [itemIds, returned, taken]);
}

export async function releasePortions(tx: Tx, held: Portions) {
  await lockPortions(tx, Object.keys(held));
  await exchangePortions(tx, held, {});
}
