import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { Order } from '@trundle/shared/api/orders';
import { isLive } from '@trundle/shared/orderStatus';
import { orderApi } from './orderApi';
import { orderPlaced } from './payment';
import { personLeft } from './session';

interface KeptOrders {
  /** Newest first. */
  live: Order[];
  /** The latest order known to have been completed. */
  usual: Pick<Order, 'id' | 'createdAt' | 'vendor' | 'lines'> | null;
  /** The latest order that finished out of this phone's sight, until it is known how. */
  unseenId: string | null;
}

const initialState: KeptOrders = { live: [], usual: null, unseenId: null };

function learn(state: KeptOrders, order: Order) {
  const { id, createdAt, vendor, lines, status } = order;
  if (state.live.some(each => each.id === id && each.updatedAt > order.updatedAt)) return;
  state.live = state.live.filter(each => each.id !== id);
  if (isLive(status)) state.live.push(order);
  state.live.sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));

  if (state.unseenId === id) state.unseenId = null;
  if (status === 'completed' && createdAt > (state.usual?.createdAt ?? ''))
    state.usual = { id, createdAt, vendor, lines };
}

const { orders, orderHistory, order, cancelOrder, findOrder } = orderApi.endpoints;

/** Lets the reference be shown at a hatch with no signal, and a guest order again weeks later. */
export const keptOrdersSlice = createSlice({
  name: 'keptOrders',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(personLeft, () => initialState)
      .addMatcher(
        isAnyOf(
          orderPlaced,
          order.matchFulfilled,
          cancelOrder.matchFulfilled,
          findOrder.matchFulfilled,
        ),
        (state, { payload }) => learn(state, payload),
      )
      .addMatcher(orders.matchFulfilled, (state, { payload }) => {
        const isListed = ({ id }: Order) => payload.orders.some(each => each.id === id);
        state.unseenId = state.live.find(each => !isListed(each))?.id ?? state.unseenId;
        state.live = state.live.filter(isListed);
        for (const each of payload.orders) learn(state, each);
      })
      .addMatcher(orderHistory.matchFulfilled, (state, { payload }) => {
        for (const each of payload.pages[0]?.orders ?? []) learn(state, each);
      }),
  selectors: {
    selectLiveOrders: state => state.live,
    selectUsual: state => state.usual,
    selectUnseenOrderId: state => state.unseenId,
  },
});

export const { selectLiveOrders, selectUsual, selectUnseenOrderId } = keptOrdersSlice.selectors;
