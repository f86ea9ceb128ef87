import type { Clock } from '../../services/clock';
import type { AppThunk } from '../store';
import { selectCanMonitor, trialClockRead, trialStarted } from './entitlementSlice';

function readClock(clock: Clock) {
  return { wallTimeMs: clock.getWallTimeMs(), monotonicMs: clock.getMonotonicMs() };
}

/** Has no effect once a trial exists. */
export function startTrial(): AppThunk {
  return (dispatch, _getState, { services }) => void dispatch(trialStarted(readClock(services.clock)));
}

/** Brings the remaining trial time up to date with the clock. */
export function refreshTrial(): AppThunk {
  return (dispatch, _getState, { services }) => void dispatch(trialClockRead(readClock(services.clock)));
}

/** Returns whether a new session may be set up now. A session that is already open never asks. */
export function checkCanMonitor(): AppThunk<boolean> {
  return (dispatch, getState) => {
    dispatch(refreshTrial());
    return selectCanMonitor(getState());
  };
}
