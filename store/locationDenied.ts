import { createSlice } from '@reduxjs/toolkit';
import { api } from './api';

/** True after a permission denial. Leaving the app resets it, since Settings may then grant it. */
export const locationDeniedSlice = createSlice({
  name: 'isLocationDenied',
  initialState: false,
  reducers: { locationDenied: () => true },
  extraReducers: build => build.addCase(api.internalActions.onFocusLost, () => false),
});

export const { locationDenied } = locationDeniedSlice.actions;
