import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { DEVICE_HEADER } from '@trundle/shared/api/common';
import { ERROR_STATUS, type ErrorBody } from '@trundle/shared/api/errors';
import { PUSH_STREAM_PATH } from '@trundle/shared/api/push';
import type { Route } from '@trundle/shared/api/routes';
import { MESSAGES } from '@trundle/shared/messages';
import { openStream } from './push';
import { Refusal, refuse } from './refusals';
import { HANDLERS, matchRoute } from './routes';
import { expireOrders } from './sales';
import type { Caller, World } from './world';

const PUBLIC = /^\/v1\/(ping|geocode|vendors|vendor-pins|sessions)\b/;
const TEXT_PARAMETERS = ['q', 'cuisine', 'cursor', 'when'];

function identify(world: World, { headers }: IncomingMessage, path: string): Caller {
  const deviceId = String(headers[DEVICE_HEADER] ?? '');
  const token = headers.authorization?.replace('Bearer ', '');
  const account = world.logins.get(token ?? '')?.account;
  if (!PUBLIC.test(path) && (!deviceId || (token && !account)))
    refuse('unauthorised', MESSAGES.signInAgain);
  return { world, deviceId, token, account };
}

const readQuery = (search: URLSearchParams) =>
  Object.fromEntries(
    [...search].map(([key, value]) => [
      key,
      TEXT_PARAMETERS.includes(key) ? value : JSON.parse(value),
    ]),
  );

function send(response: ServerResponse, status: number, reply: unknown) {
  if (reply === undefined) response.writeHead(204).end();
  else if (typeof reply === 'string')
    response.writeHead(status, { 'content-type': 'text/plain' }).end(reply);
  else
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
}

/** `interfere` runs first, and may wait, throw a refusal or destroy the response. */
export async function answer(
  world: World,
  request: IncomingMessage,
  response: ServerResponse,
  interfere: (route: Route) => unknown,
) {
  try {
    const { pathname, searchParams } = new URL(request.url!, world.url);
    if (pathname === PUSH_STREAM_PATH)
      return openStream(identify(world, request, pathname), response);

    const { route, id } = matchRoute(`${request.method} ${pathname}`);
    const body = JSON.parse((await text(request)) || '{}');
    await interfere(route);
    if (response.destroyed) return;

    await expireOrders(world);
    const call = {
      ...identify(world, request, pathname),
      id,
      body,
      query: readQuery(searchParams),
    };
    send(response, 200, await HANDLERS[route](call as never));
  } catch (error) {
    const body: ErrorBody =
      error instanceof Refusal ? error.body : { code: 'internal', message: String(error) };
    send(response, ERROR_STATUS[body.code], body);
  }
}
