import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { api, type Extra } from './api';
import { basketSlice } from './basket';
import { checkoutDraftSlice } from './checkoutDraft';
import { connectionSlice } from './connection';
import { favouritesSlice, pendingFavouritesSlice } from './favourites';
import { keptOrdersSlice } from './keptOrders';
import { myAllergensSlice } from './myAllergens';
import { paymentSlice } from './payment';
import { lastResultsSlice } from './lastResults';
import { locationDeniedSlice } from './locationDenied';
import { namesakesSlice } from './namesakes';
import { searchLocationSlice } from './searchLocation';
import { sessionSlice } from './session';

export const rootReducer = combineSlices(
  api,
  basketSlice,
  myAllergensSlice,
  checkoutDraftSlice,
  paymentSlice,
  keptOrdersSlice,
  connectionSlice,
  favouritesSlice,
  pendingFavouritesSlice,
  lastResultsSlice,
  locationDeniedSlice,
  namesakesSlice,
  searchLocationSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export type Thunk<T = void> = ThunkAction<T, RootState, Extra, UnknownAction>;

export const KEPT_PREFIX = 'trundle.v1.';

/** Kept across restarts. A change to one's shape needs a migration in `createStore`. */
export const KEPT_SLICES: (keyof RootState)[] = [
  'searchLocation',
  'lastResults',
  'basket',
  'myAllergens',
  'checkoutDraft',
  'keptOrders',
  'favourites',
];
