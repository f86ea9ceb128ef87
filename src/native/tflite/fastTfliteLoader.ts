import { File, Paths } from 'expo-file-system';
import type * as FastTflite from 'react-native-fast-tflite';

import type { ModelFile, ModelRunner } from './modelRunner';

/** Loads a model that `plugins/withDetectionModels` put into the APK's assets. Android only. */
export async function loadBundledModel({ fileName }: ModelFile): Promise<ModelRunner> {
  // The library creates its native objects on import, which throws on iOS, where it is not linked.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { loadTensorflowModel } = require('react-native-fast-tflite') as typeof FastTflite;

  // The library reads a URL with java.net.URL, which cannot open an APK asset. Copying on every load
  // means that a truncated or outdated copy is never used.
  const cachedFile = new File(Paths.cache, fileName);
  await new File(Paths.bundle, fileName).copy(cachedFile, { overwrite: true });
  const model = await loadTensorflowModel({ url: cachedFile.uri }, []);

  return {
    async run(input) {
      // The library reads the whole buffer, so a view into a larger one is copied first.
      const { buffer } = input.byteLength === input.buffer.byteLength ? input : input.slice();
      const outputs = await model.run([buffer as ArrayBuffer]);
      return outputs.map((output) => new Float32Array(output));
    },
    dispose: () => model.dispose(),
  };
}
