import { screen, waitFor } from '@testing-library/react-native';
import { MESSAGES } from '@trundle/shared/messages';
import { loadCredentials } from '../../services/credentials';
import type { FakeDevice } from '../../test/screens/fakeDevice';
import { advanceTime, fillFields, openTab, pressButton } from '../../test/screens/interactions';
import { api, createDevice, disconnectNetwork, renderApp } from '../../test/screens/renderApp';

async function readToken(device: FakeDevice) {
  const credentials = await loadCredentials(device.services);
  return credentials.current().token;
}

it('signs in with an e-mailed code', async () => {
  const email = 'customer@example.com';
  await renderApp(await createDevice());
  await openTab('Account');
  await pressButton(/^Sign in/);
  await fillFields({ 'E-mail': email });
  await pressButton('Send me a code');
  await screen.findByLabelText('Code');
  await fillFields({ Code: await api.inbox.codeFor(email) });
  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

it('signs the user out with a message after a 401', async () => {
  const device = await createDevice({ signedInAs: 'customer' });
  await device.client.signOut();
  await renderApp(device);
  await screen.findByText(MESSAGES.signInAgain);
  expect(await readToken(device)).toBeNull();
});

it.each([
  { fault: 'a network error', injectFault: () => api.fail('all') },
  { fault: 'a timeout', injectFault: () => api.delay('all') },
  {
    fault: 'a 503',
    injectFault: () => api.refuse('all', { code: 'unavailable', message: 'Try later' }),
  },
])('keeps the session token after $fault', async ({ injectFault }) => {
  const device = await createDevice({ signedInAs: 'customer' });
  injectFault();
  await renderApp(device);
  await advanceTime(15_000);
  await screen.findByText('Try again');
  expect(await readToken(device)).toBe(device.client.token);
});

describe('signing out while offline', () => {
  const readPendingRevocations = ({ services }: FakeDevice) =>
    services.secureStore.getItem('pendingRevocations.v1');

  const waitForEmptyQueue = (device: FakeDevice) =>
    waitFor(async () => expect(await readPendingRevocations(device)).toBeNull());

  async function signOutOffline() {
    const device = await createDevice({ signedInAs: 'customer' });
    await renderApp(device);
    await openTab('Account');
    const reconnectNetwork = disconnectNetwork(device);
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await screen.findByRole('button', { name: /^Sign in/ });
    return { device, reconnectNetwork };
  }

  it('removes the token from the credentials', async () => {
    const { device } = await signOutOffline();
    expect(await readToken(device)).toBeNull();
  });

  it('revokes the token on reconnection', async () => {
    const { device, reconnectNetwork } = await signOutOffline();
    reconnectNetwork();
    await waitForEmptyQueue(device);
    await expect(device.client.call('GET /v1/profile')).rejects.toMatchObject({ status: 401 });
  });

  it('revokes the token at the next launch', async () => {
    const { device, reconnectNetwork } = await signOutOffline();
    screen.unmount();
    reconnectNetwork();
    await renderApp(device);
    await waitForEmptyQueue(device);
    await expect(device.client.call('GET /v1/profile')).rejects.toMatchObject({ status: 401 });
  });
});
