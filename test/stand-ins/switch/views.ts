import { balanceOf, type LedgerPayment, type LedgerRefund } from './ledger';

export const MERCHANT_ID = 'merchant_stand_in';

const CONNECTOR = 'fauxpay';

export const refundView = (payment: LedgerPayment, refund: LedgerRefund) => ({
  refund_id: refund.id,
  payment_id: payment.id,
  amount: refund.amount,
  currency: payment.currency,
  status: refund.status,
  connector: CONNECTOR,
});

export const paymentView = (payment: LedgerPayment, origin: string) => ({
  payment_id: payment.id,
  merchant_id: MERCHANT_ID,
  processor_merchant_id: MERCHANT_ID,
  status: payment.status,
  amount: payment.amount,
  net_amount: payment.amount,
  amount_capturable: balanceOf(payment).held,
  amount_received: payment.captured || null,
  currency: payment.currency,
  client_secret: payment.clientSecret,
  capture_method: payment.manualCapture ? 'manual' : 'automatic',
  payment_method: payment.method,
  attempt_count: 1,
  return_url: payment.returnUrl,
  metadata: payment.metadata ?? null,
  expires_on: new Date(payment.expiresAt).toISOString(),
  error_code: payment.error?.code ?? null,
  error_message: payment.error?.message ?? null,
  refunds: payment.refunds.length ? payment.refunds.map(each => refundView(payment, each)) : null,
  next_action:
    payment.status === 'requires_customer_action'
      ? { type: 'redirect_to_url', redirect_to_url: `${origin}/bank/${payment.id}` }
      : null,
});

export const googlePaySessionView = (payment: LedgerPayment) => ({
  payment_id: payment.id,
  client_secret: payment.clientSecret,
  session_token: [
    {
      wallet_name: 'google_pay',
      connector: CONNECTOR,
      merchant_info: { merchant_name: 'Trundle' },
      shipping_address_required: false,
      email_required: false,
      shipping_address_parameters: { phone_number_required: false },
      allowed_payment_methods: [
        {
          type: 'CARD',
          parameters: {
            allowed_auth_methods: ['PAN_ONLY', 'CRYPTOGRAM_3DS'],
            allowed_card_networks: ['AMEX', 'MASTERCARD', 'VISA'],
          },
          tokenization_specification: {
            type: 'PAYMENT_GATEWAY',
            parameters: { gateway: 'example', gateway_merchant_id: 'exampleGatewayMerchantId' },
          },
        },
      ],
      transaction_info: {
        country_code: 'GB',
        currency_code: payment.currency,
        total_price_status: 'Final',
        total_price: (payment.amount / 100).toFixed(2),
      },
      delayed_session_token: false,
      sdk_next_action: { next_action: 'confirm' },
    },
  ],
});

export const bankPage = (payment: LedgerPayment) => `<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test bank</title>
<style>
  body { font: 16px system-ui; margin: 24px; background: #fff; color: #111 }
  button { display: block; width: 100%; min-height: 48px; margin-top: 12px; font: inherit }
</style>
<main>
  <h1>Test bank</h1>
  <p>Trundle is asking for £${(payment.amount / 100).toFixed(2)}.</p>
  <form method="post">
    <button formaction="/bank/${payment.id}/approve">Approve</button>
    <button formaction="/bank/${payment.id}/fail">Fail</button>
  </form>
</main>
</html>`;
