import type { MediaStreamTrack } from '@livekit/react-native-webrtc';

import { FRAME_TAP_EFFECT_NAME, requireCaptureTapModule } from '../../modules/capture-tap';
import type { CaptureInterruption } from '../services/captureTap';
import type { Clock } from '../services/clock';
import { createObservableValue, type ObservableValue, type Unsubscribe } from '../services/observable';

const POLL_INTERVAL_MS = 500;
/**
 * Polls without a frame after which the camera is stalled, and between restarts: 4 s, which an old phone
 * needs to open its camera. Counting polls leaves out any time for which the OS suspends the app.
 */
const STALL_POLL_COUNT = 8;

/**
 * Explains and repairs gaps in capture. The WebRTC library reports none, and on Android it never reopens a
 * camera that another app has taken.
 */
export interface CameraSupervisor {
  /** Null while no track is supervised. */
  interruption: ObservableValue<CaptureInterruption | null>;
  /** Connects `track` to the frame tap and restarts it whenever it stalls. */
  superviseTrack(track: MediaStreamTrack): Unsubscribe;
}

/** The library stops the capturer when its track is disabled and starts it when enabled. */
function restartCapturer(track: MediaStreamTrack): void {
  track.enabled = false;
  track.enabled = true;
}

export function createCameraSupervisor(clock: Clock): CameraSupervisor {
  const nativeModule = requireCaptureTapModule();
  const interruption = createObservableValue<CaptureInterruption | null>(null);

  function superviseTrack(track: MediaStreamTrack): Unsubscribe {
    track._setVideoEffect(FRAME_TAP_EFFECT_NAME);
    const initialStatus = nativeModule.getStatus();
    let previousStatus = initialStatus;
    let framelessPollCount = 0;

    function pollStatus(): void {
      const status = nativeModule.getStatus();
      const hasNewFrame = status.frameCount !== previousStatus.frameCount;
      const hasMicrophoneStopped =
        status.nonZeroBufferCount !== initialStatus.nonZeroBufferCount &&
        status.nonZeroBufferCount === previousStatus.nonZeroBufferCount;
      previousStatus = status;

      // iOS resumes a camera that it has interrupted, so that time does not count as a stall.
      framelessPollCount = hasNewFrame || status.cameraInterruption !== null ? 0 : framelessPollCount + 1;
      const isStalled = framelessPollCount >= STALL_POLL_COUNT;
      if (isStalled && framelessPollCount % STALL_POLL_COUNT === 0) restartCapturer(track);

      // `isCallActive` alone can be stale, so the microphone has to confirm it.
      if (status.isCallActive && hasMicrophoneStopped) interruption.setValue('call');
      else interruption.setValue(isStalled ? 'cameraInUse' : status.cameraInterruption);
    }

    const cancelPolling = clock.setInterval(pollStatus, POLL_INTERVAL_MS);
    return () => {
      cancelPolling();
      interruption.setValue(null);
    };
  }

  return { interruption, superviseTrack };
}
