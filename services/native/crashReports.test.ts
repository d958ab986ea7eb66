import Bugsnag from '@bugsnag/react-native';
import { NativeModules, Platform } from 'react-native';
import { startCrashReports } from './crashReports';
import { settings } from './settings';

jest.mock('react-native-config', () => ({}));
// The real library runs, down to the call that would hand a report to its native half.
jest.mock('@bugsnag/react-native', () => {
  jest.requireActual('react-native').NativeModules.BugsnagReactNative = {
    configure: () => ({
      apiKey: 'a'.repeat(32),
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
    }),
    getPayloadInfoAsync: async () => ({ threads: [], breadcrumbs: [], app: {}, device: {} }),
    leaveBreadcrumb: jest.fn(),
    dispatchAsync: jest.fn(async () => true),
  };
  global.nativeCallSyncHook = () => {};
  return jest.requireActual('@bugsnag/react-native');
});

it('starts nothing without a key', () => {
  startCrashReports();
  expect(Bugsnag.isStarted()).toBe(false);
});

describe('with a key', () => {
  const native = NativeModules.BugsnagReactNative;
  let reportCrash;

  beforeAll(() => {
    jest.spyOn(console, 'debug').mockImplementation();
    jest.spyOn(console, 'warn').mockImplementation();
    Platform.OS = 'android';
    settings.hasBugsnagKey = true;
    reportCrash = startCrashReports();
  });

  const reportOf = thrown =>
    new Promise(resolve => {
      native.dispatchAsync.mockImplementationOnce(async report => resolve(report));
      reportCrash(thrown);
    });

  it('reports a fault in the code as unhandled, with its stack', async () => {
    const report = await reportOf(new TypeError("Cannot read property 'id' of null"));
    expect(report.unhandled).toBe(true);
    expect(report.errors[0].errorMessage).toBe("Cannot read property 'id' of null");
    expect(report.errors[0].stacktrace.length).toBeGreaterThan(0);
  });

  it.each([
    new Error('Satay has sold out'),
    new Error('Failed', { cause: { lines: ['Satay'] } }),
    { code: 'order_changed', message: 'Satay has sold out', changes: ['Satay'] },
    'Satay',
  ])('sends nothing of an order in %p', async thrown => {
    Bugsnag.leaveBreadcrumb('Added Satay');
    expect(JSON.stringify(await reportOf(thrown))).not.toContain('Satay');
    expect(native.leaveBreadcrumb).not.toHaveBeenCalled();
  });
});
