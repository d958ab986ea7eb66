import fc from 'fast-check';
import { expect, it } from 'vitest';
import { checkOrder } from './orderCheck';
import { buildLine } from './orderLines';
import { always } from './test/arbitraries';
import { at, kmNorth, SESSION, taco, VENDOR } from './test/samples';
import { pitchOf } from './trading';

/** One taco at `price`, as a customer who saw everything rightly would ask for it. */
function check({
  price = 700,
  qty = 1,
  km = null,
  request = {},
  vendor = {},
  facts = {},
}: any = {}): any {
  const item = taco({ pricePence: price });
  const deliveryFeePence = km === null ? 0 : 250;
  return checkOrder(
    {
      pitch: pitchOf(SESSION),
      lines: [buildLine(item, [], qty)],
      fulfilment: km === null ? 'collection' : 'delivery',
      readyAt: at('13:00'),
      deliveryFeePence,
      totalPence: price * qty + deliveryFeePence,
      ...request,
    },
    {
      vendor: { ...VENDOR, ...vendor },
      session: SESSION,
      items: [item],
      destination: km === null ? null : kmNorth(km),
      slotFull: false,
      now: at('12:00'),
      ...facts,
    },
  );
}

it('adds the fee for delivery alone', () => {
  expect(check({ price: 850, km: 1 }).totals.totalPence).toBe(1100);
  expect(check({ price: 850 }).totals.totalPence).toBe(850);
});

it('compares the minimum with the subtotal', () => {
  const vendor = { minOrderPence: 1000 };
  expect(check({ price: 1000, vendor }).totals.totalPence).toBe(1000);
  expect(check({ price: 999, vendor }).refusal.message).toBe(
    'Add £0.01 more to reach the £10.00 minimum',
  );
  expect(check({ price: 800, km: 1, vendor }).refusal.code).toBe('invalid_amount');
});

it('says how far away an address out of range is', () => {
  expect(check({ km: 5 }).refusal).toEqual({
    code: 'no_delivery',
    message:
      'That address is 5.0 km away, and Test Van delivers up to 3.0 km. You can collect instead.',
  });
  expect(check({ km: 3.02 }).refusal.message).toContain('just over 3.0 km away');
});

it.each([
  ['not_taking_orders', { facts: { now: at('13:47') }, request: { readyAt: at('14:00') } }],
  ['invalid_slot', { facts: { now: at('09:00') }, request: { readyAt: at('09:30') } }],
  ['invalid_slot', { request: { readyAt: at('13:05') } }],
  ['invalid_options', { facts: { items: [taco({ minChoices: 1 })] } }],
  ['no_delivery', { km: 1, vendor: { deliveryEnabled: false } }],
  ['invalid_amount', { price: 0 }],
  ['invalid_amount', { price: 50_000, qty: 5 }],
])('refuses with %s given %j', (code, given) => expect(check(given).refusal.code).toBe(code));

it.each([
  ['price', { facts: { items: [taco({ pricePence: 650 })] } }],
  ['fee', { km: 1, vendor: { deliveryFeePence: 300 } }],
  ['pitch', { facts: { session: { ...SESSION, ...kmNorth(1) } } }],
  ['slot_lapsed', { facts: { now: at('12:46') } }],
  ['slot_full', { facts: { slotFull: true } }],
])('reports a change of kind %s', (kind, given) => {
  expect(check(given).refusal).toMatchObject({ code: 'order_changed', changes: [{ kind }] });
});

it('passes only when the price, fee and total that the customer saw are all right', () => {
  const slip = fc.constantFrom(0, 0, 0, -1, 1, -250);
  const prices = fc.integer({ min: 300, max: 5000 });
  always(
    fc.property(
      prices,
      fc.integer({ min: 1, max: 20 }),
      slip,
      slip,
      slip,
      (price, qty, unit, fee, total) => {
        const lines = [buildLine(taco({ pricePence: price + unit }), [], qty)];
        const request = {
          lines,
          deliveryFeePence: 250 + fee,
          totalPence: price * qty + 250 + total,
        };
        const { totals } = check({ price, qty, km: 1, request });
        expect(totals?.totalPence).toBe(unit || fee || total ? undefined : request.totalPence);
      },
    ),
  );
});
