import type { Order } from '@trundle/shared/api/orders';
import { formatTime } from '@trundle/shared/londonTime';
import { formatPence } from '@trundle/shared/money';
import { moneyGoal } from '@trundle/shared/orderStatus';
import { whyItEnded } from '@trundle/shared/orderWords';

export function describeStatus(order: Order): { title: string; detail: string } {
  const {
    vendor: { name },
    expiresAt,
    rejectReason,
  } = order;
  switch (order.status) {
    case 'pending_payment':
    case 'placed':
      return {
        title: 'Order placed',
        detail: `Waiting for ${name} to accept.${expiresAt ? ` If they haven't by ${formatTime(expiresAt)}, you get your money back.` : ''}`,
      };
    case 'accepted':
      return { title: 'Order accepted', detail: `${name} has your order.` };
    case 'ready':
      return { title: 'Your order is ready', detail: `Collect it at ${order.session.placeLabel}.` };
    case 'out_for_delivery':
      return { title: 'On its way', detail: `${name} is bringing it to you.` };
    case 'completed':
      return { title: 'Order completed', detail: 'Thank you for your order.' };
    case 'rejected':
    case 'cancelled':
      return {
        title: `Order ${order.status}`,
        detail: whyItEnded(order) + (rejectReason ? ` They said: “${rejectReason}”` : ''),
      };
  }
}

export function moneyWords({ money, status, totalPence }: Order): {
  title: string;
  detail?: string;
} {
  const total = formatPence(totalPence);
  const bankDelay = 'Your bank may take a few days to show it.';
  if (money === 'none') return { title: 'Nothing charged' };
  if (money === 'returned') return { title: `${total} returned`, detail: bankDelay };
  if (moneyGoal(status) === 'returned')
    return { title: `${total} being returned`, detail: bankDelay };
  if (money === 'paid') return { title: `${total} paid` };
  return {
    title: `${total} held`,
    detail:
      status === 'placed'
        ? "It's only taken once your order is accepted."
        : "It's being taken now.",
  };
}
