import { api, route } from './api';

export const { useGeocodeQuery, useLazyGeocodeQuery } = api.injectEndpoints({
  endpoints: build => ({ geocode: build.query(route('GET /v1/geocode')) }),
});
