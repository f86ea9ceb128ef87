import type { DetectionContext } from '../detectionContext';
import { computeMeterLevel, computePower } from './signalLevel';
import { startSoundDetection } from './soundDetection';

const READ_INTERVAL_MS = 200;
/** Time with only zeros, or no samples, after which the microphone is silent. */
const SILENCE_TIMEOUT_MS = 6_000;
/** The Viewer's speech is still playing and reverberating for this time after release. */
const TALK_RELEASE_MS = 1_000;

interface AudioAnalysis {
  setTalkActive(isActive: boolean): void;
  notifyPlaybackChanged(): void;
  dispose(): void;
}

/** Reads the microphone for the level meter, the silence check and the sound detectors. */
export function startAudioAnalysis(
  context: DetectionContext,
  onAudioLevel: (level: number) => void,
): AudioAnalysis {
  const { clock, captureTap } = context.services;
  const soundDetection = context.detectors.cry ? startSoundDetection(context) : null;
  let lastReadMs = clock.getMonotonicMs();
  let silentDurationMs = 0;
  let isTalkActive = false;
  let pausedUntilMs = -Infinity;

  function analyzeAudio(): void {
    const nowMs = clock.getMonotonicMs();
    const readStartMs = lastReadMs;
    lastReadMs = nowMs;
    const samples = captureTap.readAudio();
    const power = computePower(samples);
    onAudioLevel(computeMeterLevel(power));
    if (isTalkActive || readStartMs < pausedUntilMs) {
      return;
    }
    silentDurationMs = power > 0 ? 0 : silentDurationMs + nowMs - readStartMs;
    context.setCondition('isMicrophoneSilent', silentDurationMs >= SILENCE_TIMEOUT_MS);
    soundDetection?.processSamples(samples, nowMs);
  }

  const cancelInterval = clock.setInterval(analyzeAudio, READ_INTERVAL_MS);

  return {
    setTalkActive(isActive) {
      if (isTalkActive && !isActive) {
        pausedUntilMs = clock.getMonotonicMs() + TALK_RELEASE_MS;
      }
      isTalkActive = isActive;
    },
    notifyPlaybackChanged: () => soundDetection?.notifyPlaybackChanged(),
    dispose() {
      cancelInterval();
      soundDetection?.dispose();
    },
  };
}
