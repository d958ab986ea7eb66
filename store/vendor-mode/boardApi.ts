import type { Board } from '@trundle/shared/api/board';
import type { Order } from '@trundle/shared/api/orders';
import { furthestOn, type TicketStep } from '../../utils/vendor-mode/tickets';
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
      merge(shown, fetched) {
        const known = new Map(shown.orders.map(order => [order.id, order]));
        const orders = fetched.orders.map(order => furthestOn(known.get(order.id), order));
        return { ...fetched, orders };
      },
      providesTags: ['Board'],
    }),
  }),
});

/** A dismissal has no reply, and takes the order off the board. */
const answered = (id: string, reply: Order | void) =>
  readApi.util.updateQueryData('board', undefined, board => {
    board.orders = reply
      ? board.orders.map(order => (order.id === id ? furthestOn(order, reply) : order))
      : board.orders.filter(order => order.id !== id);
  });

export const { useBoardQuery, useTicketStepMutation } = readApi.injectEndpoints({
  endpoints: build => ({
    ticketStep: build.mutation<null, Pick<Order, 'id' | 'updatedAt'> & { step: TicketStep }>({
      async queryFn({ id, step }, context) {
        const { data, error } = await sendStep(context, id, step);
        if (error) return { error };
        context.dispatch(answered(id, data));
        return { data: null };
      },
      invalidatesTags: (_, error) => (error ? ['Board'] : []),
    }),
  }),
});
