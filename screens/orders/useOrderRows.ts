import { useIsFocused } from '@react-navigation/native';
import type { Order } from '@trundle/shared/api/orders';
import { isLive } from '@trundle/shared/orderStatus';
import { useAppSelector } from '../../hooks/useStore';
import { selectLiveOrders } from '../../store/keptOrders';
import { useOrderHistoryInfiniteQuery, useOrdersQuery } from '../../store/orderApi';
import { selectSignedIn } from '../../store/session';
import { pollWhile } from './pollWhile';

const headed = (title: string, orders: Order[]) => (orders.length > 0 ? [title, ...orders] : []);

/** The Orders tab's headings and orders. */
export function useOrderRows() {
  const signedIn = useAppSelector(selectSignedIn);
  const live = useAppSelector(selectLiveOrders);
  const current = useOrdersQuery(undefined, pollWhile(useIsFocused() && live.length > 0));
  const history = useOrderHistoryInfiniteQuery(undefined, { skip: !signedIn });

  const finished = signedIn
    ? history.currentData?.pages.flatMap(page => page.orders)
    : current.currentData?.orders.filter(order => !isLive(order.status));
  const active = live.filter(order => !finished?.some(each => each.id === order.id));

  const queries = signedIn ? [current, history] : [current];
  return {
    rows: [...headed('Active', active), ...headed('Past orders', finished ?? [])],
    waitingFor: history.isFetchingNextPage
      ? history
      : queries.find(query => query.isError || !query.currentData),
    loadMore: () => void (history.hasNextPage && history.fetchNextPage()),
  };
}
