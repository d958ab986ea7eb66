import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { api, type Extra } from './api';
import { basketSlice } from './basket';
import { connectionSlice } from './connection';
import { favouritesSlice, wishesSlice } from './favourites';
import { myAllergensSlice } from './myAllergens';
import { searchLocationSlice } from './searchLocation';
import { sessionSlice } from './session';

export const rootReducer = combineSlices(
  api,
  basketSlice,
  myAllergensSlice,
  connectionSlice,
  favouritesSlice,
  wishesSlice,
  searchLocationSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export type Thunk<T = void> = ThunkAction<T, RootState, Extra, UnknownAction>;

/** Kept across restarts. A change to one's shape needs a migration in `createStore`. */
export const KEPT_SLICES: (keyof RootState)[] = [
  'searchLocation',
  'basket',
  'myAllergens',
  'favourites',
];
