import type { GooglePay } from '../../../services/types';

/** Pays at once with a token that only the payment stand-in accepts. */
export const localGooglePay = (supported: boolean): GooglePay => ({
  isAvailable: async () => supported,
  pay: async () => ({
    type: 'CARD',
    description: 'Visa •••• 1111',
    info: { cardNetwork: 'VISA', cardDetails: '1111' },
    tokenizationData: { type: 'PAYMENT_GATEWAY', token: crypto.randomUUID() },
  }),
  Button: ({ onPress, disabled }) => (
    <button className="google-pay" disabled={disabled} onClick={onPress}>
      Buy with Google Pay
    </button>
  ),
});
