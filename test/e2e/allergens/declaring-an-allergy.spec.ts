import { setUpTrader } from '../../support/trader';
import {
  enterCard,
  getConsentCheckbox,
  getPayButton,
  GUEST_DETAILS,
  openCheckout,
  payWithCard,
  waitForTracking,
} from '../steps/checkout';
import { addDish, avoidAllergens, openVendor, viewBasket } from '../steps/menu';
import { setUpCheckout, type Fixtures } from '../steps/orderSetup';
import { advanceOrder, getOnlyOrder } from '../steps/traderApi';
import { expect, test } from '../support/journey';

/** `requests` collects the URL and body of every request sent after the allergen is saved. */
async function setUpCheckoutAvoidingPeanuts({ backend, openPhone }: Fixtures) {
  const trader = await setUpTrader(await backend.client().signIn());
  const phone = await openPhone({ near: 'M1 1AE' });
  const requests: string[] = [];
  phone.page.on('request', request => requests.push(`${request.url()} ${request.postData()}`));
  await openVendor(phone);
  await avoidAllergens(phone, 'Peanuts');
  await addDish(phone, 'Burrito');
  await viewBasket(phone);
  await openCheckout(phone);
  await phone.fill(GUEST_DETAILS);
  await expect(phone.role('checkbox', 'Peanuts')).toBeChecked();
  return { trader, phone, requests };
}

test('An allergy is not sent without consent', async ({ backend, openPhone }) => {
  const { phone, requests } = await setUpCheckoutAvoidingPeanuts({ backend, openPhone });
  await phone.fill({ 'Anything else about it': 'Carries adrenaline' });
  await payWithCard(phone);

  await expect(phone.text(/^Tick this to tell the kitchen/)).toBeInViewport();
  expect(requests.join()).not.toMatch(/peanuts|adrenaline/i);
});

test('An allergy reaches the trader with consent', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpCheckoutAvoidingPeanuts({ backend, openPhone });
  await phone.fill({ 'Anything else about it': 'Carries adrenaline' });
  await getConsentCheckbox(phone).click();
  await payWithCard(phone);

  await waitForTracking(phone);
  const { allergy } = await getOnlyOrder(trader);
  expect(allergy).toEqual({ allergens: ['peanuts'], details: 'Carries adrenaline' });
});

test('Tracking shows whether and when the kitchen saw the allergy', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckoutAvoidingPeanuts({ backend, openPhone });
  await getConsentCheckbox(phone).click();
  await payWithCard(phone);
  await expect(phone.text("The kitchen hasn't seen your allergy yet")).toBeVisible();

  await advanceOrder(trader, await getOnlyOrder(trader), 'accepted');
  await expect(phone.text(/^The kitchen saw your allergy .* at \d\d:\d\d$/)).toBeVisible();
});

test('An allergy that is switched off after consent is not sent', async ({
  backend,
  openPhone,
}) => {
  const { phone, requests } = await setUpCheckoutAvoidingPeanuts({ backend, openPhone });
  await getConsentCheckbox(phone).click();
  await phone.role('switch', /^Someone has an allergy/).click();
  await expect(phone.text("Taco Trike won't be told about: Peanuts")).toBeVisible();
  await payWithCard(phone);

  await waitForTracking(phone);
  expect(requests.join()).not.toContain('peanuts');
});

test('A note that reads like an allergy blocks payment until the prompt is answered', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await phone.fill({ 'Note for the vendor': "My son can't have dairy" });
  await enterCard(phone);
  await phone.field('Name').click();
  await getPayButton(phone).click();

  await expect(phone.text('Choose one before you pay')).toBeInViewport();
  await expect(phone.button('Yes, declare it')).toBeInViewport();
  expect(backend.switch.ledger.size).toBe(0);
});

test('Declaring a note moves its text and the allergens it names to the allergy', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await phone.fill({ 'Note for the vendor': 'Nut allergy' });
  await payWithCard(phone);
  await phone.tap('Yes, declare it');
  await getConsentCheckbox(phone).click();
  await getPayButton(phone).click();

  await waitForTracking(phone);
  const allergy = { allergens: ['peanuts', 'tree_nuts'], details: 'Nut allergy' };
  expect(await getOnlyOrder(trader)).toMatchObject({ note: '', allergy });
});

test('An order that contains a declared allergen needs confirmation before payment', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await phone.role('switch', /^Someone has an allergy/).click();
  await phone.role('checkbox', 'Milk').click();
  await getConsentCheckbox(phone).click();
  await payWithCard(phone);
  await expect(phone.role('dialog')).toContainText('Burrito contains Milk.');
  expect(backend.switch.ledger.size).toBe(0);

  await phone.tap('Order anyway');
  await waitForTracking(phone);
});

test('A note that the customer says is not an allergy is sent as a note', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone });
  await phone.fill({ 'Note for the vendor': 'No mustard please' });
  await phone.tap('No, just a note');
  await payWithCard(phone);

  await waitForTracking(phone);
  expect(await getOnlyOrder(trader)).toMatchObject({ note: 'No mustard please', allergy: null });
});
