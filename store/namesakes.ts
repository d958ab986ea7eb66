import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place } from '@trundle/shared/api/geocode';
import { placeChosen } from './searchLocation';

const NONE: Place[] = [];

/** The smaller towns that share a name with the one just searched for. */
export const namesakesSlice = createSlice({
  name: 'namesakes',
  initialState: NONE,
  reducers: { namesakesOffered: (_, { payload }: PayloadAction<Place[]>) => payload },
  extraReducers: build => build.addCase(placeChosen, () => NONE),
});

export const { namesakesOffered } = namesakesSlice.actions;
