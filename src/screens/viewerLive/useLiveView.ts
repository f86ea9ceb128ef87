import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { selectAlarmingFault, selectFaults, type Fault } from '../../features/alerts/faults';
import { useAppDispatch, useAppSelector } from '../../features/hooks';
import type { RootState } from '../../features/rootReducer';
import { dimChanged, selectViewer } from '../../features/session/viewerSlice';
import { useBackButton } from '../../ui/useBackButton';
import type { LiveSheetName } from './LiveSheet';

/** The fault that takes over the screen: any alarm, and an outage even after it is silenced. */
function selectBlockingFault(state: RootState): Fault | null {
  return selectAlarmingFault(state) ?? selectFaults(state).find(({ id }) => id === 'connectionLost') ?? null;
}

/** What is open on Viewer Live. A new alarm closes the sheet, and overrides Dim and full screen. */
export function useLiveView() {
  const dispatch = useAppDispatch();
  const fault = useAppSelector(selectBlockingFault, shallowEqual);
  const isDimmed = useAppSelector((state) => selectViewer(state).isDimmed) && fault === null;
  const [sheet, setSheet] = useState<LiveSheetName | null>(null);
  const [isFullScreenRequested, setIsFullScreen] = useState(false);
  const isFullScreen = isFullScreenRequested && fault === null && sheet === null;

  const [previousFaultId, setPreviousFaultId] = useState(fault?.id);
  if (fault?.id !== previousFaultId) {
    setPreviousFaultId(fault?.id);
    if (fault !== null) setSheet(null);
  }

  useBackButton(() => {
    if (isDimmed) dispatch(dimChanged(false));
    else if (isFullScreen) setIsFullScreen(false);
    else setSheet('end');
  });

  return { fault, isDimmed, sheet, isFullScreen, setSheet, setIsFullScreen };
}
