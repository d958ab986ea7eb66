import { SqlMigration } from '../database/sql-migration';

export class Alerts1800000004000 extends SqlMigration {
  name = 'Alerts1800000004000';

  apply = `
    CREATE TABLE alert_log (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      session_id uuid NOT NULL,
      vendor_id uuid NOT NULL,
      sent_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, session_id)
    );
    CREATE INDEX ON alert_log (sent_at);

    -- A walk through a vendor's followers, for one session at one place and time.
    CREATE TABLE alert_rounds (
      session_id uuid PRIMARY KEY REFERENCES trading_sessions,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      starts_at timestamptz NOT NULL,
      -- Null once the walk is over.
      after_user_id uuid DEFAULT '00000000-0000-0000-0000-000000000000',
      steps integer NOT NULL DEFAULT 0
    );
    CREATE INDEX ON alert_rounds (steps) WHERE after_user_id IS NOT NULL;
  `;

  revert = 'DROP TABLE alert_rounds, alert_log';
}
