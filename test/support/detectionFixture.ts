import { createLoopSource } from '../../dev/fakes/captureSources';
import { createFakeCaptureTap } from '../../dev/fakes/captureTap';
import { createManualClock } from '../../dev/fakes/manualClock';
import type { DetectionStatus } from '../../src/features/detection/detectionContext';
import { createDetectionPipeline } from '../../src/features/detection/detectionPipeline';
import type { DetectorName, Moment, MomentType, Sensitivity } from '../../src/protocol/moment';
import type { CapturedFrame } from '../../src/services/captureTap';
import type { Classification } from '../../src/services/classifiers';
import { createScriptedClassifier } from './scriptedClassifier';

export const STARTED_AT_MS = Date.UTC(2027, 0, 10, 13);

interface DetectionFixtureOptions {
  detectors: DetectorName[];
  sensitivity?: Sensitivity;
  /** Looped at the microphone. The default is quiet room noise. */
  audio?: Float32Array;
  /** The default is a lit still frame. */
  getFrame?(timeSec: number): CapturedFrame | null;
  classifiers?: ReturnType<typeof createScriptedClassifier>;
}

/** A classifier that reports `type` during each of `intervalsSec`. */
export function createIntervalClassifier(
  type: Classification['type'],
  intervalsSec: [start: number, end: number][],
  confidence = 0.9,
) {
  return createScriptedClassifier(
    intervalsSec.flatMap(([startSec, endSec]) => [
      { type, confidence, at: startSec * 1_000 },
      { type, confidence: 0, at: endSec * 1_000 },
    ]),
  );
}

/** A pipeline on fakes, started at monotonic time 0, with only `detectors` enabled. */
export function createDetectionFixture(options: DetectionFixtureOptions) {
  const {
    detectors,
    sensitivity = 'medium',
    audio,
    getFrame,
    classifiers = createScriptedClassifier(),
  } = options;
  const clock = createManualClock();
  const captureTap = createFakeCaptureTap(clock);
  if (audio) captureTap.setAudioSource(createLoopSource(audio));
  if (getFrame) captureTap.setFrameSource(() => getFrame(clock.getMonotonicMs() / 1_000));
  const momentsById = new Map<string, Moment>();
  const statuses: DetectionStatus[] = [];
  const audioLevels: number[] = [];

  const pipeline = createDetectionPipeline({
    services: { clock, captureTap, classifiers },
    sessionId: 'session',
    startedAtMs: STARTED_AT_MS,
    elapsedMs: 0,
    detectors: {
      cry: detectors.includes('cry'),
      motion: detectors.includes('motion'),
      person: detectors.includes('person'),
      empty: detectors.includes('empty'),
      pet: detectors.includes('pet'),
    },
    sensitivity,
    onMoment: (moment) => momentsById.set(moment.id, moment),
    onStatus: (status) => statuses.push(status),
    onAudioLevel: (level) => audioLevels.push(level),
  });

  return {
    clock,
    captureTap,
    classifiers,
    pipeline,
    statuses,
    audioLevels,
    /** Advances the clock to `timeSec` after the start. */
    runUntil: (timeSec: number) => clock.advanceTime(timeSec * 1_000 - clock.getMonotonicMs()),
    getMoments: () => [...momentsById.values()],
    getMomentTypes: (): MomentType[] => [...momentsById.values()].map((moment) => moment.type),
  };
}

/** The types of the Moments that a new pipeline raises in `durationSec`. */
export async function detectMomentTypes(durationSec: number, options: DetectionFixtureOptions) {
  const fixture = createDetectionFixture(options);
  await fixture.runUntil(durationSec);
  return fixture.getMomentTypes();
}
