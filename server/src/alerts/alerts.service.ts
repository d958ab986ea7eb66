import { Injectable, type OnModuleInit } from '@nestjs/common';
import { formatDistance } from '@trundle/shared/distance';
import { formatTime } from '@trundle/shared/londonTime';
import { Database } from '../database/database.service';
import { deleteInBatches } from '../database/delete-in-batches';
import { Jobs } from '../jobs/jobs.service';
import { PushOutbox, type OutgoingPush } from '../push/push-outbox.service';
import {
  CLAIM_ROUNDS,
  IS_EXPIRED_LOG_ROW,
  IS_EXPIRED_ROUND,
  OPEN_ROUNDS,
  STEP_ROUNDS,
} from './alerts.sql';

const CHECK_MS = 5_000;
const CLEAN_UP_MS = 3_600_000;

// Small enough that neither this process nor the database keeps an order's push waiting.
const FOLLOWERS_PER_STEP = 500;

interface Alert {
  userId: string;
  sessionId: string;
  vendorId: string;
  vendorName: string;
  placeLabel: string;
  km: number;
  endsAt: Date;
}

const toPush = ({ userId, vendorId, sessionId, endsAt, ...alert }: Alert): OutgoingPush => ({
  to: { userId },
  kind: 'nearby',
  title: `${alert.vendorName} is nearby`,
  body: `At ${alert.placeLabel}, ${formatDistance(alert.km)} away, until ${formatTime(endsAt)}.`,
  target: { screen: 'vendor', vendorId, sessionId },
  expiresAt: endsAt,
});

/** Tells followers once when a vendor starts trading near them. Every server shares the work. */
@Injectable()
export class AlertsService implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly push: PushOutbox,
  ) {}

  onModuleInit() {
    const walker = this.jobs.every(CHECK_MS, async () => {
      if (await this.step()) void walker.run();
    });
    this.jobs.every(CHECK_MS, async () => {
      await this.db.rows(OPEN_ROUNDS, [new Date()]);
      await walker.run();
    });
    this.jobs.every(CLEAN_UP_MS, async () => {
      await deleteInBatches(this.db, 'alert_rounds', IS_EXPIRED_ROUND, [new Date()]);
      await deleteInBatches(this.db, 'alert_log', IS_EXPIRED_LOG_ROW, [new Date()]);
    });
  }

  /** The log, the messages and the place reached commit together. False when there is nothing to do. */
  private step(): Promise<boolean> {
    return this.db.transaction(async tx => {
      const rounds = await tx.rows<{ id: string }>(CLAIM_ROUNDS);
      if (rounds.length === 0) return false;
      const alerts = await tx.rows<Alert>(STEP_ROUNDS, [
        new Date(),
        rounds.map(round => round.id),
        Math.ceil(FOLLOWERS_PER_STEP / rounds.length),
      ]);
      await this.push.send(tx, ...alerts.map(toPush));
      return true;
    });
  }
}
