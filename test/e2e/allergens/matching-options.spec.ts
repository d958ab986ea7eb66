import { UNDECLARED, type AllergenInfo } from '@trundle/shared/allergens';
import { contains, NONE } from '../../support/trader';
import { abortRequests } from '../steps/network';
import type { Fixtures } from '../steps/orderSetup';
import { fetchPublicItem, saveForm, setUpVendorMode } from '../steps/trader';
import { getMenuItem, type Trader } from '../steps/traderApi';
import { expect, test } from '../support/journey';

function buildSatayDish(name: string, allergens: AllergenInfo) {
  const options = [{ name: 'Satay', pricePence: 100, allergens }];
  return { name, groups: [{ name: 'Sauce', minChoices: 0, maxChoices: 1, options }] };
}

const ITEMS = [
  buildSatayDish('Taco', contains('sesame')),
  buildSatayDish('Burrito', contains('soya')),
  buildSatayDish('Nachos', NONE),
  buildSatayDish('Wrap', contains('peanuts')),
  buildSatayDish('Salad', UNDECLARED),
];

async function addPeanutsFromChart(fixtures: Fixtures) {
  const { trader, phone } = await setUpVendorMode(fixtures, { items: ITEMS });
  await phone.tap(/^Allergen chart/);
  await phone.button(/Satay/).first().click();
  await phone.role('checkbox', 'Contains Peanuts').click();
  await saveForm(phone);
  return { trader, phone };
}

async function fetchSatayAllergens(trader: Trader, itemName: string) {
  const item = await fetchPublicItem(trader, itemName);
  return item?.groups[0]?.options[0]?.allergens;
}

test('the dialog names only dishes whose declared option lacks the allergen', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await addPeanutsFromChart({ backend, openPhone });

  await expect(phone.text(/^Satay now contains Peanuts/)).toHaveText(
    "Satay now contains Peanuts. That isn't declared yet on: • Burrito • Nachos",
  );
});

test('confirming adds the allergen to each matching option', async ({ backend, openPhone }) => {
  const { trader, phone } = await addPeanutsFromChart({ backend, openPhone });
  await phone.tap('Add to them all');

  await expect
    .poll(() => fetchSatayAllergens(trader, 'Burrito'))
    .toEqual(contains('peanuts', 'soya'));
  await expect.poll(() => fetchSatayAllergens(trader, 'Nachos')).toEqual(contains('peanuts'));
});

test('a dish named as unsaved is updated by a retry', async ({ backend, openPhone }) => {
  const { trader, phone } = await addPeanutsFromChart({ backend, openPhone });
  const burrito = getMenuItem(trader, 'Burrito');
  const reconnect = await abortRequests(phone, `**/v1/trader/items/${burrito.id}`);
  await phone.tap('Add to them all');
  await expect(phone.text(/^Customers may still see/)).toHaveText(
    'Customers may still see the old allergens on: • Burrito',
  );
  await reconnect();
  await phone.tap('Try again');

  await expect
    .poll(() => fetchSatayAllergens(trader, 'Burrito'))
    .toEqual(contains('peanuts', 'soya'));
});

test('the dish form also offers to update matching options', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone }, { items: ITEMS });
  await phone.tap(/^Menu/);
  await phone.button(/^Taco/).first().click();
  await phone
    .button(/^Allergens/)
    .filter({ hasText: 'Sesame' })
    .click();
  await phone.role('checkbox', 'Contains Peanuts').click();
  await saveForm(phone, 'Done');
  await saveForm(phone);
  await phone.tap('Add to them all');

  await expect.poll(() => fetchSatayAllergens(trader, 'Nachos')).toEqual(contains('peanuts'));
});
