import {
  cardExpiry,
  formatCardNumber,
  formatExpiry,
  parseCardNumber,
  securityCodeFor,
} from './cardFields';

it.each([
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['４２４２４', '4242 4'],
  ['4242 ', '4242'],
])('formats the card number "%s" as "%s"', (input, expected) => {
  expect(formatCardNumber(input)).toBe(expected);
});

it.each(['329', '0329', '3/29', '03 / 2029', '2029-03'])(
  'formats the pasted expiry "%s"',
  input => {
    expect(formatExpiry(input)).toBe('03/29');
  },
);

it.each([
  ['329', '03/29'],
  ['1/29', '01/29'],
  ['12/29', '12/29'],
  ['122029', '12/29'],
])('formats the expiry "%s" typed one key at a time', (keys, expected) => {
  let value = '';
  for (const key of keys) value = formatExpiry(value + key);
  expect(value).toBe(expected);
});

it('rejects a card number with an incorrect check digit', () => {
  expect(parseCardNumber('4242 4242 4242 4241').error).toBe('Check the long number on your card');
});

it('rejects month 13', () => {
  expect(cardExpiry('13/29').error).toBe('Enter the month and year');
});

it('requires a 4-digit security code for American Express', () => {
  expect(securityCodeFor('3782 822463 10005')('123').error).toBe('Enter the 4-digit code');
});
