import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../common/api-error';
import { phaseOf, type SwitchPayment } from './payment';
import { orderIdOf } from './payment-ids';

export const SIGNATURE_HEADER = 'x-webhook-signature-512';

interface SwitchEvent {
  content?: { type: string; object?: Partial<SwitchPayment> };
}

/** Which order a signed event is about, if any, and the phase that it claims for a payment. */
export function readWebhook(key: string, body: Buffer = Buffer.alloc(0), signature = '') {
  const expected = createHmac('sha512', key).update(body).digest();
  const given = Buffer.from(signature, 'hex');
  if (given.length !== expected.length || !timingSafeEqual(given, expected))
    throw new ApiError('unauthorised', 'The signature does not match');

  const { content }: SwitchEvent = JSON.parse(body.toString());
  const { payment_id: paymentId = '', status = '' } = content?.object ?? {};
  return {
    orderId: orderIdOf(paymentId),
    phase: content?.type === 'payment_details' ? phaseOf(status) : null,
  };
}
