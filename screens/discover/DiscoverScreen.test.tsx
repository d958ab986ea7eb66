import { screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { advanceTime, pressButton } from '../../test/screens/interactions';
import { api, createDevice, disconnectNetwork, renderApp } from '../../test/screens/renderApp';
import { setUpTrader } from '../../test/support/trader';

/** Runs the app online until it has persisted its results, then closes it. */
async function createDeviceWithCachedResults() {
  const device = await createDevice();
  await renderApp(device);
  await screen.findByText('Taco Trike');
  await advanceTime(1_000);
  screen.unmount();
  return device;
}

it('shows a spinner until a slow response arrives', async () => {
  const sendResponse = api.delay('GET /v1/vendors');
  await renderApp(await createDevice());
  await advanceTime(3_000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  sendResponse();
  await screen.findByText('Taco Trike');
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

it('times out after 15 seconds', async () => {
  api.delay('GET /v1/vendors');
  await renderApp(await createDevice());
  await advanceTime(14_000);
  expect(screen.queryByText(/took too long/)).toBeNull();

  await advanceTime(1_100);
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
});

it('retries a failed request when "Try again" is pressed', async () => {
  const restoreApi = api.fail('GET /v1/vendors');
  await renderApp(await createDevice());
  await screen.findByText('Try again');

  restoreApi();
  await pressButton('Try again');
  expect(await screen.findByText('Taco Trike')).toBeOnTheScreen();
});

it('shows cached results with the Offline banner on an offline launch', async () => {
  const device = await createDeviceWithCachedResults();
  disconnectNetwork(device);
  await renderApp(device);
  expect(await screen.findByText('Taco Trike')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('recomputes the Open badge of a cached result', async () => {
  const owner = await api.client().signIn();
  await setUpTrader(owner, { vendor: { name: 'Supper Van' }, hours: [5 * 60, 8 * 60] });
  const device = await createDeviceWithCachedResults();
  disconnectNetwork(device);
  jest.setSystemTime(Date.now() + 6 * millisecondsInHour);

  await renderApp(device);
  const card = await screen.findByRole('button', { name: /^Supper Van/ });
  expect(card).toContainElement(screen.getByText('Open'));
});

it('refreshes the results when the network returns', async () => {
  const device = await createDeviceWithCachedResults();
  await setUpTrader(await api.client().signIn(), { vendor: { name: 'New Van' } });
  const reconnectNetwork = disconnectNetwork(device);
  await renderApp(device);
  await advanceTime(1_000);

  reconnectNetwork();
  expect(await screen.findByText('New Van')).toBeOnTheScreen();
});

it('has no map toggle when the device has no MapView', async () => {
  await renderApp(await createDevice());
  await screen.findByText('Taco Trike');
  expect(screen.queryByRole('button', { name: 'Show map' })).toBeNull();
});
