import { fix, toNormalised } from 'postcode';
import { LIMITS } from '../limits';
import { typed } from './rule';

const EMAIL = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9-]+\.)+[a-z0-9-]{2,}$/;

export const email = typed('Enter an e-mail address, like name@example.com', input => {
  const address = input.toLowerCase().replace(/’/g, "'");
  return address.length <= LIMITS.email && EMAIL.test(address) ? address : null;
});

/** Gives E.164. A number with no country code is taken as British. */
export const phone = typed('Enter a phone number, like 07700 900123', input => {
  const digits = input.replace(/\(0\)|[\s().\u2010-\u2015-]/g, '').replace(/^00/, '+');
  const british = /^(?:\+?440?|0|(?=7\d{9}$))(7\d{9}|[1-689]\d{8,9})$/.exec(digits);
  if (british) return `+44${british[1]}`;
  return /^\+(?!44)[1-9]\d{7,14}$/.test(digits) ? digits : null;
});

/** A stored number as it is written in Britain. */
export const formatPhone = (e164: string) =>
  e164
    .replace(/^\+44(2\d)(\d{4})/, '0$1 $2 ')
    .replace(/^\+44(1\d1|11\d|[389]\d\d)(\d{3})/, '0$1 $2 ')
    .replace(/^\+44(\d{4})/, '0$1 ');

/** Gives `SW1A 1AA`, mending the usual slips of O for 0 and I for 1. */
export const postcode = typed('Enter a full postcode, like M1 1AE', input => {
  // P01 fits the pattern as it stands, but no district has a leading zero: it is PO1.
  const compact = input.replace(/[\s.,\u2010-\u2015-]/g, '').replace(/^([cpsy])0(?=\d\d)/i, '$1O');
  // No postcode ends in I or O, so a digit in the last two places means that it is unfinished.
  if (!/\d.*[a-z]{2}$/i.test(compact)) return null;
  // A digit at the start is a slip only in the areas that begin with I or O.
  if (/^(?!1[gmpv]|0[lx])\d/i.test(compact)) return null;
  return toNormalised(compact) ?? toNormalised(fix(compact));
});
