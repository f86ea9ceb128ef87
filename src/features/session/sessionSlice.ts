import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Detectors } from '../../protocol/moment';

export type SessionRole = 'camera' | 'viewer';
export type SessionState = 'idle' | 'waiting' | 'paired' | 'live' | 'reconnecting' | 'ended';

export const END_REASONS = ['user', 'peerEnded', 'decryptFail', 'lost', 'timeLimit'] as const;
export type EndReason = (typeof END_REASONS)[number];

export interface Session {
  state: SessionState;
  id: string | null;
  role: SessionRole | null;
  detectors: Detectors;
  /** The Viewer's wall time at Start, on both devices. Null until Start. */
  startedAt: string | null;
  /** This device's monotonic time at Start. */
  startedAtMs: number | null;
  /** Monotonic times of the last message before an outage and of the end that follows. Set while `reconnecting`. */
  outage: { lastMessageAtMs: number; deadlineMs: number } | null;
  /** True while a call or another app has interrupted the Viewer's audio. */
  isPaused: boolean;
  isTimeLimitNear: boolean;
  endReason: EndReason | null;
  isEndAcknowledged: boolean;
}

/** The next state for each event. An event that a state does not list is ignored. */
const SESSION_TRANSITIONS: Record<SessionState, Partial<Record<SessionEvent, SessionState>>> = {
  idle: { sessionOpened: 'waiting' },
  waiting: { sessionPaired: 'paired', sessionEnded: 'ended', sessionClosed: 'idle' },
  paired: { sessionStarted: 'live', pairingLost: 'waiting', sessionEnded: 'ended', sessionClosed: 'idle' },
  live: { linkLost: 'reconnecting', sessionEnded: 'ended' },
  reconnecting: { linkLost: 'reconnecting', linkRestored: 'live', sessionEnded: 'ended' },
  ended: { sessionClosed: 'idle' },
};

type SessionEvent =
  | 'sessionOpened'
  | 'sessionPaired'
  | 'pairingLost'
  | 'sessionStarted'
  | 'linkLost'
  | 'linkRestored'
  | 'sessionEnded'
  | 'sessionClosed';

const initialState: Session = {
  state: 'idle',
  id: null,
  role: null,
  detectors: { cry: true, motion: true, person: true, empty: true, pet: false },
  startedAt: null,
  startedAtMs: null,
  outage: null,
  isPaused: false,
  isTimeLimitNear: false,
  endReason: null,
  isEndAcknowledged: false,
};

function applyTransition(session: Session, event: SessionEvent, changes: Partial<Session>): Session {
  const state = SESSION_TRANSITIONS[session.state][event];
  return state === undefined ? session : { ...session, ...changes, state };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (session, { payload }: PayloadAction<{ role: SessionRole; detectsPets: boolean }>) =>
      applyTransition(session, 'sessionOpened', {
        role: payload.role,
        detectors: { ...initialState.detectors, pet: payload.detectsPets },
      }),
    sessionPaired: (session, { payload }: PayloadAction<{ id: string }>) =>
      applyTransition(session, 'sessionPaired', payload),
    pairingLost: (session) => applyTransition(session, 'pairingLost', { id: null }),
    sessionStarted: (
      session,
      { payload }: PayloadAction<{ startedAt: string; startedAtMs: number; detectors: Detectors }>,
    ) => applyTransition(session, 'sessionStarted', payload),
    linkLost: (session, { payload }: PayloadAction<NonNullable<Session['outage']>>) =>
      applyTransition(session, 'linkLost', { outage: payload }),
    linkRestored: (session) => applyTransition(session, 'linkRestored', { outage: null }),
    sessionEnded: (session, { payload }: PayloadAction<EndReason>) =>
      applyTransition(session, 'sessionEnded', { endReason: payload, outage: null, isPaused: false }),
    sessionClosed: (session) => applyTransition(session, 'sessionClosed', initialState),

    detectorsChanged(session, { payload }: PayloadAction<Partial<Detectors>>) {
      if (session.state === 'paired') Object.assign(session.detectors, payload);
    },
    pauseChanged(session, { payload }: PayloadAction<boolean>) {
      session.isPaused = payload;
    },
    timeLimitApproached(session) {
      session.isTimeLimitNear = true;
    },
    endAcknowledged(session) {
      if (session.state === 'ended') session.isEndAcknowledged = true;
    },
  },
  selectors: {
    selectSession: (session) => session,
    selectSessionState: (session) => session.state,
    selectDetectors: (session) => session.detectors,
    /** True from Start until the end, outages included. */
    selectIsStarted: (session) => session.state === 'live' || session.state === 'reconnecting',
  },
});

export const {
  sessionOpened,
  sessionPaired,
  pairingLost,
  sessionStarted,
  linkLost,
  linkRestored,
  sessionEnded,
  sessionClosed,
  detectorsChanged,
  pauseChanged,
  timeLimitApproached,
  endAcknowledged,
} = sessionSlice.actions;

export const { selectSession, selectSessionState, selectDetectors, selectIsStarted } = sessionSlice.selectors;
