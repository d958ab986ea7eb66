import notifee, {
  type AndroidChannel,
  AndroidImportance,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import type { PushTarget } from '@trundle/shared/api/push';
import { tones } from '../../../theme/colours';

export const BOARD_VIBRATION = [100, 500, 200, 500, 200, 500];

/** Android fixes a channel's sound and importance when it is first made: a change needs a new id. */
const CHANNELS: Record<PushTarget['screen'] | 'listening', Omit<AndroidChannel, 'id'>> = {
  board: {
    name: 'Orders for your stall',
    importance: AndroidImportance.HIGH,
    sound: 'order_bell',
    vibrationPattern: BOARD_VIBRATION,
  },
  order: { name: 'Your orders', importance: AndroidImportance.HIGH, sound: 'default' },
  vendor: { name: 'Favourites nearby', importance: AndroidImportance.DEFAULT, sound: 'default' },
  listening: {
    name: 'Staying connected',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
};

/** Makes sure that the channel exists, and gives what every notification in it shares. */
export async function inChannel(id: keyof typeof CHANNELS): Promise<NotificationAndroid> {
  await notifee.createChannel({ id, ...CHANNELS[id] });
  return { channelId: id, smallIcon: 'ic_notification', color: tones.bottle, onlyAlertOnce: true };
}
