import { openRoomCapture } from '../../../media/capture';
import { observeValue } from '../../../services/observable';
import { createCleanupScope } from '../../cleanupScope';
import { pollBattery } from '../batteryPolling';
import { cameraStatusChanged, selectCameraStatus, selectOppositeFacingMode } from '../cameraStatusSlice';
import type { CameraController } from '../controllers';
import { pairingStepChanged } from '../pairingSlice';
import { acquirePermissions } from '../permissions';
import type { SessionContext } from '../sessionContext';
import { sessionEnded, type EndReason } from '../sessionSlice';
import { startCameraPairing } from './cameraPairing';
import { createCaptureControl, type CaptureControl } from './captureControl';

/** Takes the Camera from its permissions to the end of one session. */
export function createCameraController(context: SessionContext): CameraController {
  const { store, services, controllers } = context;
  const scope = createCleanupScope();
  let captureControl: CaptureControl | null = null;

  function finishSession(reason: EndReason): void {
    store.dispatch(sessionEnded(reason));
    scope.dispose();
  }

  async function startCapture(): Promise<void> {
    store.dispatch(pairingStepChanged({ step: 'preparing' }));
    const { facingMode } = selectCameraStatus(store.getState());
    const capture = await openRoomCapture(services.webRtc, facingMode).catch(() => null);
    if (capture !== null) scope.add(() => services.webRtc.releaseStream(capture));
    if (scope.isDisposed()) return;
    if (capture === null) {
      store.dispatch(pairingStepChanged({ step: 'failed', cause: 'capture' }));
      return;
    }

    controllers.videoStream.setValue(capture);
    scope.add(() => controllers.videoStream.setValue(null));
    scope.add(
      observeValue(services.captureTap.interruption, (interruption) =>
        store.dispatch(cameraStatusChanged({ interruption })),
      ),
    );
    pollBattery(services, scope, (battery) => store.dispatch(cameraStatusChanged({ battery })));
    captureControl = createCaptureControl(context, scope, capture);
    startCameraPairing(context, scope, { capture, captureControl, onEnd: finishSession });
  }

  void acquirePermissions(context, scope, 'camera', () => void startCapture());

  return {
    role: 'camera',
    endSession: () => finishSession('user'),
    flipCamera: () => captureControl?.setFacingMode(selectOppositeFacingMode(store.getState())),
    dispose: scope.dispose,
  };
}
