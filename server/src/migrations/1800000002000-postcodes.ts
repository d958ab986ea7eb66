import { SqlMigration } from '../database/sql-migration';

export class Postcodes1800000002000 extends SqlMigration {
  name = 'Postcodes1800000002000';

  // A row for each sector, not each postcode: 11,000 rows load in a second, where 1.7 million would not.
  apply = `
    CREATE TABLE postcode_sectors (
      outcode text COLLATE "C" NOT NULL,
      sector smallint NOT NULL,
      units text[] NOT NULL,
      lats real[] NOT NULL,
      lngs real[] NOT NULL,
      PRIMARY KEY (outcode, sector)
    ) WITH (toast_tuple_target = 8160);

    CREATE TABLE postcode_editions (
      checksum text PRIMARY KEY,
      loaded_at timestamptz NOT NULL DEFAULT now()
    );
  `;

  revert = 'DROP TABLE postcode_editions, postcode_sectors';
}
