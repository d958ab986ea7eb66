import { waitFor } from '@testing-library/react-native';
import type { SessionInput } from '@trundle/shared/api/trader';
import { LIMITS } from '@trundle/shared/limits';
import { createDevice, renderApp, trader } from '../test/screens/renderApp';
import { hoursFromNow } from '../test/support/trader';

/** Renders the trader's app with their session set to `hours`, and returns a `keepListening` spy. */
async function renderWithSession(hours: SessionInput) {
  const body = { ...hours, pitchId: trader.pitch.id, confirmed: true };
  await trader.client.call('PUT /v1/trader/sessions/:id', { id: trader.session.id, body });
  const device = await createDevice({ signedInAs: 'trader' });
  const keepListening = jest.spyOn(device.services.push, 'keepListening');
  await renderApp(device);
  return keepListening;
}

it('listens for orders 15 minutes before a session starts', async () => {
  const keepListening = await renderWithSession(hoursFromNow(15, 120));
  await waitFor(() => expect(keepListening).toHaveBeenLastCalledWith('board'));
});

it('does not listen for a session more than LIMITS.prepMinutes away', async () => {
  const hours = hoursFromNow(LIMITS.prepMinutes + 15, LIMITS.prepMinutes + 120);
  const keepListening = await renderWithSession(hours);
  await waitFor(() => expect(keepListening).toHaveBeenLastCalledWith(null));
});

it('does not listen for a session that is not accepting orders', async () => {
  const keepListening = await renderWithSession({
    ...hoursFromNow(15, 120),
    acceptingOrders: false,
  });
  await waitFor(() => expect(keepListening).toHaveBeenLastCalledWith(null));
});
