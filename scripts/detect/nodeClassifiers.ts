import { createNodeModelLoader } from '../../dev/liteRtNode';
import type { ModelRunner } from '../../src/native/tflite/modelRunner';
import { createTfliteClassifierService } from '../../src/native/tflite/tfliteClassifiers';
import type { ClassifierService } from '../../src/services/classifiers';

/** The Android classifiers on LiteRT. The models are stateless, so each loads once and serves every replay. */
export function createNodeClassifiers(modelDirectory: string | undefined): ClassifierService {
  const loadModel = createNodeModelLoader(modelDirectory);
  const runnersByFileName = new Map<string, ModelRunner>();

  return createTfliteClassifierService(async (modelFile) => {
    const runner = runnersByFileName.get(modelFile.fileName) ?? (await loadModel(modelFile));
    runnersByFileName.set(modelFile.fileName, runner);
    return { run: runner.run, dispose: () => {} };
  });
}
