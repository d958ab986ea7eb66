import { FIELDS } from '@trundle/shared/fields';
import type { FieldRule } from '@trundle/shared/fields/rule';

/** Formats `pence` for a text input: 450 becomes `4.50`. */
export const formatPriceInput = (pence: number) => (pence / 100).toFixed(2);

/** Parses a price, treating empty input as 0. */
export const PRICE_OR_FREE: FieldRule<number> = input => FIELDS.price(String(input).trim() || 0);
