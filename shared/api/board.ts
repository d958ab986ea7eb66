import type { IsoTime, Paged, PageQuery, Timed } from './common';
import type { Order, OrderList } from './orders';

export const VENDOR_MOVES = [
  'accepted',
  'rejected',
  'ready',
  'out_for_delivery',
  'completed',
  'cancelled',
] as const;

export interface StatusMove {
  to: (typeof VENDOR_MOVES)[number];
  /** Needed to reject or cancel. */
  reason?: string;
  /** Needed to accept an order with a declared allergy. */
  allergySeen?: boolean;
}

/** The new time itself, so that a repeated tap delays nothing twice. */
export interface Delay {
  readyAt: IsoTime;
}

/** Live orders by ready time, with the cancelled orders that await dismissal (`needsDismissal`). */
export type Board = OrderList & Timed;

/** Repeating a step that has already happened answers with the order as it stands. */
export interface BoardRoutes {
  'GET /v1/trader/board': { reply: Board };
  'POST /v1/trader/orders/:id/status': { body: StatusMove; reply: Order };
  'POST /v1/trader/orders/:id/allergy-seen': { reply: Order };
  'POST /v1/trader/orders/:id/delay': { body: Delay; reply: Order };
  'POST /v1/trader/orders/:id/dismiss': { reply: void };
  'GET /v1/trader/sessions/:id/orders': { query: PageQuery; reply: OrderList & Paged };
}
