import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type QueryReturnValue } from '@reduxjs/toolkit/query/react';
import type { Timed } from '@trundle/shared/api/common';
import type { Reply, Route, RouteInput } from '@trundle/shared/api/routes';
import { MESSAGES } from '@trundle/shared/messages';
import type { Credentials } from '../services/credentials';
import { callApi, type Failure, type Result } from '../services/http';
import type { Services } from '../services/types';
import { clockCompared } from './connection';
import { personLeft } from './session';

/** What every thunk and endpoint is handed. */
export interface Extra {
  services: Services;
  credentials: Credentials;
}

interface Context {
  dispatch: Dispatch;
  extra: unknown;
}

/** Each feature adds its own endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: [
    'Profile',
    'Vendors',
    'Menu',
    'Slots',
    'Orders',
    'Favourites',
    'OwnVendor',
    'OwnMenu',
    'Pitches',
    'Sessions',
    'Board',
  ],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Leaves nothing of the person on this phone. */
export async function forgetPerson(
  { dispatch, extra }: Context,
  why: Parameters<typeof personLeft>[0],
) {
  const { services, credentials } = extra as Extra;
  await credentials.startAfresh();
  dispatch(personLeft(why));
  dispatch(api.util.resetApiState());
  await services.push.register(credentials.current().deviceId);
}

/** Calls a route as this phone's user. Only the server's own 401 ends a session, never lost signal. */
export async function send<R extends Route>(
  context: Context,
  route: R,
  input?: RouteInput<R>,
): Promise<Result<Reply<R>>> {
  const { services, credentials } = context.extra as Extra;
  const secrets = credentials.current();
  const result = await callApi({ apiUrl: services.apiUrl, ...secrets }, route, input);
  // A reply to someone who has since left must not reach the next person's store.
  if (secrets.deviceId !== credentials.current().deviceId)
    return { error: { code: 'unauthorised', message: MESSAGES.signInAgain } };

  const now = (result.data as Partial<Timed> | undefined)?.now;
  if (now) context.dispatch(clockCompared(Date.parse(now) - Date.now()));

  const code = result.error?.code;
  if (code === 'offline' || code === 'timeout') services.connectivity.refresh();
  if (code === 'unauthorised' && secrets.token && secrets === credentials.current())
    await forgetPerson(context, 'expired');
  return result;
}

type Argument<R extends Route> = keyof RouteInput<R> extends never ? void : RouteInput<R>;

/** The core of an endpoint, typed from the contract: `build.query({ ...route('GET /v1/profile') })`. */
export const route = <R extends Route>(name: R) => ({
  queryFn: (
    input: Argument<R>,
    context: Context,
  ): Promise<QueryReturnValue<Reply<R>, Failure, undefined>> =>
    send(context, name, input as RouteInput<R>),
});
