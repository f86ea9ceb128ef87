import type { Classification } from '../../services/classifiers';

/** The highest confidence for `type`, or 0 when the classifier reported none. */
export function getConfidence(classifications: Classification[], type: Classification['type']): number {
  return classifications.reduce(
    (highest, classification) =>
      classification.type === type ? Math.max(highest, classification.confidence) : highest,
    0,
  );
}
