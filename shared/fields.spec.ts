import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FIELDS } from './fields';
import { formatPhone } from './fields/contact';
import { LIMITS } from './limits';
import { formatPence } from './money';

// prettier-ignore
const READS: [field: keyof typeof FIELDS, value: unknown, typed: unknown[]][] = [
  ['price', 510, ['5.10', '5.1', ' £ 5.10 ', '5,10', '510p', '£５.１０', '£5.10p', 510]],
  ['price', 820, ['8.2']],
  ['price', 435, ['£4.35']],
  ['price', 500, ['5', '5.']],
  ['price', 50, ['.5', '50p']],
  ['postcode', 'SW1A 1AA', ['sw1a1aa', ' SW1A  1AA ', 'SW1A-1AA', 'SW1A IAA', '\u202aSW1A\u00a01AA']],
  ['postcode', 'M1 1AE', ['m11ae', 'M11 AE', 'M1 1AE.']],
  ['postcode', 'OX1 1AA', ['0X1 1AA']],
  ['postcode', 'SO14 7DU', ['S014 7DU']],
  ['phone', '+447700900123', ['07700 900123', '+44 (0)7700 900123', '0044 7700-900-123', '7700900123', '\u202a+44 7700 900123\u202c']],
  ['phone', '+442079460123', ['(020) 7946 0123']],
  ['phone', '+12025550123', ['+1 (202) 555-0123']],
  ['email', "o'neill+food@example.com", [" O'Neill+food@Example.com ", 'o’neill+food@example.com']],
  ['emailedCode', '012345', ['012 345', ' 012-345\n']],
  ['orderReference', 'K7M2QX', ['k7m 2qx', '#K7M2QX']],
  ['clockTime', '17:30', ['17:30', '17.30', '1730', '5:30pm', '5.30 PM']],
  ['clockTime', '09:00', ['9', '9am', '900']],
  ['clockTime', '00:00', ['12am', '0:00']],
  ['day', '2028-02-29', ['2028-02-29']],
  ['instant', '2027-03-26T12:00:00.000Z', ['2027-03-26T12:00:00Z']],
  ['name', 'Bao Bike', ['  Bao \n Bike ']],
  ['note', 'No onion\nThanks', ['No onion\r\nThanks\n']],
  ['note', '🌮'.repeat(200), ['🌮'.repeat(200)]],
  ['deliveryRadiusKm', 2.5, ['2.5', '2,5 km', 2.5]],
  ['prepMinutes', 15, ['15', '15 mins']],
  ['portionsLeft', null, ['', ' ', null]],
  ['portionsLeft', 0, ['0', 0]],
  ['lng', 0, [0, 1e-200]],
  ['lng', -0.0001, [-0.0001]],
];

// prettier-ignore
const REFUSES: [field: keyof typeof FIELDS, typed: unknown[]][] = [
  ['price', ['', '£', 'free', '-1', '1e2', '1,000', '500.01', 5.5, NaN]],
  ['postcode', ['', 'M1', 'SW1A 1A', 'SW11 1A', '1A1 1AA', 'Leeds', 'Goole', '12345']],
  ['phone', ['', '123', '07700 90012', '07700 9001234', '+44 123', 'call me']],
  ['email', ['', 'name', 'name@example', 'a b@example.com', 'a@example.com,b@example.com', 'a@example.com\nBcc: b@example.com']],
  ['emailedCode', ['12345', '1234567', 123456]],
  ['orderReference', ['K7M2Q', 'K7M2QO']],
  ['clockTime', ['', '25:00', '12:60', '13pm', '0am']],
  ['day', ['2027-02-29', '2027-13-01', '26/03/2027']],
  ['instant', ['2027-03-26T12:00:00', '2027-02-30T12:00:00Z', '2027-03-26T25:00:00Z']],
  ['name', ['', ' \n', '\u200b', 'a\0b', '\ud83c', 'x'.repeat(81), 7]],
  ['note', ['x'.repeat(201)]],
  ['quantity', [0, 21, 1.5, '', null]],
  ['alertRadiusKm', [0, 11]],
  ['ordersPerSlot', [0]],
  ['lat', [90.1, NaN, Infinity]],
];

it.each(READS)('reads %s as people type it (%#)', (field, value, typed) => {
  expect(typed.map(FIELDS[field])).toEqual(typed.map(() => ({ value })));
});

it.each(REFUSES)('refuses a bad %s', (field, typed) => {
  expect(typed.map(FIELDS[field])).toEqual(typed.map(() => ({ error: expect.any(String) })));
});

it('says why 5.105 is not a price', () => {
  expect(FIELDS.price('5.105').error).toBe('Use at most two decimal places, like 5.10');
});

it('reads back every price that it shows', () => {
  const prices = Array.from({ length: LIMITS.pricePence + 1 }, (_, pence) => pence);
  expect(prices.filter(pence => FIELDS.price(formatPence(pence)).value !== pence)).toEqual([]);
});

it.each(['07700 900123', '020 7946 0123', '0161 496 0123', '01632 960123', '+12025550123'])(
  'shows %s as it is written',
  written => {
    expect(formatPhone(FIELDS.phone(written).value)).toBe(written);
  },
);

describe.each(Object.entries(FIELDS))('%s', (_, rule) => {
  const sample = fc.constantFrom(
    ...READS.flatMap(row => row[2]),
    ...REFUSES.flatMap(row => row[1]),
  );
  const mistyped = fc
    .tuple(sample.map(String), fc.nat(12), fc.string({ maxLength: 1 }))
    .map(([text, at, key]) => text.slice(0, at) + key + text.slice(at + 1));

  it('gives a reason or a clean value for anything, and a clean value passes unchanged', () => {
    fc.assert(
      fc.property(
        fc.oneof(sample, mistyped, fc.nat(200), fc.jsonValue(), fc.string({ unit: 'binary' })),
        input => {
          const result = rule(input);
          if (result.error === undefined) expect(rule(result.value)).toEqual(result);
          else expect(result.error).toMatch(/^[A-Z]/);
        },
      ),
      { seed: 4, numRuns: 500 },
    );
  });
});
