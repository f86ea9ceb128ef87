/** A fake of expo-audio's native module. Import it before expo-audio. */
import { installExpoModule } from './expoModule';

type StatusListener = (status: object) => void;

/** Like the native players, it loads and starts asynchronously and sends no event for a command itself. */
class NativeAudioPlayer {
  loop = false;
  volume = 1;
  isLoaded = false;
  duration = 0;
  paused = true;
  lockScreen: { metadata: object; options: object } | null = null;
  lockScreenActivationCount = 0;
  isRemoved = false;
  isReleased = false;
  private readonly listeners = new Set<StatusListener>();

  constructor(
    public source: { uri: string } | null,
    _updateInterval: number,
    readonly keepAudioSessionActive: boolean,
  ) {
    audioBridge.players.push(this);
  }

  get playing() {
    return this.isLoaded && !this.paused;
  }

  get isBuffering() {
    return !this.isLoaded;
  }

  play() {
    if (audioBridge.isActivationRefused) throw new Error('Session activation failed');
    this.paused = false;
  }

  pause() {
    this.paused = true;
  }

  replace(source: { uri: string }) {
    this.source = source;
    this.isLoaded = false;
    audioBridge.onSourceReplaced?.(this);
  }

  setActiveForLockScreen(isActive: boolean, metadata: object, options: object) {
    this.lockScreen = isActive ? { metadata, options } : null;
    if (isActive) this.lockScreenActivationCount++;
  }

  updateLockScreenMetadata(metadata: object) {
    if (this.lockScreen !== null) this.lockScreen.metadata = metadata;
  }

  remove() {
    this.isRemoved = true;
  }

  release() {
    this.isReleased = true;
  }

  addListener(_eventName: string, listener: StatusListener) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  /** Sends `playbackStatusUpdate`. `overrides` simulates an error or an event that was queued earlier. */
  emitStatus(overrides: object = {}) {
    const { playing, isLoaded, isBuffering, duration } = this;
    for (const listener of this.listeners)
      listener({ playing, isLoaded, isBuffering, duration, error: null, ...overrides });
  }

  finishLoading(durationSec = 64) {
    this.isLoaded = true;
    this.duration = durationSec;
    this.emitStatus();
  }
}

function createInitialState() {
  return {
    players: [] as NativeAudioPlayer[],
    /** While true, `play` throws as it does on iOS during a call. */
    isActivationRefused: false,
    onSourceReplaced: undefined as ((player: NativeAudioPlayer) => void) | undefined,
  };
}

export const audioBridge = {
  ...createInitialState(),
  setAudioModeAsync: jest.fn(async (_mode: object) => {}),
  setIsAudioActiveAsync: jest.fn(async (_isActive: boolean) => {}),
};

export function resetAudioBridge(): void {
  Object.assign(audioBridge, createInitialState());
}

installExpoModule('ExpoAudio', {
  AudioPlayer: NativeAudioPlayer,
  // expo-audio wraps this method when it is imported.
  AudioRecorder: class {
    prepareToRecordAsync() {}
  },
  setAudioModeAsync: audioBridge.setAudioModeAsync,
  setIsAudioActiveAsync: audioBridge.setIsAudioActiveAsync,
});
