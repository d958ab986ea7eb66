import { addSession } from '../../support/trader';
import { addTrader, POSTCODE, TOMORROW } from '../steps/discover';
import { addFollower, enableAlerts, openFavourites } from '../steps/favourites';
import type { Trader } from '../steps/traderApi';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/Phone';

const getAlertSwitch = (phone: Phone) => phone.role('switch', /^Tell me when a favourite is near/);

const startSession = ({ client, pitch }: Trader) => addSession(client, pitch.id, 0, 180);

async function openAlertSettings(phone: Phone) {
  await phone.tab('Account');
  await phone.tap(/^Nearby alerts/);
}

async function turnOnAlertsWithAddress(phone: Phone) {
  await openAlertSettings(phone);
  await getAlertSwitch(phone).click();
  await phone.fill({ Address: '1 Sample Street', Town: 'Manchester', Postcode: 'm11ae' });
  await phone.tap('Turn on alerts');
  await expect(getAlertSwitch(phone)).toBeChecked();
}

test('turning alerts on asks for a missing address', async ({ backend, openPhone }) => {
  const customer = await addFollower(backend);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await turnOnAlertsWithAddress(phone);

  expect(await customer.call('GET /v1/profile')).toMatchObject({
    nearbyAlerts: true,
    defaultAddress: { postcode: 'M1 1AE' },
  });
});

test('an unlisted postcode takes the device position', async ({ backend, openPhone }) => {
  const customer = await addFollower(backend);
  const geolocation = { latitude: 54.6, longitude: -5.93 };
  const phone = await openPhone({
    near: POSTCODE,
    as: customer,
    context: { permissions: ['geolocation'], geolocation },
  });
  await openAlertSettings(phone);
  await getAlertSwitch(phone).click();
  await phone.fill({ Address: '1 Sample Street', Town: 'Belfast', Postcode: 'BT1 1AA' });
  await phone.tap('Use my location');
  await expect(phone.text('Using your location for this address')).toBeVisible();
  await phone.tap('Turn on alerts');

  await expect
    .poll(() => customer.call('GET /v1/profile'))
    .toMatchObject({ defaultAddress: { lat: 54.6, lng: -5.93 } });
});

test('turning alerts on requests the notification permission', async ({ backend, openPhone }) => {
  const trader = await addTrader(backend, { hours: TOMORROW });
  const customer = await addFollower(backend, trader);
  const phone = await openPhone({
    near: POSTCODE,
    as: customer,
    device: 'notifications=undetermined',
  });
  await turnOnAlertsWithAddress(phone);

  await startSession(trader);
  await expect(phone.notifications('Taco Trike is nearby')).toHaveCount(1);
});

test('a denied permission shows a warning until it is granted', async ({ backend, openPhone }) => {
  const customer = await addFollower(backend);
  const phone = await openPhone({ near: POSTCODE, as: customer, device: 'notifications=denied' });
  await turnOnAlertsWithAddress(phone);
  await expect(phone.text('Notifications are off')).toBeVisible();

  await phone.tap('Open settings');
  await expect(phone.text('Notifications are off')).toBeHidden();
});

test('the radius is saved and stops at 10 km', async ({ backend, openPhone }) => {
  const customer = await addFollower(backend);
  await enableAlerts(customer);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await openAlertSettings(phone);

  for (let radiusKm = 5; radiusKm < 10; radiusKm++) await phone.tap('Increase alert radius');
  await expect(phone.button('Increase alert radius')).toBeDisabled();
  await expect.poll(() => customer.call('GET /v1/profile')).toMatchObject({ alertRadiusKm: 10 });
});

test('the switch turns alerts off', async ({ backend, openPhone }) => {
  const customer = await addFollower(backend);
  await enableAlerts(customer);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await openAlertSettings(phone);

  await getAlertSwitch(phone).click();
  await expect.poll(() => customer.call('GET /v1/profile')).toMatchObject({ nearbyAlerts: false });
});

test('a failed change rolls the switch back with a message', async ({ backend, openPhone }) => {
  const customer = await addFollower(backend);
  await enableAlerts(customer);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await openAlertSettings(phone);
  await expect(getAlertSwitch(phone)).toBeChecked();
  await phone.setOffline(true);

  await getAlertSwitch(phone).click();
  await expect(phone.text(/We couldn't change your alerts/)).toBeVisible();
  await expect(getAlertSwitch(phone)).toBeChecked();
});

test('a muted vendor sends no alert', async ({ backend, openPhone }) => {
  const mutedTrader = await addTrader(backend, { name: 'Taco Trike', hours: TOMORROW });
  const otherTrader = await addTrader(backend, { name: 'Pizza Pedaller', hours: TOMORROW });
  const customer = await addFollower(backend, mutedTrader, otherTrader);
  await enableAlerts(customer);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await openFavourites(phone);
  const muteResponse = phone.page.waitForResponse(
    response => response.request().method() === 'PUT',
  );
  await phone.tap('Mute alerts for Taco Trike');
  await muteResponse;

  // The muted session starts first, so the server has checked it when the other alert arrives.
  await startSession(mutedTrader);
  await startSession(otherTrader);
  await expect(phone.notifications()).toHaveText([/Pizza Pedaller is nearby/]);
  await expect.poll(() => customer.call('GET /v1/push/messages')).toEqual({ messages: [] });
  await expect(phone.notifications()).toHaveCount(1);
});

test("tapping an alert opens the vendor's menu", async ({ backend, openPhone }) => {
  const trader = await addTrader(backend, { hours: TOMORROW });
  const customer = await addFollower(backend, trader);
  await enableAlerts(customer);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await phone.tab('Account');

  await startSession(trader);
  await phone.tap('Open notification');
  await expect(phone.role('heading', 'Taco Trike')).toBeVisible();
  await expect(phone.button(/^Burrito/)).toBeVisible();
});
