import type { IsoTime } from '@trundle/shared/api/common';
import { FIELDS } from '@trundle/shared/fields';
import { readCursor, toPage } from '../common/cursor';
import { uuid } from '../common/uuid';

/** A row of `selectPageRows`. */
interface OrderPageRow {
  json: string;
  sortTime: IsoTime;
  id: string;
}

/** The time and id below which a page starts, latest first. */
export const pageStart = (cursor?: string) =>
  readCursor(cursor, FIELDS.instant, uuid) ?? ['infinity', 'f'.repeat(32)];

/** An `OrderList & Paged` reply, as JSON text. */
export function serialiseOrderPage(fetchedRows: OrderPageRow[]): string {
  const { rows, nextCursor } = toPage(fetchedRows, row => [row.sortTime, row.id]);
  const ordersJson = rows.map(row => row.json).join(',');
  return `{"orders":[${ordersJson}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}
