import { DEVICE_HEADER } from '@trundle/shared/api/common';
import type { ErrorBody, ErrorCode } from '@trundle/shared/api/errors';
import { resolveRoute, type Reply, type Route, type RouteInput } from '@trundle/shared/api/routes';
import { LIMITS } from '@trundle/shared/limits';

/** A refusal by the server, or `offline` or `timeout` when no answer came and the outcome is unknown. */
export interface Failure extends Omit<ErrorBody, 'code'> {
  code: ErrorCode | 'offline' | 'timeout';
}

export type Result<T> = { data: T; error?: undefined } | { data?: undefined; error: Failure };

const OFFLINE: Failure = {
  code: 'offline',
  message: "We can't connect. Check your signal and try again.",
};
const TIMEOUT: Failure = {
  code: 'timeout',
  message: 'That took too long. Check your signal and try again.',
};
const UNAVAILABLE: Failure = {
  code: 'unavailable',
  message: 'Something went wrong at our end. Try again in a moment.',
};

interface JsonRequest {
  method: string;
  headers: Record<string, string>;
  body?: unknown;
}

/** One JSON exchange, given up after 15 seconds. Any HTTP status counts as an answer. */
export async function exchange(
  url: string,
  { method, headers, body }: JsonRequest,
): Promise<Result<{ ok: boolean; json: unknown }>> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), LIMITS.requestTimeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers: body === undefined ? headers : { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
      signal: abort.signal,
    });
    return {
      data: { ok: response.ok, json: response.status === 204 ? null : await response.json() },
    };
  } catch (error) {
    if (abort.signal.aborted) return { error: TIMEOUT };
    return { error: error instanceof SyntaxError ? UNAVAILABLE : OFFLINE };
  } finally {
    clearTimeout(timer);
  }
}

export interface Caller {
  apiUrl: string;
  deviceId: string;
  token?: string | null;
}

export async function callApi<R extends Route>(
  { apiUrl, deviceId, token }: Caller,
  route: R,
  input?: RouteInput<R>,
): Promise<Result<Reply<R>>> {
  const { body, ...address } = (input ?? {}) as { id?: string; query?: object; body?: unknown };
  const { method, path } = resolveRoute(route, address);
  const headers = { [DEVICE_HEADER]: deviceId, ...(token && { authorization: `Bearer ${token}` }) };
  const { data, error } = await exchange(apiUrl + path, { method, headers, body });
  if (error) return { error };
  if (data.ok) return { data: data.json as Reply<R> };
  return { error: asFailure(data.json) };
}

const isFailure = (value: unknown): value is Failure =>
  typeof value === 'object' &&
  value !== null &&
  !('stack' in value) &&
  'code' in value &&
  'message' in value;

/** Whatever a call threw or gave as its error, as something fit to show. */
export const asFailure = (error: unknown): Failure => (isFailure(error) ? error : UNAVAILABLE);
