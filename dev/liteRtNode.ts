import { existsSync, readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { compileFunction } from 'node:vm';

import type { ModelLoader } from '../src/native/tflite/modelRunner';
import { createLiteRtModelLoader } from './liteRtRunner';

/** LiteRT expects a web worker, whose `importScripts` defines the global `ModuleFactory`. */
function installWorkerGlobals(): void {
  function importScripts(scriptPath: string): void {
    const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
    const createModule = compileFunction(source, ['require', '__dirname'])(require, dirname(scriptPath));
    // The runtime logs its start-up to stderr. Its failures also arrive as exceptions.
    Object.assign(globalThis, { ModuleFactory: () => createModule({ printErr: () => {} }) });
  }
  Object.assign(globalThis, { self: globalThis, importScripts });
  // LiteRT always requests a WebGPU device and prints a warning if the request throws.
  const gpuAdapter = { limits: {}, features: new Set(), requestDevice: async () => null };
  globalThis.navigator ??= {} as Navigator;
  Object.assign(globalThis.navigator, { gpu: { requestAdapter: async () => gpuAdapter } });
}

/** Loads models from `modelDirectory`, which is normally the `MODEL_DIRECTORY` environment variable. */
export function createNodeModelLoader(modelDirectory: string | undefined): ModelLoader {
  installWorkerGlobals();
  const loadModel = createLiteRtModelLoader({
    wasmDirectory: join(dirname(require.resolve('@litertjs/core')), '../wasm/'),
    resolveModel: (fileName) => readFile(join(modelDirectory!, fileName)),
  });

  return async (modelFile) => {
    const { fileName, url } = modelFile;
    if (!modelDirectory || !existsSync(join(modelDirectory, fileName))) {
      const cause = modelDirectory ? `${modelDirectory} has no ${fileName}` : 'is not set';
      throw new Error(`MODEL_DIRECTORY ${cause}. It must name a directory with ${fileName} from ${url}`);
    }
    return loadModel(modelFile);
  };
}
