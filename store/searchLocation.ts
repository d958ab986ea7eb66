import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '@trundle/shared/api/geocode';
import { LIMITS } from '@trundle/shared/limits';
import { personLeft } from './session';

interface SearchLocation extends Place {
  radiusKm: number;
}

const initialState: { current: SearchLocation | null } = { current: null };

export const searchLocationSlice = createSlice({
  name: 'searchLocation',
  initialState,
  reducers: {
    placeChosen(state, { payload: { label, lat, lng } }: PayloadAction<Place>) {
      state.current = { label, lat, lng, radiusKm: LIMITS.searchRadiusKm };
    },
    radiusChosen(state, { payload }: PayloadAction<number>) {
      if (state.current) state.current.radiusKm = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(personLeft, (state, { payload }) =>
      payload === 'deleted' ? initialState : state,
    ),
  selectors: { selectSearchLocation: state => state.current },
});

export const { placeChosen, radiusChosen } = searchLocationSlice.actions;
export const { selectSearchLocation } = searchLocationSlice.selectors;
