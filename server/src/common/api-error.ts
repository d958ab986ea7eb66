import type { ErrorBody, ErrorCode } from '@trundle/shared/api/errors';
import { MESSAGES } from '@trundle/shared/messages';

/** A refusal. Its message reaches the user as it is. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

export const unauthorised = () => new ApiError('unauthorised', MESSAGES.signInAgain);

export const tooLarge = () => new ApiError('too_large', 'That is too much to send at once');

export const notFound = (message = "We couldn't find that") => new ApiError('not_found', message);

export const invalidField = (path: string, message: string) =>
  new ApiError('invalid', message, { fields: { [path]: message } });
