import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiExtension } from '@nestjs/swagger';

/**
 * `public` reads no credentials. `optional` needs none, but checks a token that is sent.
 * `device` serves guests and accounts alike.
 */
export type AccessLevel = 'public' | 'optional' | 'device' | 'signed-in';

export const ACCESS_LEVEL = 'x-access';

/** Opens a route or a controller. One that is not marked refuses everybody. */
export const Access = (level: AccessLevel) =>
  applyDecorators(SetMetadata(ACCESS_LEVEL, level), ApiExtension(ACCESS_LEVEL, level));
