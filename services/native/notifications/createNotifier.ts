import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidStyle,
  AuthorizationStatus,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { Notifier } from '../../push/notifier';
import type { PermissionState } from '../../types';
import { inChannel } from './channels';
import { createForegroundService } from './foregroundService';
import { watchTaps } from './taps';

function stateOf({ authorizationStatus }: NotificationSettings): PermissionState {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export function createNotifier(): Notifier {
  const android = Platform.OS === 'android';
  const taps = watchTaps();
  // Android reads a notification's text as HTML, and traders' own words are in it.
  const asText = (text: string) =>
    android ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

  return {
    async show({ id, title, body, target, createdAt }) {
      // It came by Apple's push first, and is why the app is open.
      if (taps.wasTapped(id)) return;
      const channel = await inChannel(target.screen);
      if (await notifee.isChannelBlocked(target.screen)) throw new Error('The channel is off');

      await notifee.displayNotification({
        id,
        title: asText(title),
        body: asText(body),
        data: { target: JSON.stringify(target) },
        android: {
          ...channel,
          style: { type: AndroidStyle.BIGTEXT, text: asText(body) },
          timestamp: Date.parse(createdAt),
          showTimestamp: true,
        },
        ios: {
          sound: target.screen === 'board' ? 'order_bell.wav' : 'default',
          interruptionLevel: target.screen === 'vendor' ? 'active' : 'timeSensitive',
          foregroundPresentationOptions: { banner: true, list: true, sound: true },
        },
      });
    },
    clear: () => notifee.cancelDisplayedNotifications(),
    permissionState: () => notifee.getNotificationSettings().then(stateOf),
    requestPermission: () => notifee.requestPermission().then(stateOf),
    openSettings: () => (android ? notifee.openNotificationSettings() : Linking.openSettings()),
    onOpen: taps.onOpen,
    // iOS lets no app hold a connection in the background.
    keepListening: android ? createForegroundService() : async () => {},
  };
}
