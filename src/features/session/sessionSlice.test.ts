import { NO_DETECTORS } from '../../../test/support/sessions';
import { sessionSlice, type SessionState } from './sessionSlice';

const { actions, reducer, getInitialState } = sessionSlice;

const EVENTS = {
  opened: actions.sessionOpened({ role: 'viewer', detectsPets: false }),
  paired: actions.sessionPaired({ id: 'id' }),
  pairingLost: actions.pairingLost(),
  started: actions.sessionStarted({
    startedAt: '2027-01-10T20:00:00.000Z',
    startedAtMs: 0,
    detectors: NO_DETECTORS,
  }),
  linkLost: actions.linkLost({ lastMessageAtMs: 0, deadlineMs: 60_000 }),
  linkRestored: actions.linkRestored(),
  ended: actions.sessionEnded('lost'),
  closed: actions.sessionClosed(),
};

/** The state after each event of `EVENTS`, in that order. `-` means that the event is ignored. */
const EXPECTED_STATES: Record<SessionState, string[]> = {
  idle: ['waiting', '-', '-', '-', '-', '-', '-', '-'],
  waiting: ['-', 'paired', '-', '-', '-', '-', 'ended', 'idle'],
  paired: ['-', '-', 'waiting', 'live', '-', '-', 'ended', 'idle'],
  live: ['-', '-', '-', '-', 'reconnecting', '-', 'ended', '-'],
  reconnecting: ['-', '-', '-', '-', 'reconnecting', 'live', 'ended', '-'],
  ended: ['-', '-', '-', '-', '-', '-', '-', 'idle'],
};

test.each(Object.entries(EXPECTED_STATES))('applies every event in state %s', (state, expectedStates) => {
  const session = { ...getInitialState(), state: state as SessionState };

  const nextStates = Object.values(EVENTS).map((event) => {
    const nextSession = reducer(session, event);
    return nextSession === session ? '-' : nextSession.state;
  });

  expect(nextStates).toEqual(expectedStates);
});

test('keeps the first end reason', () => {
  const ended = reducer({ ...getInitialState(), state: 'live' }, actions.sessionEnded('decryptFail'));

  expect(reducer(ended, actions.sessionEnded('lost')).endReason).toBe('decryptFail');
});

test('ignores detector changes after Start', () => {
  const live = { ...getInitialState(), state: 'live' as const };

  expect(reducer(live, actions.detectorsChanged({ cry: false })).detectors.cry).toBe(true);
});
