import { minutesInDay } from 'date-fns/constants';
import { addSession } from '../../support/trader';
import {
  chooseDelivery,
  enterCard,
  getPayButton,
  listCharges,
  openCheckout,
  payWithCard,
  waitForTracking,
} from '../steps/checkout';
import { setUpCheckout } from '../steps/orderSetup';
import { getOnlyOrder, updateVendor } from '../steps/traderApi';
import { expect, test } from '../support/journey';

const WITH_DELIVERY = {
  vendor: { deliveryEnabled: true, deliveryRadiusKm: 3, deliveryFeePence: 250 },
};

test('Delivery is not offered by a vendor who does not deliver', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone });
  await expect(phone.text('Collect from Taco Trike')).toBeVisible();
  await expect(phone.role('radio', 'Delivery')).toBeHidden();
});

test('The delivery fee is shown with the total at checkout, in tracking and under Orders', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpCheckout({ backend, openPhone }, WITH_DELIVERY);
  await chooseDelivery(phone, 'M1 1AE');
  await expect(phone.text(/includes £2\.50 delivery/)).toBeInViewport();
  await enterCard(phone);
  await phone.tap('Pay £11.00');

  await waitForTracking(phone);
  await expect(phone.text('Delivery fee').locator('..')).toContainText('£2.50');
  await phone.tap('Back');
  await expect(phone.text('£11.00 held, with £2.50 delivery')).toBeVisible();
});

test('Tracking shows the delivery address with its postcode normalised', async ({
  backend,
  openPhone,
}) => {
  const { phone } = await setUpCheckout({ backend, openPhone }, WITH_DELIVERY);
  await chooseDelivery(phone, 'm11ae');
  await payWithCard(phone);

  await expect(phone.text('Delivery to 1 Sample Street')).toBeVisible();
  await expect(phone.text('Manchester, M1 1AE')).toBeVisible();
});

test('Switching back to collection drops the fee and the address', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone }, WITH_DELIVERY);
  await chooseDelivery(phone, 'M1 1AE');
  await expect(getPayButton(phone)).toHaveText('Pay £11.00');
  await phone.role('radio', 'Collection').click();
  await payWithCard(phone);

  await waitForTracking(phone);
  expect(await getOnlyOrder(trader)).toMatchObject({ totalPence: 850, address: null });
  expect(listCharges(backend)).toEqual([850]);
});

test('An invalid address does not block a collection order', async ({ backend, openPhone }) => {
  const { phone } = await setUpCheckout({ backend, openPhone }, WITH_DELIVERY);
  await chooseDelivery(phone, 'M1');
  await payWithCard(phone);
  await expect(phone.field('Postcode')).toBeFocused();
  await phone.role('radio', 'Collection').click();
  await getPayButton(phone).click();

  await expect(phone.role('heading', 'Order placed')).toBeVisible();
});

test("The radius is measured from the pitch of the basket's session", async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone }, WITH_DELIVERY);
  const farPitch = await trader.client.call('POST /v1/trader/pitches', {
    body: { placeLabel: 'Far Field', postcode: 'M22 4SW' },
  });
  await addSession(trader.client, farPitch.id, 4 * minutesInDay, 4 * minutesInDay + 180);
  await chooseDelivery(phone, 'M1 2AH');
  await expect(phone.text(/^1\.0 km from Market Square/)).toBeVisible();

  await phone.tap('Back');
  await phone.role('radio', /Far Field/).click();
  await openCheckout(phone);
  await expect(phone.text(/^That address is 9\.0 km away/)).toBeVisible();
  await expect(getPayButton(phone)).toBeHidden();
});

test('A delivery order is not switched to collection when the vendor stops delivering', async ({
  backend,
  openPhone,
}) => {
  const { trader, phone } = await setUpCheckout({ backend, openPhone }, WITH_DELIVERY);
  await chooseDelivery(phone, 'M1 1AE');
  await updateVendor(trader, { deliveryEnabled: false });
  await payWithCard(phone);

  await expect(phone.button('Collect instead')).toBeInViewport();
  await expect(getPayButton(phone)).toBeHidden();
  expect(backend.switch.ledger.size).toBe(0);
});

test("An unknown postcode takes its coordinates from the phone's location", async ({
  backend,
  openPhone,
}) => {
  const context = {
    geolocation: { latitude: 53.48, longitude: -2.24 },
    permissions: ['geolocation'],
  };
  const { trader, phone } = await setUpCheckout({ backend, openPhone }, WITH_DELIVERY, { context });
  await chooseDelivery(phone, 'M1 9ZZ');
  await phone.tap('Use my location');
  await payWithCard(phone);

  await waitForTracking(phone);
  expect(await getOnlyOrder(trader)).toMatchObject({ address: { postcode: 'M1 9ZZ', lat: 53.48 } });
});
