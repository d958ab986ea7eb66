import { Platform } from 'react-native';
import { createNativeServices } from './createNativeServices';
import MapView from './MapView';
import { settings } from './settings';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-device-info', () => ({ getVersion: jest.fn(), getBuildNumber: jest.fn() }));
jest.mock('./connectivity', () => ({ createConnectivity: jest.fn() }));
jest.mock('./googlePay', () => ({}));
jest.mock('./keepAwake', () => ({}));
jest.mock('./location', () => ({}));
jest.mock('./MapView', () => 'MapView');
jest.mock('./notifications/createPhonePush', () => ({ createPhonePush: jest.fn() }));
jest.mock('./secureStore', () => ({ createSecureStore: jest.fn() }));
jest.mock('./settings', () => ({ settings: {} }));
jest.mock('./ThreeDSecureView', () => 'ThreeDSecureView');

// Mounting Google Maps without a key crashes the app. Apple Maps needs no key.
it.each([
  { os: 'android', hasMapsKey: false, expected: null },
  { os: 'android', hasMapsKey: true, expected: MapView },
  { os: 'ios', hasMapsKey: false, expected: MapView },
])(
  'provides $expected as the map on $os when hasMapsKey is $hasMapsKey',
  ({ os, hasMapsKey, expected }) => {
    Platform.OS = os;
    settings.hasMapsKey = hasMapsKey;
    const services = createNativeServices({
      apiUrl: 'https://api.example.com',
      reportCrash: jest.fn(),
    });
    expect(services.MapView).toBe(expected);
  },
);
