import { Injectable } from '@nestjs/common';
import type { Checkout, OrderRequest } from '@trundle/shared/api/checkout';
import type { Caller } from '../access/caller';
import { Database } from '../database/database.service';
import { isOverdue, wasPlaced, type OrderRecord } from '../orders/order-record';
import { publicOrder, readOrder, readOrders } from '../orders/order-store';
import { customerParams, IS_FOLLOWED, selectRecords } from '../orders/order.sql';
import { isDecided, type Payment } from '../payments/payment';
import { Payments } from '../payments/payments.service';
import { OrderIntake } from './order-intake.service';
import { Placement } from './placement.service';

const BY_ID = { name: 'checkout', text: selectRecords(`o.id = $3 AND ${IS_FOLLOWED}`) };
const BY_KEY = selectRecords(`o.idempotency_key = $3 AND ${IS_FOLLOWED}`);

/** For an order that is no longer waiting for payment. */
function outcomeOf(order: OrderRecord): Checkout {
  if (wasPlaced(order)) return { state: 'placed', order: publicOrder(order) };
  if (order.changes) return { state: 'changed', changes: order.changes };
  return { state: order.cancelCause === 'declined' ? 'declined' : 'abandoned' };
}

@Injectable()
export class CheckoutService {
  constructor(
    private readonly db: Database,
    private readonly intake: OrderIntake,
    private readonly payments: Payments,
    private readonly placement: Placement,
  ) {}

  async start(caller: Caller, request: OrderRequest): Promise<Checkout> {
    const taken = await this.intake.take(caller, request);
    if ('repeatOf' in taken) return this.confirm(caller, taken.repeatOf);
    return this.waiting(taken.created.id, await this.payments.open(taken.created));
  }

  async confirm(caller: Caller, id: string): Promise<Checkout> {
    const order = await readOrder<OrderRecord>(this.db, BY_ID, [...customerParams(caller), id]);
    if (order.status !== 'pending_payment') return outcomeOf(order);
    const payment = (await this.payments.find(id)) ?? (await this.payments.open(order));
    if (!isDecided(payment) && !isOverdue(order)) return this.waiting(id, payment);
    return outcomeOf(await this.placement.conclude(id, payment));
  }

  async settle(caller: Caller, key: string): Promise<Checkout> {
    const [order] = await readOrders<OrderRecord>(this.db, BY_KEY, [
      ...customerParams(caller),
      key,
    ]);
    if (!order) return { state: 'abandoned' };
    if (order.status !== 'pending_payment') return outcomeOf(order);
    const payment = await this.payments.find(order.id);
    if (payment?.phase === 'processing' && !isOverdue(order))
      return this.waiting(order.id, payment);
    return outcomeOf(await this.placement.conclude(order.id, payment));
  }

  private waiting(orderId: string, payment: Payment): Checkout {
    return payment.phase === 'unpaid'
      ? { state: 'unpaid', orderId, payment: this.payments.handleFor(orderId, payment) }
      : { state: 'processing', orderId };
  }
}
