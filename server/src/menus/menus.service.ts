import { Injectable } from '@nestjs/common';
import type { Menu } from '@trundle/shared/api/menu';
import { customerMenu } from '@trundle/shared/menuRules';
import { MESSAGES } from '@trundle/shared/messages';
import { LRUCache } from 'lru-cache';
import { notFound } from '../common/api-error';
import { Database, type Sql } from '../database/database.service';
import { menuJson } from './menu.sql';

// Changes whenever the menu does: edits renew the version, and orders change the portions.
const STAMP = `v.menu_version || ARRAY(
  SELECT portions_left FROM menu_items WHERE vendor_id = v.id AND portions_left IS NOT NULL ORDER BY id
)::text AS stamp`;

const STAMP_ONLY = { name: 'menu-stamp', text: `SELECT ${STAMP} FROM vendors v WHERE v.id = $1` };

const STAMPED_MENU = {
  name: 'menu',
  text: `SELECT ${STAMP}, ${menuJson('v')} AS menu FROM vendors v WHERE v.id = $1`,
};

const CACHE_CHARACTERS = 8_000_000;

@Injectable()
export class MenusService {
  private readonly cache = new LRUCache<string, { stamp: string; json: string }>({
    maxSize: CACHE_CHARACTERS,
    sizeCalculation: ({ json }) => json.length,
  });

  constructor(private readonly db: Database) {}

  /** The trader's view, undeclared drafts included. */
  async whole(vendorId: string, sql: Sql = this.db): Promise<Menu> {
    return (await this.read(sql, vendorId)).menu;
  }

  /** The customer's view as JSON. A kept copy is used only once the database has vouched for it. */
  async customerJson(vendorId: string): Promise<string> {
    const kept = this.cache.get(vendorId);
    if (kept) {
      const [current] = await this.db.rows<{ stamp: string }>(STAMP_ONLY, [vendorId]);
      if (current?.stamp === kept.stamp) return kept.json;
    }
    const { stamp, menu } = await this.read(this.db, vendorId);
    const json = JSON.stringify(customerMenu(menu));
    this.cache.set(vendorId, { stamp, json });
    return json;
  }

  private async read(sql: Sql, vendorId: string) {
    const [found] = await sql.rows<{ stamp: string; menu: Menu }>(STAMPED_MENU, [vendorId]);
    if (!found) throw notFound(MESSAGES.vendorNotFound);
    return found;
  }
}
