import type { Failure } from '../services/http';
import { api, send } from './api';
import {
  changeCleared,
  changeRequested,
  favouritesReceived,
  favouriteWritten,
  selectPendingChange,
  type FavouriteChange,
} from './favourites';
import type { RootState, Thunk } from './slices';

/** Writes the list to the persisted `favourites` slice. The query holds only the request status. */
export const favouritesQuery = api.injectEndpoints({
  endpoints: build => ({
    favourites: build.query<null, void>({
      async queryFn(_, context) {
        const getRevision = () => (context.getState() as RootState).pendingFavourites.revision;
        const requestRevision = getRevision();
        const { data, error } = await send(context, 'GET /v1/favourites');
        if (error) return { error };
        if (getRevision() === requestRevision)
          context.dispatch(favouritesReceived(data.favourites));
        return { data: null };
      },
      providesTags: ['Favourites'],
    }),
  }),
}).endpoints.favourites;

type Context = Parameters<typeof send>[0];

/** Both routes are idempotent, so a dropped connection is retried once. */
async function sendChange(context: Context, id: string, { saved, muted }: FavouriteChange) {
  const sendRequest = () =>
    saved
      ? send(context, 'PUT /v1/favourites/:id', { id, body: { muted } })
      : send(context, 'DELETE /v1/favourites/:id', { id });
  const result = await sendRequest();
  return result.error?.code === 'offline' ? sendRequest() : result;
}

const isSameChange = (a: FavouriteChange, b: FavouriteChange) =>
  a.saved === b.saved && a.muted === b.muted;

/**
 * Applies `change` optimistically, then sends it. Each vendor has at most one request in flight; the
 * call that started it also sends any later change, so the last tap wins. Returns the failure after
 * a rollback.
 */
export const changeFavourite =
  (vendorId: string, change: FavouriteChange): Thunk<Promise<Failure | undefined>> =>
  async (dispatch, getState, extra) => {
    const credentials = extra.credentials.current();

    async function writeChange(sentChange: FavouriteChange): Promise<Failure | undefined> {
      const { data, error } = await sendChange({ dispatch, extra }, vendorId, sentChange);
      if (extra.credentials.current() !== credentials) return undefined;
      if (!error) dispatch(favouriteWritten({ vendorId, favourite: data ?? null }));

      const latestChange = selectPendingChange(getState(), vendorId);
      if (latestChange && !isSameChange(latestChange, sentChange)) return writeChange(latestChange);
      dispatch(changeCleared(vendorId));
      // Also after a failure: the server may have applied a request that timed out.
      dispatch(api.util.invalidateTags(['Favourites']));
      return error;
    }

    const hasRequestInFlight = !!selectPendingChange(getState(), vendorId);
    dispatch(changeRequested({ vendorId, change }));
    return hasRequestInFlight ? undefined : writeChange(change);
  };
