import type { Order } from '@trundle/shared/api/orders';
import { notFound } from '../common/api-error';
import type { Sql, Tx } from '../database/database.service';
import { vendorLockSql } from '../vendors/vendor-lock';
import type { OrderEntity } from './entities/order.entity';
import type { OrderRecord } from './order-record';
import { updateOrder } from './order-writes';
import { IS_LIVE, ORDER_KEYS, selectRecords } from './order.sql';

// Locks are always taken in this order: device, vendor, orders by id, slot, items by id.

const locking = (where: string) => `${selectRecords(where)} ORDER BY o.id FOR NO KEY UPDATE OF o`;

const LOCK_VENDOR = {
  name: 'lock-vendor-of-order',
  text: `SELECT ${vendorLockSql('vendor_id', 'shared')} FROM orders WHERE id = $1`,
};
const LOCK_ORDER = { name: 'lock-order', text: locking('o.id = $1') };

type Query = Parameters<Sql['rows']>;

export type OrderPatch = Partial<OrderEntity & OrderRecord>;

export const orderNotFound = () => notFound("We couldn't find that order");

/** The order without anything that only the server should know. */
export function publicOrder(record: OrderRecord): Order {
  const order = { ...record };
  for (const key in order) if (!ORDER_KEYS.has(key)) Reflect.deleteProperty(order, key);
  return order;
}

export async function readOrders<T extends Order = Order>(sql: Sql, ...query: Query): Promise<T[]> {
  const rows = await sql.rows<{ order: T }>(...query);
  return rows.map(row => row.order);
}

export async function readOrder<T extends Order = Order>(sql: Sql, ...query: Query): Promise<T> {
  const [order] = await readOrders<T>(sql, ...query);
  if (!order) throw orderNotFound();
  return order;
}

export async function lockOrder(tx: Tx, id: string): Promise<OrderRecord> {
  const [, order] = await Promise.all([
    tx.rows(LOCK_VENDOR, [id]),
    readOrder<OrderRecord>(tx, LOCK_ORDER, [id]),
  ]);
  return order;
}

/** For a transaction that holds the lock on each of their vendors alone. */
export const lockLiveOrders = (tx: Tx, where: string, params: unknown[]) =>
  readOrders<OrderRecord>(tx, locking(`${IS_LIVE} AND ${where}`), params);

/** Changes a locked order, and gives it as it now stands. */
export async function saveOrder(
  tx: Tx,
  order: OrderRecord,
  patch: OrderPatch,
): Promise<OrderRecord> {
  const changed = { ...patch, updatedAt: new Date().toISOString() };
  await updateOrder(tx, order.id, changed);
  return Object.assign({}, order, changed);
}
