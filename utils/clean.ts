import type { FieldRule } from '@trundle/shared/fields/rule';

/** The value of a field that its form has already validated with the same rule. */
export function clean<T>(rule: FieldRule<T>, typed: unknown): T {
  const result = rule(typed);
  if (result.error !== undefined) throw new Error(result.error);
  return result.value;
}
