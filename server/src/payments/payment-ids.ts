// The switch asks for ids of 30 characters. Deriving them from the order makes a repeat harmless.

const PAYMENT_ID = /^trundle_([\w-]{22})$/;

const compact = (orderId: string) =>
  Buffer.from(orderId.replaceAll('-', ''), 'hex').toString('base64url');

export const paymentIdOf = (orderId: string) => `trundle_${compact(orderId)}`;

/** A refund that failed keeps its id, so each try has a number of its own. */
export const refundIdOf = (orderId: string, earlierRefunds: number) =>
  `ref_${String(earlierRefunds).padStart(3, '0')}_${compact(orderId)}`;

/** The order's UUID without hyphens, or null for a payment that is not ours. */
export function orderIdOf(paymentId: string): string | null {
  const encoded = PAYMENT_ID.exec(paymentId)?.[1];
  return encoded ? Buffer.from(encoded, 'base64url').toString('hex') : null;
}
