import { version } from '../../../package.json';
import { createPushService } from '../../../services/push/createPushService';
import type { KeyValueStore, Services } from '../../../services/types';
import { createLocalPush } from '../../localPush';
import { bannerNotifier } from './bannerNotifier';
import { browserConnectivity } from './connectivity';
import DateTimeInput from './DateTimeInput';
import { localGooglePay } from './googlePay';
import PlainMap from './PlainMap';
import ThreeDSecureFrame from './ThreeDSecureFrame';

const localStore = (prefix: string): KeyValueStore => ({
  getItem: async key => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async key => localStorage.removeItem(prefix + key),
});

/**
 * A phone made of a browser tab. The page's query sets it up: `phone=NAME` is a separate device,
 * `googlePay` supports Google Pay, `notifications=denied` or `undetermined` is the permission to
 * start with, and `push=local` takes messages on a timer.
 */
export function browserServices(apiUrl: string, options: URLSearchParams): Services {
  const phone = options.get('phone') ?? 'customer';
  const createPush = options.get('push') === 'local' ? createLocalPush : createPushService;
  return {
    apiUrl,
    storage: localStore(`${phone}/`),
    secureStore: localStore(`${phone}/secure/`),
    newId: () => crypto.randomUUID(),
    push: createPush({ apiUrl, notifier: bannerNotifier(options.get('notifications')) }),
    location: {
      current: () =>
        new Promise(resolve =>
          navigator.geolocation.getCurrentPosition(
            ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
            error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
            { timeout: 15_000 },
          ),
        ),
    },
    connectivity: browserConnectivity(apiUrl),
    MapView: PlainMap,
    DateTimePicker: DateTimeInput,
    googlePay: localGooglePay(options.has('googlePay')),
    ThreeDSecureView: ThreeDSecureFrame,
    keepAwake() {
      document.body.dataset.awake = 'true';
      return () => void delete document.body.dataset.awake;
    },
    reportCrash: error => reportError(error),
    appVersion: version,
    hideSplash() {},
  };
}
