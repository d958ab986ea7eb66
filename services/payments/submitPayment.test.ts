import { submitPayment } from './submitPayment';

const PAYMENT = {
  switchUrl: 'https://switch.example.com',
  publishableKey: 'pk_1',
  paymentId: 'pay_1',
  clientSecret: 'pay_1_secret_1',
  returnUrl: 'https://api.example.com/v1/payments/return',
};

const CARD = {
  number: '4242424242424242',
  expiry: { month: '03', year: '29' },
  securityCode: '123',
  holder: 'Test Customer',
};

const GOOGLE_PAY_SESSION = {
  wallet_name: 'google_pay',
  merchant_info: { merchant_id: null, merchant_name: 'Trundle' },
  allowed_payment_methods: [
    {
      type: 'CARD',
      parameters: { allowed_auth_methods: ['PAN_ONLY'], allowed_card_networks: ['VISA'] },
      tokenization_specification: {
        type: 'PAYMENT_GATEWAY',
        parameters: { gateway: 'example', gateway_merchant_id: 'merchant_1' },
      },
    },
  ],
  transaction_info: {
    country_code: 'GB',
    currency_code: 'GBP',
    total_price_status: 'Final',
    total_price: '8.50',
  },
};

const fetchMock = jest.fn();
const openBankPage = jest.fn();
const googlePay = { pay: jest.fn() };

function mockSwitchResponse(body: object) {
  fetchMock.mockResolvedValueOnce({ ok: true, status: 200, json: async () => body });
}

function submitMethod(method: typeof CARD | 'google_pay') {
  return submitPayment(PAYMENT, { method, openBankPage }, { googlePay, appVersion: '1.0.0' });
}

beforeEach(() => {
  for (const mock of [fetchMock, openBankPage, googlePay.pay]) mock.mockReset();
  globalThis.fetch = fetchMock;
});

it("sends a card in the switch's confirm format", async () => {
  mockSwitchResponse({ status: 'requires_capture', next_action: null });
  await submitMethod(CARD);

  const [url, request] = fetchMock.mock.calls[0];
  expect(url).toBe('https://switch.example.com/payments/pay_1/confirm');
  expect(request.headers['api-key']).toBe('pk_1');
  expect(JSON.parse(request.body)).toMatchObject({
    client_secret: 'pay_1_secret_1',
    payment_method: 'card',
    payment_method_data: {
      card: {
        card_number: '4242424242424242',
        card_exp_month: '03',
        card_exp_year: '29',
        card_holder_name: 'Test Customer',
        card_cvc: '123',
      },
    },
  });
});

it('rejects a next_action that is not a redirect, naming its type', async () => {
  mockSwitchResponse({
    status: 'requires_customer_action',
    next_action: { type: 'three_ds_invoke' },
  });
  await expect(submitMethod(CARD)).rejects.toThrow('"three_ds_invoke"');
});

it("converts the switch's session to Google's request format", async () => {
  mockSwitchResponse({ session_token: [GOOGLE_PAY_SESSION] });
  googlePay.pay.mockResolvedValue(null);
  await submitMethod('google_pay');

  expect(googlePay.pay).toHaveBeenCalledWith({
    merchantInfo: { merchantName: 'Trundle' },
    allowedPaymentMethods: [
      {
        type: 'CARD',
        parameters: { allowedAuthMethods: ['PAN_ONLY'], allowedCardNetworks: ['VISA'] },
        tokenizationSpecification: {
          type: 'PAYMENT_GATEWAY',
          parameters: { gateway: 'example', gatewayMerchantId: 'merchant_1' },
        },
      },
    ],
    transactionInfo: {
      countryCode: 'GB',
      currencyCode: 'GBP',
      totalPriceStatus: 'FINAL',
      totalPrice: '8.50',
    },
  });
});

it('does not confirm the payment when the Google Pay sheet is closed', async () => {
  mockSwitchResponse({ session_token: [GOOGLE_PAY_SESSION] });
  googlePay.pay.mockResolvedValue(null);

  expect(await submitMethod('google_pay')).toBe('wallet_closed');
  expect(fetchMock).toHaveBeenCalledTimes(1);
});
