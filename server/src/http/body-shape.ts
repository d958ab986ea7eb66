import { LIMITS } from '@trundle/shared/limits';
import { ApiError, tooLarge } from '../common/api-error';

const isContainer = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

const isTooWide = (container: object) =>
  !Array.isArray(container) && Object.keys(container).length > LIMITS.fieldsPerObject;

/** Refuses a body that no route could take, before validation spends seconds walking through it. */
export function bodyFault(body: unknown): ApiError | undefined {
  if (body === undefined) return undefined;
  if (!isContainer(body) || Array.isArray(body))
    return new ApiError('bad_request', 'The request must be a JSON object');

  let seen = 0;
  for (let level = [body], depth = 1; level.length > 0; depth++) {
    seen += level.length;
    if (seen > LIMITS.bodyObjects || level.some(isTooWide)) return tooLarge();
    if (depth > LIMITS.bodyDepth)
      return new ApiError('bad_request', `The request is nested over ${LIMITS.bodyDepth} deep`);
    level = level.flatMap(Object.values).filter(isContainer);
  }
  return undefined;
}
