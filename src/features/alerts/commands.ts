import { endAcknowledged, selectSessionState } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { faultsSilenced } from './alertsSlice';
import { selectFaults } from './faults';

/** Silences the current faults, or acknowledges the end of the session. */
export function silenceAlarm(): AppThunk {
  return (dispatch, getState) => {
    if (selectSessionState(getState()) === 'ended') dispatch(endAcknowledged());
    else dispatch(faultsSilenced(selectFaults(getState()).map(({ id }) => id)));
  };
}
