import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { searchKey } from '@trundle/shared/discovery';
import type { Point } from '@trundle/shared/distance';
import Papa from 'papaparse';

export interface Town extends Point {
  name: string;
  county: string;
  nation: string;
}

const SPELLINGS = new Map([
  ['saint', 'st'],
  ['upon', 'on'],
  ['gt', 'great'],
  ['co', 'county'],
]);

/** Equal for `St. Neots` and `saint neots`, or `Stoke-on-Trent` and `Stoke upon Trent`. */
export const townKey = (name: string) =>
  searchKey(name.toLowerCase().replace(/\p{L}+/gu, word => SPELLINGS.get(word) ?? word));

/** The towns under each of their names and under their county, largest first as in the file. */
export function readTowns(folder: string) {
  const byName = new Map<string, Town[]>();
  const byCounty = new Map<string, Town[]>();
  const file = (index: typeof byName, key: string, town: Town) =>
    index.get(key)?.push(town) ?? index.set(key, [town]);

  const csv = gunzipSync(readFileSync(join(folder, 'towns.csv.gz')));
  const { data: rows } = Papa.parse<Record<keyof Town | 'otherNames', string>>(csv.toString(), {
    header: true,
    skipEmptyLines: true,
  });
  for (const { name, county, nation, lat, lng, otherNames } of rows) {
    const town = { name, county, nation, lat: Number(lat), lng: Number(lng) };
    const names = [name, ...otherNames.split('|')].filter(Boolean);
    for (const key of new Set(names.map(townKey))) file(byName, key, town);
    file(byCounty, townKey(county), town);
  }
  // Nobody who writes Wales means the village near Rotherham.
  byName.delete('wales');
  return { byName, byCounty };
}
