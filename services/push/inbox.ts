import { AppState } from 'react-native';
import type { PushMessage } from '@trundle/shared/api/push';
import { callApi, type Caller } from '../http';
import type { Notifier } from './notifier';

/** Gives each of one device's messages to the app and the person once, and tells the server which arrived. */
export function createInbox(
  device: Caller,
  notifier: Notifier,
  announce: (message: PushMessage) => void,
) {
  const attempts = new Map<string, Promise<boolean>>();
  let closed = false;

  async function reachPerson(message: PushMessage) {
    try {
      if ((await notifier.permissionState()) === 'granted' && !closed) {
        await notifier.show(message);
        return true;
      }
    } catch {
      // The system would not show it, which leaves the open app, as when permission is denied.
    }
    return !closed && AppState.currentState === 'active';
  }

  return {
    device,

    /** A message that reaches nobody gets no receipt, so the server e-mails it and offers it again. */
    async receive(message: PushMessage) {
      if (closed) return;
      const earlier = attempts.get(message.id);
      const attempt = Promise.resolve(earlier).then(reached => reached || reachPerson(message));
      attempts.set(message.id, attempt);
      if (!earlier) announce(message);
      if (!(await attempt)) return;

      // A lost receipt brings the message back on the next connection, and is sent again then.
      await callApi(device, 'POST /v1/push/receipts', { body: { ids: [message.id] } });
    },

    close() {
      closed = true;
    },
  };
}

export type Inbox = ReturnType<typeof createInbox>;
