import { SqlMigration } from '../database/sql-migration';

export class Menus1800000002200 extends SqlMigration {
  name = 'Menus1800000002200';

  apply = `
    CREATE TABLE menu_sections (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      vendor_id uuid NOT NULL REFERENCES vendors,
      title text NOT NULL,
      sort integer NOT NULL
    );
    CREATE INDEX menu_sections_by_vendor ON menu_sections (vendor_id);

    CREATE TABLE menu_items (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      vendor_id uuid NOT NULL REFERENCES vendors,
      section_id uuid NOT NULL REFERENCES menu_sections,
      name text NOT NULL,
      description text NOT NULL,
      price_pence integer NOT NULL CHECK (price_pence >= 0),
      allergens jsonb NOT NULL,
      sold_out boolean NOT NULL DEFAULT false,
      portions_left integer CHECK (portions_left >= 0),
      revision integer NOT NULL DEFAULT 1,
      sort integer NOT NULL
    );
    CREATE INDEX menu_items_by_vendor ON menu_items (vendor_id);
    CREATE INDEX menu_items_by_section ON menu_items (section_id);

    CREATE TABLE option_groups (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      item_id uuid NOT NULL REFERENCES menu_items ON DELETE CASCADE,
      name text NOT NULL,
      min_choices integer NOT NULL,
      max_choices integer NOT NULL,
      sort integer NOT NULL,
      CHECK (min_choices BETWEEN 0 AND max_choices)
    );
    CREATE INDEX option_groups_by_item ON option_groups (item_id);

    CREATE TABLE menu_options (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      group_id uuid NOT NULL REFERENCES option_groups ON DELETE CASCADE,
      name text NOT NULL,
      price_pence integer NOT NULL CHECK (price_pence >= 0),
      allergens jsonb NOT NULL,
      sold_out boolean NOT NULL DEFAULT false,
      sort integer NOT NULL
    );
    CREATE INDEX menu_options_by_group ON menu_options (group_id);

    -- Unlogged, because any row can be rebuilt from the tables above.
    CREATE UNLOGGED TABLE menu_cache (
      vendor_id uuid PRIMARY KEY,
      cache_key text NOT NULL,
      menu_json text NOT NULL
    );
  `;

  revert = 'DROP TABLE menu_cache, menu_options, option_groups, menu_items, menu_sections';
}
