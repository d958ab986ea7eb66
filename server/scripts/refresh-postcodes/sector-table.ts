import { gunzipSync, gzipSync } from 'node:zlib';
import Papa from 'papaparse';
import type { PostcodeRow } from './layouts';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const UNITS = LETTERS.flatMap(first => LETTERS.map(second => first + second));
const SLOTS = new Map(UNITS.map((unit, index) => [unit, index * 2]));

/** Postcodes by sector (`M1 1`), packed so that the whole country takes 60 MB. */
export class SectorTable {
  /** A latitude and a longitude for each possible unit: 0 for one not given, NaN for one left out. */
  readonly sectors = new Map<string, Float32Array>();

  static fromFile(file: Buffer): SectorTable {
    const table = new SectorTable();
    const { data } = Papa.parse<string[]>(gunzipSync(file).toString(), { delimiter: ',' });
    for (const [outcode, sector, ...lists] of data.slice(1)) {
      const [units = [], lats = [], lngs = []] = lists.map(list => list.slice(1, -1).split(','));
      for (const [index, unit] of units.entries()) {
        const point = { lat: Number(lats[index]), lng: Number(lngs[index]) };
        table.set({ postcode: `${outcode} ${sector}${unit}`, point });
      }
    }
    return table;
  }

  set({ postcode, point }: PostcodeRow): void {
    const [name, slot] = [postcode.slice(0, -2), SLOTS.get(postcode.slice(-2))];
    if (slot === undefined) return;
    const sector = this.sectors.get(name) ?? new Float32Array(UNITS.length * 2);
    sector.set(point ? [point.lat, point.lng] : [NaN, NaN], slot);
    this.sectors.set(name, sector);
  }

  rowsIn(name: string): PostcodeRow[] {
    const sector = this.sectors.get(name) ?? [];
    const rows: PostcodeRow[] = [];
    for (const [unit, slot] of SLOTS) {
      const point = { lat: sector[slot] ?? 0, lng: sector[slot + 1] ?? 0 };
      if (point.lat !== 0) rows.push({ postcode: name + unit, point: point.lat ? point : null });
    }
    return rows;
  }

  placedIn(name: string) {
    return this.rowsIn(name).flatMap(({ postcode, point }) =>
      point ? { unit: postcode.slice(-2), point } : [],
    );
  }

  /** Compressed CSV that PostgreSQL copies in as it is. */
  toFile(): Buffer {
    const lines = [...this.sectors.keys()].sort().flatMap(name => {
      const rows = this.placedIn(name);
      const units = rows.map(row => row.unit);
      const lats = rows.map(row => row.point.lat.toFixed(5));
      const lngs = rows.map(row => row.point.lng.toFixed(5));
      return rows.length > 0
        ? `${name.replace(' ', ',')},"{${units}}","{${lats}}","{${lngs}}"\n`
        : [];
    });
    return gzipSync(`outcode,sector,units,lats,lngs\n${lines.join('')}`);
  }
}
