import { createObservableValue } from '../../src/services/observable';
import { synthesizeCry } from './sounds';

export type Scene = ReturnType<typeof createScene>;

/** The room that every phone's camera and microphone capture. */
export function createScene() {
  return {
    isCrying: createObservableValue(false),
    /** Looped while `isCrying` is true. Mono, at `TAP_SAMPLE_RATE_HZ`. */
    crySamples: createObservableValue(synthesizeCry()),
    /** While true, cameras deliver no frames. Microphones keep running. */
    isVideoFrozen: createObservableValue(false),
    isPortrait: createObservableValue(false),
  };
}
