import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import type { Services } from '../types';
import { createConnectivity } from './connectivity';
import DateTimePicker from './DateTimePicker';
import { googlePay } from './googlePay';
import { keepAwake } from './keepAwake';
import { location } from './location';
import MapView from './MapView';
import { newId } from './newId';
import { createPhonePush } from './notifications/createPhonePush';
import { createSecureStore } from './secureStore';
import { settings } from './settings';
import ThreeDSecureView from './ThreeDSecureView';

/** Call once, as the bundle loads: the system also starts the app with no screen, to fetch messages. */
export function createNativeServices({
  apiUrl,
  reportCrash,
}: Pick<Services, 'apiUrl' | 'reportCrash'>): Services {
  const secureStore = createSecureStore();
  const connectivity = createConnectivity(apiUrl);
  return {
    apiUrl,
    // The library's default store is the one that it keeps out of iCloud backups.
    storage: AsyncStorage,
    secureStore,
    newId,
    push: createPhonePush({ apiUrl, secureStore, connectivity }),
    location,
    connectivity,
    MapView: Platform.OS === 'ios' || settings.hasMapsKey ? MapView : null,
    DateTimePicker,
    googlePay,
    ThreeDSecureView,
    keepAwake,
    reportCrash,
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    hideSplash: () => void BootSplash.hide({ fade: true }),
  };
}
