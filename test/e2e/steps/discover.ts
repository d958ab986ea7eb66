import type { VendorInput } from '@trundle/shared/api/trader';
import { KM_PER_DEGREE_LAT } from '@trundle/shared/distance';
import type { Backend } from '../../support/backend';
import { query } from '../../support/database';
import { setUpTrader } from '../../support/trader';
import type { Phone } from '../support/Phone';
import type { Trader } from './traderApi';

export const POSTCODE = 'M1 1AE';

/** Session hours that start 24 hours from now. */
export const TOMORROW: [number, number] = [24 * 60, 27 * 60];

interface TraderOptions extends Partial<VendorInput> {
  /** The pitch's distance north of POSTCODE. */
  northKm?: number;
  placeLabel?: string;
  hours?: [fromMinutes: number, toMinutes: number];
}

export async function getPointNorth(backend: Backend, northKm: number) {
  const { lat, lng } = await backend.client().call('GET /v1/geocode', { query: { q: POSTCODE } });
  return { lat: lat + northKm / KM_PER_DEGREE_LAT, lng };
}

/** Creates a trader through the API. The default is Taco Trike, open now at POSTCODE. */
export async function addTrader(backend: Backend, options: TraderOptions = {}) {
  const { northKm = 0, placeLabel = 'Market Square', hours, ...vendor } = options;
  const position = await getPointNorth(backend, northKm);
  return setUpTrader(await backend.client().signIn(), {
    vendor,
    pitch: { placeLabel, postcode: undefined, position },
    hours,
  });
}

const CLONE_VENDOR = `
  WITH clones AS (
    SELECT gen_random_uuid() AS vendor_id, number FROM generate_series(1, $2::int) number
  ), inserted AS (
    INSERT INTO vendors
    SELECT copy.* FROM vendors original, clones, jsonb_populate_record(original, jsonb_build_object(
      'id', vendor_id, 'owner_user_id', NULL, 'name', 'Van ' || number, 'search_key', 'van' || number
    )) copy
    WHERE original.id = $1
  )
  INSERT INTO trading_sessions (vendor_id, lat, lng, starts_at, ends_at, accepting_orders, place_label)
  SELECT clones.vendor_id, lat, lng, starts_at, ends_at, accepting_orders, place_label
  FROM trading_sessions original, clones
  WHERE original.vendor_id = $1`;

/** Inserts `count` vendors named "Van 1", "Van 2"…, with the sessions of `trader` and no menu. */
export const cloneVendor = (backend: Backend, trader: Trader, count: number) =>
  query(backend.databaseUrl, CLONE_VENDOR, [trader.vendor.id, count]);

/** From Welcome or Change location. */
export async function searchPlace(phone: Phone, text: string) {
  await phone.fill({ 'Postcode or town': text });
  await phone.tap('Find food');
}

export const getVendorCard = (phone: Phone, name = 'Taco Trike') =>
  phone.button(new RegExp(`^${name}\\b`));

/** Every rendered card that shows a distance. The list recycles cells, so they are in no set order. */
export const getVendorCards = (phone: Phone) => phone.button(/\d\.\d km/);

/** Sorts `names` by the vertical position of their cards. */
export async function sortByCardPosition(phone: Phone, names: string[]) {
  const cards = [];
  for (const name of names) {
    const box = await getVendorCard(phone, name).boundingBox();
    cards.push({ name, top: box!.y });
  }
  return cards.sort((a, b) => a.top - b.top).map(card => card.name);
}

export const toggleFilter = (phone: Phone, label: string) => phone.role('checkbox', label).click();
