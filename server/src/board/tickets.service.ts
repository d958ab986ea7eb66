import { Injectable } from '@nestjs/common';
import type { StatusMove } from '@trundle/shared/api/board';
import type { IsoTime } from '@trundle/shared/api/common';
import type { Order } from '@trundle/shared/api/orders';
import { FIELDS } from '@trundle/shared/fields';
import { LIMITS } from '@trundle/shared/limits';
import { awaitsAllergyCheck, isLive, mayDelay } from '@trundle/shared/orderStatus';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import { invalidField } from '../common/api-error';
import type { Tx } from '../database/database.service';
import { isDead, wrongStatus, type Move } from '../orders/order-move';
import { latePushes } from '../orders/order-pushes';
import { wasPlaced, type OrderRecord } from '../orders/order-record';
import { OrderStatusService, type OrderStep } from '../orders/order-status.service';
import { orderNotFound, publicOrder, saveOrder } from '../orders/order-store';
import { PushOutbox } from '../push/push-outbox.service';

const acknowledgeAllergy = (tx: Tx, order: OrderRecord) =>
  isLive(order.status) && awaitsAllergyCheck(order)
    ? saveOrder(tx, order, { allergySeenAt: new Date().toISOString() })
    : order;

function vendorMove({ to, reason }: StatusMove): Move {
  if (!isDead(to)) return { to, by: 'vendor' };
  const { value, error } = FIELDS.reason(reason);
  if (error !== undefined) throw invalidField('reason', error);
  return {
    to,
    by: 'vendor',
    rejectReason: value,
    cancelCause: to === 'cancelled' ? 'vendor' : null,
  };
}

/** What a trader does to one order. On a bad signal taps arrive twice or late, so each is safe to repeat. */
@Injectable()
export class TicketsService {
  constructor(
    private readonly push: PushOutbox,
    private readonly status: OrderStatusService,
  ) {}

  move(vendorId: string, id: string, input: StatusMove): Promise<Order> {
    return this.change(vendorId, id, async (tx, locked) => {
      const move = vendorMove(input);
      const order = input.allergySeen ? await acknowledgeAllergy(tx, locked) : locked;
      const done = order.timeline.some(entry => entry.status === move.to);
      return done ? order : this.status.move(tx, order, move);
    });
  }

  seeAllergy(vendorId: string, id: string): Promise<Order> {
    return this.change(vendorId, id, acknowledgeAllergy);
  }

  delay(vendorId: string, id: string, readyAt: IsoTime): Promise<Order> {
    return this.change(vendorId, id, async (tx, order) => {
      if (readyAt < order.slotAt) throw invalidField('readyAt', 'Pick a later time');
      if (readyAt <= order.readyAt) return order;
      if (!mayDelay(order.status)) throw wrongStatus(order);
      if (differenceInMinutes(readyAt, max([order.readyAt, Date.now()])) > LIMITS.delayMinutes)
        throw invalidField('readyAt', `Add at most ${LIMITS.delayMinutes} minutes at a time`);
      const delayed = await saveOrder(tx, order, { readyAt });
      await this.push.send(tx, ...latePushes(delayed));
      return delayed;
    });
  }

  async dismiss(vendorId: string, id: string): Promise<void> {
    await this.change(vendorId, id, (tx, order) => {
      if (isLive(order.status)) throw wrongStatus(order);
      return saveOrder(tx, order, { onBoard: false });
    });
  }

  private async change(vendorId: string, id: string, step: OrderStep): Promise<Order> {
    const changed = await this.status.change(id, (tx, order) => {
      if (order.vendor.id !== vendorId || !wasPlaced(order)) throw orderNotFound();
      return step(tx, order);
    });
    return publicOrder(changed);
  }
}
