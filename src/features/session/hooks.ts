import { useMemo } from 'react';

import { useObservableValue } from '../../services/useObservableValue';
import type { MediaStream } from '../../services/webRtc';
import { useAppDispatch } from '../hooks';
import type { SessionControllers } from './controllers';

function useSessionControllers(): SessionControllers {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, { controllers }) => controllers), [dispatch]);
}

/** The Camera's own capture, or the Viewer's received video. */
export function useVideoStream(): MediaStream | null {
  return useObservableValue(useSessionControllers().videoStream);
}

/** The text of the Camera's QR code. */
export function usePairingCode(): string | null {
  return useObservableValue(useSessionControllers().pairingCode);
}
