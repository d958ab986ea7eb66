import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { PushMessage } from '@trundle/shared/api/push';
import { Database, type Tx } from '../database/database.service';
import { deleteInBatches } from '../database/delete-in-batches';
import { jsonList } from '../database/json.sql';
import { Jobs } from '../jobs/jobs.service';
import { PushToken } from './entities/push-token.entity';
import { isCurrent, pushMessageJson } from './push.sql';

const CLEAN_UP_MS = 60_000;

// The subquery hides the length of $1 from the planner, which would otherwise replan every call.
const WAITING = {
  name: 'push-waiting',
  text: `
    SELECT device AS "deviceHash", ${jsonList(
      pushMessageJson('m'),
      `FROM push_deliveries d JOIN push_messages m ON m.id = d.message_id
       WHERE d.device_hash = device AND ${isCurrent('m', '$2::timestamptz')} ORDER BY m.position`,
    )} AS messages
    FROM unnest((SELECT $1::text[])) device`,
};

const TAKE = `
  WITH taken AS (
    DELETE FROM push_deliveries WHERE device_hash = $1 AND message_id = ANY($2) RETURNING message_id)
  UPDATE push_messages SET fallback_email = NULL, fallback_at = NULL
  WHERE id IN (TABLE taken) AND fallback_email IS NOT NULL`;

/** The messages that wait for each device. */
@Injectable()
export class PushInbox implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit() {
    this.jobs.every(CLEAN_UP_MS, () =>
      deleteInBatches(this.db, 'push_messages', 'expires_at <= $1', [new Date()]),
    );
  }

  waitingFor(deviceHashes: string[]): Promise<{ deviceHash: string; messages: PushMessage[] }[]> {
    return this.db.rows(WAITING, [deviceHashes, new Date()]);
  }

  async take(deviceHash: string, messageIds: string[]): Promise<void> {
    await this.db.rows(TAKE, [deviceHash, messageIds]);
  }

  async empty(tx: Tx, deviceHash: string): Promise<void> {
    await tx.rows('DELETE FROM push_deliveries WHERE device_hash = $1', [deviceHash]);
  }

  /** Forgets a person's devices and what they were told of their orders. Vendors keep their own messages. */
  async erase(tx: Tx, deviceHashes: string[], orderIds: string[]): Promise<void> {
    await tx.rows(
      "DELETE FROM push_messages WHERE order_id = ANY($1) AND target ->> 'screen' = 'order'",
      [orderIds],
    );
    for (const deviceHash of deviceHashes) {
      await this.empty(tx, deviceHash);
      await tx.manager.delete(PushToken, { deviceHash });
    }
  }
}
