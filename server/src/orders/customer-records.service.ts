import { Injectable } from '@nestjs/common';
import type { DeletionPreview } from '@trundle/shared/api/account';
import type { Order } from '@trundle/shared/api/orders';
import { Any } from 'typeorm';
import { ApiError } from '../common/api-error';
import type { Sql, Tx } from '../database/database.service';
import { lockVendor } from '../vendors/vendor-lock';
import { OrderGrantEntity } from './entities/order-grant.entity';
import { OrderEntity } from './entities/order.entity';
import { cancellation } from './order-move';
import { NO_PERSONAL_DETAILS, wasPlaced, type Person } from './order-record';
import { OrderStatusService } from './order-status.service';
import { lockOrder } from './order-store';
import { customerParams, IS_FOLLOWED, IS_LIVE } from './order.sql';

/** An order that they found by its reference is theirs too, unless another account owns it. */
const IS_THEIRS = `${IS_FOLLOWED} AND (o.user_id IS NULL OR o.user_id = $1)`;

const IS_OPEN = `(${IS_LIVE} OR o.status = 'pending_payment')`;

const ADOPT_ORDERS = `
  UPDATE orders SET user_id = $2 WHERE id IN (
    SELECT id FROM orders WHERE device_hash = $1 AND user_id IS NULL ORDER BY id FOR NO KEY UPDATE)`;

const ADOPT_GRANTS = `
  WITH moved AS (DELETE FROM order_grants WHERE device_hash = $1 RETURNING order_id)
  INSERT INTO order_grants (order_id, user_id) SELECT order_id, $2 FROM moved ON CONFLICT DO NOTHING`;

// An unpaid order keeps its network's hash for its one day, or deleting would reset the limits.
const ANONYMOUS = {
  ...NO_PERSONAL_DETAILS,
  rejectReason: null,
  userId: null,
  deviceHash: null,
  idempotencyKey: null,
  requestHash: null,
};

/** What signing in, signing out and deleting one's data do to orders. */
@Injectable()
export class CustomerRecords {
  constructor(private readonly status: OrderStatusService) {}

  async moveToAccount(tx: Tx, deviceHash: string, userId: string): Promise<void> {
    await tx.rows(ADOPT_ORDERS, [deviceHash, userId]);
    await tx.rows(ADOPT_GRANTS, [deviceHash, userId]);
  }

  async dropGrants(tx: Tx, deviceHash: string): Promise<void> {
    await tx.manager.delete(OrderGrantEntity, { deviceHash });
  }

  async preview(sql: Sql, person: Person): Promise<Omit<DeletionPreview, 'vendor'>> {
    const live = await sql.rows<Pick<Order, 'status'>>(
      `SELECT o.status FROM orders o WHERE ${IS_THEIRS} AND ${IS_LIVE}`,
      customerParams(person),
    );
    const ordersToCancel = live.filter(order => order.status === 'placed').length;
    return { ordersToCancel, ordersInProgress: live.length - ordersToCancel };
  }

  /** Cancels and refunds what no vendor has accepted, anonymises everything, and gives the ids. */
  async erase(tx: Tx, person: Person): Promise<string[]> {
    const params = customerParams(person);
    const vendors = await tx.rows<{ id: string }>(
      `SELECT DISTINCT o.vendor_id AS id FROM orders o WHERE ${IS_THEIRS} AND ${IS_OPEN} ORDER BY 1`,
      params,
    );
    for (const vendor of vendors) await lockVendor(tx, vendor.id, 'exclusive');

    const orders = await tx.rows<Pick<Order, 'id' | 'status'> & { isOpen: boolean }>(
      `SELECT o.id, o.status, ${IS_OPEN} AS "isOpen" FROM orders o WHERE ${IS_THEIRS}
       ORDER BY o.id FOR NO KEY UPDATE`,
      params,
    );
    const open = orders.filter(order => order.isOpen);
    if (open.some(order => order.status !== 'placed' && order.status !== 'pending_payment')) {
      const message =
        'You have an order in progress. You can delete your data once it is finished.';
      throw new ApiError('conflict', message);
    }

    // Anonymised first, so that cancelling addresses no new message to them.
    const ids = orders.map(order => order.id);
    await tx.manager.update(OrderEntity, { id: Any(ids) }, ANONYMOUS);
    await tx.rows(
      'DELETE FROM order_grants WHERE user_id = $1 OR device_hash = $2 OR order_id = ANY($3)',
      [...params, ids],
    );
    for (const { id } of open) {
      const order = await lockOrder(tx, id);
      const move = wasPlaced(order) ? cancellation('customer', 'customer') : cancellation('unpaid');
      await this.status.move(tx, order, move);
    }
    return ids;
  }
}
