import { Injectable } from '@nestjs/common';
import { mayMove } from '@trundle/shared/orderStatus';
import { Database, type Tx } from '../database/database.service';
import { Jobs } from '../jobs/jobs.service';
import { PushOutbox } from '../push/push-outbox.service';
import { cancellation, isDead, patchFor, refusalOf, type Move } from './order-move';
import { statusPushes } from './order-pushes';
import { MONEY, ORDER_MAIL } from './order-queues';
import { isOverdue, wasPlaced, type OrderRecord } from './order-record';
import { lockOrder, saveOrder } from './order-store';
import { releasePortions } from './portions';

export type OrderStep = (tx: Tx, order: OrderRecord) => OrderRecord | Promise<OrderRecord>;

@Injectable()
export class OrderStatusService {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly push: PushOutbox,
  ) {}

  /** The only way in which a status changes. `tx` must hold the order's lock. */
  async move(tx: Tx, order: OrderRecord, move: Move): Promise<OrderRecord> {
    if (!mayMove(order, move.to, move.by)) throw refusalOf(order, move);
    const patch = patchFor(order, move);
    const moved = await saveOrder(tx, order, patch);
    const died = isDead(move.to);

    if (died) await releasePortions(tx, order.heldPortions);

    const pushes = wasPlaced(moved) ? statusPushes(moved, move.by) : [];
    const orderId = order.id;
    const jobs = [
      ...(patch.moneyCheckAt ? [MONEY.job({ orderId })] : []),
      ...(move.to === 'placed' ? [ORDER_MAIL.job({ orderId, about: 'placed' })] : []),
      ...(died && moved.email ? [ORDER_MAIL.job({ orderId, about: 'ended' })] : []),
    ];
    await Promise.all([this.push.send(tx, ...pushes), this.jobs.enqueue(tx, ...jobs)]);
    return moved;
  }

  /**
   * Runs `step` on the locked order. One that is past its deadline is cancelled first, whether or
   * not the timer has come round to it, and stays so even if `step` then refuses.
   */
  async change(orderId: string, step: OrderStep): Promise<OrderRecord> {
    const changed = await this.db.transaction(async tx => {
      const order = await lockOrder(tx, orderId);
      if (!isOverdue(order)) return step(tx, order);
      await this.move(tx, order, cancellation(wasPlaced(order) ? 'unanswered' : 'unpaid'));
      return null;
    });
    return changed ?? this.change(orderId, step);
  }
}
