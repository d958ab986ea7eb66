import { formatLondon } from '@trundle/shared/londonTime';
import { contains } from '../../support/trader';
import { avoidAllergens } from '../steps/menu';
import { setUpMenu } from '../steps/menuSetup';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/Phone';

const getChartRow = (phone: Phone, text: string | RegExp) =>
  phone.role('group').filter({ hasText: text });

test("The chart gives each dish's allergens in words", async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await phone.tap('Allergen chart');
  await expect(getChartRow(phone, /^Burrito/)).toContainText('Contains: Gluten, Milk');
  await expect(getChartRow(phone, /^Lemonade/)).toContainText('None of the 14 allergens');
});

test('An option row names its dish and what it adds', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await phone.tap('Allergen chart');
  await expect(getChartRow(phone, '+ Satay on Taco')).toContainText('Adds: Peanuts, Sesame');
  await expect(getChartRow(phone, '+ Guacamole on Taco')).toContainText(
    'Adds none of the 14 allergens',
  );
});

test('The chart flags my allergens in words', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await avoidAllergens(phone, 'Sesame');
  await phone.tap('Allergen chart');
  await expect(getChartRow(phone, 'On your list: contains Sesame')).toHaveText([/Satay/]);
});

test('The chart says when the vendor has never confirmed it', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await phone.tap('Allergen chart');
  await expect(phone.text('This chart has not been confirmed yet')).toBeVisible();
});

test('The chart gives the date on which it was last confirmed', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpMenu({ backend, openPhone });
  const menu = await trader.client.call('POST /v1/trader/menu/confirm-allergens');
  await phone.tap('Allergen chart');
  const expectedDate = formatLondon(menu.allergensConfirmedAt!, 'd MMMM yyyy');
  await expect(phone.text(`Last confirmed ${expectedDate}`)).toBeVisible();
});

test('A recycled row at the end of a long chart shows its own allergens', async ({
  backend,
  openPhone,
}) => {
  const cakes = Array.from({ length: 30 }, (_, index) => ({
    name: `Cake ${index}`,
    allergens: contains('eggs'),
  }));
  const { phone } = await setUpMenu(
    { backend, openPhone },
    { items: [...cakes, { name: 'Halva', allergens: contains('sesame') }] },
  );
  await phone.tap('Allergen chart');
  await getChartRow(phone, /^Cake 0/).hover();

  const lastRow = getChartRow(phone, /^Halva/);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1000);
    await expect(lastRow).toBeInViewport({ timeout: 300 });
  }).toPass();
  await expect(lastRow).toHaveText(/^Halva\s*Contains: Sesame$/);
});
