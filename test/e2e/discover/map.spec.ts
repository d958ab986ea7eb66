import { LIMITS } from '@trundle/shared/limits';
import { addTrader, cloneVendor, getVendorCard, POSTCODE, toggleFilter } from '../steps/discover';
import { openVendor } from '../steps/menu';
import { expect, test } from '../support/journey';

test("a pin leads to the vendor's menu", async ({ backend, openPhone }) => {
  await addTrader(backend, { northKm: 2 });
  const phone = await openPhone({ near: POSTCODE });
  await phone.tap('Show map');
  await phone.tap('Taco Trike');

  await phone.tap(/^Taco Trike.*2\.0 km/);
  await expect(phone.button(/^Burrito/)).toBeVisible();
});

test('tapping a cluster zooms in until its pins separate', async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'Taco Trike', northKm: 1 });
  await addTrader(backend, { name: 'Pizza Pedaller', northKm: 1.3 });
  const phone = await openPhone({ near: POSTCODE });
  await phone.tap('Show map');

  await phone.tap('2 vendors');
  await expect(phone.button('Taco Trike')).toBeInViewport();
  await expect(phone.button('Pizza Pedaller')).toBeInViewport();
});

test('vendors that share a pitch are listed in a sheet', async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'Taco Trike' });
  await addTrader(backend, { name: 'Pizza Pedaller' });
  const phone = await openPhone({ near: POSTCODE });
  await phone.tap('Show map');
  await phone.tap('2 vendors');

  await expect(phone.role('dialog', '2 vendors at this pitch')).toContainText('Taco Trike');
  await openVendor(phone, 'Pizza Pedaller');
});

test('the map includes a vendor beyond the first page', async ({ backend, openPhone }) => {
  await cloneVendor(backend, await addTrader(backend), 2 * LIMITS.pageSize);
  await addTrader(backend, { name: 'Last Van', northKm: 4.5 });
  const phone = await openPhone({ near: POSTCODE });
  await phone.tap('Show map');

  await phone.tap('Last Van');
  await expect(phone.button(/^Last Van.*4\.5 km/)).toBeVisible();
});

test('filters apply to the map', async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'Taco Trike' });
  await addTrader(backend, { name: 'Pizza Pedaller', deliveryEnabled: true });
  const phone = await openPhone({ near: POSTCODE });
  await phone.tap('Show map');
  await expect(phone.button('2 vendors')).toBeVisible();

  await toggleFilter(phone, 'Delivers');
  await expect(phone.button('Pizza Pedaller')).toBeVisible();
  await expect(phone.button('2 vendors')).toBeHidden();
});

test('offline, the map shows the cached vendors', async ({ backend, openPhone }) => {
  await addTrader(backend);
  const phone = await openPhone({ near: POSTCODE });
  await expect(getVendorCard(phone)).toBeVisible();
  await phone.setOffline(true);

  await phone.tap('Show map');
  await expect(phone.button('Taco Trike')).toBeVisible();
});
