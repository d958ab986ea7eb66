import { Injectable, type OnModuleInit } from '@nestjs/common';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { subDays } from 'date-fns/subDays';
import { Database, type Tx } from '../database/database.service';
import { deleteInBatches } from '../database/delete-in-batches';
import { Jobs } from '../jobs/jobs.service';
import type { OrderRecord } from './order-record';
import { OrderStatusService } from './order-status.service';
import { saveOrder } from './order-store';
import { releasePortions } from './portions';

// In random order, so that several servers share the work and one stuck order holds up no others.
const DUE = {
  name: 'orders-due',
  text: 'SELECT id FROM orders WHERE expires_at <= $1 OR hold_until <= $1 ORDER BY random() LIMIT 500',
};

const IS_ABANDONED = 'placed_at IS NULL AND money_check_at IS NULL AND created_at < $1';

/** The order may still be paid for, and then takes what it needs if that is still there. */
async function releaseHold(tx: Tx, order: OrderRecord) {
  if (order.holdUntil === null) return order;
  await releasePortions(tx, order.heldPortions);
  return saveOrder(tx, order, { holdUntil: null, heldPortions: {} });
}

/** Deadlines live on the orders themselves, so none is lost with a server. */
@Injectable()
export class OrderTimers implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly status: OrderStatusService,
  ) {}

  onModuleInit() {
    this.jobs.every(millisecondsInSecond, () => this.expire());
    this.jobs.every(10 * millisecondsInMinute, () => this.deleteAbandonedOrders());
  }

  private async expire() {
    const due = await this.db.rows<{ id: string }>(DUE, [new Date()]);
    for (const { id } of due) await this.status.change(id, releaseHold);
  }

  private deleteAbandonedOrders() {
    return deleteInBatches(this.db, 'orders', IS_ABANDONED, [subDays(Date.now(), 1)]);
  }
}
