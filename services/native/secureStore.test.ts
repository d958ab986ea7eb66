import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import { createSecureStore } from './secureStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('../../test/screens/memoryStore').memoryStore(),
);
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only' },
    STORAGE_TYPE: {},
    getAllGenericPasswordServices: async () => [...entries.keys()],
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }) => entries.delete(service),
    setGenericPassword: jest.fn(async (_, password, { service }) =>
      entries.set(service, { password }),
    ),
  };
});

beforeEach(() => createSecureStore().setItem('token', 'secret'));

it('keeps a secret across launches, on this phone alone', async () => {
  expect(await createSecureStore().getItem('token')).toBe('secret');
  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toBe(
    'after first unlock, this device only',
  );
});

it('forgets what an earlier install left in the keychain', async () => {
  AsyncStorage.items.clear();
  expect(await createSecureStore().getItem('token')).toBeNull();
});

it('does not take unreadable storage for a new install', async () => {
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  const store = createSecureStore();
  await expect(store.getItem('token')).rejects.toThrow('Locked');
  expect(await store.getItem('token')).toBe('secret');
});
