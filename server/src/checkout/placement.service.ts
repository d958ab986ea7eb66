import { Injectable } from '@nestjs/common';
import { toMs } from '@trundle/shared/londonTime';
import { changesWhilePaying } from '@trundle/shared/orderRecheck';
import type { Tx } from '../database/database.service';
import { cancellation } from '../orders/order-move';
import type { OrderRecord } from '../orders/order-record';
import { OrderStatusService } from '../orders/order-status.service';
import { exchangePortions, portionsNeeded } from '../orders/portions';
import { CURRENCY, type Payment } from '../payments/payment';
import { lockSupply, readStall } from './stall';

/** Ends an order's wait for payment. The app, the webhook and the reconciler all lead here. */
@Injectable()
export class Placement {
  constructor(private readonly status: OrderStatusService) {}

  /** Places the order if `payment` is good and nothing has changed, and otherwise cancels it. */
  conclude(orderId: string, payment: Payment | null): Promise<OrderRecord> {
    return this.status.change(orderId, (tx, order) => {
      if (order.status !== 'pending_payment') return order;
      const money = payment?.phase;
      if (money !== 'held' && money !== 'paid')
        return this.status.move(
          tx,
          order,
          cancellation(money === 'declined' ? 'declined' : 'unpaid'),
        );
      if (payment?.pence !== order.totalPence || payment.currency !== CURRENCY)
        return this.status.move(tx, order, { ...cancellation('declined'), money });
      return this.place(tx, order, money);
    });
  }

  private async place(tx: Tx, order: OrderRecord, money: 'held' | 'paid') {
    const stall = await readStall(tx, order.session.id, order.lines);
    const supply = await lockSupply(tx, stall, order.slotAt, order);
    const now = Date.now();
    const changes = changesWhilePaying(order, { ...stall, ...supply, now });
    if (changes.length > 0)
      return this.status.move(tx, order, { ...cancellation('changed'), money, changes });

    const heldPortions = portionsNeeded(supply.items, order.lines);
    await exchangePortions(tx, order.heldPortions, heldPortions);
    const placed = await this.status.move(tx, order, {
      to: 'placed',
      by: 'system',
      money,
      heldPortions,
    });
    return stall.vendor.autoAcceptAdvance && now < toMs(stall.session.startsAt)
      ? this.status.move(tx, placed, { to: 'accepted', by: 'system' })
      : placed;
  }
}
