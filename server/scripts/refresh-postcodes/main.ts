import { readFile, rename, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { DATA_DIR } from '../../src/data-dir';
import { loadPostcodeTable, POSTCODE_FILE } from '../../src/geocode/postcode-table';
import { isPrivateDatabase, withDatabaseUser } from '../../src/settings/addresses';
import { rebuild } from './rebuild';

const USAGE = `Usage: npm run postcodes:refresh -- DOWNLOAD

DOWNLOAD is Code-Point Open or the ONS Postcode Directory: the zip, its folder or one CSV.
This rewrites the bundled postcode table. With DATABASE_URL set it also loads the table there.`;

const { DATABASE_URL, GEODATA_DIR, INIT_CWD = '.' } = process.env;

async function refresh([download, ...extra]: string[]) {
  if (!download || download.startsWith('-') || extra.length > 0) throw new Error(USAGE);
  if (DATABASE_URL && !isPrivateDatabase(new URL(DATABASE_URL)))
    throw new Error('DATABASE_URL must be on this machine, or end in ?sslmode=verify-full.');

  const file = join(GEODATA_DIR || DATA_DIR, POSTCODE_FILE);
  const edition = await rebuild(await readFile(file), resolve(INIT_CWD, download), console.log);
  await writeFile(`${file}.new`, edition);
  await rename(`${file}.new`, file);
  console.log(`Wrote ${file}. A server that starts with this file loads it.`);

  if (!DATABASE_URL) return;
  console.log('Loading it into the database.');
  await loadPostcodeTable(withDatabaseUser(DATABASE_URL), edition, { onlyIfNew: false });
  console.log('Loaded. Running servers use it from now on.');
}

await refresh(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message || error);
  process.exitCode = 1;
});
