import { contains } from '../../support/trader';
import { placeOrder } from '../../support/customer';
import {
  declareAllergens,
  fetchPublicItem,
  saveForm,
  setUpDishForm,
  setUpVendorMode,
} from '../steps/trader';
import { updateMenuItem } from '../steps/traderApi';
import { expect, test } from '../support/journey';

test('a dish declares contains and may contain, naming the cereal and nut', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpDishForm({ backend, openPhone });
  await declareAllergens(
    phone,
    'Contains Gluten',
    'Contains wheat',
    'May contain Tree nuts',
    'May contain almond',
  );
  await saveForm(phone);

  const item = await fetchPublicItem(trader, 'Churros');
  expect(item?.allergens).toEqual({ contains: ['wheat'], mayContain: ['almond'], none: false });
});

test('"None of the 14" puts a dish on sale', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpDishForm({ backend, openPhone });
  await declareAllergens(phone, 'None of the 14 allergens');
  await saveForm(phone);

  expect(await fetchPublicItem(trader, 'Churros')).toMatchObject({ allergens: { none: true } });
});

test('an undeclared dish is saved as a draft that customers cannot see', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpDishForm({ backend, openPhone });
  await saveForm(phone);

  await expect(phone.button(/^Churros/)).toContainText('Draft, not on sale');
  expect(await fetchPublicItem(trader, 'Churros')).toBeUndefined();
});

test('saving a stale form keeps an allergen added on another device', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  await phone.tap(/^Lemonade/);
  await phone.fill({ 'Price (£)': '3' });
  await phone.page.route(
    '**/v1/trader/items/*',
    async route => {
      await updateMenuItem(trader, 'Lemonade', { allergens: contains('sulphites') });
      await route.continue();
    },
    { times: 1 },
  );
  await phone.tap('Save');
  await expect(phone.text(/^This dish was changed on another phone/)).toBeVisible();
  await expect(phone.button(/^Allergens/)).toContainText('Sulphites');
  await saveForm(phone);

  expect(await fetchPublicItem(trader, 'Lemonade')).toMatchObject({
    pricePence: 300,
    allergens: contains('sulphites'),
  });
});

test("an option's allergens can be edited from the chart", async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Allergen chart/);
  await phone.tap(/Satay/);
  await phone.role('checkbox', 'Contains Soya').click();
  await saveForm(phone);

  const taco = await fetchPublicItem(trader, 'Taco');
  expect(taco?.groups[0]?.options[1]?.allergens).toEqual(contains('peanuts', 'sesame', 'soya'));
});

test('adding an allergen to a dish notifies a customer who has it on order', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  const guest = backend.client();
  await placeOrder(guest, trader);
  const guestPhone = await openPhone({ near: 'M1 1AE', as: guest });
  await phone.tap(/^Allergen chart/);
  await phone.tap(/^Taco/);
  await phone.role('checkbox', 'Contains Mustard').click();
  await saveForm(phone);

  await expect(guestPhone.notifications('Allergen correction')).toContainText(/mustard/i);
});

test('confirming the chart records the date', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Allergen chart/);
  await phone.tap('Confirm this chart is right');

  await expect(phone.text(/^Last confirmed \d+ \w+ \d{4}$/)).toBeVisible();
});

test('the chart opens as a printable page', async ({ backend, openPhone }) => {
  const { phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Allergen chart/);
  const pagePromise = phone.page.context().waitForEvent('page');
  await phone.tap('Open the page to print');
  const printPage = await pagePromise;

  await expect(printPage.getByRole('table')).toContainText('Satay');
});
