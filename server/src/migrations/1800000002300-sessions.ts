import { SqlMigration } from '../database/sql-migration';

export class Sessions1800000002300 extends SqlMigration {
  name = 'Sessions1800000002300';

  apply = `
    CREATE TABLE pitches (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      vendor_id uuid NOT NULL REFERENCES vendors,
      place_label text NOT NULL,
      postcode text,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      created_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX pitches_by_vendor ON pitches (vendor_id);

    CREATE TABLE trading_sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      vendor_id uuid NOT NULL REFERENCES vendors,
      lat double precision NOT NULL,
      lng double precision NOT NULL,
      starts_at timestamptz NOT NULL,
      ends_at timestamptz NOT NULL,
      accepting_orders boolean NOT NULL,
      cancelled_at timestamptz,
      pitch_id uuid REFERENCES pitches ON DELETE SET NULL,
      series_id uuid,
      place_label text NOT NULL,
      postcode text,
      created_at timestamptz NOT NULL DEFAULT now(),
      CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '25 hours')
    );
    CREATE INDEX trading_sessions_by_vendor ON trading_sessions (vendor_id, ends_at)
      INCLUDE (id, starts_at, lat, lng, accepting_orders, cancelled_at);
    CREATE INDEX trading_sessions_by_start ON trading_sessions (starts_at) WHERE cancelled_at IS NULL;
    CREATE INDEX trading_sessions_by_pitch ON trading_sessions (pitch_id);
  `;

  revert = 'DROP TABLE trading_sessions, pitches';
}
