import { finished, PassThrough } from 'node:stream';
import type { PushMessage } from '@trundle/shared/api/push';
import type { FastifyReply } from 'fastify';

/** One connection of server-sent events. It carries each message once. */
export class EventStream {
  private readonly body = new PassThrough();
  private sent = new Set<string>();

  constructor(private readonly reply: FastifyReply) {
    reply
      .type('text/event-stream')
      .headers({ connection: 'close', 'x-accel-buffering': 'no' })
      .send(this.body);
    this.ping();
  }

  onClose(listener: () => void) {
    finished(this.reply.raw, listener);
  }

  ping() {
    this.body.write('event: ping\ndata: ping\n\n');
  }

  offer(waiting: PushMessage[]) {
    for (const message of waiting.filter(({ id }) => !this.sent.has(id)))
      this.body.write(`id: ${message.id}\ndata: ${JSON.stringify(message)}\n\n`);
    this.sent = new Set(waiting.map(({ id }) => id));
  }

  /** The phone's library cannot see a response end, so it is told. */
  close() {
    this.body.end('event: error\ndata: closing\n\n');
  }
}
