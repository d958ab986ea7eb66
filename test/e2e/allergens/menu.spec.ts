import { ALLERGEN_CODES, UNDECLARED, type AllergenInfo } from '@trundle/shared/allergens';
import { allergenTags } from '@trundle/shared/allergenWords';
import { contains, NONE } from '../../support/trader';
import { openCheckout } from '../steps/checkout';
import {
  addDish,
  avoidAllergens,
  getBasketLine,
  getCombinedAllergens,
  getDishRow,
  getOptionRow,
  openDish,
  openVendor,
  viewBasket,
} from '../steps/menu';
import { buildOptionGroup, setUpMenu } from '../steps/menuSetup';
import { updateMenuItem } from '../steps/traderApi';
import { expect, test } from '../support/journey';

test('A menu row names what a dish contains and may contain', async ({ backend, openPhone }) => {
  const allergens: AllergenInfo = {
    contains: ['wheat', 'pistachio'],
    mayContain: ['peanuts'],
    none: false,
  };
  const { phone } = await setUpMenu(
    { backend, openPhone },
    { items: [{ name: 'Baklava', allergens }] },
  );
  await expect(getDishRow(phone, 'Baklava')).toHaveAccessibleName(
    'Baklava £3.00 Contains Gluten (wheat) Tree nuts (pistachio) May contain Peanuts',
  );
});

test('A dish with none of the 14 allergens says so', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await expect(getDishRow(phone, 'Lemonade')).toContainText('None of the 14 allergens');
});

test('An undeclared dish is not on the menu', async ({ backend, openPhone }) => {
  const items = [{ name: 'Special', allergens: UNDECLARED }, { name: 'Chips' }];
  const { phone } = await setUpMenu({ backend, openPhone }, { items });
  await expect(getDishRow(phone, 'Chips')).toBeVisible();
  await expect(getDishRow(phone, 'Special')).toBeHidden();
});

test('A menu row names an allergen that every required option adds', async ({
  backend,
  openPhone,
}) => {
  const groups = [
    buildOptionGroup('Bread', { Pitta: contains('wheat'), Bagel: contains('wheat', 'sesame') }),
  ];
  const { phone } = await setUpMenu(
    { backend, openPhone },
    { items: [{ name: 'Falafel', groups }] },
  );
  await expect(getDishRow(phone, 'Falafel')).toContainText(
    /A required choice contains Gluten \(wheat\)$/,
  );
});

test('No tag is cut off on a small phone with large text', async ({ backend, openPhone }) => {
  const items = [{ name: 'Platter', allergens: contains(...ALLERGEN_CODES) }];
  const context = { viewport: { width: 320, height: 568 } };
  const { phone } = await setUpMenu({ backend, openPhone }, { items }, { context });
  await phone.setTextSize(200);

  for (const { label } of allergenTags(ALLERGEN_CODES)) {
    await phone.text(label).evaluate(element => element.scrollIntoView({ block: 'center' }));
    await expect(phone.text(label)).toBeInViewport({ ratio: 0.99 });
  }
});

test('The item sheet shows what each option adds', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await openDish(phone, 'Taco');
  await expect(getOptionRow(phone, 'Satay')).toHaveAccessibleName(/Adds Peanuts Sesame/);
  await expect(getOptionRow(phone, 'Guacamole')).toContainText('Adds none of the 14 allergens');
});

test('The combined list follows the selected options', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await openDish(phone, 'Taco');

  await getOptionRow(phone, 'Satay').click();
  await expect(getCombinedAllergens(phone)).toHaveText(/Contains\s*Milk\s*Peanuts\s*Sesame$/);

  await getOptionRow(phone, 'Satay').click();
  await expect(getCombinedAllergens(phone)).toHaveText(/Contains\s*Milk$/);
});

test('"No cheese" does not remove milk', async ({ backend, openPhone }) => {
  const groups = [buildOptionGroup('Topping', { Cheddar: contains('milk'), 'No cheese': NONE })];
  const { phone } = await setUpMenu(
    { backend, openPhone },
    { items: [{ name: 'Taco', allergens: contains('milk'), groups }] },
  );
  await addDish(phone, 'Taco', { options: ['No cheese'] });
  await viewBasket(phone);
  await expect(getBasketLine(phone, 'Taco with No cheese')).toContainText(/Contains\s*Milk/);
});

test("The item sheet quotes the kitchen's cross-contact statement", async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  const sheet = await openDish(phone, 'Lemonade');
  await expect(sheet).toContainText('the kitchen says: “We cook everything on one griddle.”');
});

test("A basket line shows its dish's and options' allergens", async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Taco', { options: ['Satay'] });
  await viewBasket(phone);
  await expect(getBasketLine(phone, 'Taco with Satay')).toContainText(
    /Contains\s*Milk\s*Peanuts\s*Sesame/,
  );
});

test('Basket and checkout show the same allergens for the whole order', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await addDish(phone, 'Taco', { options: ['Satay'] });
  await addDish(phone, 'Burrito');
  const orderAllergens = phone.role('group', 'Allergens in this order');
  const expectedText = /Contains\s*Gluten\s*Milk\s*Peanuts\s*Sesame$/;

  await viewBasket(phone);
  await expect(orderAllergens).toHaveText(expectedText);

  await openCheckout(phone);
  await expect(orderAllergens).toHaveText(expectedText);
});

test('Offline, the menu warns that its allergens may have changed', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await phone.setOffline(true);
  await expect(phone.role('alert')).toContainText('Prices and allergens may have changed');
});

test('A reopened menu shows an allergen added since it was cached', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpMenu({ backend, openPhone });
  await phone.tap('Back');
  await updateMenuItem(trader, 'Lemonade', { allergens: contains('sulphites') });
  await openVendor(phone);
  await expect(getDishRow(phone, 'Lemonade')).toContainText('Sulphites');
});

test('No screen from menu to basket says "safe" or "free from"', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  const expectNoSafetyClaim = () => expect(phone.text(/\bsafe|free from/i)).toHaveCount(0);

  await avoidAllergens(phone, 'Peanuts');
  await openDish(phone, 'Lemonade');
  await expectNoSafetyClaim();

  await phone.tap('Add £2.50');
  await viewBasket(phone);
  await expectNoSafetyClaim();
});
