import { Injectable } from '@nestjs/common';
import type { Board } from '@trundle/shared/api/board';
import { notFound } from '../common/api-error';
import { PAGE_FETCH } from '../common/cursor';
import { Database } from '../database/database.service';
import { selectJsonText } from '../database/json.sql';
import { pageStart, serialiseOrderPage } from '../orders/order-pages';
import { selectOrders, selectPageRows, WAS_PLACED } from '../orders/order.sql';
import { TradingSessionEntity } from '../sessions/entities/trading-session.entity';

const BOARD_ORDERS = selectOrders(
  'o.vendor_id = $1 AND o.on_board ORDER BY o.ready_at, o.placed_at, o.id',
);

const SELECT_BOARD = {
  name: 'select-board',
  text: selectJsonText<Board>({ orders: `ARRAY(${BOARD_ORDERS})`, now: '$2::text' }),
};

const OF_SESSION = {
  name: 'session-orders',
  text: selectPageRows(
    'o.slot_at',
    `o.session_id = $1 AND ${WAS_PLACED} AND (o.slot_at, o.id) < ($2, $3)
    ORDER BY o.slot_at DESC, o.id DESC LIMIT ${PAGE_FETCH}`,
  ),
};

@Injectable()
export class BoardService {
  constructor(private readonly db: Database) {}

  getBoardJson(vendorId: string): Promise<string> {
    return this.db.queryJsonText(SELECT_BOARD, [vendorId, new Date().toISOString()]);
  }

  async getSessionOrdersJson(vendorId: string, id: string, cursor?: string): Promise<string> {
    if (!(await this.db.manager.existsBy(TradingSessionEntity, { id, vendorId })))
      throw notFound("We couldn't find that session");
    return serialiseOrderPage(await this.db.rows(OF_SESSION, [id, ...pageStart(cursor)]));
  }
}
