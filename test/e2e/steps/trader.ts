import type { OrderRequest } from '@trundle/shared/api/checkout';
import { itemsOf } from '@trundle/shared/menuRules';
import { placeOrder } from '../../support/customer';
import { setUpTrader } from '../../support/trader';
import { expect } from '../support/journey';
import type { Phone, PhoneOptions } from '../support/Phone';
import type { Fixtures } from './orderSetup';
import type { Trader } from './traderApi';

type TraderOptions = Parameters<typeof setUpTrader>[1];

interface OrderReference {
  publicRef: string;
}

/** Session hours, in minutes from now, that start two days ahead. */
export const HOURS_IN_TWO_DAYS: [number, number] = [48 * 60, 51 * 60];

/** Starts on any tab of a signed-in phone. */
export async function openVendorMode(phone: Phone) {
  await phone.tab('Account');
  await phone.tap(/^Vendor mode/);
}

/** Creates a trader through the API, and opens their phone on vendor mode's home screen. */
export async function setUpVendorMode(
  { backend, openPhone }: Fixtures,
  traderOptions?: TraderOptions,
  phoneOptions?: PhoneOptions,
) {
  const trader = await setUpTrader(await backend.client().signIn(), traderOptions);
  const phone = await openPhone({ near: 'M1 1AE', as: trader.client, ...phoneOptions });
  await openVendorMode(phone);
  return { trader, phone };
}

/** Creates a trader and a guest's order (by default one Taco, £7.00), and opens the board. */
export async function setUpBoard(
  fixtures: Fixtures,
  orderOptions?: Partial<OrderRequest>,
  traderOptions?: TraderOptions,
) {
  const { trader, phone } = await setUpVendorMode(fixtures, traderOptions);
  const guest = fixtures.backend.client();
  const order = await placeOrder(guest, trader, orderOptions);
  await phone.tap(/^Live orders/);
  const fetchOrder = () => guest.call('GET /v1/orders/:id', { id: order.id });
  return { trader, phone, guest, order, fetchOrder, ticket: getTicket(phone, order) };
}

/** Creates a trader, and opens a new dish form with a name (Churros) and price (£4.00) entered. */
export async function setUpDishForm(fixtures: Fixtures) {
  const { trader, phone } = await setUpVendorMode(fixtures);
  await phone.tap(/^Menu/);
  await phone.tap('Add dish');
  await phone.fill({ 'Dish name': 'Churros', 'Price (£)': '4' });
  return { trader, phone };
}

export const getTicket = (phone: Phone, { publicRef }: OrderReference) =>
  phone.role('article', `Order ${publicRef}`);

export const tapTicketButton = (phone: Phone, { publicRef }: OrderReference, label: string) =>
  phone.tap(`${label}, ${publicRef}`);

/** Returns the dishes that the server shows to customers, in menu order. */
export async function fetchPublicItems({ client, vendor }: Trader) {
  const menu = await client.call('GET /v1/vendors/:id/menu', { id: vendor.id });
  return itemsOf(menu);
}

export async function fetchPublicItem(trader: Trader, name: string) {
  const items = await fetchPublicItems(trader);
  return items.find(item => item.name === name);
}

/** Fills the required fields of the vendor profile form. */
export async function fillVendorProfile(phone: Phone, name: string) {
  await phone.fill({
    'Trading name': name,
    Phone: '07700 900100',
    'Cross-contact in your kitchen': 'We cook everything on one griddle.',
  });
  await phone.tap(/^Cuisines/);
  await phone.role('checkbox', 'Mexican').click();
  await phone.tap('Done');
}

/** Checks `checkboxLabels` for the first undeclared dish or option in the dish form. */
export async function declareAllergens(phone: Phone, ...checkboxLabels: string[]) {
  await phone
    .button(/^Declare allergens/)
    .first()
    .click();
  for (const label of checkboxLabels) await phone.role('checkbox', label).click();
  await phone.tap('Done');
  await expect(phone.role('dialog')).toBeHidden();
}

/** Starts on the session form or the Pitches screen. */
export async function addPitch(phone: Phone, name: string, postcode: string) {
  await phone.tap('Add a pitch');
  await phone.fill({ 'Pitch name': name, Postcode: postcode });
  await phone.tap('Save pitch');
  await expect(phone.role('dialog')).toBeHidden();
}

/** Sets a picker of the session form. `value` is `yyyy-MM-dd` for Day, and otherwise `HH:mm`. */
export async function pickDateTime(phone: Phone, label: 'Day' | 'Starts' | 'Ends', value: string) {
  if (label === 'Day') await phone.role('radio', 'Later').click();
  else await phone.tap(new RegExp(`^${label}:`));
  await phone.field(label).fill(value);
  await phone.tap('Done');
}

/** Submits a form screen or sheet, and waits for it to close. */
export async function saveForm(phone: Phone, buttonLabel = 'Save') {
  await phone.tap(buttonLabel);
  await expect(phone.button(buttonLabel)).toBeHidden();
}
