import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isDecided, readPayment, refundablePence } from './payment';
import { orderIdOf, paymentIdOf, refundIdOf } from './payment-ids';

const read = (given: any) => readPayment({ amount: 850, amount_capturable: 0, ...given });

it('makes ids of 30 characters that lead back to the order', () => {
  const property = fc.property(fc.uuid(), fc.nat(999), (id, refunds) => {
    expect(paymentIdOf(id)).toMatch(/^[\w-]{30}$/);
    expect(refundIdOf(id, refunds)).toMatch(/^[\w-]{30}$/);
    expect(orderIdOf(paymentIdOf(id))).toBe(id.replaceAll('-', ''));
  });
  fc.assert(property, { seed: 2027 });
});

it.each(['requires_merchant_action', 'review', 'conflicted', 'a_status_added_later'])(
  'waits on a payment that is %s',
  status => expect(isDecided(read({ status }))).toBe(false),
);

it('counts only what the bank agreed to', () => {
  expect(
    read({ status: 'partially_authorized_and_requires_capture', amount_capturable: 500 }),
  ).toMatchObject({ phase: 'held', pence: 500 });
  expect(refundablePence(read({ status: 'partially_captured', amount_received: 400 }))).toBe(400);
});

it('refunds nothing that is already back or on its way', () => {
  const refunds = ['succeeded', 'pending', 'review', 'failed'].map(status => ({
    status,
    amount: 100,
  }));
  expect(refundablePence(read({ status: 'succeeded', amount_received: 850, refunds }))).toBe(550);
});
