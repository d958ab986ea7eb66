import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { Unsubscribe } from '../types';

const holders = new Set<Unsubscribe>();

/** The system has one switch, so it goes off only when the last holder lets go. */
export function keepAwake(): Unsubscribe {
  const release = () => {
    if (holders.delete(release) && holders.size === 0) deactivateKeepAwake();
  };
  holders.add(release);
  activateKeepAwake();
  return release;
}
