import { format } from 'node:util';
import { act, cleanup, configure, render, screen } from '@testing-library/react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { buildLine } from '@trundle/shared/orderLines';
import App from '../../App';
import { loadCredentials } from '../../services/credentials';
import { KEPT_PREFIX } from '../../store/slices';
import { type ApiStandIn, startApi } from '../stand-ins/api';
import { setUpTrader } from '../support/trader';
import { createFakeDevice, type FakeDevice } from './fakeDevice';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** A new API stand-in for each test, in which `trader` (Taco Trike) is open at M1 1AE. */
export let api: ApiStandIn;
export let trader: Awaited<ReturnType<typeof setUpTrader>>;

const EXPECTED_WARNINGS = [
  // @gorhom/bottom-sheet passes dependency arrays to Reanimated.
  'Dependencies should only be used on the web',
  // The test renderer has no native node handles.
  'scrollable node handle',
  // HTTP responses and React's scheduler run on the real event loop, between act() scopes too.
  'was not wrapped in act',
];

// React, React Native and NativeWind report misuse on the console, so other output fails the test.
const onUnexpectedOutput = jest.fn();

function recordConsoleOutput(...args: unknown[]) {
  const message = format(...args);
  const isExpected = EXPECTED_WARNINGS.some(warning => message.includes(warning));
  if (!isExpected) onUnexpectedOutput(new Error(message).stack);
}

// The timeout is measured on the fake clock, so the machine's speed does not affect it.
configure({ asyncUtilTimeout: 9_000 });
setupAllComponents();

beforeEach(async () => {
  jest.useFakeTimers({
    now: Date.parse('2027-03-26T12:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  jest.clearAllMocks();
  for (const method of ['log', 'warn', 'error'] as const) {
    jest.spyOn(console, method).mockImplementation(recordConsoleOutput);
  }
  registerCSS(process.env.NATIVE_CSS!, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-', '^-(moz|webkit)-'],
  });
  api = await startApi();
  trader = await setUpTrader(await api.client().signIn());
});

afterEach(async () => {
  cleanup();
  jest.clearAllTimers();
  await api.stop();
  expect(onUnexpectedOutput).not.toHaveBeenCalled();
  // The keys are rendered class names whose CSS has no native equivalent.
  expect([...getWarnings().keys()]).toEqual([]);
});

interface DeviceState {
  hasSearchLocation?: boolean;
  /** The basket holds one Burrito, at £8.50. */
  hasBasket?: boolean;
  signedInAs?: 'customer' | 'trader';
}

/** A device with persisted state, and a `client` that calls the API with the same credentials. */
export async function createDevice({
  hasSearchLocation = true,
  hasBasket = false,
  signedInAs,
}: DeviceState = {}) {
  const device = createFakeDevice(api.url);
  const { vendor, session, items } = trader;
  const persistSlice = (name: string, current: object) =>
    device.services.storage.setItem(KEPT_PREFIX + name, JSON.stringify({ current }));

  if (hasSearchLocation) {
    const { lat, lng } = session;
    await persistSlice('searchLocation', { label: 'M1 1AE', lat, lng, radiusKm: 5 });
  }
  if (hasBasket) {
    const burrito = items.find(item => item.name === 'Burrito')!;
    const lines = [buildLine(burrito, [], 1)];
    await persistSlice('basket', { vendor, session, lines, changes: [] });
  }

  const credentials = await loadCredentials(device.services);
  const client = api.client(credentials.current().deviceId);
  if (signedInAs) {
    await client.signIn(signedInAs === 'trader' ? trader.client.profile.email : undefined);
    await credentials.keepToken(client.token!);
  }
  return { ...device, client };
}

/** Renders the real App. A second call after `screen.unmount()` simulates a restart. */
export async function renderApp({ services }: FakeDevice) {
  render(<App services={services} />, { unstable_validateStringsRenderedWithinText: true });
  await screen.findAllByRole('heading');
}

/** Drops every request and reports the device as offline, until the returned function is called. */
export function disconnectNetwork(device: FakeDevice) {
  const restoreApi = api.fail('all');
  act(() => device.setOnline(false));
  return function reconnectNetwork() {
    restoreApi();
    act(() => device.setOnline(true));
  };
}
