import { isoTime, jsonList, buildJsonObject } from '../database/json.sql';

const OPTIONS = jsonList(
  buildJsonObject('mo', ['id', 'name', 'pricePence', 'allergens', 'soldOut']),
  'FROM menu_options mo WHERE mo.group_id = og.id ORDER BY mo.sort',
);

const GROUP = buildJsonObject('og', ['id', 'name', 'minChoices', 'maxChoices'], {
  options: OPTIONS,
});

const ITEM_KEYS = [
  'id',
  'sectionId',
  'name',
  'description',
  'pricePence',
  'allergens',
  'soldOut',
  'portionsLeft',
  'revision',
];

const buildMenuItemJson = (item: string) =>
  buildJsonObject(item, ITEM_KEYS, {
    groups: jsonList(GROUP, `FROM option_groups og WHERE og.item_id = ${item}.id ORDER BY og.sort`),
  });

/** Those of the items `ids` that are on this vendor's menu. */
export const menuItemsJson = (vendorId: string, ids: string) =>
  jsonList(
    buildMenuItemJson('mi'),
    `FROM menu_items mi WHERE mi.id = ANY(${ids}) AND mi.vendor_id = ${vendorId}`,
  );

const SECTION = buildJsonObject('ms', ['id', 'title'], {
  items: jsonList(
    buildMenuItemJson('mi'),
    'FROM menu_items mi WHERE mi.section_id = ms.id ORDER BY mi.sort',
  ),
});

/** The whole Menu, undeclared drafts included. */
export const menuJson = (vendor: string) =>
  buildJsonObject(vendor, [], {
    vendorId: `${vendor}.id`,
    sections: jsonList(
      SECTION,
      `FROM menu_sections ms WHERE ms.vendor_id = ${vendor}.id ORDER BY ms.sort`,
    ),
    allergensConfirmedAt: isoTime(`${vendor}.allergens_confirmed_at`),
  });
