import type { Failure } from '../services/http';
import { api, send } from './api';
import { favouritesReceived, favouriteWritten, wishDropped, wished, type Wish } from './favourites';
import type { RootState, Thunk } from './slices';

/** The list goes to the kept slice, so the query itself only says how the loading went. */
export const favouritesQuery = api.injectEndpoints({
  endpoints: build => ({
    favourites: build.query<null, void>({
      async queryFn(_, context) {
        const revision = () => (context.getState() as RootState).wishes.revision;
        const askedAt = revision();
        const { data, error } = await send(context, 'GET /v1/favourites');
        if (error) return { error };
        if (revision() === askedAt) context.dispatch(favouritesReceived(data.favourites));
        return { data: null };
      },
      providesTags: ['Favourites'],
    }),
  }),
}).endpoints.favourites;

/**
 * Shows a change at once and then sends it. A vendor has one call in flight at a time, and the tap
 * that began it also sends whatever was asked for meanwhile, so the last tap wins. Gives the failure,
 * if the change had to be rolled back.
 */
export const changeFavourite =
  (id: string, wish: Wish): Thunk<Promise<Failure | undefined>> =>
  async (dispatch, getState, extra) => {
    const latest = () => getState().wishes.byVendor[id];
    const person = extra.credentials.current();

    async function write(sent: Wish): Promise<Failure | undefined> {
      const { saved, muted } = sent;
      const { data, error } = saved
        ? await send({ dispatch, extra }, 'PUT /v1/favourites/:id', { id, body: { muted } })
        : await send({ dispatch, extra }, 'DELETE /v1/favourites/:id', { id });
      if (extra.credentials.current() !== person) return undefined;
      if (!error) dispatch(favouriteWritten({ id, kept: data ?? null }));

      const next = latest();
      if (next && (next.saved !== saved || next.muted !== muted)) return write(next);
      dispatch(wishDropped(id));
      // Also after a failure: a call that timed out may still have been carried out.
      dispatch(api.util.invalidateTags(['Favourites']));
      return error;
    }

    const inFlight = latest();
    dispatch(wished({ id, wish }));
    return inFlight ? undefined : write(wish);
  };

export const saveFavourite = (id: string) => changeFavourite(id, { saved: true });
