import fc from 'fast-check';
import { expect, it } from 'vitest';
import { FIELDS } from './fields';
import { LIMITS } from './limits';
import { formatPence, shortfallPence, totalsOf } from './money';
import { always } from './test/arbitraries';

const pence = fc.nat(LIMITS.pricePence);
const lines = fc.array(fc.record({ unitPence: pence, qty: fc.integer({ min: 1, max: 20 }) }));

it('adds up every single portion, and the fee for delivery alone', () =>
  always(
    fc.property(lines, pence, (basket, fee) => {
      let subtotalPence = 0;
      for (const { unitPence, qty } of basket)
        for (let n = 0; n < qty; n++) subtotalPence += unitPence;
      expect(totalsOf(basket, 'collection', fee)).toEqual({
        subtotalPence,
        deliveryFeePence: 0,
        totalPence: subtotalPence,
      });
      expect(totalsOf(basket, 'delivery', fee)).toEqual({
        subtotalPence,
        deliveryFeePence: fee,
        totalPence: subtotalPence + fee,
      });
    }),
  ));

it('shows any price to the penny, and reads it back the same', () =>
  always(
    fc.property(pence, amount => {
      const digits = String(amount).padStart(3, '0');
      expect(formatPence(amount)).toBe(`£${digits.slice(0, -2)}.${digits.slice(-2)}`);
      expect(FIELDS.price(formatPence(amount))).toEqual({ value: amount });
    }),
  ));

it.each([
  ['5.10', { value: 510 }],
  ['8.2', { value: 820 }],
  ['£4.35', { value: 435 }],
  ['5.105', { error: 'Use at most two decimal places, like 5.10' }],
])('reads the typed price %s', (typed, result) => expect(FIELDS.price(typed)).toEqual(result));

it('asks for nothing more once the minimum is met exactly', () => {
  expect([999, 1000, 1001].map(subtotal => shortfallPence(subtotal, 1000))).toEqual([1, 0, 0]);
});
