import {
  AudioDeviceModule,
  audioDeviceModuleEvents,
  AudioEngineAvailability,
  RTCAudioSession,
} from '@livekit/react-native-webrtc';

import { requireAudioSessionModule, type SessionCategory } from '../../../modules/audio-session';
import type { AudioMode } from '../../services/audioSession';
import { type BackgroundService, subscribeToForeground } from '../../services/background';
import type { Clock } from '../../services/clock';
import { createObservableValue, type Unsubscribe } from '../../services/observable';
import { createSerialQueue } from '../../services/serialQueue';
import { ALERT_SOUND_NAME } from '../alertSounds';
import { logRejection } from '../logRejection';
import { configureExpoAudio, isSessionMode, type ModeController } from './modeController';

const ACTIVATION_RETRY_DELAY_MS = 2_000;
const ENGINE_CHECK_INTERVAL_MS = 2_000;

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

/** Makes WebRTC, which sets the category whenever its engine starts or stops, use that of `mode`. */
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

/**
 * WebRTC deactivates the session after an interruption unless it has counted an activation, which would
 * stop Sleep Sounds just as expo-audio resumes it, so no deactivation is ever reported. A report also ends
 * WebRTC's own interruption: it restarts its engine, and no longer takes the audio on entering the foreground.
 */
function reportActivationToWebRtc(): void {
  RTCAudioSession.audioSessionDidActivate();
}

/** WebRTC does not retry a failed engine start, and its statistics keep counting received packets. */
function isEngineStalled(): boolean {
  const isEngineNeeded = AudioDeviceModule.isPlaying() || AudioDeviceModule.isRecording();
  return isEngineNeeded && !AudioDeviceModule.isEngineRunning();
}

async function restartEngine(): Promise<void> {
  await AudioDeviceModule.setEngineAvailability(AudioEngineAvailability.none);
  await AudioDeviceModule.setEngineAvailability(AudioEngineAvailability.default);
}

export function createIosModeController(
  clock: Clock,
  visibility: BackgroundService['visibility'],
): ModeController {
  const nativeModule = requireAudioSessionModule();
  const enqueueTask = createSerialQueue();
  const isInterrupted = createObservableValue(false);
  let mode: AudioMode = 'idle';
  /** Cancels the activation retry or the engine check, whichever is scheduled. */
  let cancelTimer: Unsubscribe | null = null;

  async function deactivateSession() {
    reportActivationToWebRtc();
    isInterrupted.setValue(false);
    // An active session would interrupt other apps on changing to a category that does not mix.
    await nativeModule.deactivate();
    await nativeModule.setCategory(applyWebRtcPolicy('idle'));
  }

  /** Resolves with false while a call or another app holds the audio. */
  async function activateSession(): Promise<boolean> {
    await nativeModule.setCategory(applyWebRtcPolicy(mode));
    // Alerts must continue while WebRTC's engine is stopped, so the session has playback of its own.
    if (!(await nativeModule.activate(isSessionMode(mode) ? ALERT_SOUND_NAME : null))) return false;
    reportActivationToWebRtc();
    if (isEngineStalled()) await restartEngine();
    return true;
  }

  async function applyMode() {
    cancelTimer?.();
    if (mode === 'idle') return deactivateSession();

    let isActive = false;
    try {
      isActive = await activateSession();
    } finally {
      if (isSessionMode(mode)) {
        cancelTimer = isActive
          ? clock.setInterval(checkEngine, ENGINE_CHECK_INTERVAL_MS)
          : clock.setTimeout(resumeSession, ACTIVATION_RETRY_DELAY_MS);
      }
      isInterrupted.setValue(isSessionMode(mode) && !isActive);
    }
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

  function checkEngine() {
    enqueueRecovery(async () => {
      if (!isInterrupted.getValue() && isEngineStalled()) await applyMode();
    });
  }

  /** A media services reset invalidates the engine, even one that still reports that it is running. */
  async function rebuildSession() {
    await applyMode();
    await restartEngine();
  }

  logRejection('configureLibraries', enqueueTask(configureLibraries));
  nativeModule.addListener('onAudioInterruptionBegin', () =>
    enqueueRecovery(() => isInterrupted.setValue(true)),
  );
  nativeModule.addListener('onAudioInterruptionEnd', resumeSession);
  nativeModule.addListener('onMediaServicesReset', () => enqueueRecovery(rebuildSession));
  // iOS does not always report the end of an interruption.
  subscribeToForeground(visibility, resumeSession);

  return {
    setMode: (nextMode) =>
      enqueueTask(() => {
        mode = nextMode;
        return applyMode();
      }),
    isInterrupted,
  };
}
