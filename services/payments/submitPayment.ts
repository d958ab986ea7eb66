import { Dimensions, Platform } from 'react-native';
import type { PaymentHandle } from '@trundle/shared/api/checkout';
import type { Card } from '../../utils/cardFields';
import type { Services, ThreeDSecureViewProps } from '../types';
import { callSwitch } from './callSwitch';
import { googleWallet } from './googleWallet';

export type BankPage = Pick<ThreeDSecureViewProps, 'url' | 'returnUrl'>;

export interface Payer {
  method: Card | 'google_pay';
  /** Shows 3-D Secure. Resolves to false if the customer closes it before it reaches `returnUrl`. */
  openBankPage(page: BankPage): Promise<boolean>;
}

interface ConfirmResponse {
  next_action?: { type: string; redirect_to_url?: string } | null;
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
 * Sends a card or a Google Pay token directly to the switch. After `wallet_closed` or
 * `wallet_failed` nothing was sent. After any other result, only the server knows the outcome.
 */
export async function submitPayment(
  payment: PaymentHandle,
  { method, openBankPage }: Payer,
  services: Services,
) {
  const methodData =
    method === 'google_pay' ? await googleWallet(payment, services.googlePay) : byCard(method);
  if (typeof methodData === 'string') return methodData;

  const response = await callSwitch<ConfirmResponse>(payment, `${payment.paymentId}/confirm`, {
    ...methodData,
    browser_info: browserInfo(services.appVersion),
  });
  const nextAction = response?.next_action;
  if (!nextAction) return 'sent';
  if (!nextAction.redirect_to_url)
    throw new Error(
      `Unsupported next_action.type "${nextAction.type}": expected "redirect_to_url".`,
    );

  const hasReturned = await openBankPage({
    url: nextAction.redirect_to_url,
    returnUrl: payment.returnUrl,
  });
  return hasReturned ? 'sent' : 'bank_closed';
}
