import type { Sensitivity } from '../../protocol/moment';

export interface Thresholds {
  /** Fraction of pixels that must change. */
  motionFraction: number;
  /** Confidence from which a sound window counts towards the span of a cry. */
  cryConfidence: number;
  /** Margin over the ambient level from which a sound is loud. */
  loudSoundMarginDb: number;
  /** Confidence from which a person or a pet is in the frame. */
  imageConfidence: number;
}

export const THRESHOLDS: Record<Sensitivity, Thresholds> = {
  low: { motionFraction: 0.08, cryConfidence: 0.15, loudSoundMarginDb: 9, imageConfidence: 0.5 },
  medium: { motionFraction: 0.04, cryConfidence: 0.05, loudSoundMarginDb: 6, imageConfidence: 0.4 },
  high: { motionFraction: 0.02, cryConfidence: 0.02, loudSoundMarginDb: 4, imageConfidence: 0.35 },
};
