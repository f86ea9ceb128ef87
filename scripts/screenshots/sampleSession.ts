import { MOMENT_TEXTS } from '../../src/features/detection/momentTracker';
import { countMoments, type SessionSummary } from '../../src/features/summary/sessionSummary';
import type { Moment, MomentType } from '../../src/protocol/moment';
import { START_TIME_MS } from './steps';

const SESSION_ID = 'sample';
const TYPE_CYCLE: MomentType[] = ['motion', 'cry', 'person', 'motion', 'loudSound', 'motion', 'empty'];

function getTimestamp(offsetSec: number): string {
  return new Date(START_TIME_MS + offsetSec * 1_000).toISOString();
}

export function createMoment(type: MomentType, offsetSec: number, durationSec: number): Moment {
  const at = getTimestamp(offsetSec);
  return { id: `${type}-${at}`, sessionId: SESSION_ID, type, at, durationSec, text: MOMENT_TEXTS[type] };
}

/** Returns a Summary that would take too long to produce by running a session. */
export function createSummary(
  momentCount: number,
  durationSec: number,
  overrides: Partial<SessionSummary> = {},
): SessionSummary {
  const moments = Array.from({ length: momentCount }, (_, index) => {
    // The exponent and the modulus make the offsets and the durations irregular.
    const offsetSec = durationSec * (1 - ((index + 0.5) / momentCount) ** 0.7);
    return createMoment(TYPE_CYCLE[index % TYPE_CYCLE.length]!, offsetSec, 8 + ((index * 37) % 50));
  });
  return {
    sessionId: SESSION_ID,
    role: 'viewer',
    startedAt: getTimestamp(0),
    endedAt: getTimestamp(durationSec),
    durationSec,
    detectors: { cry: true, motion: true, person: true, empty: true, pet: false },
    counts: countMoments(moments),
    moments,
    gaps: [],
    endReason: 'user',
    ...overrides,
  };
}
