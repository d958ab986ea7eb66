import { PaymentRequest } from '@google/react-native-make-payment';
import { Platform } from 'react-native';
import { googlePay } from './googlePay';

// The entry that Metro takes: the package's build for Node has lost its native component's types.
jest.mock('@google/react-native-make-payment', () =>
  jest.requireActual('@google/react-native-make-payment/src'),
);

const request = Object.freeze({ merchantInfo: Object.freeze({ merchantName: 'Trundle' }) });

it.each([
  ['ios', async () => true, false],
  ['android', async () => true, true],
  ['android', () => Promise.reject(new Error('No Play services')), false],
])('is offered only where Google says so (%#)', async (os, answer, available) => {
  Platform.OS = os;
  jest.spyOn(PaymentRequest.prototype, 'canMakePayment').mockImplementation(answer);
  expect(await googlePay.isAvailable()).toBe(available);
});

it('gives the token, or null for a closed sheet', async () => {
  const paymentMethodData = {
    type: 'CARD',
    description: 'Visa 1234',
    info: { cardNetwork: 'VISA', cardDetails: '1234' },
    tokenizationData: { type: 'PAYMENT_GATEWAY', token: 'token' },
  };
  jest
    .spyOn(PaymentRequest.prototype, 'show')
    .mockResolvedValueOnce({ paymentMethodData })
    .mockResolvedValueOnce(null);
  expect(await googlePay.pay(request)).toEqual(paymentMethodData);
  expect(await googlePay.pay(request)).toBeNull();
});
