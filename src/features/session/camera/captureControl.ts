import { configureRoomCapture } from '../../../media/capture';
import { createSerialQueue } from '../../../services/serialQueue';
import type { FacingMode, MediaStream } from '../../../services/webRtc';
import type { CleanupScope } from '../../cleanupScope';
import { cameraStatusChanged, selectCameraStatus } from '../cameraStatusSlice';
import type { SessionContext } from '../sessionContext';

const THERMAL_POLL_INTERVAL_MS = 5_000;

export interface CaptureControl {
  /** The status changes only if the device has such a camera. */
  setFacingMode(facingMode: FacingMode): void;
}

/** Applies the facing mode, and the frame rate that the thermal state allows, to the running capture. */
export function createCaptureControl(
  { store, services }: SessionContext,
  scope: CleanupScope,
  capture: MediaStream,
): CaptureControl {
  const enqueueTask = createSerialQueue();

  async function applyConfiguration(requestedFacingMode?: FacingMode): Promise<void> {
    if (scope.isDisposed()) return;
    const status = selectCameraStatus(store.getState());
    const facingMode = requestedFacingMode ?? status.facingMode;
    await configureRoomCapture(capture, facingMode, status.thermal);
    if (!scope.isDisposed()) store.dispatch(cameraStatusChanged({ facingMode }));
  }

  function configureCapture(requestedFacingMode?: FacingMode): void {
    // A rejected change leaves the capture as it was. If it stopped instead, the Viewer raises a fault.
    enqueueTask(() => applyConfiguration(requestedFacingMode)).catch(() => undefined);
  }

  function sampleThermalState(): void {
    const thermal = services.power.getThermalState();
    if (thermal === selectCameraStatus(store.getState()).thermal) return;
    store.dispatch(cameraStatusChanged({ thermal }));
    configureCapture();
  }

  sampleThermalState();
  scope.add(services.clock.setInterval(sampleThermalState, THERMAL_POLL_INTERVAL_MS));
  return { setFacingMode: configureCapture };
}
