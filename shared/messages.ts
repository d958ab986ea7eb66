/** Sentences that the app and the server both say. */
export const MESSAGES = {
  placeNotFound: "We couldn't find that place",
  vendorNotFound: "We couldn't find that vendor",
  notTakingOrders: 'Not taking orders now',
  paymentDeclined: 'Payment declined, try another card',
  orderChanged: "Something has changed since you chose. You haven't been charged.",
  chartNotConfirmed: 'This chart has not been confirmed yet',
  signInAgain: 'Please sign in again',
} as const;
