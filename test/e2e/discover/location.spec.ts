import { addTrader, getPointNorth, getVendorCard, POSTCODE, searchPlace } from '../steps/discover';
import { waitForStoredText } from '../steps/storage';
import { expect, test } from '../support/journey';

const LABELS_BY_INPUT = {
  sw1a1aa: 'SW1A 1AA',
  ' SW1A  1AA ': 'SW1A 1AA',
  '1 Sample Street, Manchester, M1 1AE': 'M1 1AE',
  m1: 'M1',
  bristol: 'Bristol',
  'stoke on trent': 'Stoke-on-Trent',
};

for (const [input, label] of Object.entries(LABELS_BY_INPUT)) {
  test(`resolves "${input}" to ${label}`, async ({ openPhone }) => {
    const phone = await openPhone();
    await searchPlace(phone, input);
    await expect(phone.button(new RegExp(`^${label},.* change location$`))).toBeVisible();
  });
}

test('an unknown town shows an error and keeps the input', async ({ openPhone }) => {
  const phone = await openPhone();
  await searchPlace(phone, 'Nowhereville');
  await expect(phone.text("We couldn't find that place")).toBeVisible();
  await expect(phone.field('Postcode or town')).toHaveValue('Nowhereville');
});

test('an unlisted postcode suggests the town or the device position', async ({ openPhone }) => {
  const phone = await openPhone();
  await searchPlace(phone, 'BT1 1AA');
  await expect(phone.text(/Try the town, or use your location/)).toBeVisible();
});

test('a malformed postcode shows the 422 message', async ({ openPhone }) => {
  const phone = await openPhone();
  await searchPlace(phone, 'M1 1AEE');
  await expect(phone.text(/That postcode doesn't look right/)).toBeVisible();
});

test('a shared town name offers the other towns by county', async ({ backend, openPhone }) => {
  const largest = await backend.client().call('GET /v1/geocode', { query: { q: 'Newport' } });
  const other = largest.others[0]!;
  const phone = await openPhone();
  await searchPlace(phone, 'Newport');
  await expect(phone.button(`${largest.label}, change location`)).toBeVisible();

  await phone.tap(other.label);
  await expect(phone.button(`${other.label}, change location`)).toBeVisible();
});

test('"Use my location" measures from the device position', async ({ backend, openPhone }) => {
  await addTrader(backend);
  const { lat, lng } = await getPointNorth(backend, 1.5);
  const phone = await openPhone({
    context: { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } },
  });
  await phone.tap('Use my location');
  await expect(getVendorCard(phone)).toContainText('1.5 km');
});

test('only the text field remains once location is denied', async ({ openPhone }) => {
  const phone = await openPhone({ context: { permissions: [] } });
  await phone.tap('Use my location');
  await expect(phone.text(/Location is off/)).toBeVisible();
  await expect(phone.button('Use my location')).toBeHidden();

  await searchPlace(phone, POSTCODE);
  await phone.tap(/change location$/);
  await expect(phone.field('Postcode or town')).toBeVisible();
  await expect(phone.button('Use my location')).toBeHidden();
});

test('the location chip changes where Discover searches', async ({ backend, openPhone }) => {
  await addTrader(backend);
  const phone = await openPhone({ near: 'SW1A 1AA' });
  await phone.tap('SW1A 1AA, change location');
  await searchPlace(phone, POSTCODE);
  await expect(getVendorCard(phone)).toBeVisible();
});

test('the search location persists across a restart', async ({ openPhone }) => {
  const phone = await openPhone();
  await searchPlace(phone, POSTCODE);
  await waitForStoredText(phone, POSTCODE);

  await phone.restart();
  await expect(phone.button(`${POSTCODE}, change location`)).toBeVisible();
});
