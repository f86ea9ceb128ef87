import { SOUND_WINDOW_SAMPLE_COUNT, type SoundClassifier } from '../../services/classifiers';
import { type ModelRunner, runModel } from './modelRunner';

export const YAMNET_TENSOR_LENGTHS = { inputLength: SOUND_WINDOW_SAMPLE_COUNT, outputLength: 521 };

/** "Crying, sobbing" and "Baby cry, infant cry". */
const CRY_CLASS_INDICES = [19, 20];

export function createYamnetClassifier(runner: ModelRunner): SoundClassifier {
  return {
    async classify(samples, at) {
      const scores = await runModel(runner, samples, YAMNET_TENSOR_LENGTHS);
      return [{ type: 'cry', confidence: Math.max(...CRY_CLASS_INDICES.map((index) => scores[index]!)), at }];
    },
    dispose: runner.dispose,
  };
}
