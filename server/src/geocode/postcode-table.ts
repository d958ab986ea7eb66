import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

export const POSTCODE_FILE = 'postcodes.csv.gz';

/**
 * Replaces the database's postcodes with an edition of the compressed table, in one transaction.
 * With `onlyIfNew`, an edition loaded before is skipped, so a server that restarts with an older
 * file cannot undo a refresh.
 */
export async function loadPostcodeTable(
  databaseUrl: string,
  edition: Buffer,
  { onlyIfNew }: { onlyIfNew: boolean },
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query('BEGIN; LOCK TABLE postcode_editions IN SHARE ROW EXCLUSIVE MODE');
    const { rowCount: isNew } = await client.query(
      'INSERT INTO postcode_editions (checksum) VALUES ($1) ON CONFLICT DO NOTHING',
      [createHash('sha256').update(edition).digest('hex')],
    );
    if (isNew || !onlyIfNew) {
      await client.query('DELETE FROM postcode_sectors');
      await pipeline(
        Readable.from(edition),
        createGunzip(),
        client.query(copyFrom('COPY postcode_sectors FROM STDIN (FORMAT csv, HEADER)')),
      );
    }
    await client.query('COMMIT');
  } finally {
    await client.end();
  }
}
