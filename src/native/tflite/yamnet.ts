import { SOUND_WINDOW_SAMPLE_COUNT, type SoundClassifier } from '../../services/classifiers';
import { type ModelRunner, runModel } from './modelRunner';

export const YAMNET_TENSOR_LENGTHS = { inputLength: SOUND_WINDOW_SAMPLE_COUNT, outputLength: 521 };

/** "Crying, sobbing" and "Baby cry, infant cry". */
export const CRY_CLASS_INDICES = [19, 20];

/** Sounds that also raise the cry classes. */
const CONFUSABLE_CLASS_INDICES = [
  // Laughter, except "Baby laughter", which also rises for crying.
  ...[13, 15, 16, 17, 18],
  // Breathing, wheeze, snoring, gasp, pant, snort, cough, throat clearing, sneeze.
  ...[36, 37, 38, 39, 40, 41, 42, 43, 44],
  // Door, squeak, creak.
  ...[348, 355, 480],
];

/**
 * The sum of the cry classes, or 0 when a confusable sound scores higher. Animal classes are not compared,
 * because YAMNet ranks a real cry in noise below "Cat".
 */
function computeCryConfidence(scores: Float32Array): number {
  const cryScore = CRY_CLASS_INDICES.reduce((sum, index) => sum + scores[index]!, 0);
  return CONFUSABLE_CLASS_INDICES.some((index) => scores[index]! > cryScore) ? 0 : Math.min(1, cryScore);
}

export function createYamnetClassifier(runner: ModelRunner): SoundClassifier {
  return {
    async classify(samples, at) {
      const scores = await runModel(runner, samples, YAMNET_TENSOR_LENGTHS);
      return [{ type: 'cry', confidence: computeCryConfidence(scores), at }];
    },
    dispose: runner.dispose,
  };
}
