import { compareListings, featuredSession, searchKey } from '@trundle/shared/discovery';
import { distanceKm } from '@trundle/shared/distance';
import { isOpen } from '@trundle/shared/trading';
import fc from 'fast-check';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { setUpTrader, vendorInput } from '../../../test/support/trader';
import { useServer } from '../../test/harness';
import { Database } from '../database/database.service';
import { TradingSessionEntity } from '../sessions/entities/trading-session.entity';
import { VendorEntity } from '../vendors/entities/vendor.entity';

const server = useServer();

// Sessions start and end on the hour, so none changes state while a test runs. The week has a clock change.
const NOON = Date.parse('2027-03-26T12:00:00Z');
const NOW = NOON + 10 * 60_000;
const hoursOn = (hours: number) => new Date(NOON + hours * 3_600_000).toISOString();

const around = (middle: number, spread: number) =>
  fc.integer({ min: -1000, max: 1000 }).map(step => middle + (step / 1000) ** 3 * spread);
const PLACE = { lat: around(51.5, 0.2), lng: around(-0.02, 0.3) };
const usually = fc.integer({ min: 0, max: 7 }).map(roll => roll > 0);

const SESSION = fc
  .record({
    ...PLACE,
    id: fc.uuid({ version: 4 }),
    start: fc.oneof(fc.integer({ min: -6, max: 2 }), fc.integer({ min: -25, max: 180 })),
    hours: fc.constantFrom(1, 2, 4, 25),
    acceptingOrders: usually,
    stands: usually,
  })
  .map(({ start, hours, stands, ...session }) => ({
    ...session,
    placeLabel: 'Market',
    startsAt: hoursOn(start),
    endsAt: hoursOn(start + hours),
    cancelledAt: stands ? null : hoursOn(-1),
  }));

const VENDORS = fc.sample(
  fc.record({
    id: fc.uuid({ version: 4 }),
    name: fc.constantFrom(
      "José's Café",
      'Fish & Chips',
      'O’Neill’s',
      'BAO bike',
      '100% Dosa',
      'Taco Van',
    ),
    cuisines: fc.subarray(['thai', 'pizza', 'vegan'], { minLength: 1 }),
    deliveryEnabled: fc.boolean(),
    isIndependent: fc.boolean(),
    active: usually,
    followed: usually.map(common => !common),
    sessions: fc.array(SESSION, { maxLength: 5 }),
  }),
  { seed: 7, numRuns: 1300, unbiased: true },
);

const QUERY = fc.record(
  {
    ...PLACE,
    radiusKm: fc.constantFrom(0.1, 0.85, 2, 15),
    q: fc.constantFrom('', 'a', 'JOSES cafe', 'fish and', "o'neill", '%', '_', 'zzz'),
    cuisine: fc.constantFrom('thai', 'pizza', 'greek'),
    delivers: fc.boolean(),
    favourites: usually.map(common => !common),
  },
  { requiredKeys: ['lat', 'lng'] },
);

/** What the shared rules say, with no database. */
function expected(query) {
  const matches = vendor =>
    vendor.active &&
    searchKey(vendor.name).includes(searchKey(query.q ?? '')) &&
    (!query.cuisine || vendor.cuisines.includes(query.cuisine)) &&
    (!query.delivers || vendor.deliveryEnabled) &&
    (!query.favourites || vendor.followed);
  const inRange = session =>
    !session.cancelledAt && distanceKm(query, session) <= (query.radiusKm ?? 5);
  return VENDORS.filter(matches)
    .flatMap(vendor => {
      const session = featuredSession(
        vendor.sessions.filter(inRange).sort((a, b) => (a.id < b.id ? -1 : 1)),
        NOW,
      );
      return session
        ? {
            ...vendor,
            session,
            openNow: isOpen(session, NOW),
            distanceKm: distanceKm(query, session),
          }
        : [];
    })
    .sort(compareListings);
}

const brief = listing =>
  `${listing.id} ${listing.session.id} ${listing.openNow} ${listing.distanceKm}`;

let follower;

async function readPages(query, betweenPages?: () => Promise<unknown>) {
  const listings = [];
  let cursor;
  do {
    const page = await follower.call('GET /v1/vendors', { query: { ...query, cursor } });
    listings.push(...page.vendors);
    cursor = page.nextCursor;
    await betweenPages?.();
  } while (cursor);
  return listings;
}

beforeAll(async () => {
  await server.setClock(NOW);
  follower = await server.signedIn();
  const { manager } = server.get(Database);
  await manager.insert(
    VendorEntity,
    VENDORS.map(vendor => ({ ...vendorInput(), ...vendor, searchKey: searchKey(vendor.name) })),
  );
  await manager.insert(
    TradingSessionEntity,
    VENDORS.flatMap(({ id, sessions }) => sessions.map(each => ({ ...each, vendorId: id }))),
  );
  await server.sql('INSERT INTO favourites (user_id, vendor_id) SELECT $1, unnest($2::uuid[])', [
    follower.profile.id,
    VENDORS.filter(vendor => vendor.followed).map(vendor => vendor.id),
  ]);
});

beforeEach(() => server.setClock(NOW));

it('lists and pins what the shared rules do, across every page', () =>
  fc.assert(
    fc.asyncProperty(QUERY, async query => {
      const listings = expected(query);
      expect((await readPages(query)).map(brief)).toEqual(listings.map(brief));
      expect((await follower.call('GET /v1/vendor-pins', { query })).pins).toEqual(
        listings.map(({ id, name, openNow, session: { id: sessionId, lat, lng } }) => ({
          vendorId: id,
          sessionId,
          name,
          openNow,
          lat,
          lng,
        })),
      );
    }),
    {
      seed: 11,
      numRuns: 60,
      unbiased: true,
      endOnFailure: true,
      examples: [{}, { q: 'a' }, { cuisine: 'thai' }].map(filter => [
        { lat: 51.5, lng: 0, radiusKm: 15, ...filter },
      ]),
    },
  ));

it('neither loses nor repeats a vendor who opens or closes between pages', async () => {
  const query = { lat: 51.5, lng: -0.02, radiusKm: 0.5 };
  const listings = await readPages(query, () => server.advance(3_600_000));
  expect(listings.length).toBeGreaterThan(90);
  expect(listings.map(each => each.id)).toEqual(expected(query).map(each => each.id));
});

it('shows a guest with no headers an open vendor 2 km away', async () => {
  const { vendor, session } = await setUpTrader(await server.signedIn());
  const { body } = await server
    .client()
    .request('GET', `/v1/vendors?lat=${session.lat + 0.018}&lng=${session.lng}`, undefined, {});
  expect(body).toMatchObject({
    vendors: [
      { id: vendor.id, name: 'Taco Trike', openNow: true, distanceKm: expect.closeTo(2, 1) },
    ],
    nextCursor: null,
  });
});

it.each([
  ['lat=51&lng=0&favourites=true', 401],
  ['lat=51', 422],
  ['lat=91&lng=0', 422],
  ['lat=51&lng=0&radiusKm=16', 422],
  ['lat=51&lng=0&cursor=nonsense', 422],
  ['lat=90&lng=180', 200],
  ['lat=5e-324&lng=5e-324', 200],
])('answers ?%s with %d', async (search, status) => {
  expect(await server.client().request('GET', `/v1/vendors?${search}`)).toMatchObject({ status });
});
