import { selectUpdatedMoment } from '../../alerts/alertsSlice';
import type { CleanupScope } from '../../cleanupScope';
import { subscribeToState } from '../../store';
import { isSoundMoment } from '../momentsSlice';
import { selectIsAudioFailed } from '../selectors';
import type { SessionContext } from '../sessionContext';
import { soundLevelReceived, soundSampled, type SoundSample } from '../soundLevelSlice';

const SAMPLE_INTERVAL_MS = 1_000;
/** How long after an update of a sound Moment the history still marks it. Covers breaths between cries. */
const ALERT_HOLD_MS = 3_000;

export interface SoundHistory {
  addLevel(level: number): void;
}

/** Reduces the Camera's level reports to one sample per second. */
export function startSoundHistory({ store, services }: SessionContext, scope: CleanupScope): SoundHistory {
  const { clock } = services;
  let peakLevel: number | null = null;
  let alertEndsAtMs = 0;

  function createSample(): SoundSample {
    const state = store.getState();
    if (state.viewer.isTalkPressed) return { level: 0, kind: 'talk' };
    if (peakLevel === null || selectIsAudioFailed(state)) return { level: 0, kind: 'gap' };
    return { level: peakLevel, kind: clock.getMonotonicMs() < alertEndsAtMs ? 'alert' : 'sound' };
  }

  scope.add(
    subscribeToState(store, selectUpdatedMoment, (moment) => {
      if (moment !== null && isSoundMoment(moment)) alertEndsAtMs = clock.getMonotonicMs() + ALERT_HOLD_MS;
    }),
  );
  scope.add(
    clock.setInterval(() => {
      store.dispatch(soundSampled({ sample: createSample(), nowMs: clock.getMonotonicMs() }));
      peakLevel = null;
    }, SAMPLE_INTERVAL_MS),
  );

  return {
    addLevel(level) {
      peakLevel = Math.max(peakLevel ?? 0, level);
      const { soundLevel, device } = store.getState();
      // The meter is not visible in the background, so this skips five actions per second there.
      if (device.visibility === 'foreground' && level !== soundLevel.level) {
        store.dispatch(soundLevelReceived(level));
      }
    },
  };
}
