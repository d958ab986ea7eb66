import { expect } from '@playwright/test';
import type { Phone } from '../support/Phone';

const startingWith = (words: string) => new RegExp(`^${words.replace(/[^\w\s]/g, '\\$&')}(?!\\w)`);

/** From Discover, with the vendor's card in sight. */
export async function openVendor(phone: Phone, name = 'Taco Trike') {
  await phone.button(startingWith(name)).first().click();
  await expect(phone.button('Allergen chart')).toBeVisible();
}

export const getDishRow = (phone: Phone, name: string) => phone.button(startingWith(name));

export const getOptionRow = (phone: Phone, name: string) =>
  phone.role('checkbox', startingWith(name)).or(phone.role('radio', startingWith(name)));

/** From the vendor's menu. Gives the item sheet. */
export async function openDish(phone: Phone, name: string) {
  await getDishRow(phone, name).click();
  const sheet = phone.role('dialog', name);
  await expect(sheet).toBeVisible();
  return sheet;
}

interface Choice {
  options?: string[];
  qty?: number;
  /** The answer to a question that adding is expected to raise: "Add anyway", "Start a new basket". */
  answer?: string;
}

export async function addDish(
  phone: Phone,
  name: string,
  { options = [], qty = 1, answer }: Choice = {},
) {
  const sheet = await openDish(phone, name);
  for (const option of options) await getOptionRow(phone, option).click();
  for (let count = 1; count < qty; count++) await phone.tap('Increase quantity');
  await phone.tap(/^Add £/);
  if (answer) await phone.tap(answer);
  await expect(sheet).toBeHidden();
}

/** From the vendor's menu, by the basket bar. */
export async function viewBasket(phone: Phone) {
  await phone.tap(/^View basket/);
  await expect(phone.role('heading', 'Basket')).toBeVisible();
}

/** From Discover to the Basket tab, with one dish chosen. */
export async function fillBasket(
  phone: Phone,
  dish = 'Burrito',
  choice?: Choice & { vendor?: string },
) {
  await openVendor(phone, choice?.vendor);
  await addDish(phone, dish, choice);
  await viewBasket(phone);
}

/** From the vendor's menu, and back to it. */
export async function avoidAllergens(phone: Phone, ...labels: string[]) {
  await phone.tap(/^My allergens/);
  for (const label of labels) await phone.role('checkbox', label).click();
  await phone.tap('Done');
}

export const getBasketChanges = (phone: Phone) => phone.role('region', 'What has changed');

/** `lineName` includes the options: "Taco with Satay". */
export const getBasketLine = (phone: Phone, lineName: string) => phone.role('group', lineName);

/** The item sheet's list of the dish's allergens combined with those of the selected options. */
export const getCombinedAllergens = (phone: Phone) =>
  phone.role('status', 'Allergens with your choices');

export const toggleHideClashes = (phone: Phone) => phone.role('switch', /^Hide dishes/).click();
