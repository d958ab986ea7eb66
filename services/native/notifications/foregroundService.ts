import { AppState } from 'react-native';
import notifee from 'react-native-notify-kit';
import { onForeground } from '../../onForeground';
import type { PushService } from '../../types';
import { inChannel } from './channels';

const WORDS = {
  order: { title: 'Following your order', body: "We'll tell you as soon as it changes." },
  board: { title: 'Listening for orders', body: 'New orders will ring on this phone.' },
};

/** On Android, keeps the process, its timers and so the stream alive behind an ongoing notification. */
export function createForegroundService(): PushService['keepListening'] {
  let wanted: keyof typeof WORDS | null = null;
  let started = false;
  let endTask: (() => void) | undefined;
  let steps = Promise.resolve();

  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        endTask = resolve;
        if (!started) resolve();
      }),
  );

  async function apply() {
    const android = await inChannel('listening');
    if (wanted && AppState.currentState === 'active') {
      started = true;
      await notifee.displayNotification({
        id: 'listening',
        ...WORDS[wanted],
        android: { ...android, asForegroundService: true, ongoing: true },
      });
    } else if (!wanted && started) {
      started = false;
      endTask?.();
      await notifee.stopForegroundService();
    }
  }

  // Android starts the service only for a visible app, and ends it after six hours out of sight,
  // so a refusal is let go and each return to the app tries again.
  const sync = () => (steps = steps.then(apply).catch(() => {}));
  onForeground(sync);

  return reason => {
    wanted = reason;
    return sync();
  };
}
