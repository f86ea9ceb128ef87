/** An entry of `models.json`. */
export interface ModelFile {
  fileName: string;
  url: string;
  sha256: string;
}

/** A loaded TFLite model with one input tensor and float outputs. */
export interface ModelRunner {
  /** Resolves with the output tensors, which the next call may overwrite. */
  run(input: Float32Array | Uint8Array): Promise<Float32Array[]>;
  dispose(): void;
}

export type ModelLoader = (modelFile: ModelFile) => Promise<ModelRunner>;

/**
 * Runs the model and returns its output of `outputLength` elements. The input length is checked here because
 * react-native-fast-tflite ignores an input of the wrong size and runs on the previous one.
 */
export async function runModel(
  runner: ModelRunner,
  input: Float32Array | Uint8Array,
  { inputLength, outputLength }: { inputLength: number; outputLength: number },
): Promise<Float32Array> {
  if (input.length !== inputLength) {
    throw new RangeError(`input.length ${input.length} differs from the model's inputLength ${inputLength}`);
  }
  const outputs = await runner.run(input);
  const output = outputs.find((candidate) => candidate.length === outputLength);
  if (!output) {
    throw new Error(`The model has no output of outputLength ${outputLength}`);
  }
  return output;
}
