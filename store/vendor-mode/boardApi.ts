import { original } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Board } from '@trundle/shared/api/board';
import type { Order } from '@trundle/shared/api/orders';
import { pickNewerOrder, type TicketStep } from '../../utils/vendor-mode/tickets';
import { api, route, send } from '../api';

function sendStep(context: Parameters<typeof send>[0], id: string, step: TicketStep) {
  if (typeof step === 'string') return send(context, `POST /v1/trader/orders/:id/${step}`, { id });
  return 'to' in step
    ? send(context, 'POST /v1/trader/orders/:id/status', { id, body: step })
    : send(context, 'POST /v1/trader/orders/:id/delay', { id, body: step });
}

const readApi = api.injectEndpoints({
  endpoints: build => ({
    board: build.query<Board, void>({
      ...route('GET /v1/trader/board'),
      // Unchanged orders, and an unchanged list, keep their identity so that a poll renders nothing.
      merge(draft, fetched) {
        const cachedOrders = original(draft)?.orders ?? [];
        const cachedById = new Map(cachedOrders.map(order => [order.id, order]));
        const orders = fetched.orders.map(order => pickNewerOrder(cachedById.get(order.id), order));
        return { ...fetched, orders: shallowEqual(orders, cachedOrders) ? cachedOrders : orders };
      },
      providesTags: ['Board'],
    }),
  }),
});

/** Writes `reply` into the cached board. A dismissal has no reply, and removes order `id`. */
const applyStepReply = (id: string, reply: Order | void) =>
  readApi.util.updateQueryData('board', undefined, board => {
    board.orders = reply
      ? board.orders.map(order => (order.id === id ? pickNewerOrder(order, reply) : order))
      : board.orders.filter(order => order.id !== id);
  });

export const { useBoardQuery, useTicketStepMutation } = readApi.injectEndpoints({
  endpoints: build => ({
    ticketStep: build.mutation<null, { id: string; step: TicketStep }>({
      async queryFn({ id, step }, context) {
        const { data, error } = await sendStep(context, id, step);
        if (error) return { error };
        context.dispatch(applyStepReply(id, data));
        return { data: null };
      },
      invalidatesTags: (_, error) => (error ? ['Board'] : []),
    }),
  }),
});
