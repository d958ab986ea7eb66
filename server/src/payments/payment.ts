export const CURRENCY = 'GBP';

/** The parts of Hyperswitch's PaymentsResponse that we read. */
export interface SwitchPayment {
  payment_id: string;
  status: string;
  amount: number;
  amount_capturable: number;
  amount_received?: number | null;
  currency: string;
  client_secret: string;
  refunds?: { amount: number; status: string }[] | null;
}

type Phase = 'unpaid' | 'processing' | 'held' | 'paid' | 'declined' | 'void';

export interface Payment {
  phase: Phase;
  /** What the bank agreed to, which can be less than was asked for. */
  pence: number;
  currency: string;
  clientSecret: string;
  refundedPence: number;
  /** Refunds that are still on their way. */
  refundingPence: number;
  refundCount: number;
}

const PHASES: Record<string, Phase> = {
  requires_payment_method: 'unpaid',
  requires_confirmation: 'unpaid',
  requires_customer_action: 'unpaid',
  requires_capture: 'held',
  partially_authorized_and_requires_capture: 'held',
  succeeded: 'paid',
  partially_captured: 'paid',
  partially_captured_and_capturable: 'paid',
  failed: 'declined',
  cancelled: 'void',
  cancelled_post_capture: 'void',
  expired: 'void',
};

/** Under review, in conflict or still with the processor: in any other status we can only wait. */
export const phaseOf = (status: string): Phase => PHASES[status] ?? 'processing';

export function readPayment(raw: SwitchPayment): Payment {
  const phase = phaseOf(raw.status);
  const refunds = raw.refunds ?? [];
  const refundTotal = (...statuses: string[]) =>
    refunds.reduce((sum, each) => sum + (statuses.includes(each.status) ? each.amount : 0), 0);
  return {
    phase,
    pence: (phase === 'held' ? raw.amount_capturable : raw.amount_received) || raw.amount,
    currency: raw.currency,
    clientSecret: raw.client_secret,
    refundedPence: refundTotal('succeeded'),
    refundingPence: refundTotal('pending', 'review'),
    refundCount: refunds.length,
  };
}

/** Whether the bank has given its answer, either way. */
export const isDecided = ({ phase }: Payment) => phase !== 'unpaid' && phase !== 'processing';

export const refundablePence = (payment: Payment) =>
  payment.phase === 'paid' ? payment.pence - payment.refundedPence - payment.refundingPence : 0;
