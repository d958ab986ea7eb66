import type { NearbyQuery, NearbyVendors } from '@trundle/shared/api/vendors';
import { api, route, send } from './api';

const tagsOf = ({ favourites }: NearbyQuery) =>
  favourites ? (['Vendors', 'Favourites'] as const) : (['Vendors'] as const);

export const discoverApi = api.injectEndpoints({
  endpoints: build => ({
    nearby: build.infiniteQuery<NearbyVendors, NearbyQuery, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      queryFn: ({ queryArg, pageParam }, context) =>
        send(context, 'GET /v1/vendors', {
          query: { ...queryArg, cursor: pageParam ?? undefined },
        }),
      providesTags: (_pages, _error, query) => tagsOf(query),
    }),
    pins: build.query({
      ...route('GET /v1/vendor-pins'),
      providesTags: (_pins, _error, { query }) => tagsOf(query),
    }),
  }),
});

export const { useNearbyInfiniteQuery, usePinsQuery } = discoverApi;
