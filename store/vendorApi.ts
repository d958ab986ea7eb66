import { api, route } from './api';

export const vendorApi = api.injectEndpoints({
  endpoints: build => ({
    vendor: build.query({ ...route('GET /v1/vendors/:id'), providesTags: ['Vendors'] }),
    menu: build.query({ ...route('GET /v1/vendors/:id/menu'), providesTags: ['Menu'] }),
    slots: build.query({ ...route('GET /v1/sessions/:id/slots'), providesTags: ['Slots'] }),
  }),
});

export const { useVendorQuery, useMenuQuery, useSlotsQuery } = vendorApi;
