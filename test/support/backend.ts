import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { isLoopback } from '../../server/src/settings/addresses';
import { ApiClient } from './api-client';
import { createScratchDatabase } from './database';
import { buildServer, spawnServer, type ServerProcess } from './server-process';
import { freePort, startStandIns } from './stand-ins';

export interface BackendOptions {
  /** Left out, a scratch database is made, and dropped at the end. */
  databaseUrl?: string;
  port?: number;
  /** Anything but loopback opens the API and the switch to the local network. */
  host?: string;
  corsOrigins?: string[];
  /** Further variables for the server. */
  env?: Record<string, string>;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

function reachableAddress(host: string): string {
  if (isLoopback(host)) return '127.0.0.1';
  if (host !== '0.0.0.0') return host;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(each => each?.family === 'IPv4' && !each.internal)?.address ?? '127.0.0.1';
}

/** The built server in a process of its own, with the inbox and the payment switch beside it. */
export async function startBackend(options: BackendOptions = {}) {
  const { host = '127.0.0.1', corsOrigins = [] } = options;
  const address = reachableAddress(host);
  const instances = new Set<ServerProcess>();
  const cleanUps: (() => Promise<unknown>)[] = [];

  async function stop() {
    await Promise.all([...instances].map(instance => instance.stop()));
    await Promise.all(cleanUps.splice(0).map(cleanUp => cleanUp()));
  }

  try {
    const file = await buildServer(isLoopback(host) ? '' : 'test/support/local-network-main.ts');
    cleanUps.push(() => rm(file, { force: true }));
    const standIns = await startStandIns(address);
    cleanUps.push(standIns.stop);
    const scratch = options.databaseUrl ? undefined : await createScratchDatabase();
    if (scratch) cleanUps.push(scratch.drop);
    const databaseUrl = options.databaseUrl ?? scratch!.url;

    const startInstance = async (port?: number) => {
      port ??= await freePort();
      const instance = await spawnServer(file, `http://${address}:${port}`, {
        ...standIns.environment(databaseUrl, port),
        CORS_ORIGINS: corsOrigins.join(),
        DATABASE_POOL_SIZE: '6',
        LOG_LEVEL: 'warn',
        NETWORK_HOST: host,
        NETWORK_ADDRESS: address,
        ...options.env,
      });
      instances.add(instance);
      void instance.exited.then(() => instances.delete(instance));
      standIns.notify(...[...instances].map(each => each.url));
      return instance;
    };

    const first = await startInstance(options.port);
    return {
      url: first.url,
      databaseUrl,
      inbox: standIns.inbox,
      switch: standIns.switch,
      first,
      startInstance,
      client: (url = first.url) => new ApiClient(url, standIns.inbox),
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
