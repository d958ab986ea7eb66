import type { OrderRoutes } from '@trundle/shared/api/orders';
import { FIELDS } from '@trundle/shared/fields';
import { LIMITS } from '@trundle/shared/limits';
import { toIso } from '@trundle/shared/londonTime';
import { isLive } from '@trundle/shared/orderStatus';
import { issueCode, redeemCode } from './codes';
import { page } from './paging';
import { clean, found } from './refusals';
import { move, ordersIn, purchases, saleIn, wasPlaced } from './sales';
import { type Caller, type Handlers, signedIn, type World } from './world';

const placedBy = (caller: Caller) => purchases(caller).filter(wasPlaced);

const byReference = (world: World, publicRef: string) =>
  world.sales.find(({ order }) => order.publicRef === publicRef);

export const orders: Handlers<OrderRoutes> = {
  'GET /v1/orders'(call) {
    const since = toIso(Date.now() - LIMITS.guestHistoryHours * 3_600_000);
    return {
      orders: ordersIn(placedBy(call)).filter(
        order => isLive(order.status) || (!call.account && order.updatedAt > since),
      ),
    };
  },
  'GET /v1/order-history'(call) {
    signedIn(call);
    const finished = ordersIn(placedBy(call)).filter(order => !isLive(order.status));
    const { rows, nextCursor } = page(finished, call.query.cursor);
    return { orders: rows, nextCursor };
  },
  'GET /v1/orders/:id': call => saleIn(placedBy(call), call.id).order,
  'POST /v1/orders/:id/cancel': call =>
    move(call.world, saleIn(placedBy(call), call.id), 'cancelled', 'customer', 'customer'),
  'POST /v1/order-lookup/code'({ world, body }) {
    const { publicRef } = clean(body, { publicRef: FIELDS.orderReference });
    issueCode(world, publicRef, byReference(world, publicRef)?.order.email);
  },
  'POST /v1/order-lookup'({ world, deviceId, body }) {
    const { publicRef, code } = clean(body, {
      publicRef: FIELDS.orderReference,
      code: FIELDS.emailedCode,
    });
    redeemCode(world, publicRef, code);
    const sale = found(byReference(world, publicRef));
    sale.devices.push(deviceId);
    return sale.order;
  },
};
