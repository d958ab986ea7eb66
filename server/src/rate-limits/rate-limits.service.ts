import { Injectable, type OnModuleInit } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DataSource } from 'typeorm';
import { ApiError } from '../common/api-error';
import { keyedHash } from '../common/hashing';
import { Database } from '../database/database.service';
import { deleteInBatches } from '../database/delete-in-batches';
import { Jobs } from '../jobs/jobs.service';
import { Settings } from '../settings/settings';

export interface RateLimit {
  name: string;
  points: number;
  seconds: number;
  message?: string;
}

const CLEAN_UP_MS = 300_000;

function waitMessage(ms: number): string {
  const minutes = Math.ceil(ms / 60_000);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} minutes`;
  return `That's too many tries. Please try again in ${minutes > 1 ? wait : 'a minute'}`;
}

/** Counts in PostgreSQL, so that a limit holds across every server. */
@Injectable()
export class RateLimits implements OnModuleInit {
  constructor(
    private readonly dataSource: DataSource,
    private readonly db: Database,
    private readonly settings: Settings,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit() {
    this.jobs.every(CLEAN_UP_MS, () =>
      deleteInBatches(this.db, 'rate_limits', 'expire < $1', [Date.now()]),
    );
  }

  async consume(limit: RateLimit, key: string): Promise<void> {
    const limiter = new RateLimiterPostgres({
      storeClient: this.dataSource,
      storeType: 'typeorm',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.points,
      duration: limit.seconds,
    });
    try {
      await limiter.consume(keyedHash(this.settings.codeSecret, key));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      throw new ApiError('too_many', limit.message ?? waitMessage(refusal.msBeforeNext));
    }
  }
}
