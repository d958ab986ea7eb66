import { setTimeout as sleep } from 'node:timers/promises';
import { Logger } from '@nestjs/common';
import type PgBoss from 'pg-boss';
import { describeError } from '../common/describe-error';
import { Repeater } from './repeater';

export type JobHandler<Data> = (data: Data, attempt: number, jobId: string) => Promise<unknown>;

const POLL_MS = 1_000;

// Under load, this pause lets many jobs share each statement.
const GATHER_MS = 25;

/**
 * Keeps up to `most` of one queue's jobs running. pg-boss's own worker settles a batch as one, so
 * a slow job would hold up the rest and a failed one would repeat them.
 */
export class QueueWorker<Data extends object> extends Repeater {
  private readonly running = new Set<Promise<void>>();
  private readonly done: string[] = [];
  private readonly failed: string[] = [];

  constructor(
    private readonly boss: PgBoss,
    private readonly name: string,
    private readonly handle: JobHandler<Data>,
    private readonly most: number,
  ) {
    super(POLL_MS, () => this.refill());
  }

  override async stop() {
    await super.stop();
    await Promise.all(this.running);
    await this.report().catch(error => Logger.error(describeError(error), 'Jobs'));
  }

  private async refill() {
    await this.report();
    const batchSize = this.most - this.running.size;
    if (batchSize === 0) return;
    const jobs = await this.boss.fetch<Data>(this.name, { batchSize, includeMetadata: true });
    for (const job of jobs) {
      const run: Promise<void> = this.attempt(job).finally(() => {
        this.running.delete(run);
        void this.run();
      });
      this.running.add(run);
    }
    if (this.running.size > 0) await sleep(GATHER_MS);
  }

  private async attempt({ id, data, retryCount }: PgBoss.JobWithMetadata<Data>) {
    try {
      await this.handle(data, retryCount + 1, id);
      this.done.push(id);
    } catch (error) {
      Logger.warn(`${this.name} job ${id}, try ${retryCount + 1}: ${describeError(error)}`, 'Jobs');
      this.failed.push(id);
    }
  }

  /** An outcome is forgotten only once it is saved, so a cut connection repeats no job. */
  private async report() {
    const [done, failed] = [[...this.done], [...this.failed]];
    if (done.length > 0) await this.boss.deleteJob(this.name, done);
    this.done.splice(0, done.length);
    if (failed.length > 0) await this.boss.fail(this.name, failed);
    this.failed.splice(0, failed.length);
  }
}
