import { createHmac, randomUUID } from 'node:crypto';
import { Agent, request } from 'node:http';
import type { Faults } from './faults';
import { MERCHANT_ID } from './views';

const RETRY_DELAYS_MS = [500, 2_000, 5_000];

interface Content {
  type: 'payment_details' | 'refund_details';
  object: { payment_id: string };
}

export class Webhooks {
  /** They take turns, as behind a load balancer. */
  urls: string[] = [];
  /** Sent, and neither acknowledged nor given up on. */
  outstanding = 0;
  private turn = 0;
  private readonly agent = new Agent({ keepAlive: true, maxSockets: 16 });

  constructor(
    private readonly key: string,
    private readonly faults: Faults,
  ) {}

  send(eventType: string, content: Content) {
    const paymentId = content.object.payment_id;
    if (this.urls.length === 0 || this.faults.strikes('dropWebhook', paymentId)) return;
    const body = JSON.stringify({
      merchant_id: MERCHANT_ID,
      event_id: `evt_${randomUUID()}`,
      event_type: eventType,
      content,
      timestamp: new Date().toISOString(),
    });
    const deliver = () => {
      this.outstanding += 1;
      void this.deliver(body).then(() => (this.outstanding -= 1));
    };
    if (this.faults.strikes('repeatWebhook', paymentId)) deliver();
    if (this.faults.strikes('reorderWebhook', paymentId)) this.faults.holdBack(deliver);
    else deliver();
  }

  stop() {
    this.urls = [];
    this.agent.destroy();
  }

  private async deliver(body: string) {
    for (const delay of RETRY_DELAYS_MS) {
      if (this.urls.length === 0 || (await this.post(body))) return;
      await new Promise(resolve => setTimeout(resolve, delay).unref());
    }
  }

  private post(body: string) {
    const headers = {
      'content-type': 'application/json',
      'x-webhook-signature-512': createHmac('sha512', this.key).update(body).digest('hex'),
    };
    const url = this.urls[this.turn++ % this.urls.length]!;
    return new Promise<boolean>(resolve => {
      request(url, { method: 'POST', agent: this.agent, headers }, reply => {
        reply.resume();
        resolve(reply.statusCode! < 300);
      })
        .on('error', () => resolve(false))
        .end(body);
    });
  }
}
