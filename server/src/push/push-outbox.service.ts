import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { PushMessage } from '@trundle/shared/api/push';
import type { Tx } from '../database/database.service';

export interface OutgoingPush extends Omit<PushMessage, 'id' | 'createdAt'> {
  /** Every device that the user is signed in on, and any named here. */
  to: { userId?: string | null; deviceHashes?: string[] };
  expiresAt?: Date;
  /** Where to e-mail it if no device takes it within a minute. True is the user's own address. */
  emailFallback?: string | boolean;
}

export const PUSH_CHANNEL = 'push';

const FALLBACK_MS = 60_000;
const DEFAULT_LIFE_MS = 24 * 3_600_000;

// The locks order this against a sign-out or a deletion, so that no message outlives either.
const SEND = {
  name: 'push-send',
  text: `
    WITH given AS (
      SELECT m.*, account.id AS user_id, account.email AS user_email
      FROM jsonb_to_recordset($1) AS m (
        id uuid, kind text, title text, body text, target jsonb, "userId" uuid,
        "deviceHashes" text[], "expiresAt" timestamptz, email text, "fallbackAt" timestamptz)
      LEFT JOIN LATERAL (
        SELECT id, email FROM users WHERE id = m."userId" FOR KEY SHARE) account ON true
    ), messages AS (
      INSERT INTO push_messages
        (id, kind, title, body, target, user_id, fallback_email, fallback_at, created_at, expires_at)
      SELECT id, kind, title, body, target, user_id,
        CASE WHEN "fallbackAt" IS NOT NULL THEN coalesce(email, user_email) END,
        "fallbackAt", $2, "expiresAt"
      FROM given
    ), deliveries AS (
      INSERT INTO push_deliveries (message_id, device_hash, can_wait, gateway_at)
      SELECT id, device_hash, kind = 'nearby',
        (SELECT $2::timestamptz FROM push_tokens WHERE device_hash = devices.device_hash)
      FROM given, LATERAL (
        SELECT * FROM (
          SELECT device_hash FROM auth_sessions WHERE user_id = given.user_id FOR KEY SHARE) signed_in
        UNION SELECT unnest("deviceHashes")) devices
      RETURNING device_hash
    )
    SELECT count(pg_notify('${PUSH_CHANNEL}', device_hash)) FROM deliveries`,
};

@Injectable()
export class PushOutbox {
  /** The messages go out if, and when, the transaction commits. */
  async send(tx: Tx, ...pushes: OutgoingPush[]): Promise<void> {
    if (pushes.length === 0) return;
    const now = new Date();
    const rows = pushes.map(({ to, emailFallback, expiresAt, ...content }) => ({
      id: randomUUID(),
      expiresAt: expiresAt ?? new Date(+now + DEFAULT_LIFE_MS),
      email: typeof emailFallback === 'string' ? emailFallback : null,
      fallbackAt: emailFallback ? new Date(+now + FALLBACK_MS) : null,
      ...content,
      ...to,
    }));
    await tx.rows(SEND, [JSON.stringify(rows), now]);
  }
}
