import type { Unsubscribe } from '../../services/observable';
import type { Services } from '../../services/services';
import { createCleanupScope } from '../cleanupScope';
import type { StoreApi } from '../store';
import { loadImportedTracks } from './importedLibrary';
import {
  observeInterruptions,
  observePlayerStatus,
  pauseOnHeadphoneRemoval,
  runSleepTimer,
  updateLockScreenControls,
} from './playbackEffects';
import { startPlayerDriver } from './playerDriver';
import { soundPreferencesRecord } from './soundRecords';
import { importedTracksChanged, preferencesLoaded, selectPlayback, selectTimerMinutes } from './soundsSlice';

/** Saves when the app leaves the foreground, so that dragging the volume slider writes nothing. */
function savePreferencesOnBackground(store: StoreApi, { background, storage }: Services): Unsubscribe {
  return background.visibility.subscribe((visibility) => {
    const { trackId, volume } = selectPlayback(store.getState());
    if (visibility === 'foreground' || trackId === null) return;
    soundPreferencesRecord.save(storage, {
      trackId,
      volume,
      timerMinutes: selectTimerMinutes(store.getState()),
    });
  });
}

export function startSounds(store: StoreApi, services: Services): Unsubscribe {
  const preferences = soundPreferencesRecord.load(services.storage);
  if (preferences !== null) store.dispatch(preferencesLoaded(preferences));
  store.dispatch(importedTracksChanged(loadImportedTracks(services)));

  const scope = createCleanupScope();
  scope.add(observePlayerStatus(store, services));
  scope.add(observeInterruptions(store, services));
  scope.add(startPlayerDriver(store, services));
  scope.add(pauseOnHeadphoneRemoval(store, services));
  scope.add(runSleepTimer(store, services));
  scope.add(updateLockScreenControls(store, services));
  scope.add(savePreferencesOnBackground(store, services));
  return scope.dispose;
}
