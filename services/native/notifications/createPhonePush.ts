import { Platform, Vibration } from 'react-native';
import { readDeviceId } from '../../credentials';
import { callApi } from '../../http';
import { onForeground } from '../../onForeground';
import { createPushService } from '../../push/createPushService';
import type { PushService, Services } from '../../types';
import { watchAppleToken } from './appleToken';
import { runInBackground } from './backgroundFetch';
import { BOARD_VIBRATION } from './channels';
import { createNotifier } from './createNotifier';

export function createPhonePush({
  apiUrl,
  secureStore,
  connectivity,
}: Pick<Services, 'apiUrl' | 'secureStore' | 'connectivity'>): PushService {
  const push = createPushService({ apiUrl, notifier: createNotifier() });

  connectivity.subscribe(online => {
    if (online) push.reconnect();
  });

  runInBackground(async () => {
    const deviceId = await readDeviceId(secureStore);
    if (deviceId) await push.catchUp(deviceId);
  });

  // Without notification permission the system does not vibrate for a new order, so the app does.
  push.onMessage(async ({ kind }) => {
    if (kind === 'new_order' && (await push.permissionState()) !== 'granted') {
      Vibration.vibrate(BOARD_VIBRATION);
    }
  });

  if (Platform.OS !== 'ios') return push;

  const uploadToken = watchAppleToken(push, async token => {
    const deviceId = await readDeviceId(secureStore);
    if (deviceId) await callApi({ apiUrl, deviceId }, 'PUT /v1/push/token', { body: { token } });
  });
  onForeground(uploadToken);
  // After an offline sign-out, this moves the APNs token away from the previous user's device id.
  connectivity.subscribe(online => {
    if (online) uploadToken();
  });

  return {
    ...push,
    register: deviceId => push.register(deviceId).finally(uploadToken),
    requestPermission: () => push.requestPermission().finally(uploadToken),
  };
}
