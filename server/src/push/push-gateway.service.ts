import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Caller } from '../access/caller';
import { Database } from '../database/database.service';
import { Jobs } from '../jobs/jobs.service';
import { RateLimits, type RateLimit } from '../rate-limits/rate-limits.service';
import { Settings } from '../settings/settings';
import { PushToken } from './entities/push-token.entity';
import { GORUSH_BATCH, sendToGorush, type ApplePush } from './gorush';
import { isCurrent, pushMessageJson } from './push.sql';

const POLL_MS = 1_000;

const REGISTRATIONS: RateLimit = { name: 'push-token', points: 5_000, seconds: 900 };

// Claiming puts a delivery off, so it is tried again if this server or the gateway fails.
const CLAIM = `
  WITH due AS (
    SELECT device_hash, message_id FROM push_deliveries WHERE gateway_at <= $1
    ORDER BY can_wait, gateway_at LIMIT ${GORUSH_BATCH} FOR UPDATE SKIP LOCKED)
  UPDATE push_deliveries d SET gateway_at = $1 + interval '20 seconds'
  FROM due JOIN push_messages m ON m.id = due.message_id LEFT JOIN push_tokens t USING (device_hash)
  WHERE (d.device_hash, d.message_id) = (due.device_hash, due.message_id)
  RETURNING d.device_hash AS "deviceHash", t.token, ${pushMessageJson('m')} AS message,
    m.expires_at AS "expiresAt", t.token IS NOT NULL AND ${isCurrent('m', '$1')} AS "isWanted"`;

const FINISH = `
  WITH dead AS (DELETE FROM push_tokens WHERE token = ANY($3))
  UPDATE push_deliveries SET gateway_at = NULL
  WHERE (device_hash, message_id) IN (SELECT * FROM unnest($1::text[], $2::uuid[]))`;

type Claimed = ApplePush & { deviceHash: string; isWanted: boolean };

/**
 * Wakes closed iPhones through the operator's gorush gateway, if there is one. The gateway cannot
 * say that a phone got a message, so the message still waits for its receipt.
 */
@Injectable()
export class PushGateway implements OnModuleInit {
  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
    private readonly limits: RateLimits,
    private readonly settings: Settings,
  ) {}

  onModuleInit() {
    const { gorush } = this.settings;
    if (!gorush) return;
    const forwarder = this.jobs.every(POLL_MS, async () => {
      const claimed = await this.db.rows<Claimed>(CLAIM, [new Date()]);
      if (claimed.length === 0) return;
      const wanted = claimed.filter(push => push.isWanted);
      const deadTokens = wanted.length > 0 ? await sendToGorush(gorush, wanted) : [];
      await this.db.rows(FINISH, [
        claimed.map(push => push.deviceHash),
        claimed.map(push => push.message.id),
        deadTokens,
      ]);
      void forwarder.run();
    });
  }

  async register({ deviceHash, ip }: Caller, token: string): Promise<void> {
    if (!this.settings.gorush) return;
    await this.limits.consume(REGISTRATIONS, ip);
    await this.db.transaction(async ({ manager }) => {
      // A phone keeps its token when it takes a new device id, and must not get the old id's messages.
      await manager.delete(PushToken, { token });
      await manager.upsert(PushToken, { deviceHash, token }, ['deviceHash']);
    });
  }
}
