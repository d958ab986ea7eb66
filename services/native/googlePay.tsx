import {
  GOOGLE_PAY_PMI,
  GooglePayButton,
  GooglePayButtonConstants,
  type GooglePayPaymentData,
  type GooglePayPaymentDataRequest,
  type GooglePayPaymentMethod,
  PaymentRequest,
} from '@google/react-native-make-payment';
import { Platform } from 'react-native';
import type { GooglePay, GooglePayRequest } from '../types';

/** Google needs no gateway to say whether a phone can pay, though the library's type asks for one. */
const ANY_CARD = [
  {
    type: 'CARD',
    parameters: {
      allowedAuthMethods: ['PAN_ONLY', 'CRYPTOGRAM_3DS'],
      allowedCardNetworks: ['AMEX', 'MASTERCARD', 'VISA'],
    },
  },
] as GooglePayPaymentMethod[];

function prepare(request: Partial<GooglePayRequest>) {
  // The library writes to merchantInfo, so it gets a copy.
  const data = {
    apiVersion: 2,
    apiVersionMinor: 0,
    ...request,
    merchantInfo: { ...request.merchantInfo },
  } as GooglePayPaymentDataRequest;
  return new PaymentRequest([{ supportedMethods: GOOGLE_PAY_PMI, data }], {});
}

export const googlePay: GooglePay = {
  isAvailable: async () =>
    Platform.OS === 'android' &&
    prepare({ allowedPaymentMethods: ANY_CARD })
      .canMakePayment()
      .catch(() => false),

  async pay(request) {
    const answer: GooglePayPaymentData | null = await prepare(request).show();
    if (!answer) return null;
    const { type, description, info, tokenizationData } = answer.paymentMethodData;
    if (!tokenizationData?.token) throw new Error('Google Pay gave no token');
    return {
      type,
      description,
      info: { cardNetwork: info.cardNetwork, cardDetails: info.cardDetails },
      tokenizationData: { type: tokenizationData.type, token: tokenizationData.token },
    };
  },

  Button: props =>
    GooglePayButtonConstants && (
      <GooglePayButton
        {...props}
        allowedPaymentMethods={ANY_CARD}
        theme={GooglePayButtonConstants.Themes.Dark}
        type={GooglePayButtonConstants.Types.Pay}
        radius={26}
        style={null}
      />
    ),
};
