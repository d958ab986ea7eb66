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
type Trouble = (response: ServerResponse) => unknown;

/** The whole API from memory. `delay`, `fail` and `refuse` each last until what they return is called. */
export async function startApi() {
  const troubles = new Map<Target, Trouble>();
  const calls: Route[] = [];
  const paymentSwitch = await startSwitch();

  const server = createServer({ keepAliveTimeout: 60_000 }, (request, response) =>
    answer(world, request, response, route => {
      calls.push(route);
      return (troubles.get(route) ?? troubles.get('all'))?.(response);
    }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const world = createWorld(
    `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    paymentSwitch,
  );

  const inbox = { codeFor: async (email: string) => found(world.mailed.get(email)) };

  function cause(target: Target, trouble: Trouble, onEnd?: () => void) {
    troubles.set(target, trouble);
    return () => {
      troubles.delete(target);
      onEnd?.();
    };
  }

  return {
    url: world.url,
    switch: paymentSwitch,
    inbox,
    client: (deviceId?: string) => new ApiClient(world.url, inbox, deviceId),
    callsTo: (route: Route) => calls.filter(each => each === route).length,
    delay(target: Target) {
      let release: (() => void) | undefined;
      const released = new Promise<void>(resolve => (release = resolve));
      return cause(target, () => released, release);
    },
    /** Drops the connection without an answer. */
    fail: (target: Target) => cause(target, response => response.destroy()),
    refuse: (target: Target, body: ErrorBody) =>
      cause(target, () => Promise.reject(new Refusal(body))),
    async stop() {
      server.close().closeAllConnections();
      await Promise.all([once(server, 'close'), paymentSwitch.stop()]);
    },
  };
}

export type ApiStandIn = Awaited<ReturnType<typeof startApi>>;
