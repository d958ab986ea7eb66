import type { PushMessage } from '@trundle/shared/api/push';
import { callApi } from '../http';
import { onForeground } from '../onForeground';
import type { PushService, Unsubscribe } from '../types';
import { createInbox, type Inbox } from './inbox';
import type { Notifier } from './notifier';
import { type Feed, readStream } from './stream';

export interface PushOptions {
  apiUrl: string;
  notifier: Notifier;
  feed?: Feed;
}

interface PushClient extends PushService {
  /** Collects what is waiting without the stream, for a background fetch. */
  catchUp(deviceId: string): Promise<void>;
  /** Replaces a connection that may have died unnoticed, as after a change of network. */
  reconnect(): void;
}

export function createPushService({
  apiUrl,
  notifier,
  feed = readStream,
}: PushOptions): PushClient {
  const handlers = new Set<(message: PushMessage) => void>();
  let inbox: Inbox | undefined;
  let stopFeed: Unsubscribe | undefined;

  function inboxFor(deviceId: string) {
    if (inbox?.device.deviceId !== deviceId) {
      inbox?.close();
      inbox = createInbox({ apiUrl, deviceId }, notifier, message =>
        handlers.forEach(handler => handler(message)),
      );
    }
    return inbox;
  }

  function listen({ device, receive }: Inbox) {
    stopFeed?.();
    stopFeed = feed(device, receive);
  }

  function reconnect() {
    if (inbox && stopFeed) listen(inbox);
  }

  onForeground(reconnect);

  return {
    async register(deviceId) {
      const replaces = inbox && inbox.device.deviceId !== deviceId;
      listen(inboxFor(deviceId));
      if (replaces) await notifier.clear();
    },
    async catchUp(deviceId) {
      const { device, receive } = inbox ?? inboxFor(deviceId);
      const { data } = await callApi(device, 'GET /v1/push/messages');
      for (const message of data?.messages ?? []) await receive(message);
    },
    reconnect,
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    permissionState: () => notifier.permissionState(),
    requestPermission: () => notifier.requestPermission(),
    openSettings: () => notifier.openSettings(),
    onOpen: handler => notifier.onOpen(handler),
    keepListening: reason => notifier.keepListening(reason),
  };
}
