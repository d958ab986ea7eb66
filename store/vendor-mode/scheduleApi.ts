import type { Paged, PageQuery } from '@trundle/shared/api/common';
import type { Reply } from '@trundle/shared/api/routes';
import type { SessionQuery } from '@trundle/shared/api/trader';
import { api, route, send } from '../api';

const BY_CURSOR = {
  initialPageParam: {},
  getNextPageParam: ({ nextCursor }: Paged) => (nextCursor ? { cursor: nextCursor } : undefined),
};

const invalidatesTags = ['Sessions', 'Board', 'Vendors', 'Slots'] as const;

export const {
  usePitchesQuery,
  useAddPitchMutation,
  useRemovePitchMutation,
  useOwnSessionsInfiniteQuery,
  useSessionOrdersInfiniteQuery,
  useAddSessionsMutation,
  useEditSessionMutation,
  useCancelSessionMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    pitches: build.query({ ...route('GET /v1/trader/pitches'), providesTags: ['Pitches'] }),
    addPitch: build.mutation({ ...route('POST /v1/trader/pitches'), invalidatesTags: ['Pitches'] }),
    removePitch: build.mutation({
      ...route('DELETE /v1/trader/pitches/:id'),
      invalidatesTags: ['Pitches', 'Sessions'],
    }),
    ownSessions: build.infiniteQuery<
      Reply<'GET /v1/trader/sessions'>,
      SessionQuery['when'],
      PageQuery
    >({
      infiniteQueryOptions: BY_CURSOR,
      queryFn: ({ queryArg: when, pageParam }, context) =>
        send(context, 'GET /v1/trader/sessions', { query: { when, ...pageParam } }),
      providesTags: ['Sessions'],
    }),
    sessionOrders: build.infiniteQuery<
      Reply<'GET /v1/trader/sessions/:id/orders'>,
      string,
      PageQuery
    >({
      infiniteQueryOptions: BY_CURSOR,
      queryFn: ({ queryArg: id, pageParam: query }, context) =>
        send(context, 'GET /v1/trader/sessions/:id/orders', { id, query }),
      providesTags: ['Board'],
    }),
    addSessions: build.mutation({ ...route('POST /v1/trader/sessions'), invalidatesTags }),
    editSession: build.mutation({ ...route('PUT /v1/trader/sessions/:id'), invalidatesTags }),
    cancelSession: build.mutation({
      ...route('POST /v1/trader/sessions/:id/cancel'),
      invalidatesTags,
    }),
  }),
});
