import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatTime } from './londonTime';
import { always } from './test/arbitraries';
import { at, kmNorth, SESSION, VENDOR } from './test/samples';
import { deliversTo, isOpen, isSessionSlot, readySlots, sessionSpan } from './trading';

const MINUTE = 60_000;

function slotsAt(now: string, startTime: string, endTime: string, prepMinutes: number) {
  const session = { ...SESSION, ...sessionSpan({ day: '2027-01-08', startTime, endTime }) };
  return readySlots({ ...VENDOR, prepMinutes }, session, at(now)).map(formatTime);
}

describe('ready times', () => {
  it('run on over midnight', () => {
    expect(slotsAt('23:20', '22:00', '01:00', 30)).toEqual([
      '00:00',
      '00:15',
      '00:30',
      '00:45',
      '01:00',
    ]);
  });

  it('include the very end for as long as there is time to cook', () => {
    expect(slotsAt('22:30:00', '20:00', '23:00', 30)).toEqual(['23:00']);
    expect(slotsAt('22:30:01', '20:00', '23:00', 30)).toEqual([]);
  });

  it('begin at opening time when ordering ahead', () => {
    expect(slotsAt('09:00', '13:00', '15:00', 20)[0]).toBe('13:00');
  });

  it('are exactly the quarter hours in the session that leave time to cook', () =>
    always(
      fc.property(
        fc.nat(365 * 1440),
        fc.integer({ min: 1, max: 1440 }),
        fc.integer({ min: -300 * MINUTE, max: 1500 * MINUTE }),
        fc.nat(180),
        (minuteOfYear, length, sinceStart, prepMinutes) => {
          const startsAt = Date.UTC(2027, 0, 1, 0, minuteOfYear);
          const session = { startsAt, endsAt: startsAt + length * MINUTE, acceptingOrders: true };
          const now = startsAt + sinceStart;
          const expected = Array.from({ length: length + 1 }, (_, n) => startsAt + n * MINUTE)
            .filter(time => new Date(time).getUTCMinutes() % 15 === 0)
            .filter(time => time - now >= prepMinutes * MINUTE);
          expect(readySlots({ ...VENDOR, prepMinutes }, session, now)).toEqual(expected);
          expect(expected.every(time => isSessionSlot(session, time))).toBe(true);
        },
      ),
    ));

  it.each([
    ['has closed down', { active: false }, {}, at('12:00')],
    ['has paused', { pausedUntil: at('12:10') }, {}, at('12:00')],
    ['is not accepting orders', {}, { acceptingOrders: false }, at('12:00')],
    ['is more than a week away', {}, {}, '2027-01-01T13:59:00Z'],
  ])('are none when the vendor %s', (_, vendor, session, now) => {
    expect(readySlots({ ...VENDOR, ...vendor }, { ...SESSION, ...session }, now)).toEqual([]);
  });

  it('stay on offer for a session that starts after a pause ends', () => {
    expect(readySlots({ ...VENDOR, pausedUntil: at('11:30') }, SESSION, at('11:00'))).toHaveLength(
      9,
    );
  });
});

it('keeps London time through a weekly repeat as the clocks change', () => {
  const friday = { day: '2027-03-26', startTime: '12:00', endTime: '14:00' };
  expect(sessionSpan(friday).startsAt).toBe('2027-03-26T12:00:00.000Z');
  expect(sessionSpan(friday, 1).startsAt).toBe('2027-04-02T11:00:00.000Z');
});

it('is open from the start until just before the end', () => {
  const times = ['11:59:59', '12:00', '13:59:59', '14:00'];
  expect(times.map(time => isOpen(SESSION, at(time)))).toEqual([false, true, true, false]);
});

it('delivers within the radius of the pitch, if at all', () => {
  expect(deliversTo(VENDOR, SESSION, kmNorth(2.99))).toBe(true);
  expect(deliversTo(VENDOR, SESSION, kmNorth(3.01))).toBe(false);
  expect(deliversTo({ ...VENDOR, deliveryEnabled: false }, SESSION, SESSION)).toBe(false);
});
