import { SqlMigration } from '../database/sql-migration';

export class Push1800000001100 extends SqlMigration {
  name = 'Push1800000001100';

  apply = `
    CREATE TABLE push_messages (
      id uuid PRIMARY KEY,
      position bigint GENERATED ALWAYS AS IDENTITY,
      kind text NOT NULL,
      title text NOT NULL,
      body text NOT NULL,
      target jsonb NOT NULL,
      order_id uuid GENERATED ALWAYS AS ((target ->> 'orderId')::uuid) STORED,
      session_id uuid GENERATED ALWAYS AS ((target ->> 'sessionId')::uuid) STORED,
      user_id uuid REFERENCES users ON DELETE CASCADE,
      -- Both are cleared once a device or the mail server has taken the message.
      fallback_email text,
      fallback_at timestamptz,
      created_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON push_messages (order_id) WHERE order_id IS NOT NULL;
    CREATE INDEX ON push_messages (session_id) WHERE session_id IS NOT NULL;
    CREATE INDEX ON push_messages (user_id) WHERE user_id IS NOT NULL;
    CREATE INDEX ON push_messages (fallback_at) WHERE fallback_at IS NOT NULL;
    CREATE INDEX ON push_messages (expires_at);

    -- One row for each device that has yet to take the message.
    CREATE TABLE push_deliveries (
      device_hash text NOT NULL,
      message_id uuid NOT NULL REFERENCES push_messages ON DELETE CASCADE,
      -- When to hand it to the push gateway, and whether others go first.
      gateway_at timestamptz,
      can_wait boolean NOT NULL DEFAULT false,
      PRIMARY KEY (device_hash, message_id)
    );
    CREATE INDEX ON push_deliveries (message_id);
    CREATE INDEX ON push_deliveries (can_wait, gateway_at) WHERE gateway_at IS NOT NULL;

    CREATE TABLE push_tokens (
      device_hash text PRIMARY KEY,
      token text NOT NULL
    );
    CREATE INDEX ON push_tokens (token);
  `;

  revert = 'DROP TABLE push_tokens, push_deliveries, push_messages';
}
