import { requireAudioSessionModule } from '../../../modules/audio-session';
import type { Clock } from '../../services/clock';
import { createObservableValue, type Unsubscribe } from '../../services/observable';
import { createSerialQueue } from '../../services/serialQueue';
import { logRejection } from '../logRejection';
import { configureExpoAudio, isSessionMode, type ModeController } from './modeController';

/** Android reports changes of the audio mode only from version 12. */
const CALL_POLL_INTERVAL_MS = 500;

/**
 * A session holds no audio focus: Android fades out a player that loses focus, so a video in another app
 * would silence the monitor. Only a call interrupts it. Sleep Sounds takes focus through expo-audio.
 */
export function createAndroidModeController(clock: Clock): ModeController {
  const nativeModule = requireAudioSessionModule();
  const enqueueTask = createSerialQueue();
  const isInterrupted = createObservableValue(false);
  let cancelCallPolling: Unsubscribe | null = null;

  const pollCallState = () => isInterrupted.setValue(nativeModule.isCallActive());

  async function enterSession() {
    if (cancelCallPolling !== null) return;
    await configureExpoAudio('mixWithOthers');
    cancelCallPolling = clock.setInterval(pollCallState, CALL_POLL_INTERVAL_MS);
    pollCallState();
  }

  async function leaveSession() {
    if (cancelCallPolling === null) return;
    cancelCallPolling();
    cancelCallPolling = null;
    isInterrupted.setValue(false);
    await configureExpoAudio('doNotMix');
  }

  logRejection(
    'configureExpoAudio',
    enqueueTask(() => configureExpoAudio('doNotMix')),
  );

  return { setMode: (mode) => enqueueTask(isSessionMode(mode) ? enterSession : leaveSession), isInterrupted };
}
