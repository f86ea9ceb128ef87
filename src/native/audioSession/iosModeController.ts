import {
  AudioDeviceModule,
  audioDeviceModuleEvents,
  AudioEngineAvailability,
  RTCAudioSession,
} from '@livekit/react-native-webrtc';

import { requireAudioSessionModule, type SessionCategory } from '../../../modules/audio-session';
import type { AudioMode } from '../../services/audioSession';
import type { BackgroundService } from '../../services/background';
import type { Clock } from '../../services/clock';
import { createObservableValue, type Unsubscribe } from '../../services/observable';
import { ALERT_SOUND_NAME } from '../alertSounds';
import { logRejection } from '../logRejection';
import { createSerialQueue } from '../serialQueue';
import { configureExpoAudio, isSessionMode, type ModeController } from './modeController';

const ACTIVATION_RETRY_DELAY_MS = 2_000;

/**
 * Sessions mix with other apps, so that a video elsewhere does not silence the monitor and iOS allows
 * reactivation in the background. Lock-screen controls need a category that does not mix.
 * Without `defaultToSpeaker`, `playAndRecord` plays through the earpiece.
 */
const CATEGORIES: Record<AudioMode, SessionCategory> = {
  idle: { audioCategory: 'playback', audioCategoryOptions: [] },
  sleepSounds: { audioCategory: 'playback', audioCategoryOptions: [] },
  viewer: { audioCategory: 'playback', audioCategoryOptions: ['mixWithOthers'] },
  viewerTalk: {
    audioCategory: 'playAndRecord',
    audioCategoryOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP', 'allowAirPlay'],
  },
  camera: { audioCategory: 'playAndRecord', audioCategoryOptions: ['mixWithOthers', 'defaultToSpeaker'] },
};

async function configureLibraries() {
  // Without this call WebRTC waits for JavaScript handlers and ignores its audio session policy.
  audioDeviceModuleEvents.setupListeners();
  // Voice processing removes quiet sounds, lowers the speaker to call volume and ducks the alarm.
  // There is no echo to cancel, because the Camera's microphone is muted during talk.
  await AudioDeviceModule.setVoiceProcessingEnabled(false);
  // This rewrites the category, so it runs only once, before any mode is set.
  await configureExpoAudio('doNotMix');
}

/** Makes WebRTC, which sets the category whenever its engine starts or stops, agree with `mode`. */
function applyWebRtcPolicy(mode: AudioMode): SessionCategory {
  const recording = CATEGORIES[mode === 'camera' ? 'camera' : 'viewerTalk'];
  AudioDeviceModule.setAutomaticAudioSessionConfiguration({
    recording: { ...recording, audioMode: 'default' },
    playout: { ...CATEGORIES[mode], audioMode: 'default' },
    deactivateOnStop: false,
  });
  // `playback` would break an engine that still records. The policy applies it when recording stops.
  return isSessionMode(mode) && AudioDeviceModule.isRecording() ? recording : CATEGORIES[mode];
}

export function createIosModeController(
  clock: Clock,
  visibility: BackgroundService['visibility'],
): ModeController {
  const nativeModule = requireAudioSessionModule();
  const enqueueTask = createSerialQueue();
  const isInterrupted = createObservableValue(false);
  let mode: AudioMode = 'idle';
  let isWebRtcActivationHeld = false;
  let cancelRetry: Unsubscribe | null = null;

  /**
   * WebRTC counts activations, and deactivates the session after an interruption if the count is 0.
   * Reporting an activation also restarts its engine when iOS has sent no end of the interruption.
   */
  function reportActivationToWebRtc(isActive: boolean) {
    if (isWebRtcActivationHeld) RTCAudioSession.audioSessionDidDeactivate();
    if (isActive) RTCAudioSession.audioSessionDidActivate();
    isWebRtcActivationHeld = isActive;
  }

  async function deactivateSession() {
    reportActivationToWebRtc(false);
    isInterrupted.setValue(false);
    // An active session would interrupt other apps on changing to a category that does not mix.
    await nativeModule.deactivate();
    await nativeModule.setCategory(applyWebRtcPolicy('idle'));
  }

  async function activateSession() {
    let isActive = false;
    try {
      await nativeModule.setCategory(applyWebRtcPolicy(mode));
      // Alerts must continue while WebRTC's engine is stopped, so the session has playback of its own.
      isActive = await nativeModule.activate(isSessionMode(mode) ? ALERT_SOUND_NAME : null);
      if (isActive) reportActivationToWebRtc(true);
    } finally {
      const isRetryNeeded = !isActive && isSessionMode(mode);
      if (isRetryNeeded) cancelRetry = clock.setTimeout(resumeSession, ACTIVATION_RETRY_DELAY_MS);
      isInterrupted.setValue(isRetryNeeded);
    }
  }

  function applyMode() {
    cancelRetry?.();
    return mode === 'idle' ? deactivateSession() : activateSession();
  }

  function enqueueRecovery(recoverSession: () => Promise<void> | void) {
    const result = enqueueTask(async () => {
      if (isSessionMode(mode)) await recoverSession();
    });
    logRejection('Audio session recovery', result);
  }

  function resumeSession() {
    enqueueRecovery(async () => {
      if (isInterrupted.getValue()) await applyMode();
    });
  }

  async function rebuildSession() {
    await AudioDeviceModule.setEngineAvailability(AudioEngineAvailability.none);
    try {
      await applyMode();
    } finally {
      await AudioDeviceModule.setEngineAvailability(AudioEngineAvailability.default);
    }
  }

  logRejection('configureLibraries', enqueueTask(configureLibraries));
  nativeModule.addListener('onAudioInterruptionBegin', () =>
    enqueueRecovery(() => isInterrupted.setValue(true)),
  );
  nativeModule.addListener('onAudioInterruptionEnd', resumeSession);
  nativeModule.addListener('onMediaServicesReset', () => enqueueRecovery(rebuildSession));
  // iOS does not always report the end of an interruption.
  visibility.subscribe((value) => {
    if (value === 'foreground') resumeSession();
  });

  return {
    setMode: (nextMode) =>
      enqueueTask(() => {
        mode = nextMode;
        return applyMode();
      }),
    isInterrupted,
  };
}
