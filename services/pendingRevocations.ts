import type { Secrets } from './credentials';
import { callApi, type Result } from './http';
import type { KeyValueStore, Services } from './types';

// Each entry includes its `deviceId`, because the server accepts a token only from that device.
const STORAGE_KEY = 'pendingRevocations.v1';

async function readQueue(secureStore: KeyValueStore): Promise<Secrets[]> {
  return JSON.parse((await secureStore.getItem(STORAGE_KEY)) ?? '[]');
}

async function writeQueue(secureStore: KeyValueStore, queue: Secrets[]) {
  if (queue.length === 0) await secureStore.removeItem(STORAGE_KEY);
  else await secureStore.setItem(STORAGE_KEY, JSON.stringify(queue));
}

/** Whether the result of a sign-out request shows that the server no longer accepts the token. */
export const isTokenRevoked = ({ error }: Result<unknown>) =>
  !error || error.code === 'unauthorised';

/** Stores the secrets of a failed sign-out request. Only `sendPendingRevocations` uses them. */
export async function enqueueRevocation(secureStore: KeyValueStore, secrets: Secrets) {
  const queue = await readQueue(secureStore);
  await writeQueue(secureStore, [...queue, secrets]);
}

async function dequeueRevocation(secureStore: KeyValueStore, { token }: Secrets) {
  const queue = await readQueue(secureStore);
  const remaining = queue.filter(entry => entry.token !== token);
  await writeQueue(secureStore, remaining);
}

/** Retries each queued sign-out request. One that fails again stays queued. */
export async function sendPendingRevocations({
  apiUrl,
  secureStore,
}: Pick<Services, 'apiUrl' | 'secureStore'>) {
  for (const secrets of await readQueue(secureStore)) {
    const result = await callApi({ apiUrl, ...secrets }, 'POST /v1/auth/sign-out');
    if (isTokenRevoked(result)) await dequeueRevocation(secureStore, secrets);
  }
}
