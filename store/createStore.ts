import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer } from 'redux-remember';
import { loadCredentials } from '../services/credentials';
import type { Services } from '../services/types';
import { api, type Extra } from './api';
import { signedIn } from './session';
import { KEPT_PREFIX, KEPT_SLICES, rootReducer } from './slices';

export type Store = Awaited<ReturnType<typeof createStore>>;

/** Resolves once what the device had saved is back in the store. */
export async function createStore(services: Services) {
  const extra: Extra = { services, credentials: await loadCredentials(services) };
  const listener = createListenerMiddleware();
  const restored = new Promise(effect =>
    listener.startListening({ type: REMEMBER_REHYDRATED, effect }),
  );

  const store = configureStore({
    reducer: rememberReducer(rootReducer) as typeof rootReducer,
    middleware: defaults =>
      defaults({ thunk: { extraArgument: extra } }).concat(listener.middleware, api.middleware),
    enhancers: defaults =>
      defaults().prepend(
        rememberEnhancer(services.storage, KEPT_SLICES, {
          prefix: KEPT_PREFIX,
          // The library's own error may quote what was stored.
          errorHandler: error =>
            services.reportCrash(new Error(`Device storage failed: ${error.name}`)),
        }),
      ),
  });

  await restored;
  if (extra.credentials.current().token) store.dispatch(signedIn());
  return store;
}
