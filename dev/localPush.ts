import { callApi } from '../services/http';
import { createPushService, type PushOptions } from '../services/push/createPushService';
import type { Feed } from '../services/push/stream';

export const LOCAL_PUSH_MS = 2_000;

const poll: Feed = (device, receive) => {
  const timer = setInterval(async () => {
    const { data } = await callApi(device, 'GET /v1/push/messages');
    data?.messages.forEach(message => receive(message));
  }, LOCAL_PUSH_MS);
  return () => clearInterval(timer);
};

/** Push on a timer, for a debugger or proxy that holds streams back. It emits only what really happened. */
export function createLocalPush(options: Omit<PushOptions, 'feed'>) {
  return createPushService({ ...options, feed: poll });
}
