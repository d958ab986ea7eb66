import EventSource from 'react-native-sse';
import { DEVICE_HEADER } from '@trundle/shared/api/common';
import { PUSH_PING_MS, PUSH_STREAM_PATH, type PushMessage } from '@trundle/shared/api/push';
import type { Caller } from '../http';
import type { Unsubscribe } from '../types';

/** Hands over a device's untaken messages, any of them perhaps more than once, until it is stopped. */
export type Feed = (device: Caller, receive: (message: PushMessage) => void) => Unsubscribe;

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 15_000;
const SILENCE_MS = 2.25 * PUSH_PING_MS;
/** The library keeps the whole response in memory. */
const LIFETIME_MS = 10 * 60_000;

/** Half of the wait is random, so that phones do not all return at once after an outage. */
function backOff(failures: number) {
  return Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (1 - Math.random() / 2);
}

export const readStream: Feed = ({ apiUrl, deviceId }, receive) => {
  let source: EventSource<'ping'> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function disconnect() {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
  }

  function connectIn(ms: number) {
    clearTimeout(timer);
    timer = setTimeout(connect, ms);
  }

  function connect() {
    disconnect();
    const recycleAt = Date.now() + LIFETIME_MS;
    const heard = () => {
      failures = 0;
      connectIn(Math.min(SILENCE_MS, recycleAt - Date.now()));
    };

    // The library's own reconnection stays off: it gives up on a network error, and its
    // Last-Event-ID would take messages that nobody has seen.
    source = new EventSource<'ping'>(apiUrl + PUSH_STREAM_PATH, {
      headers: { [DEVICE_HEADER]: deviceId },
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
      lineEndingCharacter: '\n',
    });
    source.addEventListener('open', heard);
    source.addEventListener('ping', heard);
    source.addEventListener('message', ({ data }) => {
      heard();
      if (data) receive(JSON.parse(data));
    });
    source.addEventListener('error', () => {
      disconnect();
      connectIn(backOff(failures++));
    });
    connectIn(SILENCE_MS);
  }

  connect();
  return disconnect;
};
