import type { Route, Routes } from '@trundle/shared/api/routes';
import { account } from './account';
import { board } from './board';
import { checkout } from './checkout';
import { favourites } from './favourites';
import { menus } from './menu';
import { orders } from './orders';
import { geocode } from './places';
import { push } from './push';
import { found } from './refusals';
import { trader } from './trader';
import { vendors } from './vendors';
import type { Handlers } from './world';

export const HANDLERS: Handlers<Routes> = {
  ...account,
  ...board,
  ...checkout,
  ...favourites,
  ...geocode,
  ...menus,
  ...orders,
  ...push,
  ...trader,
  ...vendors,
  'GET /v1/ping'() {},
};

export function matchRoute(request: string) {
  const matches = (Object.keys(HANDLERS) as Route[]).flatMap(route => {
    const match = new RegExp(`^${route.replace(':id', '([^/]+)')}$`).exec(request);
    return match ? { route, id: match[1] } : [];
  });
  return found(matches[0]);
}
