import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import type { PermissionState } from '../services/types';
import { useServices } from './useServices';

/** The notification permission, read afresh when the person comes back to the screen or the app. */
export function usePushPermission() {
  const { push } = useServices();
  const [permission, setPermission] = useState<PermissionState>();

  useFocusEffect(
    useCallback(() => {
      const read = () => void push.permissionState().then(setPermission);
      read();
      const returns = AppState.addEventListener('change', read);
      return () => returns.remove();
    }, [push]),
  );

  /** Once refused, only the phone's settings can allow it. */
  async function allow() {
    if (permission === 'denied') await push.openSettings();
    else setPermission(await push.requestPermission());
  }

  return { permission, allow };
}
