import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Favourite, FavouriteEdit } from '@trundle/shared/api/favourites';
import { personLeft } from './session';

/** What the person last asked for about one vendor. */
export interface Wish extends FavouriteEdit {
  saved: boolean;
}

const NOT_LOADED: { list: Favourite[] | null } = { list: null };

/** What the server has confirmed, kept on the device for reading offline. */
export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: NOT_LOADED,
  reducers: {
    favouritesReceived: (_, { payload }: PayloadAction<Favourite[]>) => ({ list: payload }),
    favouriteWritten(state, { payload }: PayloadAction<{ id: string; kept: Favourite | null }>) {
      const others = (state.list ?? []).filter(each => each.vendor.id !== payload.id);
      state.list = payload.kept ? [...others, payload.kept] : others;
    },
  },
  extraReducers: build => build.addCase(personLeft, () => NOT_LOADED),
});

export const { favouritesReceived, favouriteWritten } = favouritesSlice.actions;

/** `revision` moves whenever a list that is on its way from the server goes out of date. */
const NO_WISHES: { byVendor: Record<string, Wish>; revision: number } = {
  byVendor: {},
  revision: 0,
};

/** Taps that the server has yet to confirm. They show at once, and dropping one rolls it back. */
export const wishesSlice = createSlice({
  name: 'wishes',
  initialState: NO_WISHES,
  reducers: {
    wished({ byVendor }, { payload: { id, wish } }: PayloadAction<{ id: string; wish: Wish }>) {
      byVendor[id] = wish;
    },
    wishDropped({ byVendor }, { payload }: PayloadAction<string>) {
      delete byVendor[payload];
    },
  },
  extraReducers: build =>
    build
      .addCase(favouriteWritten, state => void state.revision++)
      .addCase(personLeft, state => ({ byVendor: {}, revision: state.revision + 1 })),
});

export const { wished, wishDropped } = wishesSlice.actions;

interface State {
  favourites: typeof NOT_LOADED;
  wishes: typeof NO_WISHES;
}

const confirmed = (state: State, id: string) =>
  state.favourites.list?.find(each => each.vendor.id === id);

export const selectIsFavourite = (state: State, id: string) =>
  state.wishes.byVendor[id]?.saved ?? !!confirmed(state, id);

export const selectIsMuted = (state: State, id: string) =>
  state.wishes.byVendor[id]?.muted ?? confirmed(state, id)?.muted;

/** Undefined until the first list has arrived. */
export const selectFavourites = createSelector(
  [(state: State) => state.favourites.list, (state: State) => state.wishes.byVendor],
  (list, wishes) =>
    list?.flatMap(favourite => {
      const wish = wishes[favourite.vendor.id];
      if (!wish) return favourite;
      return wish.saved ? { ...favourite, muted: wish.muted ?? favourite.muted } : [];
    }),
);
