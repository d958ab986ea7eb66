import { Injectable, type OnApplicationBootstrap, type OnModuleInit } from '@nestjs/common';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { Database } from '../database/database.service';
import { Jobs } from '../jobs/jobs.service';
import { VendorIndex } from './vendor-index';

const MAX_AGE_MS = 6 * millisecondsInHour;

/** Holds this instance's search index, and replaces it in the background before it expires. */
@Injectable()
export class VendorIndexService implements OnModuleInit, OnApplicationBootstrap {
  private index: VendorIndex;
  private runningRebuild?: Promise<void>;

  constructor(
    private readonly db: Database,
    private readonly jobs: Jobs,
  ) {
    this.index = new VendorIndex(db, Date.now());
  }

  onModuleInit() {
    this.jobs.every(millisecondsInMinute, async () => {
      if (Date.now() - this.index.createdAt > MAX_AGE_MS) await this.rebuildIndex();
    });
  }

  onApplicationBootstrap() {
    return this.index.syncChanges();
  }

  /** An index that covers the present and holds every change committed before this call. */
  async getCurrentIndex(): Promise<VendorIndex> {
    if (!this.index.coversTime(Date.now())) await this.rebuildIndex();
    const { index } = this;
    await index.syncChanges();
    return index;
  }

  private rebuildIndex(): Promise<void> {
    this.runningRebuild ??= this.replaceIndex().finally(() => {
      this.runningRebuild = undefined;
    });
    return this.runningRebuild;
  }

  private async replaceIndex() {
    const index = new VendorIndex(this.db, Date.now());
    await index.syncChanges();
    this.index = index;
  }
}
