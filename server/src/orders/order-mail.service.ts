import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database.service';
import { Jobs } from '../jobs/jobs.service';
import { Mailer } from '../mail/mailer.service';
import { orderMail } from './order-mails';
import { ORDER_MAIL } from './order-queues';
import { readOrders } from './order-store';
import { selectOrders } from './order.sql';

const BY_ID = { name: 'order-to-mail', text: selectOrders('o.id = $1') };

/** Writes each e-mail only as it is sent, so none goes to someone who has since deleted their data. */
@Injectable()
export class OrderMailService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly mailer: Mailer,
  ) {}

  onModuleInit() {
    this.jobs.work(ORDER_MAIL, async ({ orderId, about }) => {
      const [order] = await readOrders(this.db, BY_ID, [orderId]);
      if (order?.email) await this.mailer.send(orderMail(order, about));
    });
  }
}
