import { Injectable } from '@nestjs/common';
import type { Geocoded } from '@trundle/shared/api/geocode';
import { distanceKm } from '@trundle/shared/distance';
import { Settings } from '../settings/settings';
import { readTowns, townKey, type Town } from './town-table';

/** Written after a town's name, though no council in the table is called so. */
const OTHER_AREAS = `England, Scotland, Wales, North Wales, South Wales, Northern Ireland,
  Bedfordshire, Berkshire, Cheshire, Greater Manchester, Merseyside, Middlesex, Northamptonshire,
  Sussex, Tyne and Wear, West Midlands, Yorkshire, East Yorkshire, South Yorkshire, West Yorkshire,
  centre, city, city centre, town centre`
  .split(',')
  .map(townKey);

const SUBURB_KM = 25;

/** People still write Newport, Shropshire and Richmond, Surrey, from just over today's borders. */
const OLD_BORDER_KM = 12;

const inCounty = ({ name, county, nation, lat, lng }: Town) => ({
  label: `${name}, ${townKey(county) === townKey(name) ? nation : county}`,
  lat,
  lng,
});

@Injectable()
export class TownsService {
  private readonly table: ReturnType<typeof readTowns>;

  constructor(settings: Settings) {
    this.table = readTowns(settings.geodataDir);
  }

  find(text: string): Geocoded | undefined {
    const [town, ...others] = this.rank(text.split(/[,(]/).flatMap(part => this.separate(part)));
    if (!town) return undefined;
    const place = inCounty(town);
    const label = others.length > 0 ? place.label : town.name;
    return { ...place, label, kind: 'town', others: others.map(inCounty) };
  }

  private named(key: string): Town[] {
    return this.table.byName.get(key) ?? [];
  }

  /** Parts `Newport Isle of Wight` where its comma would be, and leaves `London Road` whole. */
  private separate(part: string): string[] {
    const words = part.split(' ').map(townKey).filter(Boolean);
    const whole = words.join('');
    for (let cut = words.length - 1; cut > 0 && !this.table.byName.has(whole); cut--) {
      const [name, area] = [words.slice(0, cut).join(''), words.slice(cut).join('')];
      const isArea = (town: Town) =>
        this.table.byCounty.has(area) || OTHER_AREAS.includes(area) || this.isSuburb(town, area);
      if (this.named(name).some(isArea)) return [name, area];
    }
    return whole ? [whole] : [];
  }

  /** The towns that an address names, led by the one that its later parts fit best. */
  private rank([first, ...later]: string[]): Town[] {
    if (first === undefined) return [];
    const fit = (town: Town, areas: string[]) =>
      areas.reduce((sum, area) => sum + this.fit(town, area), 0);
    const towns = this.named(first);
    // In "Church Street, Leeds" the first part is a street, though a place elsewhere has that name.
    const city = later.find(key => this.table.byName.has(key));
    if (towns.every(town => city && !this.fit(town, city))) return this.rank(later);
    return towns
      .map(town => ({ town, fit: fit(town, later.slice(0, 3)) }))
      .sort((a, b) => b.fit - a.fit)
      .map(ranked => ranked.town);
  }

  /** 2 when the town is in that county, nation or city, and 1 when it is beside the county. */
  private fit(town: Town, area: string): number {
    const isIn = townKey(town.county).endsWith(area) || area.endsWith(townKey(town.nation));
    if (isIn || this.isSuburb(town, area)) return 2;
    const county = this.table.byCounty.get(area) ?? this.table.byCounty.get(`county${area}`);
    return county?.some(neighbour => distanceKm(neighbour, town) <= OLD_BORDER_KM) ? 1 : 0;
  }

  private isSuburb(town: Town, area: string): boolean {
    const [city] = this.named(area);
    return city !== undefined && distanceKm(city, town) <= SUBURB_KM;
  }
}
