import { Injectable, type OnModuleInit } from '@nestjs/common';
import { millisecondsInSecond } from 'date-fns/constants';
import { Database } from '../database/database.service';
import { Jobs } from '../jobs/jobs.service';
import { MONEY, moneyJobDeadline } from '../orders/order-queues';
import { readWebhook } from '../payments/webhook';
import { Settings } from '../settings/settings';

const CLAIM_DUE = {
  name: 'claim-money-checks',
  text: `UPDATE orders SET money_check_at = $2 WHERE id = ANY(ARRAY(
           SELECT id FROM orders WHERE money_check_at <= $1
           ORDER BY money_check_at LIMIT 500 FOR NO KEY UPDATE SKIP LOCKED))
         RETURNING id AS "orderId"`,
};

// Most events tell us what we know already, or are echoes of a job that is still running.
const MARK_DUE = {
  name: 'mark-money-check',
  text: `UPDATE orders SET money_check_at = $3
         WHERE id = $1 AND money IS DISTINCT FROM $2 AND money_lease_until IS NULL`,
};

/** Gives a money job to every order that is due a look, however its last one ended. */
@Injectable()
export class Reconciler implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly settings: Settings,
  ) {}

  onModuleInit() {
    this.jobs.every(millisecondsInSecond, () => this.queueDue());
  }

  /** Events repeat, overtake each other and get lost, so one only ever prompts a look at the switch. */
  async hear(body?: Buffer, signature?: string): Promise<void> {
    const { orderId, phase } = readWebhook(this.settings.payments.webhookKey, body, signature);
    if (orderId) await this.db.rows(MARK_DUE, [orderId, phase, new Date()]);
  }

  private queueDue() {
    return this.db.transaction(async tx => {
      const due = await tx.rows<{ orderId: string }>(CLAIM_DUE, [new Date(), moneyJobDeadline()]);
      await this.jobs.enqueue(tx, ...due.map(data => MONEY.job(data)));
    });
  }
}
