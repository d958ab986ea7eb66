import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { sendPendingRevocations } from '../services/pendingRevocations';
import { api } from './api';
import { onlineChanged, selectOnline } from './connection';
import type { Thunk } from './slices';

const STALE_AFTER_PUSH = { order: 'Orders', board: 'Board', vendor: 'Favourites' } as const;

/** Keeps the store in step with signal, pushes and the app's return to the front, until undone. */
export const followDevice =
  (): Thunk<() => void> =>
  (dispatch, getState, { services, credentials }) =>
    setupListeners(dispatch, (_, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const appState = AppState.addEventListener('change', state =>
        dispatch(state === 'active' ? onFocus() : onFocusLost()),
      );
      const stopConnectivity = services.connectivity.subscribe(online => {
        if (online === selectOnline(getState())) return;
        dispatch(onlineChanged(online));
        dispatch(online ? onOnline() : onOffline());
        if (online) sendPendingRevocations(services).catch(services.reportCrash);
      });
      const stopPushes = services.push.onMessage(({ target }) =>
        dispatch(api.util.invalidateTags([STALE_AFTER_PUSH[target.screen]])),
      );
      services.push.register(credentials.current().deviceId).catch(services.reportCrash);
      sendPendingRevocations(services).catch(services.reportCrash);

      return () => {
        appState.remove();
        stopConnectivity();
        stopPushes();
      };
    });
