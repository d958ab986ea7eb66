import type { PaymentHandle } from '@trundle/shared/api/checkout';
import type { GooglePay, GooglePayRequest } from '../types';
import { callSwitch } from './callSwitch';

interface Sessions {
  session_token: { wallet_name: string }[];
}

/** The switch writes Google's request in snake case, with nulls where Google wants nothing. */
function inGooglesSpelling(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(inGooglesSpelling);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value)
      .filter(([, inner]) => inner !== null)
      .map(([key, inner]) => [
        key.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase()),
        inGooglesSpelling(inner),
      ]),
  );
}

async function requestFor(payment: PaymentHandle): Promise<GooglePayRequest | null> {
  const reply = await callSwitch<Sessions>(payment, 'session_tokens', {
    payment_id: payment.paymentId,
    wallets: ['google_pay'],
  });
  const session = reply?.session_token.find(
    each => each.wallet_name === 'google_pay' && 'transaction_info' in each,
  );
  if (!session) return null;
  const { merchantInfo, allowedPaymentMethods, transactionInfo } = inGooglesSpelling(
    session,
  ) as GooglePayRequest;
  const totalPriceStatus = transactionInfo.totalPriceStatus.toUpperCase();
  return {
    merchantInfo,
    allowedPaymentMethods,
    transactionInfo: { ...transactionInfo, totalPriceStatus },
  };
}

/** Opens Google's sheet, and gives its token as the switch takes it. */
export async function googleWallet(payment: PaymentHandle, googlePay: GooglePay) {
  const request = await requestFor(payment);
  if (!request) return 'wallet_failed';
  const token = await googlePay.pay(request).catch(() => undefined);
  if (!token) return token === null ? 'wallet_closed' : 'wallet_failed';

  const { type, description, info, tokenizationData } = token;
  return {
    payment_method: 'wallet',
    payment_method_type: 'google_pay',
    payment_method_data: {
      wallet: {
        google_pay: {
          type,
          description,
          info: { card_network: info.cardNetwork, card_details: info.cardDetails },
          tokenization_data: tokenizationData,
        },
      },
    },
  };
}
