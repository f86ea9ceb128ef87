import { countMoments, type SessionSummary } from '../../src/features/summary/sessionSummary';
import type { MomentType } from '../../src/protocol/moment';

const STARTED_AT_MS = Date.parse('2027-01-10T20:00:00.000Z');

function getTimestamp(offsetSec: number): string {
  return new Date(STARTED_AT_MS + offsetSec * 1000).toISOString();
}

/** A one-hour Summary that its user ended, with `changes` applied and a Moment for each of `events`. */
export function createSummary(
  changes: Partial<SessionSummary> = {},
  events: { type: MomentType; offsetSec: number; durationSec?: number }[] = [],
): SessionSummary {
  const moments = events.map(({ type, offsetSec, durationSec = 5 }, index) => ({
    id: `moment-${index}`,
    sessionId: 'session',
    type,
    at: getTimestamp(offsetSec),
    durationSec,
    text: type,
  }));
  return {
    sessionId: 'session',
    role: 'viewer',
    startedAt: getTimestamp(0),
    endedAt: getTimestamp(changes.durationSec ?? 3_600),
    durationSec: 3_600,
    detectors: { cry: true, motion: true, person: true, empty: true, pet: false },
    counts: countMoments(moments),
    moments,
    gaps: [],
    endReason: 'user',
    ...changes,
  };
}
