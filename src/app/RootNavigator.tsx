import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useCallback, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppSelector } from '../features/hooks';
import { closeSession } from '../features/session/commands';
import { selectIsEndUnacknowledged, selectSessionRoute } from '../features/session/selectors';
import type { StoreApi } from '../features/store';
import { CameraActiveScreen } from '../screens/cameraActive/CameraActiveScreen';
import { CameraSetupScreen } from '../screens/cameraSetup/CameraSetupScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LicensesScreen } from '../screens/licenses/LicensesScreen';
import type { RootStackParamList } from '../screens/navigation';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ReadyScreen } from '../screens/ready/ReadyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SleepSoundsScreen } from '../screens/sleepSounds/SleepSoundsScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { ViewerLiveScreen } from '../screens/viewerLive/ViewerLiveScreen';
import { ViewerScanScreen } from '../screens/viewerScan/ViewerScanScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { colors } from '../ui/tokens';
import { getRequiredRouteNames, synchronizeRoutes } from './routeSynchronization';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};
const FADE_OPTIONS: NativeStackNavigationOptions = { animation: 'fade' };
const STARTED_SESSION_OPTIONS: NativeStackNavigationOptions = { animation: 'fade', gestureEnabled: false };

export function RootNavigator({ store }: { store: StoreApi }) {
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const isEndUnacknowledged = useAppSelector(selectIsEndUnacknowledged);
  const isMotionReduced = useReducedMotion();
  const [initialState] = useState(() => ({
    routes: getRequiredRouteNames(store.getState()).map((name) => ({ name })),
  }));

  // A store listener resets the stack in the same render as the state change, so that a session screen
  // never renders the state of its successor.
  const updateRoutes = useCallback(
    () => synchronizeRoutes(navigation, store.getState()),
    [navigation, store],
  );
  useEffect(() => store.subscribe(updateRoutes), [store, updateRoutes]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={updateRoutes}
      onStateChange={updateRoutes}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        screenListeners={({ route }) => ({
          beforeRemove(event) {
            if (route.name !== selectSessionRoute(store.getState())) return;
            // The user went back. The route leaves only if `closeSession` changes the state.
            event.preventDefault();
            store.dispatch(closeSession());
          },
        })}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Home" component={HomeScreen} options={FADE_OPTIONS} />
        <Stack.Screen name="SleepSounds" component={SleepSoundsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="CameraSetup" component={CameraSetupScreen} />
        <Stack.Screen name="CameraActive" component={CameraActiveScreen} options={STARTED_SESSION_OPTIONS} />
        <Stack.Screen name="ViewerScan" component={ViewerScanScreen} />
        <Stack.Screen name="Ready" component={ReadyScreen} />
        <Stack.Screen name="ViewerLive" component={ViewerLiveScreen} options={STARTED_SESSION_OPTIONS} />
        <Stack.Screen
          name="Summary"
          component={SummaryScreen}
          options={{ ...FADE_OPTIONS, gestureEnabled: !isEndUnacknowledged }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
