import {
  chooseDelivery,
  getPayButton,
  listCharges,
  payWithCard,
  waitForTracking,
} from '../steps/checkout';
import { setUpCheckout } from '../steps/orderSetup';
import { getOnlyOrder } from '../steps/traderApi';
import { expect, test } from '../support/journey';

test('8. Delivery radius', async ({ backend, openPhone }) => {
  const vendor = { deliveryEnabled: true, deliveryRadiusKm: 3 };
  const { trader, phone } = await setUpCheckout({ backend, openPhone }, { vendor });

  await chooseDelivery(phone, 'M14 6GG');
  await expect(phone.text("Delivery isn't available")).toBeVisible();
  await expect(phone.text(/5\.0 km away, and Taco Trike delivers up to 3\.0 km/)).toBeVisible();
  await expect(getPayButton(phone)).toBeHidden();

  await phone.tap('Collect instead');
  await payWithCard(phone);
  await waitForTracking(phone);
  expect(await getOnlyOrder(trader)).toMatchObject({ fulfilment: 'collection' });
  expect(listCharges(backend)).toEqual([850]);
});
