import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import pg from 'pg';
import { Jobs } from '../jobs/jobs.service';
import { Settings } from '../settings/settings';
import { PUSH_CHANNEL } from './push-outbox.service';
import { PushStreams } from './push-streams.service';

const CHECK_MS = 1_000;
const TIMEOUT_MS = 5_000;

/** Hears of messages that any server commits, on a connection of its own. */
@Injectable()
export class PushListener implements OnModuleInit, OnApplicationShutdown {
  private client?: pg.Client;

  constructor(
    private readonly settings: Settings,
    private readonly streams: PushStreams,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit() {
    // A connection that only listens would never notice being cut off silently.
    this.jobs.every(CHECK_MS, async () => {
      try {
        await (this.client ? this.client.query('SELECT 1') : this.connect());
      } catch (error) {
        await this.disconnect();
        throw error;
      }
    });
  }

  onApplicationShutdown() {
    return this.disconnect();
  }

  private async connect() {
    const client = new pg.Client({
      connectionString: this.settings.databaseUrl,
      application_name: 'trundle push',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', () => this.client === client && this.disconnect());
    client.on('notification', ({ payload = '' }) => this.streams.wake(payload));
    await client.connect();
    await client.query(`LISTEN ${PUSH_CHANNEL}`);
    // Whatever was sent while nothing listened is still in the table.
    this.streams.wakeAll();
  }

  private async disconnect() {
    const { client } = this;
    this.client = undefined;
    await client?.end();
  }
}
