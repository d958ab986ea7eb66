import { formatHours } from '@trundle/shared/londonTime';
import {
  addTrader,
  getVendorCard,
  getVendorCards,
  POSTCODE,
  sortByCardPosition,
  toggleFilter,
  TOMORROW,
} from '../steps/discover';
import { addFollower, addPastOrder, openFavourites } from '../steps/favourites';
import { restartOffline } from '../steps/network';
import { waitForStoredText } from '../steps/storage';
import { updateVendor } from '../steps/traderApi';
import { expect, test } from '../support/journey';

test('the empty state leads to Discover', async ({ backend, openPhone }) => {
  const phone = await openPhone({ near: POSTCODE, as: await addFollower(backend) });
  await phone.tab('Account');
  await phone.tap(/^Favourites/);
  await expect(phone.text('No favourites yet')).toBeVisible();

  await phone.tap('Find vendors');
  await expect(phone.role('heading', 'Discover')).toBeVisible();
});

test('a favourite outside the radius shows its next session', async ({ backend, openPhone }) => {
  const trader = await addTrader(backend, {
    northKm: 40,
    placeLabel: 'Canal Yard',
    hours: TOMORROW,
  });
  const phone = await openPhone({ near: POSTCODE, as: await addFollower(backend, trader) });
  await openFavourites(phone);

  const card = getVendorCard(phone);
  await expect(card).toContainText('Closed now');
  await expect(card).toContainText('Canal Yard');
  await expect(card).toContainText(formatHours(trader.session));
  await expect(card).toContainText('40.0 km');
});

test('open favourites come first', async ({ backend, openPhone }) => {
  const closedTrader = await addTrader(backend, { name: 'Closed Van', hours: TOMORROW });
  const openTrader = await addTrader(backend, { name: 'Open Van', northKm: 20 });
  const customer = await addFollower(backend, closedTrader, openTrader);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await openFavourites(phone);

  const expected = ['Open Van', 'Closed Van'];
  await expect.poll(() => sortByCardPosition(phone, expected)).toEqual(expected);
});

test('a favourite without sessions shows "No dates yet"', async ({ backend, openPhone }) => {
  const trader = await addTrader(backend);
  await trader.client.call('POST /v1/trader/sessions/:id/cancel', {
    id: trader.session.id,
    body: {},
  });
  const phone = await openPhone({ near: POSTCODE, as: await addFollower(backend, trader) });
  await openFavourites(phone);

  await expect(getVendorCard(phone)).toContainText('No dates yet');
});

test('an inactive favourite shows "Closed down"', async ({ backend, openPhone }) => {
  const trader = await addTrader(backend);
  const customer = await addFollower(backend, trader);
  await updateVendor(trader, { active: false });
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await openFavourites(phone);

  await expect(getVendorCard(phone)).toContainText('Closed down');
});

test('"Order again" fills the basket from the last order', async ({ backend, openPhone }) => {
  const trader = await addTrader(backend);
  const customer = await addFollower(backend, trader);
  await addPastOrder(customer, trader);
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await openFavourites(phone);

  await phone.tap('Order again from Taco Trike');
  await expect(phone.role('tab', 'Basket, 1')).toHaveAttribute('aria-selected', 'true');
  await expect(phone.button(/^Checkout/)).toBeEnabled();
});

test('the list is readable after an offline start', async ({ backend, openPhone }) => {
  const customer = await addFollower(backend, await addTrader(backend, { northKm: 40 }));
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await waitForStoredText(phone, 'Taco Trike');

  await restartOffline(phone);
  await openFavourites(phone);
  await expect(phone.text('Offline')).toBeVisible();
  await expect(getVendorCard(phone)).toContainText('Market Square');
});

test("Discover's filter lists only favourites", async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'Pizza Pedaller' });
  const customer = await addFollower(backend, await addTrader(backend, { name: 'Taco Trike' }));
  const phone = await openPhone({ near: POSTCODE, as: customer });
  await expect(getVendorCards(phone)).toHaveCount(2);

  await toggleFilter(phone, 'Favourites');
  await expect(getVendorCards(phone)).toHaveText([/^Taco Trike/]);
});
