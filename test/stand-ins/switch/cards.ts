/** The numbers of Hyperswitch's own test connector. Any future expiry and security code will do. */
export const TEST_CARDS = {
  accepted: '4242424242424242',
  declined: '4000000000000002',
  threeDSecure: '4000003800000446',
} as const;

/** Google Pay is accepted with any token but this one. */
export const DECLINED_GOOGLE_PAY_TOKEN = 'declined';
