import { File, Paths } from 'expo-file-system';

import models from '../../../src/native/tflite/models.json';
import { installHybridObjects } from './nitro';

function createFakeModel(outputLengths: number[]) {
  const outputs = outputLengths.map((length) => new Float32Array(length));
  return {
    /** Like the library's, these buffers are reused by every run. */
    outputs,
    run: jest.fn(async (_inputs: ArrayBuffer[]) => outputs.map((output) => output.buffer)),
    dispose: jest.fn(),
  };
}

const fakeModels = new Map<string, ReturnType<typeof createFakeModel>>();

/**
 * Fakes the Nitro objects of react-native-fast-tflite and puts both models into the app bundle.
 * A model file contains its own name, by which the fake selects the model.
 */
export function installTfliteBridge() {
  const yamnet = createFakeModel([521]);
  const efficientDet = createFakeModel([19_206 * 4, 19_206 * 90]);
  fakeModels.set(models.yamnet.fileName, yamnet).set(models.efficientDet.fileName, efficientDet);
  fakeModels.forEach((_, fileName) => new File(Paths.bundle, fileName).write(fileName));

  installHybridObjects({
    AssetLoader: () => ({
      async loadAsset(url: string) {
        // The Android loader is java.net.URL, which cannot open an APK asset.
        if (!url.startsWith('file://') || url.startsWith(Paths.bundle.uri)) {
          throw new Error(`java.net.MalformedURLException for url ${url}`);
        }
        return (await new File(url).bytes()).buffer;
      },
    }),
    TfliteModule: () => ({
      createModel(modelData: ArrayBuffer) {
        const model = fakeModels.get(Buffer.from(modelData).toString());
        if (!model) throw new Error('modelData is not a model');
        return model;
      },
    }),
  });
  return { yamnet, efficientDet };
}
