import { Catch, HttpException, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import { ERROR_STATUS, type ErrorBody } from '@trundle/shared/api/errors';
import type { FastifyReply } from 'fastify';
import { isDatabaseUnavailable } from '../database/database-errors';
import { ApiError, notFound, tooLarge } from './api-error';
import { describeError } from './describe-error';

/** The status that Nest or Fastify gave to an error of its own. */
function frameworkStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  return error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const status = frameworkStatus(error);
  if (status === 404) return notFound();
  if (status === 413) return tooLarge();
  if (status < 500) return new ApiError('bad_request', "We couldn't read that request");
  return isDatabaseUnavailable(error)
    ? new ApiError('unavailable', "We can't do that just now. Please try again in a moment")
    : new ApiError('internal', 'Something went wrong on our side. Please try again');
}

export function sendError(reply: FastifyReply, error: unknown) {
  const { code, message, details } = toApiError(error);
  const status = ERROR_STATUS[code];
  if (status >= 500) reply.log.error(describeError(error));
  reply
    .code(status)
    .type('application/json')
    .send({ code, message, ...details } satisfies ErrorBody);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost) {
    sendError(host.switchToHttp().getResponse(), error);
  }
}
