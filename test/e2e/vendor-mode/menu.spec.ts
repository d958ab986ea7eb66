import { contains } from '../../support/trader';
import { dropNextResponse } from '../steps/network';
import {
  declareAllergens,
  fetchPublicItem,
  fetchPublicItems,
  saveForm,
  setUpDishForm,
  setUpVendorMode,
} from '../steps/trader';
import type { Trader } from '../steps/traderApi';
import { expect, test } from '../support/journey';

const TACO_EXTRAS = {
  name: 'Extras',
  maxChoices: 2,
  options: [
    { name: 'Guacamole', pricePence: 150 },
    { name: 'Satay', allergens: contains('peanuts', 'sesame') },
  ],
};

async function fetchItemNames(trader: Trader) {
  const items = await fetchPublicItems(trader);
  return items.map(item => item.name);
}

async function fetchSectionTitles({ client }: Trader) {
  const { sections } = await client.call('GET /v1/trader/menu');
  return sections.map(section => section.title);
}

for (const [input, expectedPence] of [
  ['5.10', 510],
  ['8.2', 820],
  ['£4.35', 435],
] as const) {
  test(`a price typed as ${input} is saved as ${expectedPence} pence`, async ({
    backend,
    openPhone,
  }) => {
    const { trader, phone } = await setUpVendorMode({ backend, openPhone });
    await phone.tap(/^Menu/);
    await phone.tap(/^Lemonade/);
    await phone.fill({ 'Price (£)': input });
    await saveForm(phone);

    expect(await fetchPublicItem(trader, 'Lemonade')).toMatchObject({ pricePence: expectedPence });
  });
}

test('a price with three decimal places is refused with the reason', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpDishForm({ backend, openPhone });
  await phone.fill({ 'Price (£)': '5.105' });
  await phone.tap('Save');

  await expect(phone.text('Use at most two decimal places, like 5.10')).toBeVisible();
  await expect(phone.field('Price (£)')).toHaveValue('5.105');
});

test('a new option group is saved with its limits, prices and allergens', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpDishForm({ backend, openPhone });
  await declareAllergens(phone, 'Contains Gluten');
  await phone.tap('Add a group');
  await phone.fill({ 'Group name': 'Dip', 'Option name': 'Chocolate', 'Extra (£)': '0.5' });
  await declareAllergens(phone, 'Contains Milk');
  await phone.tap('Increase fewest choices');
  await saveForm(phone);

  const item = await fetchPublicItem(trader, 'Churros');
  expect(item?.groups).toMatchObject([
    {
      name: 'Dip',
      minChoices: 1,
      maxChoices: 1,
      options: [{ name: 'Chocolate', pricePence: 50, allergens: contains('milk') }],
    },
  ]);
});

test('impossible choice limits are refused', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  await phone.tap(/^Taco/);
  await phone.tap('Increase most choices');
  await phone.tap('Save');

  await expect(phone.text(/^Extras: .*can't be more than the number of options/)).toBeVisible();
  expect(await fetchPublicItem(trader, 'Taco')).toMatchObject({ groups: [TACO_EXTRAS] });
});

test('an option group is copied from another dish', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  await phone.tap(/^Burrito/);
  await phone.tap('Copy a group');
  await phone.tap(/^Extras, from Taco/);
  await saveForm(phone);

  expect(await fetchPublicItem(trader, 'Burrito')).toMatchObject({ groups: [TACO_EXTRAS] });
});

test("a duplicate has the original dish's price, allergens and options", async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  await phone.tap('Duplicate Taco');
  await phone.fill({ 'Dish name': 'Bean taco' });
  await saveForm(phone);

  const expectedItem = { pricePence: 700, allergens: contains('milk'), groups: [TACO_EXTRAS] };
  expect(await fetchPublicItem(trader, 'Bean taco')).toMatchObject(expectedItem);
  expect(await fetchPublicItem(trader, 'Taco')).toMatchObject(expectedItem);
});

test('"Save, add another" opens an empty form', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpDishForm({ backend, openPhone });
  await declareAllergens(phone, 'Contains Gluten');
  await phone.tap('Save, add another');

  await expect(phone.field('Dish name')).toHaveValue('');
  await expect(phone.button(/^Declare allergens/)).toBeVisible();
  expect(await fetchItemNames(trader)).toContain('Churros');
});

test('saving again after a lost response creates one dish', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpDishForm({ backend, openPhone });
  await declareAllergens(phone, 'Contains Gluten');
  await dropNextResponse(phone, '**/v1/trader/items');
  await phone.tap('Save');
  await expect(phone.role('alert')).toBeVisible();
  await saveForm(phone);

  expect(await fetchItemNames(trader)).toEqual(['Taco', 'Burrito', 'Lemonade', 'Churros']);
});

test('leaving an edited form asks before discarding it', async ({ backend, openPhone }) => {
  const { phone } = await setUpDishForm({ backend, openPhone });
  await phone.tap('Back');
  await phone.tap('Keep editing');

  await expect(phone.field('Dish name')).toHaveValue('Churros');
});

test('a dish is removed after confirmation', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  await phone.tap(/^Burrito/);
  await phone.tap('Remove dish');
  await phone.tap('Remove');

  await expect(phone.role('heading', 'Menu')).toBeVisible();
  expect(await fetchItemNames(trader)).toEqual(['Taco', 'Lemonade']);
});

test('dishes can be reordered', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  await phone.tap('Reorder Mains');
  await phone.tap('Move Lemonade to the top');
  await phone.tap('Move Taco down');
  await saveForm(phone);

  expect(await fetchItemNames(trader)).toEqual(['Lemonade', 'Burrito', 'Taco']);
});

test('a new section can be moved above another', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  await phone.tap('Add section');
  await phone.fill({ 'Section name': 'Specials' });
  await saveForm(phone);
  await phone.tap('Reorder sections');
  await phone.tap('Move Specials up');
  await saveForm(phone);

  expect(await fetchSectionTitles(trader)).toEqual(['Specials', 'Mains']);
});

test('a section can be renamed', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  await phone.tap('Edit Mains');
  await phone.fill({ 'Section name': 'Lunch' });
  await saveForm(phone);

  expect(await fetchSectionTitles(trader)).toEqual(['Lunch']);
});

test('an empty section can be removed', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  await phone.tap('Add section');
  await phone.fill({ 'Section name': 'Specials' });
  await saveForm(phone);
  await phone.tap('Edit Specials');
  await saveForm(phone, 'Remove');

  expect(await fetchSectionTitles(trader)).toEqual(['Mains']);
});
