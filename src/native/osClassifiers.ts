import { requireOsClassifiersModule } from '../../modules/os-classifiers';
import { TAP_SAMPLE_RATE_HZ } from '../services/captureTap';
import {
  SOUND_WINDOW_SAMPLE_COUNT,
  type ClassifierService,
  type ImageClassifier,
  type SoundClassifier,
} from '../services/classifiers';

const CRY_LABEL = 'baby_crying';

/**
 * The detectors' thresholds are tuned on YAMNet, which scores a clear cry far lower than SoundAnalysis
 * does. This exponent maps SoundAnalysis's 0.3 to about 0.05. It is an estimate: no iPhone has measured it.
 */
const CRY_CONFIDENCE_EXPONENT = 2.5;

export function createOsClassifierService(): ClassifierService {
  const nativeModule = requireOsClassifiersModule();

  // The OS owns and caches the models, so neither classifier has anything to dispose.
  const soundClassifier: SoundClassifier = {
    async classify(samples, at) {
      const sampleBytes = new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
      const confidence = await nativeModule.classifySound(sampleBytes, TAP_SAMPLE_RATE_HZ, CRY_LABEL);
      return [{ type: 'cry', confidence: confidence ** CRY_CONFIDENCE_EXPONENT, at }];
    },
    dispose() {},
  };

  const imageClassifier: ImageClassifier = {
    classify: ({ pixels, width, height }, types, at) =>
      Promise.all(
        types.map(async (type) => {
          const confidence = await (type === 'person'
            ? nativeModule.detectPerson(pixels, width, height)
            : nativeModule.detectPet(pixels, width, height));
          return { type, confidence, at };
        }),
      ),
    dispose() {},
  };

  return {
    async loadSoundClassifier() {
      // The first request loads the model, and fails now if this OS version cannot classify a cry.
      await soundClassifier.classify(new Float32Array(SOUND_WINDOW_SAMPLE_COUNT), 0);
      return soundClassifier;
    },
    loadImageClassifier: async () => imageClassifier,
  };
}
