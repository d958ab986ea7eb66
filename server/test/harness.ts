import { setTimeout as sleep } from 'node:timers/promises';
import type { Abstract, INestApplication, Type } from '@nestjs/common';
import { afterAll, beforeAll, vi } from 'vitest';
import type { Inbox } from '../../test/stand-ins/inbox';
import type { PaymentSwitch } from '../../test/stand-ins/switch';
import { ApiClient } from '../../test/support/api-client';
import { createScratchDatabase } from '../../test/support/database';
import { freePort, startStandIns } from '../../test/support/stand-ins';
import { createApp } from '../src/create-app';
import { Database } from '../src/database/database.service';
import { Jobs } from '../src/jobs/jobs.service';
import type { Variables } from '../src/settings/environment';
import { readSettings } from '../src/settings/read-settings';

const DUE_JOBS = `
  SELECT FROM pgboss.job WHERE state = 'active' OR (state < 'active' AND start_after <= now())`;

/** The real application in this process, on a database of its own, with the stand-ins beside it. */
export class TestServer {
  url: string;
  databaseUrl: string;
  inbox: Inbox;
  switch: PaymentSwitch;
  private apps: INestApplication[] = [];
  private database: Awaited<ReturnType<typeof createScratchDatabase>>;
  private standIns: Awaited<ReturnType<typeof startStandIns>>;

  constructor(private readonly env?: Variables) {}

  async start() {
    this.database = await createScratchDatabase();
    this.standIns = await startStandIns();
    this.databaseUrl = this.database.url;
    this.inbox = this.standIns.inbox;
    this.switch = this.standIns.switch;
    this.url = (await this.another()).url;
    this.standIns.notify(this.url);
  }

  async stop() {
    vi.useRealTimers();
    await Promise.all(this.apps.map(app => app.close()));
    await this.standIns?.stop();
    await this.database?.drop();
  }

  /** One more instance on the same database. */
  async another(env?: Variables) {
    const settings = readSettings({
      ...this.standIns.environment(this.databaseUrl, await freePort()),
      DATABASE_POOL_SIZE: '5',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
      ...this.env,
      ...env,
    });
    const app = await createApp(settings);
    this.apps.push(app);
    await app.listen(settings.port, settings.host);
    const url = `http://127.0.0.1:${settings.port}`;
    const stop = () => {
      this.apps = this.apps.filter(other => other !== app);
      return app.close();
    };
    return { url, app, stop, client: () => new ApiClient(url, this.inbox) };
  }

  client = () => new ApiClient(this.url, this.inbox);

  signedIn = (email?: string) => this.client().signIn(email);

  get = <T>(token: Type<T> | Abstract<T>): T => this.apps[0].get(token, { strict: false });

  sql = (text: string, values?: unknown[]) => this.get(Database).rows<any>(text, values);

  /** Runs all periodic work now, on every instance, until no job is due or running. */
  async drain() {
    const repeaters = this.apps.flatMap(app => app.get(Jobs)['repeaters']);
    for (;;) {
      await Promise.all(repeaters.map(repeater => repeater.run()));
      if ((await this.sql(DUE_JOBS)).length === 0) return;
      await sleep(20);
    }
  }

  /** Moves the clock, which keeps ticking, and brings timers and retries that much nearer. */
  async advance(ms: number) {
    const now = Date.now() + ms;
    if (vi.isFakeTimers()) vi.setSystemTime(now);
    else vi.useFakeTimers({ toFake: ['Date'], now, shouldAdvanceTime: true, advanceTimeDelta: 1 });
    if (ms > 0)
      await this.sql("UPDATE pgboss.job SET start_after = start_after - $1 * interval '1 ms'", [
        ms,
      ]);
    await this.drain();
  }

  setClock = (instant: string | number | Date) => this.advance(+new Date(instant) - Date.now());
}

/** Starts a server for the tests of this file. */
export function useServer(env?: Variables): TestServer {
  const server = new TestServer(env);
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}
