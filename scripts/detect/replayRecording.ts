import { createFakeCaptureTap } from '../../dev/fakes/captureTap';
import { createManualClock } from '../../dev/fakes/manualClock';
import { createDetectionPipeline } from '../../src/features/detection/detectionPipeline';
import type { Detectors, MomentType, Sensitivity } from '../../src/protocol/moment';
import type { ClassifierService } from '../../src/services/classifiers';
import { type Recording, type Segment, SEGMENT_MS, SEGMENT_SAMPLE_COUNT } from './recording';

/** Silence after the recording, in which the last window is classified and the last update is reported. */
const TRAILING_SEGMENTS: Segment[] = [{}, {}];

export interface ReplayOptions {
  classifiers: ClassifierService;
  sensitivity?: Sensitivity;
  /** Overrides the default: every detector for which the recording has a stream, except pets. */
  detectors?: Partial<Detectors>;
}

export interface DetectedMoment {
  type: MomentType;
  /** Time from the start of the recording to the first report of the Moment. */
  alertOffsetSec: number;
  durationSec: number;
}

/**
 * Loads the classifiers that `detectors` need before simulated time starts. The pipeline treats a failed
 * request as a missing result, which would pass for "nothing detected" here, so `onError` receives it.
 */
async function preloadClassifiers(
  classifiers: ClassifierService,
  { cry, person, empty, pet }: Detectors,
  onError: (error: unknown) => never,
): Promise<ClassifierService> {
  const sound = cry ? await classifiers.loadSoundClassifier() : null;
  const image = person || empty || pet ? await classifiers.loadImageClassifier() : null;
  return {
    loadSoundClassifier: async () => ({
      classify: (...request) => sound!.classify(...request).catch(onError),
      dispose: sound!.dispose,
    }),
    loadImageClassifier: async () => ({
      classify: (...request) => image!.classify(...request).catch(onError),
      dispose: image!.dispose,
    }),
  };
}

/** Runs a new production pipeline over `recording` in simulated time, in which inference takes no time. */
export async function replayRecording(
  recording: Recording,
  options: ReplayOptions,
): Promise<DetectedMoment[]> {
  const { hasAudio, hasVideo } = recording;
  const { cry = true, motion = true, person = true, empty = true, pet = false } = options.detectors ?? {};
  const detectors = {
    cry: hasAudio && cry,
    motion: hasVideo && motion,
    person: hasVideo && person,
    empty: hasVideo && empty,
    pet: hasVideo && pet,
  };
  const classifierErrors: unknown[] = [];
  const classifiers = await preloadClassifiers(options.classifiers, detectors, (error) => {
    classifierErrors.push(error);
    throw error;
  });
  const clock = createManualClock();
  const captureTap = createFakeCaptureTap(clock);
  const momentsById = new Map<string, DetectedMoment>();
  /** The previous and the current segment, because one read can span both. */
  const recentSamples = new Float32Array(2 * SEGMENT_SAMPLE_COUNT);
  let segmentCount = 0;

  async function playSegment({ samples, lumaFrame, rgbFrame, hasPlaybackChanged }: Segment): Promise<void> {
    if (hasPlaybackChanged) {
      pipeline.notifyPlaybackChanged();
    }
    recentSamples.copyWithin(0, SEGMENT_SAMPLE_COUNT).fill(0, SEGMENT_SAMPLE_COUNT);
    recentSamples.set(samples ?? [], SEGMENT_SAMPLE_COUNT);
    const firstSampleIndex = (segmentCount - 1) * SEGMENT_SAMPLE_COUNT;
    segmentCount += 1;
    captureTap.setAudioSource((sampleCount, startIndex) =>
      recentSamples.slice(startIndex - firstSampleIndex, startIndex - firstSampleIndex + sampleCount),
    );
    captureTap.setFrameSource((channelCount) => (channelCount === 1 ? lumaFrame : rgbFrame) ?? null);
    await clock.advanceTime(SEGMENT_MS);
    if (classifierErrors.length > 0) {
      throw classifierErrors[0];
    }
  }

  const pipeline = createDetectionPipeline({
    services: { clock, captureTap, classifiers },
    sessionId: 'replay',
    startedAtMs: 0,
    elapsedMs: 0,
    detectors,
    sensitivity: options.sensitivity ?? 'medium',
    onMoment({ id, type, durationSec }) {
      const alertOffsetSec = momentsById.get(id)?.alertOffsetSec ?? clock.getMonotonicMs() / 1_000;
      momentsById.set(id, { type, alertOffsetSec, durationSec });
    },
    onStatus: () => {},
    onAudioLevel: () => {},
  });
  try {
    for await (const segment of recording.segments) {
      await playSegment(segment);
    }
    for (const segment of TRAILING_SEGMENTS) {
      await playSegment(segment);
    }
  } finally {
    pipeline.dispose();
  }
  return [...momentsById.values()];
}
