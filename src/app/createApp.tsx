import { useFonts } from 'expo-font';
import { type ComponentType, useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import type { Services } from '../services/services';
import { ServicesContext } from '../services/ServicesContext';
import { FONT_SOURCES } from '../ui/fonts';
import { HapticsContext } from '../ui/HapticsContext';
import { colors } from '../ui/tokens';
import { type AppStore, createStore } from './createStore';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';
import { startEffects } from './startEffects';

interface AppInstance {
  App: ComponentType;
  store: AppStore;
  /** Stops every effect and releases an open session. */
  dispose(): void;
}

/** Creates one app on `services`. Its effects start now and do not depend on `App` being mounted. */
export function createApp(services: Services): AppInstance {
  const store = createStore(services);
  const dispose = startEffects(store, services);

  function App() {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    // After a font error the screens use the system font.
    const isReady = areFontsLoaded || fontError !== null;

    useEffect(() => {
      if (isReady) services.display.hideSplashScreen();
    }, [isReady]);

    return (
      <GestureHandlerRootView style={styles.root}>
        <StatusBar barStyle="light-content" />
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <HapticsContext value={services.display.playHaptic}>
              <Provider store={store}>
                <ErrorBoundary>{isReady && <RootNavigator store={store} />}</ErrorBoundary>
              </Provider>
            </HapticsContext>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  return { App, store, dispose };
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
