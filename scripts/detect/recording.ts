import { FRAME_INTERVAL_MS } from '../../src/features/detection/video/videoAnalysis';
import { type CapturedFrame, TAP_SAMPLE_RATE_HZ } from '../../src/services/captureTap';

export const SEGMENT_MS = FRAME_INTERVAL_MS;
export const SEGMENT_SAMPLE_COUNT = (SEGMENT_MS * TAP_SAMPLE_RATE_HZ) / 1_000;

/** What the capture tap yields during `SEGMENT_MS`. A stream that has ended leaves its fields out. */
export interface Segment {
  /** At most `SEGMENT_SAMPLE_COUNT` samples. */
  samples?: Float32Array;
  lumaFrame?: CapturedFrame;
  rgbFrame?: CapturedFrame;
  /** The Camera starts its own playback with this segment. */
  hasPlaybackChanged?: boolean;
}

export interface Recording {
  hasAudio: boolean;
  hasVideo: boolean;
  segments: AsyncIterable<Segment> | Iterable<Segment>;
}

export function createAudioRecording(samples: Float32Array): Recording & { segments: Segment[] } {
  const segments = Array.from({ length: Math.ceil(samples.length / SEGMENT_SAMPLE_COUNT) }, (_, index) => ({
    samples: samples.subarray(index * SEGMENT_SAMPLE_COUNT, (index + 1) * SEGMENT_SAMPLE_COUNT),
  }));
  return { hasAudio: true, hasVideo: false, segments };
}
