import fc from 'fast-check';
import { expect, it } from 'vitest';
import { distanceKm, formatDistance, getKmPerDegreeLng, KM_PER_DEGREE_LAT } from './distance';

const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
const point = fc.record({ lat: degrees(90), lng: degrees(180) });

it.each([
  ['London to Edinburgh', 51.5074, -0.1278, 55.9533, -3.1883, 533.7],
  ['a degree of latitude', 53, -2, 54, -2, 111.2],
  ['across the meridian', 51.48, -0.01, 51.48, 0.01, 1.4],
  ['pole to pole', 90, 0, -90, 0, 20015.1],
])('measures %s', (_, lat, lng, toLat, toLng, km) => {
  expect(distanceKm({ lat, lng }, { lat: toLat, lng: toLng })).toBeCloseTo(km, 1);
});

it('is zero in place, equal both ways, and never shortened by a detour', () => {
  fc.assert(
    fc.property(point, point, point, (a, b, via) => {
      expect(distanceKm(a, a)).toBe(0);
      expect(distanceKm(a, b)).toBeCloseTo(distanceKm(b, a), 6);
      expect(distanceKm(a, b)).toBeLessThan(distanceKm(a, via) + distanceKm(via, b) + 0.001);
    }),
    { seed: 5, numRuns: 500 },
  );
});

it('converts a degree of latitude to kilometres', () => {
  expect(KM_PER_DEGREE_LAT).toBeCloseTo(111.195, 3);
});

it.each([
  { lat: 0, expectedKm: 111.195 },
  { lat: 60, expectedKm: 55.598 },
])('converts a degree of longitude at latitude $lat to kilometres', ({ lat, expectedKm }) => {
  expect(getKmPerDegreeLng(lat)).toBeCloseTo(expectedKm, 3);
});

it('shows one decimal place', () => {
  expect([0, 0.25, 1.96, 2.04, 14.95].map(formatDistance)).toEqual([
    '0.0 km',
    '0.3 km',
    '2.0 km',
    '2.0 km',
    '15.0 km',
  ]);
});
