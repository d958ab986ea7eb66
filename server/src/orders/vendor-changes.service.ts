import { Injectable } from '@nestjs/common';
import type { MenuItem } from '@trundle/shared/api/menu';
import type { CancelCause } from '@trundle/shared/api/orders';
import { correctionsFor } from '@trundle/shared/orderLines';
import { fitsMovedSession } from '@trundle/shared/orderRecheck';
import { pitchOf } from '@trundle/shared/trading';
import type { Tx } from '../database/database.service';
import { Jobs } from '../jobs/jobs.service';
import { PushOutbox } from '../push/push-outbox.service';
import { VendorEntity } from '../vendors/entities/vendor.entity';
import { cancellation } from './order-move';
import { correctionPushes, movedPushes } from './order-pushes';
import { ORDER_MAIL } from './order-queues';
import type { OrderRecord } from './order-record';
import { OrderStatusService } from './order-status.service';
import { lockLiveOrders, saveOrder } from './order-store';

/**
 * What a trader's edit does to live orders. Call these after saving the edit, in its transaction,
 * holding the vendor's lock alone. An unpaid order meets the edit when its payment is confirmed.
 */
@Injectable()
export class VendorChanges {
  constructor(
    private readonly jobs: Jobs,
    private readonly push: PushOutbox,
    private readonly status: OrderStatusService,
  ) {}

  async itemEdited(tx: Tx, vendorId: string, item: MenuItem): Promise<void> {
    const at = new Date().toISOString();
    const params = [vendorId, JSON.stringify([{ itemId: item.id }])];
    for (const order of await lockLiveOrders(tx, 'o.vendor_id = $1 AND o.lines @> $2', params)) {
      const added = correctionsFor(order, item).map(correction => ({ ...correction, at }));
      if (added.length === 0) continue;
      await saveOrder(tx, order, { corrections: [...order.corrections, ...added] });
      await this.push.send(tx, ...correctionPushes(order, added));
      await this.jobs.enqueue(
        tx,
        ORDER_MAIL.job({ orderId: order.id, about: 'allergen_correction' }),
      );
    }
  }

  /** For a new pitch or new hours. */
  async sessionChanged(tx: Tx, sessionId: string): Promise<void> {
    const sessionMovedAt = new Date().toISOString();
    const atThePitch = `o.session_id = $1 AND o.status <> 'out_for_delivery'`;
    const orders = await lockLiveOrders(tx, atThePitch, [sessionId]);
    if (!orders[0]) return;
    const vendor = await tx.manager.findOneByOrFail(VendorEntity, { id: orders[0].vendor.id });
    for (const order of orders) {
      if (fitsMovedSession(order, vendor.deliveryRadiusKm)) {
        await saveOrder(tx, order, { sessionMovedAt, pitch: pitchOf(order.session) });
        await this.push.send(tx, ...movedPushes(order));
        await this.jobs.enqueue(tx, ORDER_MAIL.job({ orderId: order.id, about: 'session_moved' }));
      } else {
        await this.status.move(tx, order, cancellation('session_moved'));
      }
    }
  }

  async sessionsCancelled(tx: Tx, sessionIds: string[]): Promise<void> {
    const orders = await lockLiveOrders(tx, 'o.session_id = ANY($1)', [sessionIds]);
    await this.cancelAll(tx, orders, 'session_cancelled');
  }

  async vendorClosed(tx: Tx, vendorId: string): Promise<void> {
    const orders = await lockLiveOrders(tx, 'o.vendor_id = $1', [vendorId]);
    await this.cancelAll(tx, orders, 'vendor_closed');
  }

  private async cancelAll(tx: Tx, orders: OrderRecord[], cause: CancelCause) {
    for (const order of orders) await this.status.move(tx, order, cancellation(cause, 'vendor'));
  }
}
