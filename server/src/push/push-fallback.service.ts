import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Database } from '../database/database.service';
import { Jobs } from '../jobs/jobs.service';
import { Queue } from '../jobs/queue';
import { Mailer } from '../mail/mailer.service';

const SWEEP_MS = 2_000;

const FALLBACK_MAIL = new Queue<{ id: string }>('push-fallback');

const CLAIM_DUE =
  'UPDATE push_messages SET fallback_at = NULL WHERE fallback_at <= $1 RETURNING id';

const STILL_UNTAKEN = `
  SELECT fallback_email AS address, title, body FROM push_messages
  WHERE id = $1 AND fallback_email IS NOT NULL AND expires_at > $2`;

/** E-mails a message that matters when no device has taken it. */
@Injectable()
export class PushFallback implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly mailer: Mailer,
  ) {}

  onModuleInit() {
    this.jobs.work(FALLBACK_MAIL, ({ id }) => this.email(id));
    this.jobs.every(SWEEP_MS, () =>
      this.db.transaction(async tx => {
        const due = await tx.rows<{ id: string }>(CLAIM_DUE, [new Date()]);
        await this.jobs.enqueue(tx, ...due.map(message => FALLBACK_MAIL.job(message)));
      }),
    );
  }

  private async email(id: string) {
    const [message] = await this.db.rows<Record<'address' | 'title' | 'body', string>>(
      STILL_UNTAKEN,
      [id, new Date()],
    );
    if (!message) return;
    await this.mailer.send({
      id,
      to: message.address,
      subject: message.title,
      paragraphs: [message.body],
      closing: ["We couldn't reach your phone, so we've e-mailed. Open Trundle for the latest."],
    });
    await this.db.rows('UPDATE push_messages SET fallback_email = NULL WHERE id = $1', [id]);
  }
}
