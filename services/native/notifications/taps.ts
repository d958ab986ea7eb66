import { Platform } from 'react-native';
import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit';
import type { PushTarget } from '@trundle/shared/api/push';
import type { PushService } from '../../types';

/** Holds a tap until the app is ready for it. Android reports a launching tap in two ways. */
export function watchTaps() {
  const handlers = new Set<(target: PushTarget) => void>();
  const tapped = new Set<string | undefined>();
  let waiting: PushTarget | undefined;

  function deliver() {
    const target = waiting;
    if (!target || handlers.size === 0) return;
    waiting = undefined;
    handlers.forEach(handler => handler(target));
  }

  function open({ id, data }: Notification = {}) {
    if (typeof data?.target !== 'string' || tapped.has(id)) return;
    tapped.add(id);
    waiting = JSON.parse(data.target);
    deliver();
  }

  async function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) open(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  const onOpen: PushService['onOpen'] = handler => {
    handlers.add(handler);
    deliver();
    if (Platform.OS === 'android') {
      notifee.getInitialNotification().then(launch => open(launch?.notification));
    }
    return () => handlers.delete(handler);
  };

  return { onOpen, wasTapped: (id: string) => tapped.has(id) };
}
