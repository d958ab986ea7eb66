import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { isLive, moneyGoal } from '@trundle/shared/orderStatus';
import { Placement } from '../checkout/placement.service';
import { describeError } from '../common/describe-error';
import { Database } from '../database/database.service';
import { Jobs } from '../jobs/jobs.service';
import { cancellation, isDead } from '../orders/order-move';
import { unpaidPush } from '../orders/order-pushes';
import { MONEY } from '../orders/order-queues';
import { OrderStatusService } from '../orders/order-status.service';
import { saveOrder } from '../orders/order-store';
import { isDecided, refundablePence, type Payment } from '../payments/payment';
import { Payments } from '../payments/payments.service';
import { SwitchFailure } from '../payments/switch-client.service';
import { PushOutbox } from '../push/push-outbox.service';
import { findingOnCharge, findingOnReturn, lookAgain } from './money-findings';
import { recordFinding, takeLease, type Finding, type Leased } from './money-lease';

/** Money follows status: this reads an order and its payment, and works to make them agree. */
@Injectable()
export class MoneyService implements OnModuleInit {
  private readonly logger = new Logger('Money');

  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly payments: Payments,
    private readonly placement: Placement,
    private readonly push: PushOutbox,
    private readonly status: OrderStatusService,
  ) {}

  onModuleInit() {
    this.jobs.work(MONEY, ({ orderId }) => this.align(orderId));
  }

  private async align(orderId: string): Promise<void> {
    const order = await takeLease(this.db, orderId);
    if (!order) return;
    const finding = await this.look(order).catch(error => {
      if (!(error instanceof SwitchFailure)) this.logger.error(describeError(error));
      return lookAgain(order);
    });
    if (!(await recordFinding(this.db, order, finding))) await this.align(orderId);
  }

  private async look(order: Leased): Promise<Finding> {
    let payment = await this.payments.find(order.id);
    if (order.status === 'pending_payment') {
      if (payment && isDecided(payment)) await this.placement.conclude(order.id, payment);
      return lookAgain(order);
    }

    const step = payment && this.stepTowardsGoal(order, payment);
    if (step) {
      // A call that failed may have acted, and one that succeeded may not be done: read to find out.
      await Promise.allSettled([step]);
      payment = await this.payments.find(order.id);
    }

    if (!payment && order.money !== 'none') {
      this.logger.error(
        `The switch has no payment for order ${order.id}. Check its address and key.`,
      );
      return lookAgain(order);
    }
    if (isDead(order.status)) return findingOnReturn(order, payment);
    return (payment && findingOnCharge(order, payment)) ?? this.writeOff(order.id);
  }

  private stepTowardsGoal({ id, status }: Leased, payment: Payment): Promise<void> | null {
    const goal = moneyGoal(status);
    if (goal === 'paid' && payment.phase === 'held') return this.payments.capture(id, payment);
    if (goal !== 'returned') return null;
    if (payment.phase === 'unpaid' || payment.phase === 'held') return this.payments.cancel(id);
    if (refundablePence(payment) <= 0) return null;
    if (payment.refundCount > 0) this.logger.warn(`Trying the refund for order ${id} again`);
    return this.payments.refund(id, payment);
  }

  /** An order that is already completed cannot be cancelled, so its vendor is only told. */
  private async writeOff(orderId: string): Promise<Finding> {
    const { money } = await this.status.change(orderId, async (tx, order) => {
      if (isLive(order.status)) return this.status.move(tx, order, cancellation('capture_failed'));
      if (order.status !== 'completed' || order.money === 'none') return order;
      await this.push.send(tx, unpaidPush(order));
      return saveOrder(tx, order, { money: 'none' });
    });
    return { money, checkAt: null };
  }
}
