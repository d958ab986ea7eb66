import { Injectable } from '@nestjs/common';
import type { Menu } from '@trundle/shared/api/menu';
import { customerMenu } from '@trundle/shared/menuRules';
import { MESSAGES } from '@trundle/shared/messages';
import { notFound } from '../common/api-error';
import { Database, type Sql } from '../database/database.service';
import { menuJson } from './menu.sql';

/** Increment when the customer's menu JSON changes shape, so that older cache rows stop matching. */
const CACHE_FORMAT_VERSION = 1;

// Changes whenever the menu does: an edit replaces menu_version, and an order changes portions_left.
const CACHE_KEY = `concat(${CACHE_FORMAT_VERSION}, v.menu_version, ARRAY(
  SELECT portions_left FROM menu_items WHERE vendor_id = v.id AND portions_left IS NOT NULL ORDER BY id))`;

const SELECT_MENU = {
  name: 'select-menu',
  text: `SELECT ${CACHE_KEY} AS "cacheKey", ${menuJson('v')} AS menu FROM vendors v WHERE v.id = $1`,
};

const SELECT_CACHED_MENU = {
  name: 'select-cached-menu',
  text: `SELECT menu_json AS json FROM vendors v JOIN menu_cache ON vendor_id = v.id
         WHERE v.id = $1 AND cache_key = ${CACHE_KEY}`,
};

const UPSERT_CACHED_MENU = {
  name: 'upsert-cached-menu',
  text: `INSERT INTO menu_cache (vendor_id, cache_key, menu_json) VALUES ($1, $2, $3)
         ON CONFLICT (vendor_id) DO UPDATE SET cache_key = $2, menu_json = $3
         WHERE menu_cache.cache_key <> $2`,
};

@Injectable()
export class MenusService {
  constructor(private readonly db: Database) {}

  /** The trader's view, undeclared drafts included. */
  async getFullMenu(vendorId: string, sql: Sql = this.db): Promise<Menu> {
    return (await this.selectMenu(sql, vendorId)).menu;
  }

  /** The customer's view, serialised. A cached copy is used only while its cache key is current. */
  async getCustomerMenuJson(vendorId: string): Promise<string> {
    const [cached] = await this.db.rows<{ json: string }>(SELECT_CACHED_MENU, [vendorId]);
    if (cached) return cached.json;

    const { cacheKey, menu } = await this.selectMenu(this.db, vendorId);
    const json = JSON.stringify(customerMenu(menu));
    await this.db.rows(UPSERT_CACHED_MENU, [vendorId, cacheKey, json]);
    return json;
  }

  private async selectMenu(sql: Sql, vendorId: string) {
    const [row] = await sql.rows<{ cacheKey: string; menu: Menu }>(SELECT_MENU, [vendorId]);
    if (!row) throw notFound(MESSAGES.vendorNotFound);
    return row;
  }
}
