import type { FieldRule } from '@trundle/shared/fields/rule';
import { isUUID } from 'class-validator';

/** Gives lower case, as PostgreSQL does, so that ids compare equal as text. */
export const uuid: FieldRule<string> = input =>
  typeof input === 'string' && isUUID(input, 'loose')
    ? { value: input.toLowerCase() }
    : { error: 'This must be an id' };
