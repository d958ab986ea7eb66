import { formatPence } from '../money';
import { visible, type FieldRule } from './rule';

function toNumber(input: unknown): number {
  if (typeof input === 'number') return input;
  const digits =
    typeof input === 'string' &&
    /^(\d+|\d*[.,]\d{1,2})\s*(km|mins?|minutes)?$/i.exec(input.trim())?.[1];
  return digits ? Number(digits.replace(',', '.')) : NaN;
}

export const decimal =
  (min: number, max: number): FieldRule<number> =>
  input => {
    const value = toNumber(input);
    return value >= min && value <= max
      ? { value }
      : { error: `Enter a number from ${min} to ${max}` };
  };

/** Rounds a magnitude below 1e-12 to 0, because PostgreSQL raises an underflow error on squaring a tiny value. */
export const degrees =
  (max: number): FieldRule<number> =>
  input =>
    decimal(-max, max)(typeof input === 'number' && Math.abs(input) < 1e-12 ? 0 : input);

export const whole =
  (min: number, max: number): FieldRule<number> =>
  input => {
    const { value } = decimal(min, max)(input);
    return value !== undefined && Number.isInteger(value)
      ? { value }
      : { error: `Enter a whole number from ${min} to ${max}` };
  };

/** Gives pence. Text is pounds as people type them (`8.2`, `£4.35`, `4,35`, `80p`); a number is already pence. */
export const money =
  (maxPence: number): FieldRule<number> =>
  input => {
    let pence = input;
    if (typeof input === 'string') {
      const amount = visible(input)
        .replace(/^£\s*(\d+\.\d\d)p$/i, '$1')
        .replace(/^£\s*/, '');
      if (/^\d*\.\d{3,}$/.test(amount))
        return { error: 'Use at most two decimal places, like 5.10' };
      if (/^\d+\s*p$/i.test(amount)) pence = parseInt(amount, 10);
      else if (/^(\d+[.,]?|\d*[.,]\d{1,2})$/.test(amount))
        pence = Math.round(Number(amount.replace(',', '.')) * 100);
    }
    if (typeof pence !== 'number' || !Number.isInteger(pence) || pence < 0)
      return { error: 'Enter an amount in pounds, like 4.50' };
    return pence > maxPence
      ? { error: `Enter ${formatPence(maxPence)} or less` }
      : { value: pence };
  };
