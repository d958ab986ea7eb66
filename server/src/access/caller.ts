import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';

export interface Caller {
  deviceHash: string;
  /** Null for a guest. */
  userId: string | null;
  /** Null unless the caller's account runs a vendor. */
  ownVendorId: string | null;
  ip: string;
}

export const requestOf = (context: ExecutionContext) =>
  context.switchToHttp().getRequest<FastifyRequest & { caller?: Caller }>();

export const CurrentCaller = createParamDecorator((_, context) => requestOf(context).caller);

export const UserId = createParamDecorator(
  (_, context) => requestOf(context).caller?.userId ?? null,
);
