import type { NavigationContainerRef } from '@react-navigation/native';

import { selectIsFirstLaunch } from '../features/entitlement/entitlementSlice';
import type { RootState } from '../features/rootReducer';
import { selectSessionRoute } from '../features/session/selectors';
import type { RootStackParamList } from '../screens/navigation';

type RouteName = keyof RootStackParamList;

/** The routes that the user opens by tapping. The state decides every other route. */
const USER_ROUTE_NAMES: readonly string[] = [
  'SleepSounds',
  'Paywall',
  'Settings',
  'Licenses',
] satisfies RouteName[];

/** The stack that `state` requires. Without a session route, user routes may be on top of it. */
export function getRequiredRouteNames(state: RootState): RouteName[] {
  const rootName = selectIsFirstLaunch(state) ? 'Welcome' : 'Home';
  const sessionRoute = selectSessionRoute(state);
  return sessionRoute === null ? [rootName] : [rootName, sessionRoute];
}

/** Resets the stack if it differs from what `state` requires. Routes that remain keep their screens. */
export function synchronizeRoutes(
  navigation: NavigationContainerRef<RootStackParamList>,
  state: RootState,
): void {
  if (!navigation.isReady()) return;
  const routes = navigation.getRootState()?.routes ?? [];
  const requiredNames = getRequiredRouteNames(state);
  const allowsUserRoutes = selectSessionRoute(state) === null;
  const actualNames = routes
    .map(({ name }) => name)
    .filter((name) => !(allowsUserRoutes && USER_ROUTE_NAMES.includes(name)));
  if (actualNames.join() === requiredNames.join()) return;

  navigation.resetRoot({
    index: requiredNames.length - 1,
    routes: requiredNames.map((name) => ({ name, key: routes.find((route) => route.name === name)?.key })),
  });
}
