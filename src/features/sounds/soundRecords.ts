import * as v from 'valibot';

import { defineRecord } from '../storage/storedRecord';
import { TIMER_OPTIONS_MINUTES } from './soundsSlice';

export const importedSoundsRecord = defineRecord({
  name: 'importedSounds',
  version: 1,
  schema: v.object({
    tracks: v.array(
      v.object({
        id: v.string(),
        title: v.string(),
        relativePath: v.string(),
        durationSec: v.nullable(v.number()),
        addedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
      }),
    ),
  }),
});

export const soundPreferencesRecord = defineRecord({
  name: 'soundPreferences',
  version: 1,
  schema: v.object({
    trackId: v.nullable(v.string()),
    volume: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
    timerMinutes: v.nullable(v.picklist(TIMER_OPTIONS_MINUTES)),
  }),
});
