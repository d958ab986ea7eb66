import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useBoardLive } from '../hooks/useBoardLive';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';
import { selectLiveOrders, selectUnseenOrderId } from '../store/keptOrders';
import { orderApi } from '../store/orderApi';

/** Keeps this phone's orders up to date on every screen, and in the background while anything is live. */
export default function Listening() {
  const { push } = useServices();
  const unseenId = useAppSelector(selectUnseenOrderId);
  orderApi.endpoints.orders.useQuerySubscription();
  orderApi.endpoints.order.useQuerySubscription(unseenId ? { id: unseenId } : skipToken);

  const orderLive = useAppSelector(state => selectLiveOrders(state).length > 0);
  const boardLive = useBoardLive();
  // No clean-up: swiping the app away unmounts it, and listening must go on.
  useEffect(() => {
    if (boardLive) void push.keepListening('board');
    else if (orderLive) void push.keepListening('order');
    else if (boardLive === false) void push.keepListening(null);
  }, [push, boardLive, orderLive]);

  return null;
}
