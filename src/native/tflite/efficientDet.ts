import { IMAGE_INPUT_SIZE, type ImageClass, type ImageClassifier } from '../../services/classifiers';
import { type ModelRunner, runModel } from './modelRunner';

const ANCHOR_COUNT = 19_206;
const CLASS_COUNT = 90;

export const EFFICIENT_DET_TENSOR_LENGTHS = {
  inputLength: IMAGE_INPUT_SIZE * IMAGE_INPUT_SIZE * 3,
  outputLength: ANCHOR_COUNT * CLASS_COUNT,
};

/** COCO class indices: person; cat and dog. */
const CLASS_INDICES: Record<ImageClass, number[]> = { person: [0], pet: [16, 17] };

/** Only presence matters, so the boxes are not decoded and non-maximum suppression is unnecessary. */
function findHighestScore(scores: Float32Array, classIndex: number): number {
  const scoreCount = scores.length;
  let highestScore = 0;
  for (let index = classIndex; index < scoreCount; index += CLASS_COUNT) {
    const score = scores[index]!;
    if (score > highestScore) {
      highestScore = score;
    }
  }
  return highestScore;
}

export function createEfficientDetClassifier(runner: ModelRunner): ImageClassifier {
  return {
    async classify(frame, types, at) {
      const scores = await runModel(runner, frame.pixels, EFFICIENT_DET_TENSOR_LENGTHS);
      return types.map((type) => ({
        type,
        confidence: Math.max(
          ...CLASS_INDICES[type].map((classIndex) => findHighestScore(scores, classIndex)),
        ),
        at,
      }));
    },
    dispose: runner.dispose,
  };
}
