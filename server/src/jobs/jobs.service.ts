import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
  type OnApplicationShutdown,
} from '@nestjs/common';
import type { PoolConfig } from 'pg';
import PgBoss from 'pg-boss';
import { describeError } from '../common/describe-error';
import type { Tx } from '../database/database.service';
import { withSetupLock } from '../database/setup-lock';
import { Settings } from '../settings/settings';
import type { Job, Queue } from './queue';
import { QueueWorker, type JobHandler } from './queue-worker';
import { Repeater } from './repeater';

// Waits double from a second, so the tries span about three days.
// A job whose process died is handed out again when it expires.
const RETRIES = { retryLimit: 20, retryDelay: 1, retryBackoff: true, expireInSeconds: 45 };

/** Durable jobs and periodic work. Modules register theirs in `onModuleInit`. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, OnModuleDestroy, OnApplicationShutdown {
  private readonly logger = new Logger('Jobs');
  private readonly boss: PgBoss;
  private readonly workers = new Map<string, Repeater>();
  private readonly repeaters: Repeater[] = [];

  constructor(private readonly settings: Settings) {
    const poolConfig = {
      connectionString: settings.databaseUrl,
      application_name: 'trundle jobs',
      max: 2,
      connectionTimeoutMillis: settings.queryTimeoutMs,
      query_timeout: settings.queryTimeoutMs,
    } satisfies PoolConfig;
    this.boss = new PgBoss({ ...poolConfig, schedule: false, maintenanceIntervalSeconds: 5 });
    this.boss.on('error', error => this.logger.error(describeError(error)));
  }

  /** The jobs exist if, and only if, the transaction commits. */
  async enqueue(tx: Tx, ...jobs: Job[]): Promise<void> {
    if (jobs.length === 0) return;
    const rows = jobs.map(({ name, data, runAt }) => {
      const worker = this.workers.get(name);
      // pg-boss would drop the job without a word.
      if (!worker) throw new RangeError(`Nothing works the queue ${name}`);
      if (!runAt) tx.afterCommit(() => void worker.run());
      // A delay, not an instant, so that the database's clock need not agree with ours.
      const startAfter = runAt && `${Math.max(0, +runAt - Date.now())} milliseconds`;
      return { name, data, startAfter, ...RETRIES };
    });
    await this.boss.insert(rows, {
      db: {
        executeSql: async (text, values) => ({
          rows: await tx.rows({ name: 'insert-jobs', text }, values),
        }),
      },
    });
  }

  /** A job may run more than once, so `handle` must be safe to repeat. */
  work<Data extends object>({ name }: Queue<Data>, handle: JobHandler<Data>, mostAtOnce = 50) {
    const worker = new QueueWorker(this.boss, name, handle, mostAtOnce);
    this.workers.set(name, worker);
    this.repeaters.push(worker);
  }

  /** Runs on every server, from start-up until shut-down. */
  every(intervalMs: number, task: () => Promise<unknown>): Repeater {
    const repeater = new Repeater(intervalMs, task);
    this.repeaters.push(repeater);
    return repeater;
  }

  async onApplicationBootstrap() {
    await withSetupLock(this.settings.databaseUrl, async () => {
      await this.boss.start();
      for (const name of this.workers.keys()) await this.boss.createQueue(name);
    });
    for (const repeater of this.repeaters) repeater.start();
  }

  async onModuleDestroy() {
    await Promise.all(this.repeaters.map(repeater => repeater.stop()));
  }

  async onApplicationShutdown() {
    await this.boss.stop({ graceful: false });
  }
}
