import { expect, it } from 'vitest';
import { networkOf } from './network';

it.each([
  ['2001:db8:1:2::1', '2001:db8:1:2:aaaa::9', true],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('takes %s and %s as one network: %s', (a, b, same) => {
  expect(networkOf(a) === networkOf(b)).toBe(same);
});
