import { LIMITS } from '../limits';
import { typed } from './rule';

/** Has no pair that looks alike at a hatch, and no vowel to spell a word with. */
export const REFERENCE_ALPHABET = '23456789BCDFGHJKMNPQRTVWXY';

export const REFERENCE_LENGTH = 6;

const code = (error: string, pattern: RegExp) =>
  typed(error, input => {
    const compact = input.replace(/[\s#-]/g, '').toUpperCase();
    return pattern.test(compact) ? compact : null;
  });

export const orderReference = code(
  `Enter the ${REFERENCE_LENGTH}-character reference from your e-mail`,
  new RegExp(`^[${REFERENCE_ALPHABET}]{${REFERENCE_LENGTH}}$`),
);

export const emailedCode = code(
  `Enter the ${LIMITS.codeDigits}-digit code from your e-mail`,
  new RegExp(`^\\d{${LIMITS.codeDigits}}$`),
);
