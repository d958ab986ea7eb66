import { contains, NONE, setUpTrader } from '../../support/trader';
import {
  chooseDelivery,
  getConsentCheckbox,
  GUEST_DETAILS,
  openCheckout,
  payWithCard,
  waitForTracking,
} from '../steps/checkout';
import {
  addDish,
  avoidAllergens,
  getBasketChanges,
  getDishRow,
  getOptionRow,
  openDish,
  openVendor,
  toggleHideClashes,
  viewBasket,
} from '../steps/menu';
import { buildOptionGroup, declareMayContain, setUpMenu } from '../steps/menuSetup';
import { getOnlyOrder, updateMenuItem } from '../steps/traderApi';
import { expect, test } from '../support/journey';
import type { Fixtures } from '../steps/orderSetup';
import { waitForStoredText } from '../steps/storage';

const ITEMS = [
  { name: 'Pad thai', allergens: contains('peanuts') },
  { name: 'Flatbread', allergens: declareMayContain('sesame') },
  {
    name: 'Skewers',
    groups: [buildOptionGroup('Sauce', { Satay: contains('peanuts'), Tahini: contains('sesame') })],
  },
  {
    name: 'Chips',
    groups: [buildOptionGroup('Dip', { Ketchup: NONE, Hummus: contains('sesame') })],
  },
];

/** A guest who avoids peanuts and sesame, on a menu of ITEMS. */
async function setUpAllergicGuest(fixtures: Fixtures) {
  const { trader, phone } = await setUpMenu(fixtures, {
    items: ITEMS,
    vendor: { deliveryEnabled: true },
  });
  await avoidAllergens(phone, 'Peanuts', 'Sesame');
  return { trader, phone };
}

test('The menu marks dishes that contain or may contain one of my allergens', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpAllergicGuest({ backend, openPhone });
  await expect(getDishRow(phone, 'Pad thai')).toContainText('On your list: contains Peanuts');
  await expect(getDishRow(phone, 'Flatbread')).toContainText('On your list: may contain Sesame');
});

test('A dish clashes when no required option avoids all of my allergens', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpAllergicGuest({ backend, openPhone });
  const expectedWarning = 'A required choice contains Peanuts, Sesame';
  await expect(getDishRow(phone, 'Skewers')).toContainText(expectedWarning);
  await expect(await openDish(phone, 'Skewers')).toContainText(expectedWarning);
});

test('The item sheet marks only the clashing options', async ({ backend, openPhone }) => {
  const { phone } = await setUpAllergicGuest({ backend, openPhone });
  await openDish(phone, 'Chips');
  await expect(getOptionRow(phone, 'Hummus')).toContainText('On your list: contains Sesame');
  await expect(getOptionRow(phone, 'Ketchup')).not.toContainText('On your list');
});

test('A cross-contact statement that mentions one of my allergens is flagged', async ({
  backend,
  openPhone,
}) => {
  const vendor = { crossContact: 'Every dish is cooked in the same wok as peanuts and prawns.' };
  const { phone } = await setUpMenu({ backend, openPhone }, { vendor });
  await avoidAllergens(phone, 'Peanuts', 'Sesame');
  await expect(await openDish(phone, 'Burrito')).toContainText('Check this against your list');
});

test('Hiding removes the clashing dishes and says how many', async ({ backend, openPhone }) => {
  const { phone } = await setUpAllergicGuest({ backend, openPhone });
  await toggleHideClashes(phone);
  await expect(phone.text('3 dishes hidden')).toBeVisible();
  await expect(phone.button(/£3\.00/)).toHaveText([/^Chips/]);
});

test('Hidden dishes can be shown again from the end of the menu', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpAllergicGuest({ backend, openPhone });
  await toggleHideClashes(phone);
  await phone.tap('Show every dish');
  await expect(getDishRow(phone, 'Pad thai')).toBeVisible();
});

test('Hiding removes the clashing options and says how many', async ({ backend, openPhone }) => {
  const { phone } = await setUpAllergicGuest({ backend, openPhone });
  await toggleHideClashes(phone);
  await expect(getDishRow(phone, 'Pad thai')).toBeHidden();
  await expect(await openDish(phone, 'Chips')).toContainText('1 option hidden for your allergens');
  await expect(getOptionRow(phone, 'Hummus')).toBeHidden();
});

