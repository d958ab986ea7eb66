import type { PaymentHandle } from '@trundle/shared/api/checkout';
import { exchange } from '../http';

/** One of Hyperswitch's client calls. Null when it refused or did not answer. */
export async function callSwitch<Reply>(payment: PaymentHandle, path: string, body: object) {
  const { data } = await exchange(`${payment.switchUrl}/payments/${path}`, {
    method: 'POST',
    headers: { 'api-key': payment.publishableKey },
    body: { client_secret: payment.clientSecret, ...body },
  });
  return data?.ok ? (data.json as Reply) : null;
}
