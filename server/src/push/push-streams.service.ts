import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { PUSH_PING_MS } from '@trundle/shared/api/push';
import { Jobs } from '../jobs/jobs.service';
import type { Repeater } from '../jobs/repeater';
import type { EventStream } from './event-stream';
import { PushInbox } from './push-inbox.service';

// A phone that changes network leaves its old connection hanging.
const STREAMS_PER_DEVICE = 3;
const RETRY_MS = 1_000;

/** The streams open on this server. An idle one costs no query, and woken ones share a single query. */
@Injectable()
export class PushStreams implements OnModuleInit, OnModuleDestroy {
  private readonly byDevice = new Map<string, EventStream[]>();
  private readonly woken = new Set<string>();
  private deliverer: Repeater;
  private isStopping = false;

  constructor(
    private readonly inbox: PushInbox,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit() {
    this.deliverer = this.jobs.every(RETRY_MS, () => this.deliver());
    this.jobs.every(PUSH_PING_MS, async () => this.all().forEach(stream => stream.ping()));
  }

  onModuleDestroy() {
    this.isStopping = true;
    this.all().forEach(stream => stream.close());
    this.byDevice.clear();
  }

  add(deviceHash: string, stream: EventStream) {
    if (this.isStopping) return stream.close();
    const streams = [...this.of(deviceHash), stream];
    if (streams.length > STREAMS_PER_DEVICE) streams.shift()?.close();
    this.byDevice.set(deviceHash, streams);
    stream.onClose(() => {
      const others = this.of(deviceHash).filter(other => other !== stream);
      if (others.length > 0) this.byDevice.set(deviceHash, others);
      else this.byDevice.delete(deviceHash);
    });
    this.wake(deviceHash);
  }

  wake(deviceHash: string) {
    if (!this.byDevice.has(deviceHash)) return;
    this.woken.add(deviceHash);
    void this.deliverer.run();
  }

  wakeAll() {
    for (const deviceHash of this.byDevice.keys()) this.wake(deviceHash);
  }

  private async deliver() {
    const deviceHashes = [...this.woken];
    if (deviceHashes.length === 0) return;
    this.woken.clear();
    try {
      for (const { deviceHash, messages } of await this.inbox.waitingFor(deviceHashes))
        this.of(deviceHash).forEach(stream => stream.offer(messages));
    } catch (error) {
      deviceHashes.forEach(deviceHash => this.woken.add(deviceHash));
      throw error;
    }
  }

  private of(deviceHash: string) {
    return this.byDevice.get(deviceHash) ?? [];
  }

  private all() {
    return [...this.byDevice.values()].flat();
  }
}
