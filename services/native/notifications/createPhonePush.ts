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

  // A trader who has refused notifications still feels each order arrive.
  push.onMessage(async ({ kind }) => {
    if (kind === 'new_order' && (await push.permissionState()) !== 'granted') {
      Vibration.vibrate(BOARD_VIBRATION);
    }
  });

  if (Platform.OS !== 'ios') return push;

  const shareToken = watchAppleToken(push, async token => {
    const deviceId = await readDeviceId(secureStore);
    if (deviceId) await callApi({ apiUrl, deviceId }, 'PUT /v1/push/token', { body: { token } });
  });
  onForeground(shareToken);

  return {
    ...push,
    register: deviceId => push.register(deviceId).finally(shareToken),
    requestPermission: () => push.requestPermission().finally(shareToken),
  };
}
