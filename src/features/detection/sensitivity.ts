import type { Sensitivity } from '../../protocol/moment';

export interface Thresholds {
  /** Fraction of pixels that must change. */
  motionFraction: number;
  /** Sum of the recent windows' cry confidences from which a sound is crying. */
  cryEvidence: number;
  /** Margin over the ambient level from which a sound is loud. */
  loudSoundMarginDb: number;
  /** Confidence from which a person or a pet is in the frame. */
  imageConfidence: number;
}

export const THRESHOLDS: Record<Sensitivity, Thresholds> = {
  low: { motionFraction: 0.08, cryEvidence: 1, loudSoundMarginDb: 8, imageConfidence: 0.5 },
  medium: { motionFraction: 0.04, cryEvidence: 0.35, loudSoundMarginDb: 4, imageConfidence: 0.35 },
  high: { motionFraction: 0.02, cryEvidence: 0.15, loudSoundMarginDb: 3, imageConfidence: 0.3 },
};
