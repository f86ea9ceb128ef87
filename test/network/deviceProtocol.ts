import type { LiveStatus } from '../../src/features/session/selectors';
import type { EndReason, SessionState } from '../../src/features/session/sessionSlice';
import type { Moment } from '../../src/protocol/moment';
import type { Classification } from '../../src/services/classifiers';

/** A user action or a classifier input that a test sends to a device process. */
export type DeviceCommand =
  | { type: 'scanCode'; code: string }
  | { type: 'startMonitoring' }
  | { type: 'endSession' }
  | { type: 'setConfidence'; classification: Classification['type']; confidence: number };

/** What a device process reports after each change. */
export interface DeviceSnapshot {
  pairingCode: string | null;
  /** Every session state so far, oldest first. */
  states: SessionState[];
  liveStatus: LiveStatus;
  alarmingFaultId: string | null;
  endReason: EndReason | null;
  connectionAttemptCount: number;
  moments: Moment[];
  /** Every creation or extension of a Moment that the store has received, oldest first. */
  momentUpdates: Moment[];
}

/** What the third host reports after each of its connections closes. */
export interface ThirdHostSnapshot {
  closedMalformedCount: number;
  closedIdleCount: number;
}
