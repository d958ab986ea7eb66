import { act, screen } from '@testing-library/react-native';
import { pressButton, openTab } from '../../../test/screens/interactions';
import {
  api,
  createDevice,
  disconnectNetwork,
  renderApp,
  trader,
} from '../../../test/screens/renderApp';
import { placeOrder } from '../../../test/support/customer';

async function openBoardWithOrder() {
  const order = await placeOrder(api.client(), trader);
  const device = await createDevice({ signedInAs: 'trader' });
  await renderApp(device);
  await openTab('Account');
  await pressButton(/^Vendor mode/);
  await pressButton(/^Live orders/);
  await screen.findByRole('heading', { name: order.publicRef });
  return { device, order };
}

it('moves an accepted order to Preparing', async () => {
  await openBoardWithOrder();
  await pressButton(/^Accept/);
  expect(await screen.findByRole('button', { name: 'Preparing, 1' })).toBeOnTheScreen();
});

it('keeps its tickets while offline', async () => {
  const { device, order } = await openBoardWithOrder();
  disconnectNetwork(device);
  await screen.findByText(/^Offline/);
  expect(screen.getByRole('heading', { name: order.publicRef })).toBeOnTheScreen();
});

it('marks the chosen delay as busy while its request is pending', async () => {
  await openBoardWithOrder();
  api.delay('POST /v1/trader/orders/:id/delay');
  await pressButton(/^Running late/);
  await pressButton(/^10 more minutes/);
  expect(screen.getByRole('button', { name: /^10 more minutes/ })).toBeBusy();
});

it("keeps a failed delay's error after the order is updated", async () => {
  const { order } = await openBoardWithOrder();
  api.fail('POST /v1/trader/orders/:id/delay');
  await pressButton(/^Running late/);
  await pressButton(/^10 more minutes/);
  await screen.findByText(/^We can't connect/);

  const input = { id: order.id, body: { to: 'accepted' as const } };
  await act(() => trader.client.call('POST /v1/trader/orders/:id/status', input));
  await screen.findByLabelText('Preparing, 1', { includeHiddenElements: true });
  expect(screen.getByText(/^We can't connect/)).toBeOnTheScreen();
});

it('releases the wake lock when it closes', async () => {
  const { device } = await openBoardWithOrder();
  const releaseWakeLock = device.services.keepAwake.mock.results[0].value;
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await pressButton('Back');
  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});
