import { Logger } from '@nestjs/common';
import { describeError } from '../common/describe-error';

/** Runs a task at intervals and on demand, one run at a time. A failed run is logged, and no more. */
export class Repeater {
  private readonly logger = new Logger('Repeater');
  private timer?: NodeJS.Timeout;
  private latest = Promise.resolve();
  private isQueued = false;

  constructor(
    private readonly intervalMs: number,
    private readonly task: () => Promise<unknown>,
  ) {}

  start() {
    this.timer = setInterval(() => this.run(), this.intervalMs);
    void this.run();
  }

  /** Resolves after a run that began no earlier than this call. Calls during one run share the next. */
  run(): Promise<void> {
    if (this.isQueued) return this.latest;
    this.isQueued = true;
    this.latest = this.latest.then(async () => {
      this.isQueued = false;
      try {
        if (this.timer) await this.task();
      } catch (error) {
        this.logger.error(describeError(error));
      }
    });
    return this.latest;
  }

  stop(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    return this.latest;
  }
}
