import type { Confirmable } from '@trundle/shared/api/common';
import { api, forgetPerson, route, send } from './api';

export const { useDeletionPreviewQuery, useDeleteDataMutation } = api.injectEndpoints({
  endpoints: build => ({
    deletionPreview: build.query({
      ...route('GET /v1/deletion'),
      providesTags: ['Orders', 'Board'],
      keepUnusedDataFor: 0,
    }),
    deleteData: build.mutation<null, Confirmable>({
      async queryFn(body, context) {
        const { error } = await send(context, 'POST /v1/deletion', { body });
        if (error) return { error };
        await forgetPerson(context, 'deleted');
        return { data: null };
      },
      invalidatesTags: ['Orders'],
    }),
  }),
});
