import type { ClassifierService } from '../../src/services/classifiers';
import type { Scene } from './scene';

function getConfidence(isPresent: boolean): number {
  return isPresent ? 0.95 : 0;
}

/** Classifiers that ignore their input and report the scene: a person, who may be crying. */
export function createSceneClassifiers(scene: Scene): ClassifierService {
  return {
    loadSoundClassifier: async () => ({
      classify: async (_samples, at) => [
        { type: 'cry', confidence: getConfidence(scene.isCrying.getValue()), at },
      ],
      dispose() {},
    }),
    loadImageClassifier: async () => ({
      classify: async (_frame, types, at) =>
        types.map((type) => ({ type, confidence: getConfidence(type === 'person'), at })),
      dispose() {},
    }),
  };
}
