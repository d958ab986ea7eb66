import type { AllergenCode, AllergenInfo } from '@trundle/shared/allergens';
import type { ItemInput } from '@trundle/shared/api/menu';
import type { PitchInput, SessionInput, VendorInput } from '@trundle/shared/api/trader';
import { formatTime, londonDay, londonInstant } from '@trundle/shared/londonTime';
import { itemsOf } from '@trundle/shared/menuRules';
import type { ApiClient } from './api-client';

export const NONE: AllergenInfo = { contains: [], mayContain: [], none: true };

export const contains = (...codes: AllergenCode[]): AllergenInfo => ({
  contains: codes,
  mayContain: [],
  none: false,
});

export const vendorInput = (changes: Partial<VendorInput> = {}): VendorInput => ({
  name: 'Taco Trike',
  description: 'Soft corn tacos, pressed to order.',
  cuisines: ['mexican'],
  phone: '+447700900100',
  crossContact: 'We cook everything on one griddle.',
  deliveryEnabled: false,
  deliveryRadiusKm: 3,
  deliveryFeePence: 250,
  minOrderPence: 0,
  prepMinutes: 10,
  isIndependent: true,
  active: true,
  autoAcceptAdvance: false,
  ...changes,
});

export const itemInput = (changes: Partial<ItemInput> = {}): ItemInput => ({
  sectionId: '',
  name: 'Chips',
  description: '',
  pricePence: 300,
  allergens: NONE,
  groups: [],
  ...changes,
});

const EXTRAS = [
  { name: 'Guacamole', pricePence: 150, allergens: NONE },
  { name: 'Satay', pricePence: 100, allergens: contains('peanuts', 'sesame') },
];

const DISHES: Partial<ItemInput>[] = [
  {
    name: 'Taco',
    pricePence: 700,
    allergens: contains('milk'),
    groups: [{ name: 'Extras', minChoices: 0, maxChoices: 2, options: EXTRAS }],
  },
  { name: 'Burrito', pricePence: 850, allergens: contains('gluten', 'milk') },
  { name: 'Lemonade', pricePence: 250 },
];

/** London clock times for a session from and to so many minutes from now. */
export function hoursFromNow(fromMinutes: number, toMinutes: number): SessionInput {
  const now = Date.now();
  const start = now + fromMinutes * 60_000;
  const [day, startTime] = [londonDay(start), formatTime(start)];
  // A time in autumn's repeated hour means its second occurrence, which may not have come yet.
  if (fromMinutes <= 0 && londonInstant(day, startTime) > now)
    return hoursFromNow(fromMinutes - 60, toMinutes);
  return { day, startTime, endTime: formatTime(now + toMinutes * 60_000), acceptingOrders: true };
}

export async function addSession(
  client: ApiClient,
  pitchId: string,
  fromMinutes: number,
  toMinutes: number,
) {
  const body = { ...hoursFromNow(fromMinutes, toMinutes), pitchId, weeks: 1 };
  return (await client.call('POST /v1/trader/sessions', { body })).sessions[0]!;
}

interface TraderOptions {
  vendor?: Partial<VendorInput>;
  items?: Partial<ItemInput>[];
  pitch?: Partial<PitchInput>;
  hours?: [fromMinutes: number, toMinutes: number];
}

/** Makes a signed-in client a trader with a menu, by default open now in central Manchester. */
export async function setUpTrader(client: ApiClient, options: TraderOptions = {}) {
  const vendor = await client.call('PUT /v1/trader/vendor', { body: vendorInput(options.vendor) });
  let menu = await client.call('POST /v1/trader/sections', { body: { title: 'Mains' } });
  for (const dish of options.items ?? DISHES) {
    const body = itemInput({ ...dish, sectionId: menu.sections[0]!.id });
    menu = await client.call('POST /v1/trader/items', { body });
  }
  const pitch = await client.call('POST /v1/trader/pitches', {
    body: { placeLabel: 'Market Square', postcode: 'M1 1AE', ...options.pitch },
  });
  const session = await addSession(client, pitch.id, ...(options.hours ?? [-60, 240]));
  return { client, vendor, menu, items: itemsOf(menu), pitch, session };
}
