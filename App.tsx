import './global.css';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ConfirmProvider } from './components/Confirm';
import CrashBoundary from './components/CrashBoundary';
import { SheetProvider } from './components/SheetProvider';
import { ToastProvider } from './components/Toast';
import { ServicesContext, useServices } from './hooks/useServices';
import Listening from './navigation/Listening';
import RootStack from './navigation/RootStack';
import type { Services } from './services/types';
import { createStore, type Store } from './store/createStore';
import { followDevice } from './store/followDevice';
import { colours } from './theme/colours';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.paper } };

/** The splash screen stays up until the store has been restored. */
function Restored() {
  const services = useServices();
  const [{ store, error }, setOutcome] = useState<{ store?: Store; error?: Error }>({});

  useEffect(() => {
    createStore(services).then(
      created => setOutcome({ store: created }),
      failure => setOutcome({ error: failure }),
    );
  }, [services]);
  useEffect(() => store?.dispatch(followDevice()), [store]);

  if (error) throw error;
  if (!store) return null;
  return (
    <Provider store={store}>
      <Listening />
      <NavigationContainer
        theme={THEME}
        documentTitle={{ enabled: false }}
        onReady={services.hideSplash}
      >
        <ToastProvider>
          <ConfirmProvider>
            <SheetProvider>
              <RootStack />
            </SheetProvider>
          </ConfirmProvider>
        </ToastProvider>
      </NavigationContainer>
    </Provider>
  );
}

export default function App({ services }: { services: Services }) {
  function onCrash(error: Error) {
    services.hideSplash();
    services.reportCrash(error);
  }
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="dark-content" />
          <CrashBoundary onCrash={onCrash}>
            <Restored />
          </CrashBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
