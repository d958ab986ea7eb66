import PushNotificationIOS from '@react-native-community/push-notification-ios';
import type { PushService } from '../../types';

/** Returns a function that asks Apple for this iPhone's token, which then goes to `send`. */
export function watchAppleToken(
  push: Pick<PushService, 'permissionState'>,
  send: (token: string) => Promise<void>,
) {
  // The token is asked for at each return to the app, which makes up for any failure here.
  PushNotificationIOS.addEventListener('register', token => send(token).catch(() => {}));

  return async () => {
    // The library registers only as part of asking for permission. Once granted, that shows nothing.
    if ((await push.permissionState()) === 'granted') {
      await PushNotificationIOS.requestPermissions().catch(() => {});
    }
  };
}
