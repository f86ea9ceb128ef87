import type { CapturedFrame } from './captureTap';

/** Samples per sound classification: 0.975 s at `TAP_SAMPLE_RATE_HZ`. */
export const SOUND_WINDOW_SAMPLE_COUNT = 15_600;
/** Side length of the RGB frame that an image classifier takes. */
export const IMAGE_INPUT_SIZE = 320;

export type ImageClass = 'person' | 'pet';

export interface Classification {
  type: 'cry' | ImageClass;
  /** 0 to 1. */
  confidence: number;
  /** The `at` argument of the request: the input's monotonic time in milliseconds. */
  at: number;
}

export interface SoundClassifier {
  classify(samples: Float32Array, at: number): Promise<Classification[]>;
  dispose(): void;
}

export interface ImageClassifier {
  /** Resolves with one classification for each of `types`. */
  classify(frame: CapturedFrame, types: ImageClass[], at: number): Promise<Classification[]>;
  dispose(): void;
}

export interface ClassifierService {
  loadSoundClassifier(): Promise<SoundClassifier>;
  loadImageClassifier(): Promise<ImageClassifier>;
}
