import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compareListings, featuredSession, searchKey } from './discovery';

const NOW = Date.parse('2027-03-26T12:00:00Z');
const hours = (from: number, to: number, acceptingOrders = true) => ({
  startsAt: NOW + from * 3_600_000,
  endsAt: NOW + to * 3_600_000,
  acceptingOrders,
});

const inAnyOrder = <T>(list: T[], check: (shuffled: T[]) => void) =>
  fc.assert(fc.property(fc.shuffledSubarray(list, { minLength: list.length }), check), { seed: 2 });

describe('the featured session', () => {
  it.each([
    [
      'the open one, before an earlier one taking no orders',
      [hours(0, 2), hours(-1, 2, false), hours(5, 6)],
    ],
    ['the earliest when none is open', [hours(3, 9), hours(5, 6), hours(-2, 0)]],
    ['one that ends exactly 7 days on', [hours(166, 168), hours(165, 169)]],
  ])('is %s', (_, sessions) =>
    inAnyOrder(sessions, shuffled => {
      expect(featuredSession(shuffled, NOW)).toBe(sessions[0]);
    }),
  );

  it('is none when all are over or too far off', () => {
    expect(featuredSession([hours(-2, 0), hours(167, 169)], NOW)).toBeUndefined();
  });
});

it('sorts open first, then by shown distance, with independents leading a tie', () => {
  const sorted = [
    { id: 'f', openNow: true, distanceKm: 1.94, isIndependent: false },
    { id: 'e', openNow: true, distanceKm: 2.04, isIndependent: true },
    { id: 'c', openNow: true, distanceKm: 2.01, isIndependent: false },
    { id: 'd', openNow: true, distanceKm: 1.96, isIndependent: false },
    { id: 'b', openNow: true, distanceKm: 14, isIndependent: true },
    { id: 'a', openNow: false, distanceKm: 0.1, isIndependent: true },
  ];
  inAnyOrder(sorted, shuffled => {
    expect(shuffled.sort(compareListings)).toEqual(sorted);
  });
});

it.each([
  ['José’s Café', "JOSE'S cafe"],
  ['Fish & Chips', 'fish and chips'],
  ['Bánh Mì Phở', 'banh-mi pho'],
  ['Đà Nẵng', 'da nang'],
  ['Łódź Pierogi', 'lodz pierogi'],
  ['Smørrebrød', 'smorrebrod'],
  ['Fırın', 'firin'],
  ['Weißwurst', 'weisswurst'],
  ['O´Neill', 'oneill'],
  ['\u202aBao\u200b', 'bao'],
])('finds %s by %s', (name, typed) => {
  expect(searchKey(name)).toBe(searchKey(typed));
});

it('keeps digits and other scripts in a name', () => {
  expect(searchKey('No. 88 饺子')).toBe('no88饺子');
});
