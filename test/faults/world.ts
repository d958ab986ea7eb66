import { setTimeout as sleep } from 'node:timers/promises';
import type { Reply, Route, RouteInput } from '@trundle/shared/api/routes';
import { ApiRefusal, type ApiClient } from '../support/api-client';
import { startBackend } from '../support/backend';
import { query } from '../support/database';
import { setUpTrader } from '../support/trader';

export type World = Awaited<ReturnType<typeof openWorld>>;

const PATIENCE_MS = 90_000;

/** Two server processes, and traders whose portions and slots run short before `orders` are in. */
export async function openWorld(orders: number, env: Record<string, string>) {
  const backend = await startBackend({ env: { LOG_LEVEL: 'silent', ...env } });
  const instances = [backend.first, await backend.startInstance()];
  const plans = [
    { portions: null, ordersPerSlot: null, ahead: false },
    { portions: Math.ceil(orders / 4), ordersPerSlot: null, ahead: false },
    { portions: null, ordersPerSlot: Math.ceil(orders / 30), ahead: false },
    { portions: orders, ordersPerSlot: 500, ahead: true },
  ];
  const stalls = await Promise.all(
    plans.map(async ({ portions, ordersPerSlot, ahead }) => {
      const stall = await setUpTrader(await backend.client().signIn(), {
        vendor: { deliveryEnabled: true, autoAcceptAdvance: ahead },
        hours: [ahead ? 120 : -60, 360],
      });
      await stall.client.call('PATCH /v1/trader/rush', { body: { ordersPerSlot } });
      for (const { id } of stall.items)
        await stall.client.call('PATCH /v1/trader/items/:id/stock', {
          id,
          body: { portionsLeft: portions },
        });
      return { ...stall, portions, ordersPerSlot };
    }),
  );

  const traffic = { calls: 0, retried: 0, surprises: [] as string[] };

  /** Calls either server, and tries again as a phone would until there is a real answer. */
  async function call<R extends Route>(
    client: ApiClient,
    route: R,
    input: RouteInput<R>,
  ): Promise<Reply<R>> {
    for (const deadline = Date.now() + PATIENCE_MS; ; await sleep(100)) {
      client.url = instances[traffic.calls++ % instances.length]!.url;
      try {
        return await client.call(route, input);
      } catch (error) {
        const status = error instanceof ApiRefusal ? error.status : 503;
        if (status < 500 || Date.now() > deadline) throw error;
        if (status !== 503) traffic.surprises.push(`${route} answered ${status}`);
        traffic.retried += 1;
      }
    }
  }

  // The name tells these connections from the servers', which get cut.
  const database = new URL(backend.databaseUrl);
  database.searchParams.set('application_name', 'audit');
  const sql = (text: string, values?: unknown[]) => query(database.href, text, values);

  return { backend, instances, stalls, traffic, call, sql };
}
