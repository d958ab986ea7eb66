import type { Confirmable } from '@trundle/shared/api/common';
import { ApiError } from '../common/api-error';

/** Stops a change that touches live orders until the trader has read `consequence` and agreed. */
export function requireConfirmation(
  { confirmed }: Confirmable,
  liveOrders: number,
  consequence: string,
): void {
  if (liveOrders === 0 || confirmed) return;
  const orders = liveOrders === 1 ? '1 order is' : `${liveOrders} orders are`;
  throw new ApiError('has_live_orders', `${orders} still in progress. ${consequence}`, {
    liveOrders,
  });
}
