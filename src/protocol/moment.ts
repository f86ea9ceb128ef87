import * as v from 'valibot';

export const MOMENT_TYPES = ['cry', 'loudSound', 'motion', 'person', 'empty', 'pet'] as const;
export type MomentType = (typeof MOMENT_TYPES)[number];

/** The `cry` detector also produces `loudSound` Moments. */
export const DETECTOR_NAMES = ['cry', 'motion', 'person', 'empty', 'pet'] as const;
export type DetectorName = (typeof DETECTOR_NAMES)[number];

export const SENSITIVITIES = ['low', 'medium', 'high'] as const;
export type Sensitivity = (typeof SENSITIVITIES)[number];

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const detectorsSchema = v.object({
  cry: v.boolean(),
  motion: v.boolean(),
  person: v.boolean(),
  empty: v.boolean(),
  pet: v.boolean(),
});
export type Detectors = v.InferOutput<typeof detectorsSchema>;

export const momentSchema = v.object({
  id: v.pipe(v.string(), v.maxLength(64)),
  sessionId: v.pipe(v.string(), v.maxLength(64)),
  type: v.picklist(MOMENT_TYPES),
  /** The start of the event, on the Viewer's wall clock. */
  at: timestampSchema,
  durationSec: v.pipe(v.number(), v.finite(), v.minValue(0)),
  text: v.pipe(v.string(), v.maxLength(100)),
});
export type Moment = v.InferOutput<typeof momentSchema>;
