import type { ErrorBody, ErrorCode } from '@trundle/shared/api/errors';
import type { FieldRule } from '@trundle/shared/fields/rule';

export class Refusal extends Error {
  constructor(readonly body: ErrorBody) {
    super(body.message);
  }
}

export function refuse(code: ErrorCode, message: string, more?: Partial<ErrorBody>): never {
  throw new Refusal({ code, message, ...more });
}

export const refuseField = (field: string, message: string) =>
  refuse('invalid', message, { fields: { [field]: message } });

export const found = <T>(value: T | undefined) =>
  value ?? refuse('not_found', "We couldn't find that");

export const byId = <T extends { id: string }>(list: T[], id: string | null) =>
  found(list.find(each => each.id === id));

/** `input` with each field that has a rule cleaned by it. A field left out stays out. */
export function clean<T extends object>(input: T, rules: { [K in keyof T]?: FieldRule<T[K]> }): T {
  const cleaned = { ...input };
  for (const field of Object.keys(rules) as (keyof T & string)[]) {
    if (input[field] === undefined) continue;
    const { value, error } = rules[field]!(input[field]);
    cleaned[field] = error === undefined ? value : refuseField(field, error);
  }
  return cleaned;
}
