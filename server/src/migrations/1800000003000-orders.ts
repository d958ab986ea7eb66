import { SqlMigration } from '../database/sql-migration';

export class Orders1800000003000 extends SqlMigration {
  name = 'Orders1800000003000';

  apply = `
    CREATE TABLE orders (
      id uuid PRIMARY KEY,
      public_ref text NOT NULL UNIQUE,
      vendor_id uuid NOT NULL REFERENCES vendors,
      session_id uuid NOT NULL REFERENCES trading_sessions,
      pitch jsonb NOT NULL,
      session_moved_at timestamptz,

      user_id uuid REFERENCES users ON DELETE SET NULL,
      device_hash text,
      network_hash text,
      idempotency_key uuid,
      request_hash text,

      customer_name text NOT NULL,
      phone text NOT NULL,
      email text NOT NULL,
      address jsonb,
      note text NOT NULL,
      allergy jsonb,
      allergy_seen_at timestamptz,

      fulfilment text NOT NULL,
      slot_at timestamptz NOT NULL,
      ready_at timestamptz NOT NULL,
      lines jsonb NOT NULL,
      corrections jsonb NOT NULL DEFAULT '[]',
      held_portions jsonb NOT NULL DEFAULT '{}',
      hold_until timestamptz,

      subtotal_pence integer NOT NULL,
      delivery_fee_pence integer NOT NULL,
      total_pence integer NOT NULL CHECK (total_pence = subtotal_pence + delivery_fee_pence),
      payment_id text NOT NULL,
      money text NOT NULL DEFAULT 'none',
      money_check_at timestamptz,
      money_lease_until timestamptz,
      money_tries integer NOT NULL DEFAULT 0,

      status text NOT NULL,
      timeline jsonb NOT NULL DEFAULT '[]',
      on_board boolean NOT NULL DEFAULT false,
      expires_at timestamptz,
      cancel_cause text,
      reject_reason text,
      changes jsonb,
      placed_at timestamptz,
      created_at timestamptz(3) NOT NULL,
      updated_at timestamptz NOT NULL
    );
    CREATE UNIQUE INDEX orders_by_key ON orders (idempotency_key) WHERE idempotency_key IS NOT NULL;
    CREATE INDEX orders_by_session ON orders (session_id, slot_at, id);
    CREATE INDEX orders_by_user ON orders (user_id, created_at, id) INCLUDE (vendor_id, status)
      WHERE user_id IS NOT NULL;
    CREATE INDEX orders_by_device ON orders (device_hash, placed_at) WHERE device_hash IS NOT NULL;
    CREATE INDEX orders_never_placed ON orders (network_hash, created_at) WHERE placed_at IS NULL;
    CREATE INDEX orders_on_board ON orders (vendor_id) WHERE on_board;
    CREATE INDEX orders_by_expiry ON orders (expires_at) WHERE expires_at IS NOT NULL;
    CREATE INDEX orders_by_hold ON orders (hold_until) WHERE hold_until IS NOT NULL;
    CREATE INDEX orders_by_money_check ON orders (money_check_at) WHERE money_check_at IS NOT NULL;

    CREATE TABLE order_grants (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
      user_id uuid REFERENCES users ON DELETE CASCADE,
      device_hash text,
      CHECK (num_nonnulls(user_id, device_hash) = 1),
      UNIQUE (user_id, order_id),
      UNIQUE (device_hash, order_id)
    );
    CREATE INDEX order_grants_by_order ON order_grants (order_id);
  `;

  revert = 'DROP TABLE order_grants, orders';
}
