import { DEVICE_HEADER } from '@trundle/shared/api/common';
import type { PushRoutes } from '@trundle/shared/api/push';
import { type Reply, resolveRoute, type RouteInput } from '@trundle/shared/api/routes';
import { LIMITS } from '@trundle/shared/limits';

export interface Device {
  apiUrl: string;
  deviceId: string;
}

/** Messages are addressed to the device, so push needs no session and works with the app closed. */
export async function callAsDevice<R extends keyof PushRoutes>(
  { apiUrl, deviceId }: Device,
  route: R,
  input: RouteInput<R>,
): Promise<Reply<R>> {
  const { method, path } = resolveRoute(route);
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), LIMITS.requestTimeoutMs);
  try {
    const response = await fetch(apiUrl + path, {
      method,
      headers: { [DEVICE_HEADER]: deviceId, 'content-type': 'application/json' },
      body: 'body' in input ? JSON.stringify(input.body) : undefined,
      signal: timeout.signal,
    });
    if (!response.ok) throw new Error(`${route} answered ${response.status}`);
    return response.status === 204 ? undefined : await response.json();
  } finally {
    clearTimeout(timer);
  }
}
