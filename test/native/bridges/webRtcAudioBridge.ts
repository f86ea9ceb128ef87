import './webRtcBridge';

import type { AutomaticAudioSessionConfiguration } from '@livekit/react-native-webrtc';
import { NativeModules } from 'react-native';

const HOOK_NAMES = [
  'EngineCreated',
  'WillEnableEngine',
  'WillStartEngine',
  'DidStopEngine',
  'DidDisableEngine',
  'WillReleaseEngine',
];

/** Adds the iOS audio methods to react-native-webrtc's native module, and returns the state that they change. */
export function installWebRtcAudioBridge() {
  const state = {
    /** While a hook is active, the library waits for JavaScript and does not apply `policy`. */
    activeHookNames: new Set(HOOK_NAMES),
    policy: null as AutomaticAudioSessionConfiguration | null,
    isVoiceProcessingEnabled: true,
    isPlaying: false,
    isRecording: false,
    isEngineRunning: true,
    canStartEngine: true,
    activationCount: 0,
    /** Set by an interruption, and cleared by a reported activation. */
    isEngineInterrupted: false,
    outputAvailabilityChanges: [] as boolean[],
  };

  for (const hookName of HOOK_NAMES) {
    NativeModules.WebRTCModule[`audioDeviceModuleSet${hookName}Active`] = (isActive: boolean) =>
      isActive ? state.activeHookNames.add(hookName) : state.activeHookNames.delete(hookName);
  }
  Object.assign(NativeModules.WebRTCModule, {
    audioDeviceModuleSetAutomaticAudioSessionConfiguration(policy: AutomaticAudioSessionConfiguration) {
      state.policy = policy;
    },
    async audioDeviceModuleSetVoiceProcessingEnabled(isEnabled: boolean) {
      state.isVoiceProcessingEnabled = isEnabled;
    },
    async audioDeviceModuleSetEngineAvailability({ isOutputAvailable }: { isOutputAvailable: boolean }) {
      state.outputAvailabilityChanges.push(isOutputAvailable);
      if (isOutputAvailable && !state.canStartEngine) throw new Error('Failed to set engine availability');
      state.isEngineRunning = isOutputAvailable;
    },
    audioDeviceModuleIsPlaying: () => state.isPlaying,
    audioDeviceModuleIsEngineRunning: () => state.isEngineRunning,
    audioDeviceModuleIsRecording: () => state.isRecording,
    audioSessionDidActivate() {
      state.activationCount += 1;
      state.isEngineInterrupted = false;
    },
    audioSessionDidDeactivate() {
      state.activationCount -= 1;
    },
  });

  return state;
}
