import type { Connectivity } from '../../../services/types';

const RETRY_MS = 2000;

export function browserConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(online: boolean) => void>();
  let online = navigator.onLine;

  async function refresh() {
    online = await fetch(`${apiUrl}/v1/ping`).then(
      response => response.ok,
      () => false,
    );
    listeners.forEach(listener => listener(online));
  }
  addEventListener('online', refresh);
  addEventListener('offline', refresh);
  setInterval(() => online || refresh(), RETRY_MS);

  return {
    refresh,
    subscribe(listener) {
      listeners.add(listener);
      listener(online);
      return () => listeners.delete(listener);
    },
  };
}
