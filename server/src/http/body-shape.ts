import { LIMITS } from '@trundle/shared/limits';
import { ApiError } from '../common/api-error';

const isContainer = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

const nestsBeyond = (value: unknown, depth: number): boolean =>
  isContainer(value) &&
  (depth === 0 || Object.values(value).some(inner => nestsBeyond(inner, depth - 1)));

/** Refuses a body that no route could take, before validation walks through all of it. */
export function bodyFault(body: unknown): ApiError | undefined {
  if (body === undefined) return undefined;
  if (!isContainer(body) || Array.isArray(body))
    return new ApiError('bad_request', 'The request must be a JSON object');
  if (nestsBeyond(body, LIMITS.bodyDepth))
    return new ApiError('bad_request', `The request is nested over ${LIMITS.bodyDepth} deep`);
  return undefined;
}
