import { LIMITS } from '@trundle/shared/limits';
import { query } from '../../support/database';
import { completeSignIn } from '../steps/account';
import { addTrader, cloneVendor, POSTCODE } from '../steps/discover';
import {
  addFollower,
  addPastOrder,
  FAVOURITE_URL,
  getEmptyHeart,
  getFilledHeart,
  listFavouriteNames,
  openFavourites,
} from '../steps/favourites';
import { abortRequests, holdRequests } from '../steps/network';
import { expect, test } from '../support/journey';

test('a heart fills before the server responds', async ({ backend, openPhone }) => {
  await addTrader(backend);
  const customer = await addFollower(backend);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  const releaseRequests = await holdRequests(phone, FAVOURITE_URL);

  await getEmptyHeart(phone).click();
  await expect(getFilledHeart(phone)).toBeVisible();
  releaseRequests();
  await expect.poll(() => listFavouriteNames(customer)).toEqual(['Taco Trike']);
});

test('a failed save rolls back with a message', async ({ backend, openPhone }) => {
  await addTrader(backend);
  const phone = await openPhone({ near: POSTCODE, as: await addFollower(backend) });
  await abortRequests(phone, FAVOURITE_URL);

  await getEmptyHeart(phone).click();
  await expect(phone.text(/We couldn't update your favourites/)).toBeVisible();
  await expect(getEmptyHeart(phone)).toBeVisible();
});

test('a failed removal rolls back with a message', async ({ backend, openPhone }) => {
  const customer = await addFollower(backend, await addTrader(backend));
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await abortRequests(phone, FAVOURITE_URL);

  await getFilledHeart(phone).click();
  await expect(phone.text(/We couldn't update your favourites/)).toBeVisible();
  await expect(getFilledHeart(phone)).toBeVisible();
});

test('a save over the limit shows the 409 message', async ({ backend, openPhone }) => {
  const distantTrader = await addTrader(backend, { name: 'Distant Van', northKm: 40 });
  await cloneVendor(backend, distantTrader, LIMITS.favourites - 1);
  const customer = await addFollower(backend);
  const insertFavouritesSql =
    'INSERT INTO favourites (user_id, vendor_id) SELECT $1, id FROM vendors';
  await query(backend.databaseUrl, insertFavouritesSql, [customer.profile.id]);
  await addTrader(backend, { name: 'Taco Trike' });
  const phone = await openPhone({ near: POSTCODE, as: customer });

  await getEmptyHeart(phone).click();
  await expect(phone.text(/You can keep 200 favourites/)).toBeVisible();
});

test('the last of several rapid taps wins', async ({ backend, openPhone }) => {
  await addTrader(backend);
  const customer = await addFollower(backend);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  const releaseRequests = await holdRequests(phone, FAVOURITE_URL);
  await getEmptyHeart(phone).click();
  await getFilledHeart(phone).click();
  await getEmptyHeart(phone).click();
  await getFilledHeart(phone).click();

  const removal = phone.page.waitForResponse(response => response.request().method() === 'DELETE');
  releaseRequests();
  await removal;
  expect(await listFavouriteNames(customer)).toEqual([]);
  await expect(getEmptyHeart(phone)).toBeVisible();
});

test('undo restores a removed favourite with its mute', async ({ backend, openPhone }) => {
  const { vendor } = await addTrader(backend);
  const customer = await addFollower(backend);
  await customer.call('PUT /v1/favourites/:id', { id: vendor.id, body: { muted: true } });
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await openFavourites(phone);
  await getFilledHeart(phone).click();
  await expect.poll(() => listFavouriteNames(customer)).toEqual([]);

  await phone.tap('Undo');
  await expect(getFilledHeart(phone)).toBeVisible();
  await expect
    .poll(() => customer.call('GET /v1/favourites'))
    .toMatchObject({ favourites: [{ muted: true }] });
});

test('a finished order has a heart for its vendor', async ({ backend, openPhone }) => {
  const customer = await addFollower(backend);
  const order = await addPastOrder(customer, await addTrader(backend));
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await phone.tab('Orders');
  await phone.tap(new RegExp(order.publicRef));

  await getEmptyHeart(phone).click();
  await expect.poll(() => listFavouriteNames(customer)).toEqual(['Taco Trike']);
});

test("a guest's heart is saved even if its first request drops", async ({ backend, openPhone }) => {
  const trader = await addTrader(backend);
  const phone = await openPhone({ near: POSTCODE });
  await phone.page.route(FAVOURITE_URL, route => route.abort(), { times: 1 });
  await getEmptyHeart(phone).click();

  await completeSignIn(phone, backend, 'follower@example.com');
  await expect
    .poll(() => trader.client.call('GET /v1/trader/vendor'))
    .toMatchObject({ followerCount: 1 });
  await expect(getFilledHeart(phone)).toBeVisible();
});

test("a guest's heart keeps a favourite that the account has", async ({ backend, openPhone }) => {
  const customer = await addFollower(backend, await addTrader(backend));
  const phone = await openPhone({ near: POSTCODE });
  await getEmptyHeart(phone).click();

  const saveResponse = phone.page.waitForResponse(FAVOURITE_URL);
  await completeSignIn(phone, backend, customer.profile.email);
  await saveResponse;
  expect(await listFavouriteNames(customer)).toEqual(['Taco Trike']);
});

test("cancelling sign-in discards the guest's heart", async ({ backend, openPhone }) => {
  await addTrader(backend);
  const phone = await openPhone({ near: POSTCODE });
  await getEmptyHeart(phone).click();
  await phone.tap('Back');

  await phone.tap('Your favourites');
  await completeSignIn(phone, backend, 'follower@example.com');
  await expect(phone.text('No favourites yet')).toBeVisible();
});
