import { SqlMigration } from '../database/sql-migration';

export class ListingChanges1800000002400 extends SqlMigration {
  name = 'ListingChanges1800000002400';

  apply = `
    -- The latest transaction to change each vendor's listing. Search indexes sync from this table.
    CREATE TABLE listing_changes (
      vendor_id uuid PRIMARY KEY,
      transaction_id xid8 NOT NULL DEFAULT pg_current_xact_id()
    );
    CREATE INDEX ON listing_changes (transaction_id);

    -- The trigger's argument names the column that holds the vendor id.
    CREATE FUNCTION record_listing_change() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        INSERT INTO listing_changes (vendor_id)
        VALUES ((to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[0])::uuid)
        ON CONFLICT (vendor_id) DO UPDATE SET transaction_id = DEFAULT;
        RETURN NULL;
      END $$;

    CREATE TRIGGER record_listing_change
      AFTER INSERT OR UPDATE OF active, name, search_key, cuisines, delivery_enabled, is_independent
      ON vendors FOR EACH ROW EXECUTE FUNCTION record_listing_change('id');

    CREATE TRIGGER record_listing_change AFTER INSERT OR UPDATE OR DELETE
      ON trading_sessions FOR EACH ROW EXECUTE FUNCTION record_listing_change('vendor_id');
  `;

  revert = 'DROP FUNCTION record_listing_change CASCADE; DROP TABLE listing_changes';
}
