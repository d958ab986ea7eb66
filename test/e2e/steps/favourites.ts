import type { ApiClient } from '../../support/api-client';
import type { Backend } from '../../support/backend';
import { placeOrder } from '../../support/customer';
import { expect } from '../support/journey';
import type { Phone } from '../support/Phone';
import { POSTCODE } from './discover';
import { advanceOrder, type Trader } from './traderApi';

export const FAVOURITE_URL = '**/v1/favourites/*';

/** Creates a signed-in customer whose favourites are `traders`. */
export async function addFollower(backend: Backend, ...traders: Trader[]) {
  const customer = await backend.client().signIn();
  for (const { vendor } of traders)
    await customer.call('PUT /v1/favourites/:id', { id: vendor.id, body: {} });
  return customer;
}

/** Turns on alerts within 5 km of POSTCODE. */
export function enableAlerts(customer: ApiClient) {
  const defaultAddress = { line1: '1 Sample Street', town: 'Manchester', postcode: POSTCODE };
  const body = { defaultAddress, nearbyAlerts: true, alertRadiusKm: 5 };
  return customer.call('PATCH /v1/profile', { body });
}

export async function listFavouriteNames(customer: ApiClient) {
  const { favourites } = await customer.call('GET /v1/favourites');
  return favourites.map(({ vendor }) => vendor.name);
}

/** Creates a completed order of one taco. */
export async function addPastOrder(customer: ApiClient, trader: Trader) {
  const order = await placeOrder(customer, trader);
  await advanceOrder(trader, order, 'accepted', 'ready', 'completed');
  return order;
}

export const getEmptyHeart = (phone: Phone, name = 'Taco Trike') =>
  phone.button(`Save ${name} to favourites`);

export const getFilledHeart = (phone: Phone, name = 'Taco Trike') =>
  phone.button(`Remove ${name} from favourites`);

/** From Discover. */
export async function openFavourites(phone: Phone) {
  await phone.tap('Your favourites');
  await expect(phone.role('heading', 'Favourites')).toBeVisible();
}
