import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  formatDay,
  formatHours,
  formatLondon,
  londonDay,
  londonInstant,
  shiftDay,
  toIso,
} from './londonTime';

const HOUR = 3_600_000;
const byIntl = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/London',
  dateStyle: 'short',
  timeStyle: 'short',
});

const anyMinute = fc
  .integer({ min: Date.UTC(2000, 0) / 60_000, max: Date.UTC(2099, 0) / 60_000 })
  .map(minutes => minutes * 60_000);
const nearAClockChange = fc
  .tuple(
    fc.integer({ min: 2000, max: 2098 }),
    fc.constantFrom(2, 9),
    fc.integer({ min: 24, max: 32 }),
    fc.integer({ min: -90, max: 180 }),
  )
  .map(([year, month, day, minutes]) => Date.UTC(year, month, day, 0, minutes));
const forAnyInstant = (check: (ms: number) => void) =>
  fc.assert(fc.property(fc.oneof(anyMinute, nearAClockChange), check), { seed: 3, numRuns: 1500 });

describe.each([
  ['UTC', 12],
  ['Europe/London', 13],
  ['America/Los_Angeles', 5],
  ['Pacific/Chatham', 0],
])('in a process set to %s', (zone, localHour) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date('2027-07-01T12:00Z').getHours()).toBe(localHour);
  });
  afterAll(() => vi.unstubAllEnvs());

  it('reads the clock as Intl does', () =>
    forAnyInstant(ms => {
      expect(formatLondon(ms, 'yyyy-MM-dd HH:mm')).toBe(byIntl.format(ms));
    }));

  it('turns a clock reading back into its last occurrence', () =>
    forAnyInstant(ms => {
      const [day, time] = byIntl.format(ms).split(' ');
      const repeats = byIntl.format(ms + HOUR) === byIntl.format(ms);
      expect(londonInstant(day, time)).toBe(repeats ? ms + HOUR : ms);
    }));

  it('moves a time skipped in spring an hour on', () => {
    expect(toIso(londonInstant('2027-03-28', '01:30'))).toBe('2027-03-28T01:30:00.000Z');
  });

  it('counts calendar days across clock changes and leap days', () => {
    expect(shiftDay('2027-03-26', 7)).toBe('2027-04-02');
    expect(shiftDay('2027-10-31', 1)).toBe('2027-11-01');
    expect(shiftDay('2028-03-01', -1)).toBe('2028-02-29');
  });

  it("names days by London's midnight", () => {
    const now = '2027-06-04T22:30:00Z';
    expect(londonDay('2027-06-04T23:00:00Z')).toBe('2027-06-05');
    expect(formatDay('2027-06-04T22:59:00Z', now)).toBe('Today');
    expect(formatDay('2027-06-04T23:00:00Z', now)).toBe('Tomorrow');
    expect(formatDay('2027-06-05T23:00:00Z', now)).toBe('Sun 6 Jun');
    expect(formatHours({ startsAt: now, endsAt: '2027-06-05T00:00:00Z' })).toBe('23:30–01:00');
  });
});
