import { balanceOf, TEST_CARDS } from '../../stand-ins/switch';
import type { Backend } from '../../support/backend';
import { expect } from '../support/journey';
import type { Phone } from '../support/Phone';

export const GUEST_DETAILS = {
  Name: 'Test Customer',
  Phone: '07700 900123',
  'E-mail': 'customer@example.com',
};

export const getPayButton = (phone: Phone) => phone.button(/^Pay £/);

/** Matches the available slots only: the name of a full slot ends in "Full". */
export const getSlotChips = (phone: Phone) => phone.role('radio', /^\d\d:\d\d$/);

export const getConsentCheckbox = (phone: Phone) =>
  phone.role('checkbox', /^I agree to share this/);

/** A button on the switch stand-in's 3-D Secure page. */
export const getBankButton = (phone: Phone, name: 'Approve' | 'Fail') =>
  phone.page.frameLocator('iframe').getByRole('button', { name });

/** Starts on the Basket tab. Selects the second slot, because the first can expire during a test. */
export async function openCheckout(phone: Phone) {
  await phone.tap(/^Checkout/);
  await getSlotChips(phone).nth(1).click();
}

export async function chooseDelivery(phone: Phone, postcode: string) {
  await phone.role('radio', 'Delivery').click();
  await phone.fill({ Address: '1 Sample Street', Town: 'Manchester', Postcode: postcode });
}

export const enterCard = (phone: Phone, cardNumber: string = TEST_CARDS.accepted) =>
  phone.fill({
    'Card number': cardNumber,
    'Expiry date': `12/${new Date().getFullYear() + 2}`,
    'Security code': '123',
  });

export async function payWithCard(phone: Phone, cardNumber?: string) {
  await enterCard(phone, cardNumber);
  await getPayButton(phone).click();
}

/** Waits for the tracking screen of a live order, and returns the order's reference. */
export async function waitForTracking(phone: Phone) {
  const reference = phone.role('img', /^Reference/);
  await expect(reference).toBeVisible();
  return reference.innerText();
}

/**
 * Goes from the Basket tab to tracking with a collection order, and returns its reference.
 * Pass `{}` as `fieldValues` when the contact details are prefilled.
 */
export async function completeCheckout(
  phone: Phone,
  fieldValues: Record<string, string> = GUEST_DETAILS,
) {
  await openCheckout(phone);
  await phone.fill(fieldValues);
  await payWithCard(phone);
  return waitForTracking(phone);
}

/** Returns the held plus captured pence of each payment whose balance is not zero. */
export function listCharges(backend: Backend) {
  const balances = [...backend.switch.ledger.values()].map(balanceOf);
  return balances.map(({ held, taken }) => held + taken).filter(pence => pence !== 0);
}
