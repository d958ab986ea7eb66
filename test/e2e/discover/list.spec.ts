import { LIMITS } from '@trundle/shared/limits';
import { formatHours, formatTime } from '@trundle/shared/londonTime';
import { addSession } from '../../support/trader';
import {
  addTrader,
  cloneVendor,
  getVendorCard,
  getVendorCards,
  POSTCODE,
  sortByCardPosition,
  toggleFilter,
  TOMORROW,
} from '../steps/discover';
import { expect, test } from '../support/journey';

test('a card shows cuisines, hours, pitch and fulfilment', async ({ backend, openPhone }) => {
  const { session } = await addTrader(backend, {
    cuisines: ['mexican', 'vegan'],
    deliveryEnabled: true,
  });
  const card = getVendorCard(await openPhone({ near: POSTCODE }));

  await expect(card).toContainText('Mexican · Vegan');
  await expect(card).toContainText(`Until ${formatTime(session.endsAt)}`);
  await expect(card).toContainText('Market Square');
  await expect(card).toContainText('Collection');
  await expect(card).toContainText('Delivery £2.50');
});

test('only an independent vendor has the badge', async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'Taco Trike', isIndependent: true });
  await addTrader(backend, { name: 'Burger Chain', isIndependent: false });
  const phone = await openPhone({ near: POSTCODE });

  await expect(getVendorCard(phone, 'Taco Trike')).toContainText('Independent');
  await expect(getVendorCard(phone, 'Burger Chain')).not.toContainText('Independent');
});

test('sorts by open state, then distance, then independence', async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'Closed Van', northKm: 0, hours: TOMORROW });
  await addTrader(backend, { name: 'Far Van', northKm: 3 });
  await addTrader(backend, { name: 'Near Chain', northKm: 1, isIndependent: false });
  await addTrader(backend, { name: 'Near Van', northKm: 1 });
  const phone = await openPhone({ near: POSTCODE });

  const expected = ['Near Van', 'Near Chain', 'Far Van', 'Closed Van'];
  await expect.poll(() => sortByCardPosition(phone, expected)).toEqual(expected);
});

test('a card describes the session inside the radius', async ({ backend, openPhone }) => {
  const { client } = await addTrader(backend, { northKm: 40 });
  const nearPitch = await client.call('POST /v1/trader/pitches', {
    body: { placeLabel: 'Canal Yard', postcode: POSTCODE },
  });
  const nearSession = await addSession(client, nearPitch.id, ...TOMORROW);
  const card = getVendorCard(await openPhone({ near: POSTCODE }));

  await expect(card).toContainText('Closed now');
  await expect(card).toContainText('0.0 km');
  await expect(card).toContainText(formatHours(nearSession));
});

test('widening to 15 km finds a vendor 10 km away', async ({ backend, openPhone }) => {
  await addTrader(backend, { northKm: 10 });
  const phone = await openPhone({ near: POSTCODE });
  await expect(phone.text('No vendors trading near here yet')).toBeVisible();

  await phone.tap('Widen to 15 km');
  await expect(getVendorCard(phone)).toContainText('10.0 km');
});

test('the end of the list offers the wider radius', async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'Near Van' });
  await addTrader(backend, { name: 'Far Van', northKm: 10 });
  const phone = await openPhone({ near: POSTCODE });

  await phone.tap('Look further away');
  await expect(getVendorCard(phone, 'Far Van')).toBeVisible();
});

test('name search ignores case, accents and apostrophes', async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'José’s Crêpes' });
  await addTrader(backend, { name: 'Taco Trike' });
  const phone = await openPhone({ near: POSTCODE });

  await phone.fill({ 'Search vendors': 'JOSES crepe' });
  await expect(getVendorCards(phone)).toHaveText([/^José’s Crêpes/]);
});

test('a cuisine chip lists only that cuisine', async ({ backend, openPhone }) => {
  await addTrader(backend, { name: 'Pizza Pedaller', cuisines: ['italian', 'pizza'] });
  await addTrader(backend, { name: 'Taco Trike', cuisines: ['mexican'] });
  const phone = await openPhone({ near: POSTCODE });

  await toggleFilter(phone, 'Pizza');
  await expect(getVendorCards(phone)).toHaveText([/^Pizza Pedaller/]);
});

test('"Clear filters" resets a search that has no match', async ({ backend, openPhone }) => {
  await addTrader(backend);
  const phone = await openPhone({ near: POSTCODE });
  await toggleFilter(phone, 'Delivers');
  await phone.fill({ 'Search vendors': 'sushi' });

  await phone.tap('Clear filters');
  await expect(getVendorCard(phone)).toBeVisible();
  await expect(phone.field('Search vendors')).toHaveValue('');
});

test.describe('with a vendor on the third page', () => {
  test.beforeEach(async ({ backend }) => {
    await cloneVendor(backend, await addTrader(backend), 2 * LIMITS.pageSize);
    await addTrader(backend, { name: 'Last Van', northKm: 4, cuisines: ['greek'] });
  });

  test('scrolling loads every page', async ({ openPhone }) => {
    const phone = await openPhone({ near: POSTCODE });
    await getVendorCards(phone).first().hover();

    await expect(async () => {
      await phone.page.mouse.wheel(0, 5000);
      await expect(getVendorCard(phone, 'Last Van')).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });
  });

  test('name search finds it without scrolling', async ({ openPhone }) => {
    const phone = await openPhone({ near: POSTCODE });
    await phone.fill({ 'Search vendors': 'last' });
    await expect(getVendorCards(phone)).toHaveText([/^Last Van/]);
  });

  test('a cuisine chip finds it without scrolling', async ({ openPhone }) => {
    const phone = await openPhone({ near: POSTCODE });
    await toggleFilter(phone, 'Greek');
    await expect(getVendorCards(phone)).toHaveText([/^Last Van/]);
  });
});
