import type { AccountRoutes } from './account';
import type { BoardRoutes } from './board';
import type { CheckoutRoutes } from './checkout';
import type { FavouriteRoutes } from './favourites';
import type { GeocodeRoutes } from './geocode';
import type { MenuRoutes } from './menu';
import type { OrderRoutes } from './orders';
import type { PushRoutes } from './push';
import type { TraderRoutes } from './trader';
import type { VendorRoutes } from './vendors';

/** Every call that the app makes. Success is 200, or 204 where the reply is void. */
export interface Routes
  extends
    AccountRoutes,
    BoardRoutes,
    CheckoutRoutes,
    FavouriteRoutes,
    GeocodeRoutes,
    MenuRoutes,
    OrderRoutes,
    PushRoutes,
    TraderRoutes,
    VendorRoutes {
  /** For the phone's connectivity check. */
  'GET /v1/ping': { reply: void };
}

export type Route = keyof Routes;

export type Reply<R extends Route> = Routes[R]['reply'];

/** A route's `id`, `query` and `body`, as far as it has them. */
export type RouteInput<R extends Route> = Omit<Routes[R], 'reply'> &
  (R extends `${string}:id${string}` ? { id: string } : unknown);

/** The method and path of a call, with its id and query filled in. */
export function resolveRoute(
  route: Route,
  { id = '', query = {} }: { id?: string; query?: object } = {},
) {
  const [method, template] = route.split(' ') as [string, string];
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(
    given.map(([key, value]): [string, string] => [key, String(value)]),
  ).toString();
  return {
    method,
    path: template.replace(':id', encodeURIComponent(id)) + (search && `?${search}`),
  };
}
