import type { Reply } from '@trundle/shared/api/routes';
import { api, route, send } from './api';

export const orderApi = api.injectEndpoints({
  endpoints: build => ({
    orders: build.query({ ...route('GET /v1/orders'), providesTags: ['Orders'] }),
    orderHistory: build.infiniteQuery<Reply<'GET /v1/order-history'>, void, string>({
      queryFn: ({ pageParam }, context) =>
        send(context, 'GET /v1/order-history', { query: { cursor: pageParam || undefined } }),
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: page => page.nextCursor },
      providesTags: ['Orders'],
    }),
    order: build.query({ ...route('GET /v1/orders/:id'), providesTags: ['Orders'] }),
    cancelOrder: build.mutation({
      ...route('POST /v1/orders/:id/cancel'),
      invalidatesTags: ['Orders'],
    }),
    requestOrderCode: build.mutation(route('POST /v1/order-lookup/code')),
    findOrder: build.mutation({ ...route('POST /v1/order-lookup'), invalidatesTags: ['Orders'] }),
  }),
});

export const {
  useOrdersQuery,
  useOrderHistoryInfiniteQuery,
  useOrderQuery,
  useCancelOrderMutation,
  useRequestOrderCodeMutation,
  useFindOrderMutation,
} = orderApi;
