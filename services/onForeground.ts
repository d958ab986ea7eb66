import { AppState } from 'react-native';

/** Calls `listener` each time the app comes to the front, for the life of the process. */
export function onForeground(listener: () => void) {
  AppState.addEventListener('change', state => {
    if (state === 'active') listener();
  });
}
