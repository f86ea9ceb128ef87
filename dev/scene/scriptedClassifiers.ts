import type { ClassifierService } from '../../src/services/classifiers';
import type { Scene } from './scene';

function getConfidence(isPresent: boolean): number {
  return isPresent ? 0.95 : 0;
}

/** Classifiers that ignore their input and report the scene's state. */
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
        types.map((type) => ({
          type,
          confidence: getConfidence(scene.visibleClasses.getValue().includes(type)),
          at,
        })),
      dispose() {},
    }),
  };
}
