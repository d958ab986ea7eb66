import { screen } from '@testing-library/react-native';
import { MESSAGES } from '@trundle/shared/messages';
import { loadCredentials } from '../../services/credentials';
import type { FakeDevice } from '../../test/screens/fakeDevice';
import { advanceTime, fillFields, openTab, pressButton } from '../../test/screens/interactions';
import { api, createDevice, renderApp } from '../../test/screens/renderApp';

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
