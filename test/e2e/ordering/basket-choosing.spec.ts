import { itemInput, NONE, setUpTrader } from '../../support/trader';
import {
  addDish,
  getBasketLine,
  getDishRow,
  getOptionRow,
  openDish,
  openVendor,
  viewBasket,
} from '../steps/menu';
import { buildOptionGroup, setUpMenu, updateStock } from '../steps/menuSetup';
import { abortRequests } from '../steps/network';
import { expect, test } from '../support/journey';

test('The Vendor screen shows who the vendor is and how they trade', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpMenu(
    { backend, openPhone },
    { vendor: { deliveryEnabled: true, minOrderPence: 600 } },
  );
  const expectedTexts = [
    'Soft corn tacos, pressed to order.',
    'Mexican · Independent',
    'Market Square, M1 1AE',
    'Collection, or £2.50 delivery within 3.0 km',
    'Minimum order £6.00',
    '07700 900100',
  ];
  for (const text of expectedTexts) await expect(phone.text(text)).toBeVisible();
});

test('A menu that failed to load can be retried', async ({ backend, openPhone }) => {
  await setUpTrader(await backend.client().signIn());
  const phone = await openPhone({ near: 'M1 1AE' });
  await abortRequests(phone, '**/menu');
  await phone.tap(/^Taco Trike/);
  await expect(phone.role('heading', "We couldn't load this menu")).toBeVisible();

  await phone.page.unroute('**/menu');
  await phone.tap('Try again');
  await expect(getDishRow(phone, 'Burrito')).toBeVisible();
});

test('A section chip scrolls to its section', async ({ backend, openPhone }) => {
  const items = Array.from({ length: 25 }, (_, index) => ({ name: `Main ${index}` }));
  const { client } = await setUpTrader(await backend.client().signIn(), { items });
  const { sections } = await client.call('POST /v1/trader/sections', { body: { title: 'Drinks' } });
  await client.call('POST /v1/trader/items', {
    body: itemInput({ name: 'Tea', sectionId: sections[1]!.id }),
  });
  const phone = await openPhone({ near: 'M1 1AE' });
  await openVendor(phone);

  await phone.tap('Go to Drinks');
  await expect(getDishRow(phone, 'Tea')).toBeInViewport();
});

test('A full option group disables its other options', async ({ backend, openPhone }) => {
  const toppings = buildOptionGroup(
    'Toppings',
    { Salt: NONE, Vinegar: NONE, Gravy: NONE },
    { minChoices: 0, maxChoices: 2 },
  );
  const { phone } = await setUpMenu(
    { backend, openPhone },
    { items: [{ name: 'Chips', groups: [toppings] }] },
  );
  await openDish(phone, 'Chips');
  await getOptionRow(phone, 'Salt').click();
  await getOptionRow(phone, 'Vinegar').click();
  await expect(getOptionRow(phone, 'Gravy')).toBeDisabled();
});

test('In a choose-one group, a new option replaces the old', async ({ backend, openPhone }) => {
  const groups = [buildOptionGroup('Size', { Small: NONE, Large: NONE })];
  const { phone } = await setUpMenu({ backend, openPhone }, { items: [{ name: 'Chips', groups }] });
  await addDish(phone, 'Chips', { options: ['Small', 'Large'] });
  await viewBasket(phone);
  await expect(getBasketLine(phone, 'Chips with Large')).toBeVisible();
});

test('The quantity runs from 1 to 20', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu({ backend, openPhone });
  await openDish(phone, 'Lemonade');
  await expect(phone.button('Decrease quantity')).toBeDisabled();

  for (let quantity = 1; quantity < 20; quantity++) await phone.tap('Increase quantity');
  await expect(phone.button('Add £50.00')).toBeEnabled();
  await expect(phone.button('Increase quantity')).toBeDisabled();
});

test('The quantity stops at the portions left, counting those in the basket', async ({
  backend,
  openPhone,
}) => {
  const trader = await setUpTrader(await backend.client().signIn());
  await updateStock(trader, 'Burrito', { portionsLeft: 3 });
  const phone = await openPhone({ near: 'M1 1AE' });
  await openVendor(phone);
  await addDish(phone, 'Burrito', { qty: 2 });

  await expect(await openDish(phone, 'Burrito')).toContainText(
    'Only 3 left, with 2 already in your basket',
  );
  await expect(phone.button('Increase quantity')).toBeDisabled();
});

test('A sold-out dish is marked and cannot be added', async ({ backend, openPhone }) => {
  const trader = await setUpTrader(await backend.client().signIn());
  await updateStock(trader, 'Burrito', { soldOut: true });
  const phone = await openPhone({ near: 'M1 1AE' });
  await openVendor(phone);

  await expect(getDishRow(phone, 'Burrito')).toContainText('Sold out');
  await openDish(phone, 'Burrito');
  await expect(phone.button('Add £8.50')).toBeDisabled();
});

test('Nothing can be added when the session has no slot left', async ({ backend, openPhone }) => {
  const { phone } = await setUpMenu(
    { backend, openPhone },
    { vendor: { prepMinutes: 180 }, hours: [-60, 30] },
  );
  await expect(await openDish(phone, 'Burrito')).toContainText('Not taking orders now');
  await expect(phone.button('Add £8.50')).toBeDisabled();
});
