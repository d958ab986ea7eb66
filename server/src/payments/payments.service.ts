import { Injectable } from '@nestjs/common';
import type { PaymentHandle } from '@trundle/shared/api/checkout';
import type { Order } from '@trundle/shared/api/orders';
import { LIMITS } from '@trundle/shared/limits';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { Settings } from '../settings/settings';
import {
  CURRENCY,
  readPayment,
  refundablePence,
  type Payment,
  type SwitchPayment,
} from './payment';
import { paymentIdOf, refundIdOf } from './payment-ids';
import { SwitchClient, SwitchFailure } from './switch-client.service';

const ALREADY_EXISTS = 'HE_01';
const DOES_NOT_EXIST = 'HE_02';
const SHORTEST_EXPIRY_SECONDS = 60;

export const RETURN_PATH = '/v1/payments/return';

export type Payable = Pick<Order, 'id' | 'publicRef' | 'totalPence' | 'createdAt'>;

/** An order's payment at Hyperswitch. Nothing about the customer is sent there. */
@Injectable()
export class Payments {
  constructor(
    private readonly client: SwitchClient,
    private readonly settings: Settings,
  ) {}

  /** Creates the payment, or reads it if another request got there first. */
  async open(order: Payable): Promise<Payment> {
    const secondsLeft = differenceInSeconds(
      addMinutes(order.createdAt, LIMITS.minutesToPay),
      Date.now(),
    );
    const created = await this.client.call<SwitchPayment>('/payments', {
      tolerate: ALREADY_EXISTS,
      body: {
        payment_id: paymentIdOf(order.id),
        amount: order.totalPence,
        currency: CURRENCY,
        description: `Trundle order ${order.publicRef}`,
        capture_method: 'manual',
        authentication_type: 'three_ds',
        return_url: this.settings.publicUrl + RETURN_PATH,
        session_expiry: Math.max(secondsLeft, SHORTEST_EXPIRY_SECONDS),
      },
    });
    const payment = created ? readPayment(created) : await this.find(order.id);
    if (!payment) throw new SwitchFailure();
    return payment;
  }

  async find(orderId: string): Promise<Payment | null> {
    const path = `/payments/${paymentIdOf(orderId)}?force_sync=true`;
    const found = await this.client.call<SwitchPayment>(path, { tolerate: DOES_NOT_EXIST });
    return found && readPayment(found);
  }

  async capture(orderId: string, payment: Payment): Promise<void> {
    const body = { amount_to_capture: payment.pence };
    await this.client.call(`/payments/${paymentIdOf(orderId)}/capture`, { body });
  }

  async cancel(orderId: string): Promise<void> {
    const body = { cancellation_reason: 'abandoned' };
    await this.client.call(`/payments/${paymentIdOf(orderId)}/cancel`, { body });
  }

  async refund(orderId: string, payment: Payment): Promise<void> {
    await this.client.call('/refunds', {
      tolerate: ALREADY_EXISTS,
      body: {
        payment_id: paymentIdOf(orderId),
        refund_id: refundIdOf(orderId, payment.refundCount),
        amount: refundablePence(payment),
      },
    });
  }

  handleFor(orderId: string, payment: Payment): PaymentHandle {
    return {
      switchUrl: this.settings.payments.publicUrl,
      publishableKey: this.settings.payments.publishableKey,
      paymentId: paymentIdOf(orderId),
      clientSecret: payment.clientSecret,
      returnUrl: this.settings.publicUrl + RETURN_PATH,
    };
  }
}
