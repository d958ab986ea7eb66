import { balanceOf, TEST_CARDS } from '../../stand-ins/switch';
import type { Backend } from '../../support/backend';
import { setUpTrader } from '../../support/trader';
import { expect } from '../support/journey';
import type { Phone, PhoneOptions } from '../support/Phone';
import { fillBasket } from './menu';

export const GUEST = {
  Name: 'Test Customer',
  Phone: '07700 900123',
  'E-mail': 'customer@example.com',
};

export type Stall = Awaited<ReturnType<typeof setUpTrader>>;

export const payButton = (phone: Phone) => phone.button(/^Pay £/);

export const timeChips = (phone: Phone) => phone.role('radio', /^\d\d:\d\d$/);

/** From the Basket tab. It takes the second time on offer, since the first could lapse during a test. */
export async function openCheckout(phone: Phone) {
  await phone.tap(/^Checkout/);
  await timeChips(phone).nth(1).click();
}

export async function chooseDelivery(phone: Phone, postcode: string) {
  await phone.role('radio', 'Delivery').click();
  await phone.fill({ Address: '1 Sample Street', Town: 'Manchester', Postcode: postcode });
}

export const enterCard = (phone: Phone, number: string = TEST_CARDS.accepted) =>
  phone.fill({
    'Card number': number,
    'Expiry date': `12/${new Date().getFullYear() + 2}`,
    'Security code': '123',
  });

export async function payWith(phone: Phone, number?: string) {
  await enterCard(phone, number);
  await payButton(phone).click();
}

export const consentBox = (phone: Phone) => phone.role('checkbox', /^I agree to share this/);

/** Waits for tracking to open on a live order, and gives its reference. */
export async function trackedReference(phone: Phone) {
  const reference = phone.role('img', /^Reference/);
  await expect(reference).toBeVisible();
  return reference.innerText();
}

/** From the Basket tab to tracking, for collection. Pass no `details` where the phone knows them. */
export async function checkOut(phone: Phone, details: Record<string, string> = GUEST) {
  await openCheckout(phone);
  await phone.fill(details);
  await payWith(phone);
  return trackedReference(phone);
}

interface Scene {
  backend: Backend;
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

/** A trader, and a guest at their checkout with a burrito (£8.50) and only the card left to enter. */
export async function guestAtCheckout(
  { backend, openPhone }: Scene,
  trader?: Parameters<typeof setUpTrader>[1],
  options?: PhoneOptions,
) {
  const stall = await setUpTrader(await backend.client().signIn(), trader);
  const phone = await openPhone({ near: 'M1 1AE', ...options });
  await fillBasket(phone);
  await openCheckout(phone);
  await phone.fill(GUEST);
  return { stall, phone };
}

/** The pence that the bank holds or has taken, for each payment that has any. */
export const charges = (backend: Backend) =>
  [...backend.switch.ledger.values()]
    .map(balanceOf)
    .map(({ held, taken }) => held + taken)
    .filter(Boolean);
