import type { ThermalState } from '../services/power';
import type { FacingMode, MediaStream, VideoConstraints, WebRtcService } from '../services/webRtc';

/** Phones encode VP8 in software, so the frame rate determines the Camera's thermal load. */
export const FRAME_RATE_BY_THERMAL_STATE: Record<ThermalState, number> = {
  nominal: 15,
  high: 8,
  critical: 4,
};

/** 4:3 is the whole sensor, and so shows more of the cot than 16:9. */
function createVideoConstraints(facingMode: FacingMode, thermal: ThermalState): VideoConstraints {
  return { facingMode, width: 960, height: 720, frameRate: FRAME_RATE_BY_THERMAL_STATE[thermal] };
}

/** Voice processing is off: it removes breathing and rustling, and hides the level changes that detection uses. */
export function openRoomCapture(webRtc: WebRtcService, facingMode: FacingMode): Promise<MediaStream> {
  return webRtc.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
    video: createVideoConstraints(facingMode, 'nominal'),
  });
}

export function openTalkCapture(webRtc: WebRtcService): Promise<MediaStream> {
  return webRtc.getUserMedia({
    audio: { echoCancellation: true, noiseSuppression: true, autoGainControl: true },
    video: false,
  });
}

/** Rejects when the device has no camera with `facingMode`. */
export async function configureRoomCapture(
  capture: MediaStream,
  facingMode: FacingMode,
  thermal: ThermalState,
): Promise<void> {
  const videoTrack = capture.getTracks().find(({ kind }) => kind === 'video');
  await videoTrack?.applyConstraints(createVideoConstraints(facingMode, thermal));
}
