import * as v from 'valibot';

import { SENSITIVITIES } from '../../protocol/moment';
import type { Unsubscribe } from '../../services/observable';
import type { Services } from '../../services/services';
import { defineRecord } from '../storage/storedRecord';
import { type AppThunk, type StoreApi, subscribeToState } from '../store';
import { selectSettings, type Settings, settingsChanged, settingsSaveFinished } from './settingsSlice';

const settingsRecord = defineRecord<Settings>({
  name: 'settings',
  version: 1,
  schema: v.object({
    lockedAudio: v.boolean(),
    sensitivity: v.picklist(SENSITIVITIES),
    petsDefault: v.boolean(),
    alertSound: v.boolean(),
  }),
});

export function saveSettings(): AppThunk {
  return (dispatch, getState, { services }) => {
    const isSaved = settingsRecord.save(services.storage, selectSettings(getState()));
    dispatch(settingsSaveFinished({ isSaved }));
  };
}

/** Loads the stored settings and stores each later change. Launching writes nothing. */
export function startSettings(store: StoreApi, services: Services): Unsubscribe {
  store.dispatch(settingsChanged(settingsRecord.load(services.storage) ?? {}));
  return subscribeToState(store, selectSettings, () => store.dispatch(saveSettings()));
}
