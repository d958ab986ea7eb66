import { Injectable } from '@nestjs/common';
import type { Order, OrderList } from '@trundle/shared/api/orders';
import { LIMITS } from '@trundle/shared/limits';
import { subHours } from 'date-fns/subHours';
import { PAGE_FETCH } from '../common/cursor';
import { Database } from '../database/database.service';
import { cancellation, isDead } from './order-move';
import { pageStart, serialiseOrderPage } from './order-pages';
import type { Person } from './order-record';
import { OrderStatusService } from './order-status.service';
import { publicOrder, readOrder, readOrders } from './order-store';
import {
  customerParams,
  GRANTED_IDS,
  IS_FOLLOWED,
  IS_LIVE,
  selectOrders,
  selectPageRows,
  WAS_PLACED,
} from './order.sql';

const NEWEST_FIRST = 'ORDER BY o.created_at DESC, o.id DESC';

const ONE = { name: 'order', text: selectOrders(`o.id = $3 AND ${IS_FOLLOWED} AND ${WAS_PLACED}`) };

const CURRENT = {
  name: 'current-orders',
  text: selectOrders(`${IS_FOLLOWED} AND ${WAS_PLACED}
    AND (${IS_LIVE} OR (o.updated_at > $3 AND (o.timeline -> -1 ->> 'at')::timestamptz > $3) IS TRUE)
    ${NEWEST_FIRST}`),
};

const FINISHED_PAGE = `${WAS_PLACED} AND NOT ${IS_LIVE} AND (o.created_at, o.id) < ($3, $4)
  ${NEWEST_FIRST} LIMIT ${PAGE_FETCH}`;

// The inner page keeps a long history from being read whole for the sake of a few found orders.
const HISTORY = {
  name: 'order-history',
  text: selectPageRows(
    'o.created_at',
    `o.id = ANY(${GRANTED_IDS}
    || ARRAY(SELECT o.id FROM orders o WHERE o.user_id = $1 AND ${FINISHED_PAGE}))
    AND ${FINISHED_PAGE}`,
  ),
};

/** A customer's own orders. */
@Injectable()
export class OrdersService {
  constructor(
    private readonly db: Database,
    private readonly status: OrderStatusService,
  ) {}

  one(person: Person, id: string): Promise<Order> {
    return readOrder(this.db, ONE, [...customerParams(person), id]);
  }

  async current(person: Person): Promise<OrderList> {
    const finishedSince = person.userId ? null : subHours(Date.now(), LIMITS.guestHistoryHours);
    return {
      orders: await readOrders(this.db, CURRENT, [...customerParams(person), finishedSince]),
    };
  }

  async getHistoryJson(person: Person, cursor?: string): Promise<string> {
    const params = [...customerParams(person), ...pageStart(cursor)];
    return serialiseOrderPage(await this.db.rows(HISTORY, params));
  }

  async cancel(person: Person, id: string): Promise<Order> {
    await this.one(person, id);
    const cancelled = await this.status.change(id, (tx, order) =>
      isDead(order.status)
        ? order
        : this.status.move(tx, order, cancellation('customer', 'customer')),
    );
    return publicOrder(cancelled);
  }
}
