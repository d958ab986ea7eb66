import { act, screen } from '@testing-library/react-native';
import { LIMITS } from '@trundle/shared/limits';
import { advanceTime, openTab, pressButton } from '../../test/screens/interactions';
import { api, createDevice, renderApp, trader } from '../../test/screens/renderApp';
import { placeOrder } from '../../test/support/customer';

async function openTracking() {
  const device = await createDevice();
  const order = await placeOrder(device.client, trader);
  await renderApp(device);
  await openTab('Orders');
  await pressButton(/Taco Trike/);
  await screen.findByLabelText(/^Reference/);
  return order;
}

it('shows a status change without a push', async () => {
  const { id } = await openTracking();
  await act(() =>
    trader.client.call('POST /v1/trader/orders/:id/status', { id, body: { to: 'accepted' } }),
  );
  expect(await screen.findByRole('heading', { name: /accepted/i })).toBeOnTheScreen();
});

it('stops polling when the screen closes', async () => {
  const { id } = await openTracking();
  await pressButton('Back');
  await advanceTime(1_000);

  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  await advanceTime(3 * LIMITS.orderPollMs);
  const requestedUrls = fetchSpy.mock.calls.map(([url]) => url);
  expect(requestedUrls).not.toContain(`${api.url}/v1/orders/${id}`);
});
