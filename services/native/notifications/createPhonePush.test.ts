import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { Platform, Vibration } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { aMessage, moveApp, settle } from '../../../test/screens/notifications';
import { createPhonePush } from './createPhonePush';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-sse');
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn().mockRejectedValue(new Error('Background App Refresh is off')),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));
jest.mock('@react-native-community/push-notification-ios', () => ({
  addEventListener: jest.fn(),
  requestPermissions: jest.fn().mockResolvedValue({}),
}));

const NEW_ORDER = aMessage('a', {
  kind: 'new_order',
  title: '<b>Fish & Chips',
  target: { screen: 'board', orderId: 'order-1' },
});
const TAPPED = { id: 'a', data: { target: JSON.stringify(NEW_ORDER.target) } };

const permit = authorizationStatus =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
const fetchInBackground = (timeout = false) =>
  BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'task', timeout });

const connectivity = { subscribe: jest.fn() };

function setUpPush(os, getItem = async () => JSON.stringify({ deviceId: 'phone' })) {
  jest.useFakeTimers().clearAllMocks();
  Platform.OS = os;
  moveApp('active');
  permit(AuthorizationStatus.AUTHORIZED);
  global.fetch = jest.fn(async () => ({ ok: true, json: async () => ({ messages: [NEW_ORDER] }) }));
  return createPhonePush({
    apiUrl: 'https://api.example.com',
    secureStore: { getItem },
    connectivity,
  });
}

it('rings for a new order, and keeps markup as text', async () => {
  setUpPush('android');
  await fetchInBackground();
  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'board',
    importance: AndroidImportance.HIGH,
    sound: 'order_bell',
  });
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...TAPPED,
    title: '&lt;b>Fish &amp; Chips',
    android: { channelId: 'board' },
    ios: { sound: 'order_bell.wav', foregroundPresentationOptions: { sound: true } },
  });
  expect(fetch.mock.lastCall[0]).toContain('/v1/push/receipts');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

it('sends no receipt for a message whose channel is switched off', async () => {
  setUpPush('android');
  moveApp('background');
  notifee.isChannelBlocked.mockResolvedValueOnce(true);
  await fetchInBackground();
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    'https://api.example.com/v1/push/messages',
  ]);
});

it('vibrates for a new order when notifications are refused', async () => {
  setUpPush('android');
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();
  permit(AuthorizationStatus.DENIED);
  await fetchInBackground();
  expect(vibrate).toHaveBeenCalledTimes(1);
});

it.each([
  ['the keychain is locked', () => Promise.reject(new Error('Locked')), false],
  ['the app has never been opened', async () => null, false],
  ['time is up', undefined, true],
])('finishes the background task when %s', async (_, getItem, timeout) => {
  setUpPush('android', getItem);
  await fetchInBackground(timeout);
  expect(fetch).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task');
});

it.each(['ios', 'android'])('opens the tap that launched the app once, on %s', async os => {
  const push = setUpPush(os);
  notifee.getInitialNotification.mockResolvedValue({ notification: TAPPED });
  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification: TAPPED },
  });
  const open = jest.fn();
  push.onOpen(open);
  await fetchInBackground();
  expect(open.mock.calls).toEqual([[NEW_ORDER.target]]);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it("starts Android's foreground service only from the front, and stops it from anywhere", async () => {
  const push = setUpPush('android');
  moveApp('background');
  await push.keepListening('board');
  expect(notifee.displayNotification).not.toHaveBeenCalled();

  moveApp('active');
  await settle();
  expect(notifee.displayNotification.mock.lastCall[0].android.asForegroundService).toBe(true);
  const ended = jest.fn();
  notifee.registerForegroundService.mock.lastCall[0]().then(ended);
  moveApp('background');
  await settle();
  expect(ended).not.toHaveBeenCalled();

  await push.keepListening(null);
  expect(ended).toHaveBeenCalled();
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

it("sends Apple's token once permitted, and never prompts just to get one", async () => {
  const push = setUpPush('ios');
  permit(AuthorizationStatus.NOT_DETERMINED);
  await push.register('phone');
  expect(PushNotificationIOS.requestPermissions).not.toHaveBeenCalled();

  permit(AuthorizationStatus.AUTHORIZED);
  expect(await push.requestPermission()).toBe('granted');
  expect(PushNotificationIOS.requestPermissions).toHaveBeenCalled();
  await PushNotificationIOS.addEventListener.mock.lastCall[1]('ab12');
  expect(fetch.mock.lastCall).toMatchObject([
    'https://api.example.com/v1/push/token',
    { body: '{"token":"ab12"}', headers: { 'x-device-id': 'phone' } },
  ]);
});

it('requests the APNs token again when connectivity returns', async () => {
  setUpPush('ios');
  for (const [onConnectivityChange] of connectivity.subscribe.mock.calls)
    onConnectivityChange(true);
  await settle();
  expect(PushNotificationIOS.requestPermissions).toHaveBeenCalledTimes(1);
});
