import type { OwnVendor, RushEdit, VendorInput } from '@trundle/shared/api/trader';
import { api, send } from '../api';

const readApi = api.injectEndpoints({
  endpoints: build => ({
    /** Null until the trader has saved a profile. */
    ownVendor: build.query<OwnVendor | null, void>({
      async queryFn(_, context) {
        const result = await send(context, 'GET /v1/trader/vendor');
        return result.error?.code === 'not_found' ? { data: null } : result;
      },
      providesTags: ['OwnVendor'],
    }),
  }),
});

const received = (value: OwnVendor) =>
  readApi.util.upsertQueryEntries([{ endpointName: 'ownVendor', arg: undefined, value }]);

export const { useOwnVendorQuery, useSaveVendorMutation, useSetRushMutation } =
  readApi.injectEndpoints({
    endpoints: build => ({
      saveVendor: build.mutation<OwnVendor, VendorInput>({
        async queryFn(body, context) {
          const result = await send(context, 'PUT /v1/trader/vendor', { body });
          if (result.data) context.dispatch(received(result.data));
          return result;
        },
        invalidatesTags: ['Profile', 'Vendors', 'Board', 'Sessions'],
      }),
      setRush: build.mutation<OwnVendor, RushEdit>({
        async queryFn(body, context) {
          const result = await send(context, 'PATCH /v1/trader/rush', { body });
          if (result.data) context.dispatch(received(result.data));
          return result;
        },
        invalidatesTags: ['Vendors', 'Slots'],
      }),
    }),
  });
