import type { Paged } from '@trundle/shared/api/common';
import type { Order, OrderList } from '@trundle/shared/api/orders';
import { FIELDS } from '@trundle/shared/fields';
import { readCursor, toPage } from '../common/cursor';
import { uuid } from '../common/uuid';

/** The time and id below which a page starts, latest first. */
export const pageStart = (cursor?: string) =>
  readCursor(cursor, FIELDS.instant, uuid) ?? ['infinity', 'f'.repeat(32)];

export function orderPage(fetched: Order[], sortedBy: 'createdAt' | 'slotAt'): OrderList & Paged {
  const { rows, nextCursor } = toPage(fetched, order => [order[sortedBy], order.id]);
  return { orders: rows, nextCursor };
}
