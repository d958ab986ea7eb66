import { randomUUID } from 'node:crypto';
import type { ExecutionContext, Type } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { DEVICE_HEADER } from '@trundle/shared/api/common';
import { expect, test } from 'vitest';
import type { Database } from '../database/database.service';
import { Access } from './access.decorator';
import { AccessGuard } from './access.guard';

// The guard queries the database only for a request with a bearer token.
const guard = new AccessGuard(new Reflector(), {} as Database);

function createGuestContext(controller: Type) {
  const request = { headers: { [DEVICE_HEADER]: randomUUID() } };
  return {
    getClass: () => controller,
    getHandler: () => function handleRequest() {},
    switchToHttp: () => ({ getRequest: () => request }),
  } as ExecutionContext;
}

test('a route marked for devices admits a guest', async () => {
  class MarkedController {}
  Access('device')(MarkedController);

  await expect(guard.canActivate(createGuestContext(MarkedController))).resolves.toBe(true);
});

test('a route with no access level refuses a guest', async () => {
  class UnmarkedController {}

  await expect(guard.canActivate(createGuestContext(UnmarkedController))).rejects.toMatchObject({
    code: 'unauthorised',
  });
});
