import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import type { Point } from '@trundle/shared/distance';
import { Database } from '../database/database.service';
import { Settings } from '../settings/settings';
import { loadPostcodeTable, POSTCODE_FILE } from './postcode-table';
import type { District } from './read-place';

const POSITION = {
  name: 'postcode-position',
  text: `SELECT lats[unit] AS lat, lngs[unit] AS lng
         FROM postcode_sectors, array_position(units, $3::text) unit
         WHERE outcode = $1 AND sector = $2 AND unit IS NOT NULL`,
};

// Central London's districts are divided by letter, so SW1 stands for SW1A to SW1Y.
const CENTRE = {
  name: 'district-centre',
  text: `SELECT round(avg(lat)::numeric, 5)::float8 AS lat, round(avg(lng)::numeric, 5)::float8 AS lng
         FROM postcode_sectors, unnest(lats, lngs) unit (lat, lng)
         WHERE (outcode = $1 OR outcode BETWEEN $1 || 'A' AND $1 || 'Z') AND sector = coalesce($2, sector)
         HAVING count(*) > 0`,
};

@Injectable()
export class PostcodesService implements OnApplicationBootstrap {
  constructor(
    private readonly db: Database,
    private readonly settings: Settings,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    const edition = await readFile(join(this.settings.geodataDir, POSTCODE_FILE));
    await loadPostcodeTable(this.settings.databaseUrl, edition, { onlyIfNew: true });
  }

  /** Takes a postcode in its clean form, `M1 1AE`. */
  async position(postcode: string): Promise<Point | undefined> {
    const parts = [postcode.slice(0, -4), postcode.at(-3), postcode.slice(-2)];
    const [point] = await this.db.rows<Point>(POSITION, parts);
    return point;
  }

  async centre({ outcode, sector }: District): Promise<Point | undefined> {
    const [point] = await this.db.rows<Point>(CENTRE, [outcode, sector]);
    return point;
  }
}
