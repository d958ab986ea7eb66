export interface LedgerRefund {
  id: string;
  amount: number;
  status: 'succeeded' | 'failed' | 'pending';
}

export interface LedgerPayment {
  id: string;
  status: string;
  amount: number;
  currency: string;
  clientSecret: string;
  returnUrl: string;
  manualCapture: boolean;
  method: 'card' | 'wallet';
  expiresAt: number;
  metadata?: object;
  error?: { code: string; message: string };
  /** Whether the bank ever agreed to it. */
  authorised: boolean;
  /** Pence taken from the customer, before any refund. */
  captured: number;
  refunds: LedgerRefund[];
}

export const refundsTotal = (payment: LedgerPayment, ...statuses: LedgerRefund['status'][]) =>
  payment.refunds
    .filter(refund => statuses.includes(refund.status))
    .reduce((sum, refund) => sum + refund.amount, 0);

/** Pence reserved on the customer's card, and pence taken and not given back. */
export const balanceOf = (payment: LedgerPayment) => ({
  held:
    payment.authorised && ['requires_capture', 'processing'].includes(payment.status)
      ? payment.amount
      : 0,
  taken: payment.captured - refundsTotal(payment, 'succeeded'),
});
