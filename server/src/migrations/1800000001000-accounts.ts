import { SqlMigration } from '../database/sql-migration';

export class Accounts1800000001000 extends SqlMigration {
  name = 'Accounts1800000001000';

  apply = `
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      auth_subject text NOT NULL UNIQUE,
      email text NOT NULL,
      name text NOT NULL DEFAULT '',
      phone text NOT NULL DEFAULT '',
      default_address jsonb,
      nearby_alerts boolean NOT NULL DEFAULT false,
      alert_radius_km integer NOT NULL DEFAULT 5,
      created_at timestamptz NOT NULL DEFAULT now(),
      CONSTRAINT alerts_need_address CHECK (default_address IS NOT NULL OR NOT nearby_alerts)
    );

    CREATE TABLE auth_sessions (
      device_hash text PRIMARY KEY,
      token_hash text NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX ON auth_sessions (user_id);

    CREATE TABLE emailed_codes (
      subject_hash text PRIMARY KEY,
      code_hash text NOT NULL,
      tries_left integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    -- The columns are those that rate-limiter-flexible expects.
    CREATE TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `;

  revert = 'DROP TABLE rate_limits, emailed_codes, auth_sessions, users';
}
