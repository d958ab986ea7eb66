import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { startInbox } from '../stand-ins/inbox';
import { startSwitch } from '../stand-ins/switch';

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The outside systems that a server needs, and the environment that points it at them. */
export async function startStandIns(host?: string) {
  const [inbox, paymentSwitch] = await Promise.all([startInbox(), startSwitch({ host })]);
  const codeSecret = randomBytes(32).toString('hex');
  return {
    inbox,
    switch: paymentSwitch,
    environment: (databaseUrl: string, port: number) => ({
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      CODE_SECRET: codeSecret,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Trundle <orders@example.com>',
      PAYMENTS_URL: `http://127.0.0.1:${new URL(paymentSwitch.url).port}`,
      PAYMENTS_SECRET_KEY: paymentSwitch.secretKey,
      PAYMENTS_PUBLISHABLE_KEY: paymentSwitch.publishableKey,
      PAYMENTS_WEBHOOK_KEY: paymentSwitch.webhookKey,
    }),
    notify: (...apiUrls: string[]) =>
      paymentSwitch.sendWebhooksTo(...apiUrls.map(url => `${url}/v1/payments/webhook`)),
    stop: () => Promise.all([inbox.stop(), paymentSwitch.stop()]),
  };
}
