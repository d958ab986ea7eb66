import { Injectable, Logger } from '@nestjs/common';
import type { LookupAnswer, Order } from '@trundle/shared/api/orders';
import { IsNull, Not } from 'typeorm';
import type { Caller } from '../access/caller';
import { codeMail } from '../codes/code-mail';
import { EmailedCodes } from '../codes/emailed-codes.service';
import { describeError } from '../common/describe-error';
import { Database } from '../database/database.service';
import { Mailer } from '../mail/mailer.service';
import { OrderGrantEntity } from './entities/order-grant.entity';
import { OrderEntity } from './entities/order.entity';
import { customerOf } from './order-record';
import { orderNotFound } from './order-store';
import { OrdersService } from './orders.service';

const subjectOf = (publicRef: string) => `order:${publicRef}`;

/** "Find my order": a reference opens nothing without the code sent to the order's own address. */
@Injectable()
export class OrderLookupService {
  private readonly logger = new Logger('OrderLookup');

  constructor(
    private readonly db: Database,
    private readonly codes: EmailedCodes,
    private readonly mailer: Mailer,
    private readonly orders: OrdersService,
  ) {}

  async sendCode(caller: Caller, publicRef: string): Promise<void> {
    const code = await this.codes.issue(subjectOf(publicRef), caller);
    const order = await this.byReference(publicRef);
    if (!order) return;
    // Not awaited: a slower or failed reply would show that the reference exists.
    this.mailer
      .send(codeMail(order.email, code, 'find your order'))
      .catch(error => this.logger.error(describeError(error)));
  }

  async redeem(caller: Caller, { publicRef, code }: LookupAnswer): Promise<Order> {
    await this.codes.redeem(subjectOf(publicRef), code, caller);
    const order = await this.byReference(publicRef);
    if (!order) throw orderNotFound();
    await this.db.manager
      .createQueryBuilder()
      .insert()
      .into(OrderGrantEntity)
      .values({ orderId: order.id, ...customerOf(caller) })
      .orIgnore()
      .execute();
    return this.orders.one(caller, order.id);
  }

  private byReference(publicRef: string) {
    return this.db.manager.findOne(OrderEntity, {
      select: { id: true, email: true },
      where: { publicRef, placedAt: Not(IsNull()), email: Not('') },
    });
  }
}
