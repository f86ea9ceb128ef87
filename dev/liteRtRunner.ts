import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor, type TypedArray } from '@litertjs/core';

import type { ModelLoader } from '../src/native/tflite/modelRunner';

interface LiteRtOptions {
  /** The URL or path of `@litertjs/core/wasm/`. */
  wasmDirectory: string;
  /** Resolves with the model's bytes or its URL. */
  resolveModel(fileName: string): Promise<Uint8Array | string>;
}

/** Runs the Android models on LiteRT's WebAssembly build. Pass it to `createTfliteClassifierService`. */
export function createLiteRtModelLoader({ wasmDirectory, resolveModel }: LiteRtOptions): ModelLoader {
  return async ({ fileName }) => {
    await (getGlobalLiteRtPromise() ?? loadLiteRt(wasmDirectory));
    const model = await loadAndCompile(await resolveModel(fileName), { accelerator: 'wasm' });
    const inputShape = model.getInputDetails()[0]!.shape;

    return {
      async run(input) {
        const inputTensor = new Tensor(input as TypedArray, inputShape);
        try {
          return (await model.run(inputTensor)).map((outputTensor) => {
            const output = outputTensor.toTypedArray() as Float32Array;
            outputTensor.delete();
            return output;
          });
        } finally {
          inputTensor.delete();
        }
      },
      dispose: () => model.delete(),
    };
  };
}
