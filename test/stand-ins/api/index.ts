import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ErrorBody } from '@trundle/shared/api/errors';
import type { Route } from '@trundle/shared/api/routes';
import { ApiClient } from '../../support/api-client';
import { startSwitch } from '../switch';
import { answer } from './http';
import { found, Refusal } from './refusals';
import { createWorld } from './world';

type Target = Route | 'all';
type Fault = (response: ServerResponse) => unknown;

/** Serves every route from memory. `delay`, `fail` and `refuse` each return a function that removes the fault. */
export async function startApi() {
  const faults = new Map<Target, Fault>();
  const paymentSwitch = await startSwitch();

  const server = createServer({ keepAliveTimeout: 60_000 }, (request, response) =>
    answer(world, request, response, route => {
      const fault = faults.get(route) ?? faults.get('all');
      return fault?.(response);
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const world = createWorld(
    `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    paymentSwitch,
  );

  const inbox = { codeFor: async (email: string) => found(world.mailed.get(email)) };

  function injectFault(target: Target, fault: Fault, onEnd?: () => void) {
    faults.set(target, fault);
    return () => {
      faults.delete(target);
      onEnd?.();
    };
  }

  return {
    url: world.url,
    switch: paymentSwitch,
    inbox,
    client: (deviceId?: string) => new ApiClient(world.url, inbox, deviceId),
    delay(target: Target) {
      let release: (() => void) | undefined;
      const released = new Promise<void>(resolve => (release = resolve));
      return injectFault(target, () => released, release);
    },
    /** Drops the connection without a response. */
    fail: (target: Target) => injectFault(target, response => response.destroy()),
    refuse: (target: Target, body: ErrorBody) =>
      injectFault(target, () => Promise.reject(new Refusal(body))),
    async stop() {
      server.close().closeAllConnections();
      await Promise.all([once(server, 'close'), paymentSwitch.stop()]);
    },
  };
}

export type ApiStandIn = Awaited<ReturnType<typeof startApi>>;
