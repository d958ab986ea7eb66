import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Allergen } from '@trundle/shared/allergens';
import { personLeft } from './session';

const initialState: { avoided: Allergen[]; hideClashes: boolean } = {
  avoided: [],
  hideClashes: false,
};

/** Health data. It stays on the device, unless the customer agrees to send it with an order. */
export const myAllergensSlice = createSlice({
  name: 'myAllergens',
  initialState,
  reducers: {
    allergensChosen(state, { payload }: PayloadAction<Allergen[]>) {
      state.avoided = payload;
    },
    hidingChosen(state, { payload }: PayloadAction<boolean>) {
      state.hideClashes = payload;
    },
  },
  extraReducers: builder => builder.addCase(personLeft, () => initialState),
  selectors: {
    selectMyAllergens: state => state.avoided,
    selectHideClashes: state => state.hideClashes,
  },
});

export const { allergensChosen, hidingChosen } = myAllergensSlice.actions;
export const { selectMyAllergens, selectHideClashes } = myAllergensSlice.selectors;
