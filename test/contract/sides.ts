import { afterAll, beforeAll, describe } from 'vitest';
import { startApi } from '../stand-ins/api';
import type { PaymentSwitch } from '../stand-ins/switch';
import type { ApiClient } from '../support/api-client';
import { startBackend } from '../support/backend';

export interface Side {
  client(): ApiClient;
  switch: PaymentSwitch;
  inbox: { codeFor(email: string): Promise<string> };
  stop(): Promise<void>;
}

export function againstBoth(...suites: ((side: Side) => void)[]) {
  describe.each([
    ['the stand-in', startApi],
    ['the server', startBackend],
  ])('%s', (_, start) => {
    const side = {} as Side;
    beforeAll(async () => void Object.assign(side, await start()));
    afterAll(() => side.stop?.());
    for (const suite of suites) describe(suite.name, () => suite(side));
  });
}

/** How a call ended: `409 conflict`, or `422 invalid phone` with the faulty fields. */
export const refusalOf = (call: Promise<unknown>) =>
  call.then(
    () => 'not refused',
    ({ status, code, fields = {} }) =>
      [status, code, ...(code === 'invalid' ? Object.keys(fields) : [])].join(' '),
  );
