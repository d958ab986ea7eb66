import { toArea } from 'postcode';
import { csvFilesIn } from './download';
import { readRows } from './read-rows';
import { SectorTable } from './sector-table';

const ROWS_PER_REPORT = 200_000;

/** No area loses a tenth of its postcodes between editions, so fewer than this means a part of it. */
const WHOLE_AREA = 0.9;

const count = (number: number) => number.toLocaleString('en-GB');
const areaOf = (sector: string) => toArea(`${sector}AA`);

function areaSizes(table: SectorTable) {
  const sizes = new Map<string | null, number>();
  const sizeAround = (sector: string) => sizes.get(areaOf(sector)) ?? 0;
  for (const sector of table.sectors.keys())
    sizes.set(areaOf(sector), sizeAround(sector) + table.placedIn(sector).length);
  return sizeAround;
}

async function readDownload(path: string, report: (line: string) => void) {
  const table = new SectorTable();
  let [rows, placed] = [0, 0];
  for await (const file of csvFilesIn(path)) {
    await readRows(file, row => {
      table.set(row);
      if (row.point) placed++;
      if (++rows % ROWS_PER_REPORT === 0) report(`${count(rows)} rows read (${file.name})`);
    });
  }
  if (placed === 0)
    throw new Error(
      `${path} has no current, placed postcodes in Great Britain (${count(rows)} rows read).`,
    );
  report(
    `${count(placed)} postcodes taken; ${count(rows - placed)} terminated, unplaced or Northern Irish left out.`,
  );
  return table;
}

/**
 * The table file after a download. An area that the download holds whole is replaced. Any other
 * keeps the postcodes that the download does not mention, so a partial file loses nothing.
 */
export async function rebuild(oldFile: Buffer, path: string, report: (line: string) => void) {
  const download = await readDownload(path, report);
  const table = SectorTable.fromFile(oldFile);
  const [oldSize, newSize] = [areaSizes(table), areaSizes(download)];
  for (const sector of table.sectors.keys())
    if (newSize(sector) >= oldSize(sector) * WHOLE_AREA) table.sectors.delete(sector);

  const kept = new Set([...table.sectors.keys()].map(areaOf)).size;
  if (kept > 0)
    report(`Areas not wholly in this download, which keep their other postcodes: ${kept}.`);
  for (const sector of download.sectors.keys()) {
    for (const row of download.rowsIn(sector)) table.set(row);
    download.sectors.delete(sector);
  }
  return table.toFile();
}
