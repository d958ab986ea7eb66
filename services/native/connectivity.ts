import NetInfo from '@react-native-community/netinfo';
import { resolveRoute } from '@trundle/shared/api/routes';
import { onForeground } from '../onForeground';
import type { Connectivity } from '../types';

export function createConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(online: boolean) => void>();
  let online = true;

  function report(reachable: boolean) {
    if (reachable !== online) {
      online = reachable;
      listeners.forEach(listener => listener(reachable));
    }
    return reachable;
  }

  NetInfo.configure({
    reachabilityUrl: apiUrl + resolveRoute('GET /v1/ping').path,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => report(response.status === 204),
    useNativeReachability: false,
  });
  // Android's events still carry the system's opinion of the internet at large, so only our own
  // server's answer brings the app back online.
  NetInfo.addEventListener(state => {
    if (state.isInternetReachable === false) report(false);
  });

  const refresh = () => void NetInfo.refresh();
  // iOS tells a suspended app nothing of changes.
  onForeground(refresh);

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(online);
      return () => listeners.delete(listener);
    },
    refresh,
  };
}
