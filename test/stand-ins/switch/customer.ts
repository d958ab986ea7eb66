import type { PaymentHandle } from '@trundle/shared/api/checkout';
import { TEST_CARDS } from './cards';

/** Sends a card straight to the switch, as the app does, and gives the switch's answer. */
export async function payByCard(payment: PaymentHandle, number: string = TEST_CARDS.accepted) {
  const reply = await fetch(`${payment.switchUrl}/payments/${payment.paymentId}/confirm`, {
    method: 'POST',
    headers: { 'api-key': payment.publishableKey, 'content-type': 'application/json' },
    body: JSON.stringify({
      client_secret: payment.clientSecret,
      payment_method: 'card',
      payment_method_data: {
        card: {
          card_number: number,
          card_exp_month: '12',
          card_exp_year: '49',
          card_holder_name: 'Test Customer',
          card_cvc: '123',
        },
      },
    }),
  });
  return (await reply.json()) as any;
}

/** Presses a button on the 3-D Secure page, and gives the address that it redirects to. */
export async function answerBank(payment: PaymentHandle, answer: 'approve' | 'fail') {
  const reply = await fetch(`${payment.switchUrl}/bank/${payment.paymentId}/${answer}`, {
    method: 'POST',
    redirect: 'manual',
  });
  return reply.headers.get('location')!;
}
