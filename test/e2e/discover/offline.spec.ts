import { LIMITS } from '@trundle/shared/limits';
import { toMs } from '@trundle/shared/londonTime';
import {
  addTrader,
  getVendorCard,
  getVendorCards,
  POSTCODE,
  toggleFilter,
  TOMORROW,
} from '../steps/discover';
import { addFollower, getEmptyHeart, getFilledHeart } from '../steps/favourites';
import { abortRequests, holdRequests, restartOffline } from '../steps/network';
import { waitForStoredText } from '../steps/storage';
import { expect, test } from '../support/journey';

const SEARCH_URL = /\/v1\/vendors\?/;

test('an offline start shows cached results with the banner', async ({ backend, openPhone }) => {
  await addTrader(backend);
  const phone = await openPhone({ near: POSTCODE });
  await waitForStoredText(phone, 'Taco Trike');

  await restartOffline(phone);
  await expect(phone.text('Offline')).toBeVisible();
  await expect(getVendorCard(phone)).toBeVisible();
});

test('cached open badges follow the current time', async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'Today Van' });
  const { session } = await addTrader(backend, { name: 'Tomorrow Van', hours: TOMORROW });
  const phone = await openPhone({ near: POSTCODE });
  await expect(getVendorCard(phone, 'Tomorrow Van')).toContainText('Closed now');
  await waitForStoredText(phone, 'Tomorrow Van');

  await phone.page.clock.setSystemTime(toMs(session.startsAt) + 60_000);
  await restartOffline(phone);
  await expect(getVendorCards(phone)).toHaveText([/^Tomorrow Van.*Open/]);
});

test('filters apply to cached results', async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'Pizza Pedaller', deliveryEnabled: true });
  await addTrader(backend, { name: 'Taco Trike' });
  const phone = await openPhone({ near: POSTCODE });
  await expect(getVendorCards(phone)).toHaveCount(2);
  await phone.setOffline(true);

  await toggleFilter(phone, 'Delivers');
  await expect(getVendorCards(phone)).toHaveText([/^Pizza Pedaller/]);
});

test('results refresh without a tap after reconnecting', async ({ backend, openPhone }) => {
  const phone = await openPhone({ near: POSTCODE });
  const reconnect = await restartOffline(phone);
  await expect(phone.text('Offline')).toBeVisible();
  await addTrader(backend);

  await reconnect();
  await expect(getVendorCard(phone)).toBeVisible();
  await expect(phone.text('Offline')).toBeHidden();
});

test('an offline start keeps the user signed in', async ({ backend, openPhone }) => {
  const phone = await openPhone({ near: POSTCODE, as: await backend.client().signIn() });
  await restartOffline(phone);
  await expect(phone.text('Offline')).toBeVisible();

  await phone.tab('Account');
  await expect(phone.button('Sign out')).toBeVisible();
});

test('a slow search shows a spinner until the timeout', async ({ openPhone }) => {
  const phone = await openPhone({ near: POSTCODE });
  await expect(phone.text('No vendors trading near here yet')).toBeVisible();
  await phone.page.clock.install();
  await holdRequests(phone, SEARCH_URL);

  await phone.tap('Widen to 15 km');
  await expect(phone.role('progressbar', 'Loading')).toBeVisible();
  await phone.page.clock.fastForward(LIMITS.requestTimeoutMs);
  await expect(phone.text(/That took too long/)).toBeVisible();
});

test('a failed search is retried without a tap', async ({ backend, openPhone }) => {
  await addTrader(backend, { northKm: 10 });
  const phone = await openPhone({ near: POSTCODE });
  await expect(phone.text('No vendors trading near here yet')).toBeVisible();
  await phone.page.clock.install();
  const stopAborting = await abortRequests(phone, SEARCH_URL);
  await phone.tap('Widen to 15 km');
  await expect(phone.button('Try again')).toBeVisible();

  await stopAborting();
  await phone.page.clock.fastForward('00:10');
  await expect(getVendorCard(phone)).toBeVisible();
});

test('a 401 asks for sign-in and leaves Discover working as a guest', async ({
  backend,
  openPhone,
}) => {
  const customer = await addFollower(backend, await addTrader(backend));
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await expect(getFilledHeart(phone)).toBeVisible();
  await customer.signOut();

  await toggleFilter(phone, 'Favourites');
  await expect(phone.text('Please sign in again')).toBeVisible();
  await expect(getEmptyHeart(phone)).toBeVisible();
});
