import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import MapView from '../../services/native/MapView';
import { pressButton } from './interactions';
import { api, createDevice, renderApp } from './renderApp';
import { setUpTrader } from '../support/trader';
import VendorMap from '../../screens/discover/VendorMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'Map', Marker: 'Marker' }));

async function openMap() {
  const device = await createDevice();
  device.services.MapView = MapView;
  await renderApp(device);
  await screen.findByText('Taco Trike');
  await pressButton('Show map');

  // The map mounts once its container has a size, and Jest runs no layout.
  const vendorMap = await waitFor(() => screen.UNSAFE_getByType(VendorMap));
  const container = vendorMap.find(node => node.props.onLayout);
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
}

async function pressMarker(label: RegExp) {
  const marker = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(marker));
}

it("shows a vendor's card when its marker is pressed", async () => {
  await openMap();
  await pressMarker(/^Taco Trike, open now/);
  expect(await screen.findByRole('button', { name: /^Taco Trike/ })).toBeOnTheScreen();
});

it('lists the vendors at one pitch when their cluster is pressed', async () => {
  await setUpTrader(await api.client().signIn(), { vendor: { name: 'Supper Van' } });
  await openMap();
  await pressMarker(/^2 vendors/);
  expect(await screen.findByRole('button', { name: /^Supper Van/ })).toBeOnTheScreen();
});