test('The menu says so when every dish is hidden', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu(
    { backend, openPhone },
    { items: [{ allergens: contains('peanuts') }] },
  );
  await avoidAllergens(phone, 'Peanuts');
  await toggleHideClashes(phone);
  await expect(phone.role('heading', 'Every dish is hidden')).toBeVisible();
});

test('Adding a clashing dish asks first and names the allergen', async ({ backend, openPhone }) => {
  const { phone } = await setUpAllergicGuest({ backend, openPhone });
  await openDish(phone, 'Flatbread');
  await phone.tap('Add £3.00');
  await expect(phone.role('heading', 'This may contain Sesame')).toBeVisible();
});

test('Declining the clash question leaves the basket empty', async ({ backend, openPhone }) => {
  const { phone } = await setUpAllergicGuest({ backend, openPhone });
  await openDish(phone, 'Pad thai');
  await phone.tap('Add £3.00');
  await phone.tap("Don't add it");
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tab('Basket');
  await expect(phone.role('heading', 'Your basket is empty')).toBeVisible();
});

test('A clashing dish that was added anyway is flagged beside Checkout', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpAllergicGuest({ backend, openPhone });
  await addDish(phone, 'Pad thai', { answer: 'Add anyway' });
  await viewBasket(phone);
  await expect(phone.text('This order has something on your allergen list')).toBeInViewport();
});

test('Editing a basket line to a clashing option asks first', async ({ backend, openPhone }) => {
  const { phone } = await setUpAllergicGuest({ backend, openPhone });
  await addDish(phone, 'Chips', { options: ['Ketchup'] });
  await viewBasket(phone);
  await phone.tap('Edit Chips with Ketchup');
  await getOptionRow(phone, 'Hummus').click();
  await phone.tap('Update £3.00');
  await expect(phone.role('heading', 'This contains Sesame')).toBeVisible();
});

test('A basket line that gains one of my allergens is removed in one tap', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpAllergicGuest({ backend, openPhone });
  await addDish(phone, 'Chips', { options: ['Ketchup'] });
  await updateMenuItem(trader, 'Chips', { allergens: declareMayContain('peanuts') });
  await viewBasket(phone);

  await phone.tap('Remove Chips with Ketchup from basket');
  await expect(phone.role('heading', 'Your basket is empty')).toBeVisible();
  await expect(getBasketChanges(phone)).toBeHidden();
});

test("A guest's list, set under Account, survives a restart", async ({ backend, openPhone }) => {
  await setUpTrader(await backend.client().signIn(), { items: ITEMS });
  const phone = await openPhone({ near: 'M1 1AE' });
  await phone.tab('Account');
  await avoidAllergens(phone, 'Peanuts');
  await waitForStoredText(phone, 'peanuts');

  await phone.restart();
  await openVendor(phone);
  await expect(getDishRow(phone, 'Pad thai')).toContainText('On your list: contains Peanuts');
});

test('My allergens are in no request made while choosing', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  const requests: string[] = [];
  phone.page.on('request', request => requests.push(`${request.url()} ${request.postData()}`));

  await avoidAllergens(phone, 'Lupin');
  await addDish(phone, 'Burrito');
  await viewBasket(phone);
  await openCheckout(phone);
  expect(requests).not.toHaveLength(0);
  expect(requests.join('\n')).not.toMatch(/lupin/i);
});

test('My allergens reach the ticket of a delivery order without being entered again', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpAllergicGuest({ backend, openPhone });
  await addDish(phone, 'Chips', { options: ['Ketchup'] });
  await viewBasket(phone);
  await openCheckout(phone);
  await chooseDelivery(phone, 'M2 5DB');
  await phone.fill(GUEST_DETAILS);
  await getConsentCheckbox(phone).click();
  await payWithCard(phone);
  await waitForTracking(phone);

  const ticket = await getOnlyOrder(trader);
  expect(ticket.allergy?.allergens).toEqual(['peanuts', 'sesame']);
});
