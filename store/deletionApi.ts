import { api, forgetPerson, route } from './api';

export const { useDeletionPreviewQuery, useDeleteDataMutation } = api.injectEndpoints({
  endpoints: build => ({
    deletionPreview: build.query({
      ...route('GET /v1/deletion'),
      providesTags: ['Orders', 'Board'],
      keepUnusedDataFor: 0,
    }),
    deleteData: build.mutation({
      ...route('POST /v1/deletion'),
      // `forgetPerson` resets the API state, which aborts pending mutations, so it must run after this one settles.
      async onQueryStarted(_input, context) {
        const [outcome] = await Promise.allSettled([context.queryFulfilled]);
        if (outcome.status === 'fulfilled') await forgetPerson(context, 'deleted');
      },
      invalidatesTags: (_result, error) => (error ? ['Orders'] : []),
    }),
  }),
});
