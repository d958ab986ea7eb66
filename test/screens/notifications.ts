import { AppState, type AppStateStatus } from 'react-native';
import type { PushMessage } from '@trundle/shared/api/push';

export const aMessage = (id: string, more?: Partial<PushMessage>): PushMessage => ({
  id,
  kind: 'order_status',
  title: 'Accepted',
  body: 'Ready at 12:15',
  target: { screen: 'order', orderId: 'order-1' },
  createdAt: '2027-03-26T12:00:00.000Z',
  ...more,
});

export const aNotifier = (permission = 'granted') => ({
  show: jest.fn(),
  clear: jest.fn(),
  permissionState: jest.fn().mockResolvedValue(permission),
  requestPermission: jest.fn().mockResolvedValue(permission),
  openSettings: jest.fn(),
  onOpen: jest.fn(() => () => {}),
  keepListening: jest.fn(async () => {}),
});

/** Does what the system does when the app goes out of sight or comes back. */
export function moveApp(state: AppStateStatus) {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

/** Lets everything run that waits only on promises. */
export const settle = () => jest.advanceTimersByTimeAsync(0);
