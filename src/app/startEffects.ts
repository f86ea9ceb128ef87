import { startAlerts } from '../features/alerts/startAlerts';
import { createCleanupScope } from '../features/cleanupScope';
import { startEntitlement } from '../features/entitlement/startEntitlement';
import { disposeSession } from '../features/session/commands';
import { startDeviceEffects } from '../features/session/deviceEffects';
import { startSettings } from '../features/settings/startSettings';
import { startSounds } from '../features/sounds/startSounds';
import type { StoreApi } from '../features/store';
import { startSummaryRecorder } from '../features/summary/summaryRecorder';
import type { Unsubscribe } from '../services/observable';
import type { Services } from '../services/services';

/** Effects react to an action in this order: the audio mode is set before anything plays. */
const EFFECTS = [
  startSettings,
  startEntitlement,
  startDeviceEffects,
  startAlerts,
  startSounds,
  startSummaryRecorder,
];

/** Loads the stored state synchronously and starts everything that reacts to the store. */
export function startEffects(store: StoreApi, services: Services): Unsubscribe {
  const scope = createCleanupScope();
  for (const startEffect of EFFECTS) scope.add(startEffect(store, services));
  scope.add(() => store.dispatch(disposeSession()));
  return scope.dispose;
}
