import type { OwnSession } from '@trundle/shared/api/trader';
import { formatPence } from '@trundle/shared/money';
import { countOf } from '../countOf';

export const countSessionOrders = (session: OwnSession) =>
  session.liveOrders + session.completedOrders;

/** For example, `3 orders, £25.50 taken`. */
export const formatSessionTotals = (session: OwnSession) =>
  `${countOf(countSessionOrders(session), 'order')}, ${formatPence(session.takingsPence)} taken`;
