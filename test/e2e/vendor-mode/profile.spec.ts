import { placeOrder } from '../../support/customer';
import { listCharges } from '../steps/checkout';
import type { Fixtures } from '../steps/orderSetup';
import {
  fillVendorProfile,
  HOURS_IN_TWO_DAYS,
  openVendorMode,
  saveForm,
  setUpVendorMode,
} from '../steps/trader';
import { getOnlyOrder, updateVendor } from '../steps/traderApi';
import { expect, test } from '../support/journey';

/** Takes a trader with one live order as far as the confirmation about that order. */
async function startClosingDown({ backend, openPhone }: Fixtures) {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await placeOrder(backend.client(), trader);
  await phone.tap(/^Vendor profile/);
  await phone.role('switch', /^In business/).click();
  await phone.tap('Save');
  await phone.tap('Close down');
  return { trader, phone };
}

test('a new profile saves every field', async ({ backend, openPhone }) => {
  const client = await backend.client().signIn();
  const phone = await openPhone({ near: 'M1 1AE', as: client });
  await openVendorMode(phone);
  await phone.tap('Create your profile');
  await fillVendorProfile(phone, ' Taco Trike ');
  await phone.role('switch', /^We deliver/).click();
  await phone.role('switch', /^Independent/).click();
  await phone.fill({
    'Description (optional)': 'Soft corn tacos.',
    'Minutes to prepare': '20',
    'Minimum order (£)': '10',
    'Delivery radius (km)': '2.5',
    'Delivery fee (£)': '£1.5',
  });
  await saveForm(phone);

  expect(await client.call('GET /v1/trader/vendor')).toMatchObject({
    name: 'Taco Trike',
    description: 'Soft corn tacos.',
    cuisines: ['mexican'],
    phone: '+447700900100',
    crossContact: 'We cook everything on one griddle.',
    prepMinutes: 20,
    minOrderPence: 1000,
    deliveryEnabled: true,
    deliveryRadiusKm: 2.5,
    deliveryFeePence: 150,
    isIndependent: false,
    active: true,
  });
});

test('saving the profile keeps a field edited on another device', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Vendor profile/);
  await phone.fill({ 'Trading name': 'Taco Truck' });
  await updateVendor(trader, { prepMinutes: 25 });
  await saveForm(phone);

  expect(await trader.client.call('GET /v1/trader/vendor')).toMatchObject({
    name: 'Taco Truck',
    prepMinutes: 25,
  });
});

test('"Accept them for me" accepts an advance order automatically', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpVendorMode(
    { backend, openPhone },
    { hours: HOURS_IN_TWO_DAYS },
  );
  await phone.tap(/^Vendor profile/);
  await phone.role('radio', /^Accept them for me/).click();
  await saveForm(phone);

  expect(await placeOrder(backend.client(), trader)).toMatchObject({ status: 'accepted' });
});

test('closing down refunds live orders after confirmation', async ({ backend, openPhone }) => {
  const { phone } = await startClosingDown({ backend, openPhone });
  await phone.tap('Close down and refund');

  await expect(phone.text('Closed down')).toBeVisible();
  await expect.poll(() => listCharges(backend)).toEqual([]);
});

test('declining the confirmation to close down leaves orders live', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await startClosingDown({ backend, openPhone });
  await expect(phone.text(/^1 order is still in progress/)).toBeVisible();
  await phone.tap('Not now');

  await expect(phone.button('Save')).toBeEnabled();
  expect(await getOnlyOrder(trader)).toMatchObject({ status: 'placed' });
});

test('the home screen shows the follower count', async ({ backend, openPhone }) => {
  const { trader, phone } = await setUpVendorMode({ backend, openPhone });
  await phone.tap(/^Menu/);
  const follower = await backend.client().signIn();
  await follower.call('PUT /v1/favourites/:id', { id: trader.vendor.id, body: {} });
  await phone.tap('Back');

  await expect(phone.role('group', 'Followers: 1')).toBeVisible();
});
