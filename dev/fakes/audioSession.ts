import type { AudioMode, AudioOutput, AudioSessionService } from '../../src/services/audioSession';
import { createObservableValue, type MutableObservableValue } from '../../src/services/observable';

interface FakeAudioSession extends AudioSessionService {
  isInterrupted: MutableObservableValue<boolean>;
  getMode(): AudioMode;
  setOutput(changes: Partial<AudioOutput>): void;
}

export function createFakeAudioSession(): FakeAudioSession {
  let currentMode: AudioMode = 'idle';
  let output: AudioOutput = { volume: 0.8, route: 'speaker' };

  return {
    async setMode(mode) {
      currentMode = mode;
    },
    getOutput: () => output,
    isInterrupted: createObservableValue(false),
    getMode: () => currentMode,
    setOutput(changes) {
      output = { ...output, ...changes };
    },
  };
}
