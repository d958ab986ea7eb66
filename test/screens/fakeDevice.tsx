import { randomUUID } from 'node:crypto';
import { Button } from 'react-native';
import type { PushTarget } from '@trundle/shared/api/push';
import DateTimePicker from '../../services/native/DateTimePicker';
import { createPushService } from '../../services/push/createPushService';
import type { Feed } from '../../services/push/stream';
import type { Services } from '../../services/types';
import { memoryStore } from './memoryStore';
import { aNotifier } from './notifications';

const GOOGLE_PAY_TOKEN = {
  type: 'CARD',
  description: 'Visa 1234',
  info: { cardNetwork: 'VISA', cardDetails: '1234' },
  tokenizationData: { type: 'PAYMENT_GATEWAY', token: 'token' },
};

const emptyFeed: Feed = () => () => {};

/** In-memory services. No push arrives, so a screen updates only through its own requests. */
export function createFakeDevice(apiUrl: string) {
  const connectivityListeners = new Set<(online: boolean) => void>();
  let isOnline = true;
  const notifier = aNotifier();

  const services: Services = {
    apiUrl,
    storage: memoryStore(),
    secureStore: memoryStore(),
    newId: randomUUID,
    push: createPushService({ apiUrl, notifier, feed: emptyFeed }),
    location: { current: async () => 'unavailable' },
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
      refresh() {},
    },
    MapView: null,
    DateTimePicker,
    googlePay: {
      isAvailable: async () => false,
      pay: jest.fn(async () => GOOGLE_PAY_TOKEN),
      Button: props => <Button title="Pay with Google Pay" {...props} />,
    },
    ThreeDSecureView: () => null,
    keepAwake: jest.fn(() => jest.fn()),
    reportCrash: console.error,
    appVersion: '1.0.0',
    hideSplash: jest.fn(),
  };

  function setOnline(online: boolean) {
    isOnline = online;
    connectivityListeners.forEach(listener => listener(online));
  }

  function openNotification(target: PushTarget) {
    const [onOpen] = notifier.onOpen.mock.lastCall;
    onOpen(target);
  }

  return { services, setOnline, openNotification };
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
