import { describeAllergens } from '@trundle/shared/allergenWords';
import type { AllergenCorrection, Order } from '@trundle/shared/api/orders';
import { formatPence } from '@trundle/shared/money';
import { handoverStatus, type Actor } from '@trundle/shared/orderStatus';
import * as words from '@trundle/shared/orderWords';
import type { OutgoingPush } from '../push/push-outbox.service';
import type { OrderRecord } from './order-record';

// These show on lock screens. None holds the customer's details, or the vendor's reason, which
// may speak of their allergy.

type Content = Pick<OutgoingPush, 'title' | 'body' | 'emailFallback'> &
  Partial<Pick<OutgoingPush, 'kind'>>;

/** One message, and a copy for any further account that follows the order. */
function toCustomer({ id, followers }: OrderRecord, content: Content): OutgoingPush[] {
  const [userId, ...others] = new Set(followers.flatMap(each => each.userId ?? []));
  const deviceHashes = followers.flatMap(each => each.deviceHash ?? []);
  if (!userId && deviceHashes.length === 0) return [];
  const push: OutgoingPush = {
    kind: 'order_status',
    ...content,
    target: { screen: 'order', orderId: id },
    to: { userId, deviceHashes },
  };
  return [push, ...others.map(other => ({ ...push, to: { userId: other }, emailFallback: false }))];
}

const toVendor = ({ id, traderId }: OrderRecord, content: Content): OutgoingPush => ({
  kind: 'order_status',
  ...content,
  target: { screen: 'board', orderId: id },
  to: { userId: traderId },
  emailFallback: true,
});

function statusContent(order: Order): Content {
  const { publicRef } = order;
  const vendor = order.vendor.name;
  switch (order.status) {
    case 'placed':
      return { title: 'Order placed', body: `We've sent order ${publicRef} to ${vendor}.` };
    case 'accepted': {
      const promise = order.fulfilment === 'delivery' ? 'send it out' : 'have it ready';
      return {
        title: 'Order accepted',
        body: `${vendor} will ${promise} at ${words.dueWords(order)}.`,
      };
    }
    case 'ready':
      return {
        title: 'Your order is ready to collect',
        body: `Show ${publicRef} to ${vendor} at ${words.pitchWords(order)}.`,
      };
    case 'out_for_delivery':
      return {
        title: 'Your order is out for delivery',
        body: `Order ${publicRef} has left ${vendor}.`,
      };
    case 'completed':
      return { title: 'Order completed', body: `Enjoy your food from ${vendor}.` };
    default:
      return {
        title: `Order ${order.status}`,
        body: `${words.whyItEnded(order)} ${words.refundWords(order)}`,
      };
  }
}

function newOrderContent(order: Order): Content {
  const count = order.lines.reduce((sum, line) => sum + line.qty, 0);
  const summary = `${count} ${count === 1 ? 'item' : 'items'}, ${formatPence(order.totalPence)}`;
  return {
    kind: 'new_order',
    title: `New order ${order.publicRef}`,
    body: `${summary}, for ${order.fulfilment} at ${words.dueWords(order)}.`,
  };
}

/** What the status that an order has just reached sends to each side. */
export function statusPushes(order: OrderRecord, by: Actor): OutgoingPush[] {
  // A rejection or cancellation is always e-mailed, so only the handover falls back on that.
  const emailFallback = order.status === handoverStatus(order.fulfilment) && order.email;
  const pushes = toCustomer(order, { ...statusContent(order), emailFallback });
  if (order.status === 'placed') pushes.push(toVendor(order, newOrderContent(order)));
  if (order.status === 'cancelled' && by !== 'vendor') {
    const body = `${words.whyItEndedForVendor(order)} Don't make it or hand it over.`;
    pushes.push(toVendor(order, { title: `Order ${order.publicRef} cancelled`, body }));
  }
  return pushes;
}

export const latePushes = (order: OrderRecord) =>
  toCustomer(order, {
    kind: 'order_late',
    title: `${order.vendor.name} is running late`,
    body: `Order ${order.publicRef} will now ${order.fulfilment === 'delivery' ? 'leave' : 'be ready'} at ${words.dueWords(order)}.`,
  });

export const movedPushes = (order: OrderRecord) =>
  toCustomer(order, {
    kind: 'session_moved',
    title: words.movedTitle(order),
    body: `${words.movedWords(order)} ${words.MAY_CANCEL}`,
  });

export function correctionPushes(order: OrderRecord, corrections: AllergenCorrection[]) {
  const additions = corrections.map(
    ({ lineIndex, added }) => `${order.lines[lineIndex]?.itemName}. ${describeAllergens(added)}.`,
  );
  return toCustomer(order, {
    kind: 'allergen_correction',
    title: words.correctionTitle(order),
    body: [...new Set(additions), words.MAY_CANCEL].join(' '),
  });
}

export const unpaidPush = (order: OrderRecord) =>
  toVendor(order, {
    title: `Order ${order.publicRef} wasn't paid for`,
    body: `The bank refused the ${formatPence(order.totalPence)} after the order was completed.`,
  });
