import type { BoardRoutes } from '@trundle/shared/api/board';
import { FIELDS } from '@trundle/shared/fields';
import { isLive } from '@trundle/shared/orderStatus';
import { page } from './paging';
import { clean } from './refusals';
import { move, ordersIn, saleIn, salesAt, tellCustomer } from './sales';
import { type Caller, type Handlers, now, ownStall, type Sale } from './world';

const ticket = (call: Caller & { id: string }) =>
  saleIn(salesAt(call.world, ownStall(call)), call.id);

const isOnBoard = ({ order, dismissed }: Sale) =>
  isLive(order.status) || (order.status === 'cancelled' && !dismissed);

export const board: Handlers<BoardRoutes> = {
  'GET /v1/trader/board'(call) {
    const orders = ordersIn(salesAt(call.world, ownStall(call)).filter(isOnBoard));
    return { orders: orders.sort((a, b) => a.readyAt.localeCompare(b.readyAt)), now: now() };
  },
  async 'POST /v1/trader/orders/:id/status'(call) {
    const sale = ticket(call);
    const { to, allergySeen, reason = '' } = call.body;
    const ending =
      (to === 'rejected' || to === 'cancelled') && clean({ reason }, { reason: FIELDS.reason });
    if (allergySeen && sale.order.allergy) sale.order.allergySeenAt ??= now();
    await move(call.world, sale, to, 'vendor', 'vendor');
    if (ending) sale.order.rejectReason ??= ending.reason;
    return sale.order;
  },
  'POST /v1/trader/orders/:id/allergy-seen'(call) {
    const { order } = ticket(call);
    if (order.allergy) order.allergySeenAt ??= now();
    return order;
  },
  'POST /v1/trader/orders/:id/delay'(call) {
    const sale = ticket(call);
    const { readyAt } = clean(call.body, { readyAt: FIELDS.instant });
    if (readyAt > sale.order.readyAt) {
      sale.order.readyAt = readyAt;
      tellCustomer(call.world, sale, 'order_late', 'Running late');
    }
    return sale.order;
  },
  'POST /v1/trader/orders/:id/dismiss'(call) {
    ticket(call).dismissed = true;
  },
  'GET /v1/trader/sessions/:id/orders'(call) {
    const { rows, nextCursor } = page(
      salesAt(call.world, ownStall(call), [call.id]),
      call.query.cursor,
    );
    return { orders: ordersIn(rows), nextCursor };
  },
};
