import type { CameraStatus } from '../../../protocol/controlMessage';
import type { CleanupScope } from '../../cleanupScope';
import { observeState } from '../../store';
import { selectCameraStatus } from '../cameraStatusSlice';
import type { CameraLink } from '../link';
import type { SessionContext } from '../sessionContext';

interface StatusPublisher {
  /** For a new connection, since changes during an outage were dropped. */
  sendFullStatus(): void;
}

/** Sends each change of the Camera's status to the Viewer. */
export function createStatusPublisher(
  { store }: SessionContext,
  scope: CleanupScope,
  link: CameraLink,
): StatusPublisher {
  let previousStatus = selectCameraStatus(store.getState());

  function sendChanges(status: CameraStatus): void {
    const changes = Object.entries(status).filter(
      ([field, value]) => value !== previousStatus[field as keyof CameraStatus],
    );
    previousStatus = status;
    if (changes.length > 0) link.send({ t: 'status', body: Object.fromEntries(changes) });
  }

  scope.add(observeState(store, selectCameraStatus, sendChanges));
  return { sendFullStatus: () => link.send({ t: 'status', body: selectCameraStatus(store.getState()) }) };
}
