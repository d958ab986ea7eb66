import { randomUUID } from 'node:crypto';
import { DECLINED_GOOGLE_PAY_TOKEN, TEST_CARDS } from './cards';
import { requireFields, requireId, SwitchError, wrongState } from './errors';
import type { Faults, Operation } from './faults';
import { refundsTotal, type LedgerPayment, type LedgerRefund } from './ledger';

const DECLINE = { code: 'DC_08', message: 'Payment declined: Card declined' };
const CANCELLABLE = ['requires_payment_method', 'requires_customer_action', 'requires_capture'];

type Verdict = 'accept' | 'decline' | 'challenge';

function bankVerdict(body: any): Verdict {
  requireFields(body, 'payment_method', 'payment_method_data');
  if (body.payment_method === 'wallet') {
    const wallet = body.payment_method_data.wallet?.google_pay;
    requireFields(body, 'payment_method_type');
    requireFields(wallet, 'type', 'description', 'info', 'tokenization_data');
    requireFields(wallet.info, 'card_network', 'card_details');
    requireFields(wallet.tokenization_data, 'type', 'token');
    return wallet.tokenization_data.token === DECLINED_GOOGLE_PAY_TOKEN ? 'decline' : 'accept';
  }
  const { card } = body.payment_method_data;
  requireFields(card, 'card_number', 'card_exp_month', 'card_exp_year');
  requireFields(card, 'card_holder_name', 'card_cvc');
  if (card.card_number === TEST_CARDS.threeDSecure) return 'challenge';
  return card.card_number === TEST_CARDS.accepted ? 'accept' : 'decline';
}

/** The life of a payment, as the switch and the bank behind it see it. */
export class Processor {
  readonly ledger = new Map<string, LedgerPayment>();

  constructor(
    private readonly faults: Faults,
    private readonly announce: (payment: LedgerPayment, refund?: LedgerRefund) => void,
  ) {}

  create(body: any) {
    requireFields(body, 'amount', 'currency', 'payment_id');
    requireId(body.payment_id, 'payment_id');
    const { payment_id: id, session_expiry: seconds = 900 } = body;
    if (!(seconds >= 60 && seconds <= 7_890_000))
      throw new SwitchError(400, 'IR_06', 'session_expiry is out of range');
    if (this.ledger.has(id)) throw new SwitchError(400, 'HE_01', 'That payment already exists');
    const payment: LedgerPayment = {
      id,
      status: 'requires_payment_method',
      amount: body.amount,
      currency: body.currency,
      clientSecret: `${id}_secret_${randomUUID()}`,
      returnUrl: body.return_url,
      manualCapture: body.capture_method === 'manual',
      method: 'card',
      expiresAt: Date.now() + seconds * 1000,
      metadata: body.metadata,
      authorised: false,
      captured: 0,
      refunds: [],
    };
    this.ledger.set(id, payment);
    return payment;
  }

  find(id: string) {
    const payment = this.ledger.get(id);
    if (!payment) throw new SwitchError(404, 'HE_02', 'Payment does not exist in our records');
    return payment;
  }

  findForClient(id: string, body: any) {
    requireFields(body, 'client_secret');
    const payment = this.find(id);
    if (body.client_secret !== payment.clientSecret)
      throw new SwitchError(400, 'IR_09', 'The client_secret does not match');
    if (Date.now() > payment.expiresAt)
      throw new SwitchError(400, 'IR_08', 'The client_secret has expired');
    return payment;
  }

  confirm(id: string, body: any) {
    const payment = this.findForClient(id, body);
    if (payment.status !== 'requires_payment_method') throw wrongState('confirmed', payment.status);
    const verdict = bankVerdict(body);
    payment.method = body.payment_method;
    if (verdict === 'challenge') return this.move(payment, 'requires_customer_action');
    return this.perhapsSlowly(payment, 'confirm', () => this.decide(payment, verdict === 'accept'));
  }

  answerChallenge(id: string, approved: boolean) {
    const payment = this.find(id);
    return payment.status === 'requires_customer_action' ? this.decide(payment, approved) : payment;
  }

  capture(id: string, body: any) {
    const payment = this.find(id);
    if (payment.status !== 'requires_capture') throw wrongState('captured', payment.status);
    const amount = body.amount_to_capture ?? payment.amount;
    if (amount > payment.amount) throw new SwitchError(400, 'IR_06', 'That is more than is held');
    return this.perhapsSlowly(payment, 'capture', () => {
      if (this.faults.strikes('declineCapture', id)) return this.decide(payment, false);
      payment.captured += amount;
      return this.move(payment, 'succeeded');
    });
  }

  cancel(id: string) {
    const payment = this.find(id);
    if (!CANCELLABLE.includes(payment.status)) throw wrongState('cancelled', payment.status);
    return this.move(payment, 'cancelled');
  }

  refund(body: any) {
    requireFields(body, 'payment_id', 'refund_id');
    requireId(body.refund_id, 'refund_id');
    const payment = this.find(body.payment_id);
    if (payment.status !== 'succeeded') throw wrongState('refunded', payment.status);
    if (payment.refunds.some(each => each.id === body.refund_id))
      throw new SwitchError(400, 'HE_01', 'That refund already exists');
    const amount = body.amount ?? payment.captured;
    if (amount > payment.captured - refundsTotal(payment, 'succeeded', 'pending'))
      throw new SwitchError(400, 'IR_13', 'The refund amount exceeds the amount captured');

    const refund: LedgerRefund = { id: body.refund_id, amount, status: 'pending' };
    payment.refunds.push(refund);
    const finish = () => {
      refund.status = this.faults.strikes('declineRefund', payment.id) ? 'failed' : 'succeeded';
      this.announce(payment, refund);
    };
    if (this.faults.strikes('pendingRefund', payment.id)) this.faults.holdBack(finish);
    else finish();
    return refund;
  }

  private decide(payment: LedgerPayment, approved: boolean) {
    if (!approved) return this.move(Object.assign(payment, { error: DECLINE }), 'failed');
    payment.authorised = true;
    if (payment.manualCapture) return this.move(payment, 'requires_capture');
    payment.captured += payment.amount;
    return this.move(payment, 'succeeded');
  }

  private perhapsSlowly(payment: LedgerPayment, operation: Operation, finish: () => LedgerPayment) {
    if (!this.faults.strikes('processing', payment.id, operation)) return finish();
    this.faults.holdBack(finish);
    return this.move(payment, 'processing');
  }

  private move(payment: LedgerPayment, status: string) {
    payment.status = status;
    this.announce(payment);
    return payment;
  }
}
