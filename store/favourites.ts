import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Favourite, FavouriteEdit } from '@trundle/shared/api/favourites';
import { personLeft } from './session';

/** The state that the user last requested for one vendor. */
export interface FavouriteChange extends FavouriteEdit {
  saved: boolean;
}

const NOT_LOADED: { list: Favourite[] | null } = { list: null };

/** The server-confirmed list, persisted for offline reading. */
export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: NOT_LOADED,
  reducers: {
    favouritesReceived: (_, { payload }: PayloadAction<Favourite[]>) => ({ list: payload }),
    /** `favourite` is null after a removal. */
    favouriteWritten(
      state,
      { payload }: PayloadAction<{ vendorId: string; favourite: Favourite | null }>,
    ) {
      const others = (state.list ?? []).filter(({ vendor }) => vendor.id !== payload.vendorId);
      state.list = payload.favourite ? [...others, payload.favourite] : others;
    },
  },
  extraReducers: build => build.addCase(personLeft, () => NOT_LOADED),
});

export const { favouritesReceived, favouriteWritten } = favouritesSlice.actions;

/** `revision` increments whenever an in-flight list response becomes stale. */
const NO_CHANGES: { byVendorId: Record<string, FavouriteChange>; revision: number } = {
  byVendorId: {},
  revision: 0,
};

/** Optimistic changes that overlay the confirmed list. Clearing an unconfirmed one rolls it back. */
export const pendingFavouritesSlice = createSlice({
  name: 'pendingFavourites',
  initialState: NO_CHANGES,
  reducers: {
    changeRequested(
      state,
      { payload }: PayloadAction<{ vendorId: string; change: FavouriteChange }>,
    ) {
      state.byVendorId[payload.vendorId] = payload.change;
    },
    changeCleared(state, { payload: vendorId }: PayloadAction<string>) {
      delete state.byVendorId[vendorId];
    },
  },
  extraReducers: build =>
    build
      .addCase(favouriteWritten, state => {
        state.revision += 1;
      })
      .addCase(personLeft, state => ({ byVendorId: {}, revision: state.revision + 1 })),
});

export const { changeRequested, changeCleared } = pendingFavouritesSlice.actions;

interface State {
  favourites: typeof NOT_LOADED;
  pendingFavourites: typeof NO_CHANGES;
}

const selectConfirmed = (state: State, vendorId: string) =>
  state.favourites.list?.find(({ vendor }) => vendor.id === vendorId);

export const selectPendingChange = (state: State, vendorId: string) =>
  state.pendingFavourites.byVendorId[vendorId];

export const selectIsFavourite = (state: State, vendorId: string) =>
  selectPendingChange(state, vendorId)?.saved ?? !!selectConfirmed(state, vendorId);

export const selectIsMuted = (state: State, vendorId: string) =>
  selectPendingChange(state, vendorId)?.muted ?? selectConfirmed(state, vendorId)?.muted;

/** The confirmed list with pending removals and mutes applied. Undefined until first loaded. */
export const selectFavourites = createSelector(
  [(state: State) => state.favourites.list, (state: State) => state.pendingFavourites.byVendorId],
  (list, changes) =>
    list?.flatMap(favourite => {
      const change = changes[favourite.vendor.id];
      if (!change) return favourite;
      return change.saved ? { ...favourite, muted: change.muted ?? favourite.muted } : [];
    }),
);
