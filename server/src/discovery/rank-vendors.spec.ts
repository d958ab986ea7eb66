import { compareListings, featuredSession } from '@trundle/shared/discovery';
import { distanceKm } from '@trundle/shared/distance';
import { isOpen } from '@trundle/shared/trading';
import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getPointBounds } from './bounds';
import { PackedSessions } from './packed-sessions';
import { rankVendors } from './rank-vendors';
import { SpatialMap } from './spatial-map';

const NOW = Date.parse('2027-03-26T12:10:00Z');

// Lerwick, where a degree of longitude is shortest. The area is small, so shown distances often tie.
const POINT = {
  lat: fc.integer({ min: 60_1450, max: 60_1650 }).map(value => value / 10_000),
  lng: fc.integer({ min: -1_1700, max: -1_1300 }).map(value => value / 10_000),
};

const SESSION = fc
  .record({
    ...POINT,
    id: fc.uuid(),
    startsAt: fc.integer({ min: -4, max: 3 }).map(hours => NOW + hours * millisecondsInHour),
    acceptingOrders: fc.boolean(),
  })
  .map(session => ({ ...session, endsAt: session.startsAt + 2 * millisecondsInHour }));

const VENDOR = fc.record({
  id: fc.uuid(),
  isIndependent: fc.boolean(),
  sessions: fc
    .array(SESSION, { minLength: 1, maxLength: 2 })
    .map(sessions => sessions.toSorted((first, second) => first.startsAt - second.startsAt)),
});

const VENDORS = fc.uniqueArray(VENDOR, { minLength: 100, selector: vendor => vendor.id });

const QUERY = fc.record({ ...POINT, radiusKm: fc.constantFrom(0.3, 1, 15) });

const buildIndex = vendors =>
  new SpatialMap(
    vendors.map(vendor => ({
      ...vendor,
      ...getPointBounds(vendor.sessions),
      sessions: new PackedSessions(vendor.sessions),
    })),
  );

function rankWithoutCutoff(vendors, query) {
  const listings = vendors.flatMap(({ id, isIndependent, sessions }) => {
    const inRadius = sessions.filter(session => distanceKm(query, session) <= query.radiusKm);
    const session = featuredSession(inRadius, NOW);
    if (!session) return [];
    const openNow = isOpen(session, NOW);
    return { id, isIndependent, openNow, distanceKm: distanceKm(query, session) };
  });
  return listings.sort(compareListings);
}

test('the distance cutoff never changes the first `limit` results', () => {
  const property = fc.property(
    VENDORS,
    QUERY,
    fc.integer({ min: 1, max: 30 }),
    (vendors, query, limit) => {
      const expected = rankWithoutCutoff(vendors, query).slice(0, limit);

      const matches = rankVendors(buildIndex(vendors), { query, now: NOW, limit });

      expect(matches).toMatchObject(expected);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300, unbiased: true, endOnFailure: true });
});
