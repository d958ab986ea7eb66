import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Faults, type FaultPlan } from './faults';
import { switchHandler } from './http';
import { Processor } from './processor';
import { paymentView, refundView } from './views';
import { Webhooks } from './webhooks';

export { TEST_CARDS } from './cards';
export { answerBank, payByCard } from './customer';
export { balanceOf } from './ledger';

const PAYMENT_EVENTS: Record<string, string> = {
  requires_customer_action: 'action_required',
  requires_capture: 'payment_authorized',
};

/** A stand-in for Hyperswitch and the bank behind it. It keeps everything in memory. */
export async function startSwitch({ host = '127.0.0.1', port = 0 } = {}) {
  const keys = {
    secretKey: `snd_${randomUUID()}`,
    publishableKey: `pk_snd_${randomUUID()}`,
    webhookKey: randomUUID(),
  };
  const faults = new Faults();
  const webhooks = new Webhooks(keys.webhookKey, faults);
  const processor = new Processor(faults, (payment, refund) => {
    if (refund) {
      const object = refundView(payment, refund);
      return webhooks.send(`refund_${refund.status}`, { type: 'refund_details', object });
    }
    const event = PAYMENT_EVENTS[payment.status] ?? `payment_${payment.status}`;
    webhooks.send(event, { type: 'payment_details', object: paymentView(payment, url) });
  });

  const server = createServer({ keepAliveTimeout: 60_000 }, switchHandler(processor, faults, keys));
  await once(server.listen(port, host), 'listening');
  const url = `http://${host}:${(server.address() as AddressInfo).port}`;

  return {
    url,
    ...keys,
    /** Every payment ever created, by id. */
    ledger: processor.ledger,
    sendWebhooksTo: (...urls: string[]) => void (webhooks.urls = urls),
    outstandingWebhooks: () => webhooks.outstanding,
    /** Replaces the plan. An empty one ends all faults. */
    setFaults: (plan: FaultPlan) => faults.set(plan),
    /** Ends every wait: processing payments, pending refunds, late webhooks and unanswered calls. */
    release: () => faults.release(),
    async stop() {
      webhooks.stop();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export type PaymentSwitch = Awaited<ReturnType<typeof startSwitch>>;
