import * as v from 'valibot';

import { detectorsSchema, momentSchema, timestampSchema, type Moment } from '../../protocol/moment';
import { END_REASONS } from '../session/sessionSlice';
import { defineRecord } from '../storage/storedRecord';

const nonNegativeSchema = v.pipe(v.number(), v.minValue(0));

const sessionSummarySchema = v.object({
  sessionId: v.string(),
  role: v.picklist(['camera', 'viewer']),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  durationSec: nonNegativeSchema,
  detectors: detectorsSchema,
  counts: v.object({
    cry: nonNegativeSchema,
    loudSound: nonNegativeSchema,
    motion: nonNegativeSchema,
    person: nonNegativeSchema,
    empty: nonNegativeSchema,
    pet: nonNegativeSchema,
  }),
  /** Newest first. */
  moments: v.array(momentSchema),
  /** The periods in which the room was not monitored, oldest first. `offsetSec` counts from `startedAt`. */
  gaps: v.array(v.object({ offsetSec: nonNegativeSchema, durationSec: nonNegativeSchema })),
  endReason: v.picklist(END_REASONS),
});

export type SessionSummary = v.InferOutput<typeof sessionSummarySchema>;

/** A checkpoint is written during a session. One that is found at launch means that the app was killed. */
export const summaryRecord = defineRecord({
  name: 'summary',
  version: 1,
  schema: v.object({ summary: sessionSummarySchema, isCheckpoint: v.boolean() }),
});

export function countMoments(moments: Moment[]): SessionSummary['counts'] {
  const counts = { cry: 0, loudSound: 0, motion: 0, person: 0, empty: 0, pet: 0 };
  for (const { type } of moments) counts[type] += 1;
  return counts;
}
