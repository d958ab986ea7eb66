import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { distanceKm } from '@trundle/shared/distance';
import { afterAll, describe, expect, it } from 'vitest';
import { rebuild } from '../scripts/refresh-postcodes/rebuild';
import { SectorTable } from '../scripts/refresh-postcodes/sector-table';
import { DATA_DIR } from '../src/data-dir';
import { loadPostcodeTable, POSTCODE_FILE } from '../src/geocode/postcode-table';
import { useServer } from './harness';

// Every postcode here is made up.
const OLD_TABLE = gzipSync(`outcode,sector,units,lats,lngs
QA1,1,"{AA}","{52}","{-1}"
QB1,1,"{AA,AB,AD}","{53,53,53}","{-2,-2,-2}"
`);

const scratch = mkdtempSync(join(tmpdir(), 'postcodes-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function write(name: string, ...lines: string[]) {
  const path = join(scratch, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, lines.join('\r\n'));
  return path;
}

const codePoint = (postcode: string, east: unknown = 651410, north: unknown = 313177) =>
  `"${postcode}",10,${east},${north},"E92000001","","","","",""`;

async function refreshed(path: string) {
  const table = SectorTable.fromFile(await rebuild(OLD_TABLE, path, () => {}));
  const rows = [...table.sectors.keys()].flatMap(sector => table.rowsIn(sector));
  return Object.fromEntries(rows.map(row => [row.postcode, row.point]));
}

it('replaces the areas in a Code-Point Open folder, and converts the National Grid', async () => {
  write(
    'open/Data/CSV/qa.csv',
    `\ufeff${codePoint('QA1 1BB')}`,
    '',
    codePoint('QA101BB'),
    codePoint('QA1 1ZZ', 0, 0),
  );
  write('open/Doc/Codelist.csv', 'not,postcodes');
  const table = await refreshed(join(scratch, 'open'));
  expect(Object.keys(table)).toEqual(['QA1 1BB', 'QA10 1BB', 'QB1 1AA', 'QB1 1AB', 'QB1 1AD']);
  // Caister water tower, the usual worked example of this conversion.
  expect(distanceKm(table['QA1 1BB'], { lat: 52.658, lng: 1.71605 })).toBeLessThan(0.01);
});

it("reads the ONS's zip, passing over its look-up tables", async () => {
  const table = await refreshed(join(import.meta.dirname, 'ons-sample.zip'));
  expect(table['QA1 1BB']).toEqual({ lat: 52.5, lng: -1.25 });
});

it('reads coordinates in exponent notation', async () => {
  const path = write('exponent.csv', 'pcds,doterm,lat,long', 'QA1 1BB,,5.25E+01,-2.5e-1');
  expect((await refreshed(path))['QA1 1BB']).toEqual({ lat: 52.5, lng: -0.25 });
});

it.each(['pcd,pcd2,pcds,dointr,doterm,lat,long', 'PCD7,PCD8,PCDS,DOINTR,DOTERM,LAT,LONG'])(
  'leaves out terminated, unplaced and Northern Irish rows under %s, and loses nothing to a partial file',
  async heading => {
    const rows = [
      ',,"QB1 1AA","198001","",53.5,-2.5',
      ',,"QB1 1AB","198001","202601",53,-2',
      ',,"QB1 1AE","202601","",99.999999,0.000000',
      ',,"BT0 0AA","198001","",54.5,-6',
      ',,"NPT 0AA","198001","198412",51.5,-3',
    ];
    expect(await refreshed(write('ons.csv', heading, ...rows))).toEqual({
      'QA1 1AA': { lat: 52, lng: -1 },
      'QB1 1AA': { lat: 53.5, lng: -2.5 },
      'QB1 1AD': { lat: 53, lng: -2 },
    });
  },
);

it.each([
  [codePoint('QA1'), 'line 3: "QA1" is not a postcode'],
  [codePoint('QA1 1BD', ''), 'line 3: "" is not a valid easting'],
  [codePoint('QA1 1BD', 999999), 'line 3: QA1 1BD is placed outside Great Britain'],
  ['"QA1 1BD",10,651410,313', 'line 3: expected 10 columns but found 4'],
  ['"QA1 1B', 'line 3: Quoted field unterminated'],
])('names the line of %s', (row, message) =>
  expect(refreshed(write('bad.csv', codePoint('QA1 1BB'), '', row))).rejects.toThrow(
    `bad.csv, ${message}`,
  ),
);

it('refuses a file with nothing to take', () =>
  expect(refreshed(write('empty.csv'))).rejects.toThrow('has no current'));

describe('with servers running', () => {
  const tableFile = join(scratch, POSTCODE_FILE);
  writeFileSync(tableFile, OLD_TABLE);
  cpSync(join(DATA_DIR, 'towns.csv.gz'), join(scratch, 'towns.csv.gz'));
  const server = useServer({ GEODATA_DIR: scratch });

  const statusOf = async (postcode: string) =>
    (await server.client().request('GET', `/v1/geocode?q=${postcode}`)).status;
  const run = (path: string) =>
    promisify(execFile)('npm', ['run', 'postcodes:refresh', '--', path], {
      cwd: join(import.meta.dirname, '../..'),
      env: { ...process.env, GEODATA_DIR: scratch, DATABASE_URL: server.databaseUrl },
    });

  it('leaves the old table after a bad file', async () => {
    await expect(run(write('bad.csv', codePoint('QA1 1BB'), 'oops'))).rejects.toThrow('line 2');
    expect(readFileSync(tableFile)).toEqual(OLD_TABLE);
    expect([await statusOf('QA11AA'), await statusOf('QA11BB')]).toEqual([200, 404]);
  });

  it('reaches them at once, and a restart with the older file does not undo it', async () => {
    await run(write('good.csv', codePoint('QA1 1BB')));
    writeFileSync(tableFile, OLD_TABLE);
    await server.another({ GEODATA_DIR: scratch });
    expect([await statusOf('QA11AA'), await statusOf('QA11BB')]).toEqual([404, 200]);
  });

  it('loads a new edition once when two start together', async () => {
    const edition = gzipSync('outcode,sector,units,lats,lngs\nQC1,1,{AA},{52},{-1}\n');
    await Promise.all(
      [1, 2].map(() => loadPostcodeTable(server.databaseUrl, edition, { onlyIfNew: true })),
    );
    expect(await server.sql('SELECT outcode FROM postcode_sectors')).toEqual([{ outcode: 'QC1' }]);
  });
});
