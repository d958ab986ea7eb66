import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import type { Geocoded } from '@trundle/shared/api/geocode';
import { distanceKm, type Point } from '@trundle/shared/distance';
import { parse } from 'csv-parse/sync';
import { Settings } from '../settings/settings';
import { townKey } from './town-key';

interface Town extends Point {
  name: string;
  county: string;
  nation: string;
}

/** Written after a town's name, though no council in the table is called so. */
const OTHER_AREAS = `Bedfordshire, Berkshire, Cheshire, Greater Manchester, Merseyside, Middlesex,
  Northamptonshire, Sussex, Tyne and Wear, West Midlands, Yorkshire, East Yorkshire,
  South Yorkshire, West Yorkshire, North Wales, South Wales, centre, city, city centre, town centre`;

const SUBURB_KM = 25;

const inCounty = ({ name, county, nation, lat, lng }: Town) => ({
  label: `${name}, ${townKey(county) === townKey(name) ? nation : county}`,
  lat,
  lng,
});

@Injectable()
export class TownsService {
  /** Largest first, as in the file. */
  private readonly byName = new Map<string, Town[]>();
  private readonly areas = new Set(OTHER_AREAS.split(',').map(townKey));

  constructor(settings: Settings) {
    const csv = gunzipSync(readFileSync(join(settings.geodataDir, 'towns.csv.gz')));
    const rows = parse<Record<keyof Town | 'otherNames', string>>(csv, { columns: true });
    for (const { name, county, nation, lat, lng, otherNames } of rows) {
      const town = { name, county, nation, lat: Number(lat), lng: Number(lng) };
      for (const key of new Set([name, ...otherNames.split('|')].filter(Boolean).map(townKey)))
        this.byName.set(key, [...this.named(key), town]);
    }
    for (const area of new Set(rows.flatMap(row => [row.county, row.nation])))
      this.areas.add(townKey(area));
  }

  find(text: string): Geocoded | undefined {
    const [town, ...others] = this.rank(text.split(/[,(]/).flatMap(part => this.separate(part)));
    if (!town) return undefined;
    const place = inCounty(town);
    const label = others.length > 0 ? place.label : town.name;
    return { ...place, label, kind: 'town', others: others.map(inCounty) };
  }

  private named(key: string): Town[] {
    return this.byName.get(key) ?? [];
  }

  /** Parts `Newport Isle of Wight` where its comma would be, and leaves `London Road` whole. */
  private separate(part: string): string[] {
    const words = part.split(' ').map(townKey).filter(Boolean);
    const isKnown = (key: string) => this.byName.has(key) || this.areas.has(key);
    const whole = words.join('');
    for (let cut = words.length - 1; cut > 0 && !isKnown(whole); cut--) {
      const [town, area] = [words.slice(0, cut).join(''), words.slice(cut).join('')];
      if (this.byName.has(town) && isKnown(area)) return [town, area];
    }
    return whole ? [whole] : [];
  }

  /** The towns that an address names, led by the one that its later parts fit best. */
  private rank([first, ...later]: string[]): Town[] {
    if (first === undefined) return [];
    const fit = (town: Town) => later.filter(key => this.liesIn(town, key)).length;
    const towns = [...this.named(first)].sort((a, b) => fit(b) - fit(a));
    // In "Church Street, Leeds" the first part is a street, though a place elsewhere has that name.
    const laterTowns = later.filter(key => this.byName.has(key));
    const isElsewhere = (town: Town) =>
      laterTowns.length > 0 && !laterTowns.some(key => this.liesIn(town, key));
    return towns.every(isElsewhere) ? this.rank(later) : towns;
  }

  private liesIn(town: Town, area: string): boolean {
    const [city] = this.named(area);
    return (
      townKey(town.county).includes(area) ||
      area.endsWith(townKey(town.nation)) ||
      (city !== undefined && distanceKm(city, town) <= SUBURB_KM)
    );
  }
}
