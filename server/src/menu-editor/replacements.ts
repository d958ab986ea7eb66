import type { Menu, MenuItem } from '@trundle/shared/api/menu';
import type { OrderLine } from '@trundle/shared/api/orders';
import { searchKey } from '@trundle/shared/discovery';
import { itemsOf } from '@trundle/shared/menuRules';
import type { Tx } from '../database/database.service';
import { IS_LIVE } from '../orders/order.sql';
import { idsOf } from './menu-parts';

const ORDERED_THEN_REMOVED = `
  SELECT DISTINCT line.* FROM orders o, jsonb_to_recordset(o.lines) line ("itemId" uuid, "itemName" text)
  WHERE o.vendor_id = $1 AND ${IS_LIVE} AND "itemId" <> ALL($2)`;

/**
 * A trader may correct a dish by removing it and adding it afresh. This gives each such dish, known
 * by its name, under the id that live orders have for it.
 */
export async function replacementsOf(tx: Tx, menu: Menu): Promise<MenuItem[]> {
  const items = itemsOf(menu);
  const removed = await tx.rows<Pick<OrderLine, 'itemId' | 'itemName'>>(ORDERED_THEN_REMOVED, [
    menu.vendorId,
    idsOf(items),
  ]);
  return removed.flatMap(({ itemId, itemName }) =>
    items
      .filter(item => searchKey(item.name) === searchKey(itemName))
      .map(item => ({ ...item, id: itemId })),
  );
}
