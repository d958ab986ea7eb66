import { SqlMigration } from '../database/sql-migration';

export class Vendors1800000002100 extends SqlMigration {
  name = 'Vendors1800000002100';

  apply = `
    CREATE TABLE vendors (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      owner_user_id uuid UNIQUE REFERENCES users ON DELETE SET NULL,
      active boolean NOT NULL,
      is_independent boolean NOT NULL,
      delivery_enabled boolean NOT NULL,
      auto_accept_advance boolean NOT NULL,
      search_key text NOT NULL,
      cuisines text[] NOT NULL,
      name text NOT NULL,
      description text NOT NULL,
      phone text NOT NULL,
      cross_contact text NOT NULL,
      delivery_radius_km double precision NOT NULL,
      delivery_fee_pence integer NOT NULL CHECK (delivery_fee_pence >= 0),
      min_order_pence integer NOT NULL CHECK (min_order_pence >= 0),
      prep_minutes integer NOT NULL CHECK (prep_minutes >= 0),
      paused_until timestamptz,
      orders_per_slot integer CHECK (orders_per_slot > 0),
      menu_version uuid NOT NULL DEFAULT gen_random_uuid(),
      allergens_confirmed_at timestamptz,
      created_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE favourites (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      vendor_id uuid NOT NULL REFERENCES vendors,
      muted boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL DEFAULT now(),
      PRIMARY KEY (user_id, vendor_id)
    );
    CREATE INDEX favourites_by_vendor ON favourites (vendor_id, user_id);
  `;

  revert = 'DROP TABLE favourites, vendors';
}
