import type { IsoTime } from '@trundle/shared/api/common';
import type { MenuItem } from '@trundle/shared/api/menu';
import type { TradingSession, Vendor } from '@trundle/shared/api/vendors';
import { notFound } from '../common/api-error';
import type { Sql, Tx } from '../database/database.service';
import { menuItemsJson } from '../menus/menu.sql';
import type { OrderRecord } from '../orders/order-record';
import { IS_LIVE } from '../orders/order.sql';
import { lockPortions } from '../orders/portions';
import { sessionJson } from '../sessions/session.sql';
import { vendorJson } from '../vendors/vendor.sql';

/** A session as it stands, with its vendor and the items asked about. */
interface Stall {
  vendor: Vendor;
  ordersPerSlot: number | null;
  session: TradingSession;
  items: MenuItem[];
}

const STALL = {
  name: 'stall',
  text: `SELECT ${vendorJson('v')} AS vendor, v.orders_per_slot AS "ordersPerSlot",
           ${sessionJson('s')} AS session, ${menuItemsJson('v.id', '$2::uuid[]')} AS items
         FROM trading_sessions s JOIN vendors v ON v.id = s.vendor_id WHERE s.id = $1`,
};

const LOCK_SLOT = {
  name: 'lock-slot',
  text: 'SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))',
};

const FULL_SLOTS = {
  name: 'full-slots',
  text: `SELECT o.slot_at AS at FROM orders o
         WHERE o.session_id = $1 AND o.slot_at = ANY($2)
           AND (${IS_LIVE} OR o.status = 'completed' OR o.hold_until IS NOT NULL)
         GROUP BY o.slot_at HAVING count(*) >= $3`,
};

export async function readStall(sql: Sql, sessionId: string, lines: { itemId: string }[] = []) {
  const [stall] = await sql.rows<Stall>(STALL, [sessionId, lines.map(line => line.itemId)]);
  if (!stall) throw notFound("We couldn't find that session");
  return stall;
}

/** Those of `slots` that have no room left. */
export async function fullSlots(sql: Sql, { session, ordersPerSlot }: Stall, slots: IsoTime[]) {
  if (ordersPerSlot === null) return [];
  const rows = await sql.rows<{ at: Date }>(FULL_SLOTS, [session.id, slots, ordersPerSlot]);
  return rows.map(row => row.at.toISOString());
}

/**
 * Locks whatever is in short supply and says how much there is for one order, counting what that
 * order already holds. With no limit on slots or portions, it locks and reads nothing.
 */
export async function lockSupply(tx: Tx, stall: Stall, slotAt: IsoTime, holder?: OrderRecord) {
  const needsPlace = stall.ordersPerSlot !== null && !holder?.holdUntil;
  if (needsPlace) await tx.rows(LOCK_SLOT, [stall.session.id, slotAt]);
  const slotFull = needsPlace && (await fullSlots(tx, stall, [slotAt])).length > 0;

  const countedIds = stall.items.flatMap(item => (item.portionsLeft === null ? [] : item.id));
  const portions = await lockPortions(tx, countedIds);
  const items = stall.items.map(item => {
    const left = portions[item.id];
    const held = holder?.heldPortions[item.id] ?? 0;
    return { ...item, portionsLeft: left === undefined ? null : left + held };
  });
  return { items, slotFull, isScarce: needsPlace || countedIds.length > 0 };
}
