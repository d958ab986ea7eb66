import { createSlice } from '@reduxjs/toolkit';
import type { VendorListing } from '@trundle/shared/api/vendors';
import { isFiltered } from '../utils/listings';
import { discoverApi } from './discoverApi';
import { personLeft } from './session';

const KEPT_PAGES = 5;

const NONE: VendorListing[] = [];

/** The last unfiltered search, kept on the device. It stands in until the server answers. */
export const lastResultsSlice = createSlice({
  name: 'lastResults',
  initialState: NONE,
  reducers: {},
  extraReducers: build =>
    build
      .addCase(personLeft, () => NONE)
      .addMatcher(discoverApi.endpoints.nearby.matchFulfilled, (kept, { payload, meta }) =>
        isFiltered(meta.arg.originalArgs)
          ? kept
          : payload.pages.slice(0, KEPT_PAGES).flatMap(page => page.vendors),
      ),
});
