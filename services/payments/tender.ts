import { Dimensions, Platform } from 'react-native';
import type { PaymentHandle } from '@trundle/shared/api/checkout';
import type { Card } from '../../utils/cardFields';
import type { Services, ThreeDSecureViewProps } from '../types';
import { callSwitch } from './callSwitch';
import { googleWallet } from './googleWallet';

export type BankPage = Pick<ThreeDSecureViewProps, 'url' | 'returnUrl'>;

export interface Payer {
  means: Card | 'google_pay';
  /** Shows 3-D Secure. It resolves with false if the customer closes it before it returns. */
  visitBank(page: BankPage): Promise<boolean>;
}

interface Confirmed {
  next_action?: { redirect_to_url?: string } | null;
}

const byCard = ({ number, expiry, securityCode, holder }: Card) => ({
  payment_method: 'card',
  payment_method_data: {
    card: {
      card_number: number,
      card_exp_month: expiry.month,
      card_exp_year: expiry.year,
      card_holder_name: holder,
      card_cvc: securityCode,
    },
  },
});

/** 3-D Secure 2 asks about the window that the bank's page will open in. */
function browserInfo(appVersion: string) {
  const { width, height } = Dimensions.get('screen');
  return {
    accept_header: 'text/html,application/xhtml+xml,*/*;q=0.8',
    user_agent: `Mozilla/5.0 (${Platform.OS}; Mobile) Trundle/${appVersion}`,
    language: 'en-GB',
    color_depth: 24,
    java_enabled: false,
    java_script_enabled: true,
    screen_width: Math.round(width),
    screen_height: Math.round(height),
    time_zone: new Date().getTimezoneOffset(),
  };
}

/**
 * Sends a card or a Google Pay token straight to the switch. After `wallet_closed` or
 * `wallet_failed` nothing was sent; otherwise only our server can say what came of it.
 */
export async function tender(
  payment: PaymentHandle,
  { means, visitBank }: Payer,
  services: Services,
) {
  const method =
    means === 'google_pay' ? await googleWallet(payment, services.googlePay) : byCard(means);
  if (typeof method === 'string') return method;

  const reply = await callSwitch<Confirmed>(payment, `${payment.paymentId}/confirm`, {
    ...method,
    browser_info: browserInfo(services.appVersion),
  });
  const url = reply?.next_action?.redirect_to_url;
  return !url || (await visitBank({ url, returnUrl: payment.returnUrl })) ? 'sent' : 'bank_closed';
}
