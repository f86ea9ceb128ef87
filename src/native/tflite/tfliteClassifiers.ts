import type { ClassifierService } from '../../services/classifiers';
import { createEfficientDetClassifier } from './efficientDet';
import type { ModelLoader } from './modelRunner';
import models from './models.json';
import { createYamnetClassifier } from './yamnet';

/** The Android classifiers, on the TFLite runtime that `loadModel` provides. */
export function createTfliteClassifierService(loadModel: ModelLoader): ClassifierService {
  return {
    loadSoundClassifier: async () => createYamnetClassifier(await loadModel(models.yamnet)),
    loadImageClassifier: async () => createEfficientDetClassifier(await loadModel(models.efficientDet)),
  };
}
