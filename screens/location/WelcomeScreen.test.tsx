import { screen } from '@testing-library/react-native';
import { MESSAGES } from '@trundle/shared/messages';
import { fillFields, pressButton } from '../../test/screens/interactions';
import { api, createDevice, renderApp } from '../../test/screens/renderApp';

async function openWelcome() {
  const device = await createDevice({ hasSearchLocation: false });
  await renderApp(device);
  return device;
}

async function searchPlace(query: string) {
  await fillFields({ 'Postcode or town': query });
  await pressButton('Find food');
}

it('hides the splash screen once the first screen has rendered', async () => {
  const { services } = await openWelcome();
  expect(services.hideSplash).toHaveBeenCalledTimes(1);
});

it('opens Discover for a postcode', async () => {
  await openWelcome();
  await searchPlace('m11ae');
  expect(await screen.findByText('Taco Trike')).toBeOnTheScreen();
});

it('removes "Use my location" once permission is denied', async () => {
  const { services } = await openWelcome();
  services.location.current = async () => 'denied';
  await pressButton('Use my location');
  expect(screen.queryByRole('button', { name: 'Use my location' })).toBeNull();
});

it('reports an unknown place', async () => {
  await openWelcome();
  await searchPlace('Nowhereville');
  expect(await screen.findByText(MESSAGES.placeNotFound)).toBeOnTheScreen();
});

it('keeps the query after a network error', async () => {
  await openWelcome();
  api.fail('all');
  await searchPlace('Manchester');
  await screen.findByText(/We can't connect/);
  expect(screen.getByLabelText('Postcode or town')).toHaveDisplayValue('Manchester');
});
