import type { Favourite, FavouriteRoutes } from '@trundle/shared/api/favourites';
import { purchases } from './sales';
import { listedSessions, summaryOf } from './vendors';
import { type Caller, type Handlers, now, signedIn, stallOf } from './world';

function describe(caller: Caller, vendorId: string, muted: boolean): Favourite {
  const stall = stallOf(caller.world, vendorId);
  const last = purchases(caller).find(
    sale => sale.stall === stall && sale.order.status === 'completed',
  );
  return {
    vendor: summaryOf(stall),
    sessions: listedSessions(stall),
    muted,
    lastOrderId: last?.order.id ?? null,
  };
}

export const favourites: Handlers<FavouriteRoutes> = {
  'GET /v1/favourites': call => ({
    favourites: [...signedIn(call).favourites].map(([id, muted]) => describe(call, id, muted)),
    now: now(),
  }),
  'PUT /v1/favourites/:id'(call) {
    const saved = signedIn(call).favourites;
    const favourite = describe(call, call.id, call.body.muted ?? saved.get(call.id) ?? false);
    saved.set(call.id, favourite.muted);
    return favourite;
  },
  'DELETE /v1/favourites/:id'(call) {
    signedIn(call).favourites.delete(call.id);
  },
};
