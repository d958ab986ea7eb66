import { memoryStore } from '../test/screens/memoryStore';
import { startApi, type ApiStandIn } from '../test/stand-ins/api';
import { enqueueRevocation, sendPendingRevocations } from './pendingRevocations';

const SIGN_OUT_ROUTE = 'POST /v1/auth/sign-out';

let api: ApiStandIn;
let services: { apiUrl: string; secureStore: ReturnType<typeof memoryStore> };

beforeEach(async () => {
  api = await startApi();
  services = { apiUrl: api.url, secureStore: memoryStore() };
});

afterEach(() => api.stop());

async function enqueueSignedInClient() {
  const client = await api.client().signIn();
  await enqueueRevocation(services.secureStore, {
    deviceId: client.deviceId,
    token: client.token!,
  });
  return client;
}

it('revokes every queued token', async () => {
  const clients = [await enqueueSignedInClient(), await enqueueSignedInClient()];
  await sendPendingRevocations(services);
  for (const client of clients)
    await expect(client.call('GET /v1/profile')).rejects.toMatchObject({ status: 401 });
});

it('erases a token once it is revoked', async () => {
  await enqueueSignedInClient();
  await sendPendingRevocations(services);
  expect(services.secureStore.items.size).toBe(0);
});

it('erases a token that the server had already revoked', async () => {
  const client = await enqueueSignedInClient();
  await client.signOut();
  await sendPendingRevocations(services);
  expect(services.secureStore.items.size).toBe(0);
});

it.each([
  { fault: 'a network error', injectFault: () => api.fail(SIGN_OUT_ROUTE) },
  {
    fault: 'a 503',
    injectFault: () => api.refuse(SIGN_OUT_ROUTE, { code: 'unavailable', message: 'Try later' }),
  },
])('retries a token after $fault', async ({ injectFault }) => {
  const client = await enqueueSignedInClient();
  const removeFault = injectFault();
  await sendPendingRevocations(services);
  removeFault();
  await sendPendingRevocations(services);
  await expect(client.call('GET /v1/profile')).rejects.toMatchObject({ status: 401 });
});
