import { NativeModules } from 'react-native';
import { settle } from '../../test/screens/notifications';

it('follows our own server, whatever Android thinks of the internet', async () => {
  jest.useFakeTimers();
  NativeModules.RNCNetInfo = {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, isInternetReachable: true }),
  };
  global.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  const connectivity = jest
    .requireActual('./connectivity')
    .createConnectivity('https://api.example.com');
  const seen = [];
  connectivity.subscribe(online => seen.push(online));
  await settle();
  connectivity.refresh();
  await settle();
  expect(seen).toEqual([true, false]);

  // A café's sign-in page answers everything with 200.
  fetch.mockResolvedValue({ status: 200 });
  await jest.advanceTimersByTimeAsync(5_000);
  expect(seen).toEqual([true, false]);

  fetch.mockResolvedValue({ status: 204 });
  await jest.advanceTimersByTimeAsync(5_000);
  expect(seen).toEqual([true, false, true]);
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://api.example.com/v1/ping']),
  );
});
