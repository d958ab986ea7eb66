import { describeAllergens } from '@trundle/shared/allergenWords';
import { combineAllergens } from '@trundle/shared/allergens';
import type { Order, OrderLine } from '@trundle/shared/api/orders';
import { formatPhone } from '@trundle/shared/fields/contact';
import { LIMITS } from '@trundle/shared/limits';
import { formatPence, linePence } from '@trundle/shared/money';
import { correctedAllergens } from '@trundle/shared/orderLines';
import * as words from '@trundle/shared/orderWords';
import type { Mail } from '../mail/mail-layout';
import { isDead } from './order-move';
import type { MailEvent } from './order-queues';
import { wasPlaced } from './order-record';

// The declared allergy stays out of e-mail, and so does the note, which may speak of it.

type Letter = Omit<Mail, 'to'>;

const describeOptions = ({ qty, optionNames }: OrderLine) =>
  `${qty > 1 ? 'Each with' : 'With'} ${optionNames.join(', ')}`;

const buildLineRows = (order: Order) =>
  order.lines.map((line, index) => ({
    label: `${line.qty} × ${line.itemName}`,
    value: formatPence(linePence(line)),
    notes: line.optionNames.length > 0 ? [describeOptions(line)] : [],
    allergens: describeAllergens(line.allergens),
    corrections: order.corrections
      .filter(correction => correction.lineIndex === index)
      .map(correction => `Added since you ordered. ${describeAllergens(correction.added)}`),
  }));

const receiptRows = (order: Order) => [
  ...buildLineRows(order),
  ...(order.fulfilment === 'delivery'
    ? [{ label: 'Delivery', value: formatPence(order.deliveryFeePence) }]
    : []),
  { label: 'Total', value: formatPence(order.totalPence) },
];

function handoverWords(order: Order) {
  const { address } = order;
  return address
    ? `It leaves at ${words.dueWords(order)} for ${address.line1}, ${address.town}, ${address.postcode}.`
    : `Collect it at ${words.dueWords(order)} from ${words.pitchWords(order)}.`;
}

function standingWords({ status }: Order) {
  if (isDead(status)) return `This order has since been ${status}.`;
  return status === 'placed'
    ? `If they don't accept it within ${LIMITS.minutesToAccept} minutes, we'll cancel it and return your money.`
    : "They've accepted it.";
}

const callWords = ({ vendor }: Order) =>
  `Any questions? Call ${vendor.name} on ${formatPhone(vendor.phone)}.`;

const confirmation = (order: Order): Letter => ({
  subject: `Your order ${order.publicRef} from ${order.vendor.name}`,
  paragraphs: [
    `We've sent your order to ${order.vendor.name}. ${standingWords(order)}`,
    handoverWords(order),
  ],
  highlight: order.publicRef,
  rows: receiptRows(order),
  closing: [
    `Allergens in the whole order. ${describeAllergens(combineAllergens(correctedAllergens(order)))}.`,
    callWords(order),
    'To follow it on another phone, open Orders in Trundle, tap "Find my order" and enter the reference.',
  ],
});

const ending = (order: Order): Letter => ({
  subject: wasPlaced(order)
    ? `Order ${order.publicRef} was ${order.status}`
    : `Your order from ${order.vendor.name} wasn't placed`,
  paragraphs: [
    words.whyItEnded(order),
    ...(order.rejectReason ? [`They said: ${order.rejectReason}`] : []),
    `${words.refundWords(order)} Your bank may take a few working days to show it.`,
  ],
  rows: wasPlaced(order) ? receiptRows(order) : [],
});

const move = (order: Order): Letter => ({
  subject: words.movedTitle(order),
  paragraphs: [
    words.movedWords(order),
    `Order ${order.publicRef} still stands. ${handoverWords(order)}`,
  ],
  closing: [words.MAY_CANCEL, callWords(order)],
});

const correction = (order: Order): Letter => ({
  subject: words.correctionTitle(order),
  paragraphs: [
    `${order.vendor.name} has added an allergen to something that you ordered. Please check it before anyone eats.`,
  ],
  rows: buildLineRows(order).filter((_, index) =>
    order.corrections.some(each => each.lineIndex === index),
  ),
  closing: [words.MAY_CANCEL, callWords(order)],
});

const LETTERS: Record<MailEvent, (order: Order) => Letter> = {
  placed: confirmation,
  ended: ending,
  session_moved: move,
  allergen_correction: correction,
};

export const orderMail = (order: Order, about: MailEvent): Mail => ({
  to: order.email,
  ...LETTERS[about](order),
});
