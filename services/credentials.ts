import type { KeyValueStore, Services } from './types';

const KEY = 'credentials.v1';

export interface Secrets {
  deviceId: string;
  token: string | null;
}

async function read(secureStore: KeyValueStore): Promise<Secrets | null> {
  return JSON.parse((await secureStore.getItem(KEY)) ?? 'null');
}

export const readDeviceId = async (secureStore: KeyValueStore) =>
  (await read(secureStore))?.deviceId ?? null;

export type Credentials = Awaited<ReturnType<typeof loadCredentials>>;

/** The device id and session token. They live in the secure store and never enter Redux. */
export async function loadCredentials({ secureStore, newId }: Services) {
  async function save(next: Secrets) {
    await secureStore.setItem(KEY, JSON.stringify(next));
    return next;
  }
  const fresh = () => save({ deviceId: newId(), token: null });
  let secrets = (await read(secureStore)) ?? (await fresh());

  return {
    current: () => secrets,
    async keepToken(token: string) {
      secrets = await save({ ...secrets, token });
    },
    /** With a new id, nothing that the server links to the old one can reach this phone. */
    async startAfresh() {
      secrets = await fresh();
    },
  };
}
