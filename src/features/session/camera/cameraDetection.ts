import type { StartRequest } from '../../../protocol/controlMessage';
import type { Moment } from '../../../protocol/moment';
import type { CleanupScope } from '../../cleanupScope';
import { createDetectionPipeline } from '../../detection/detectionPipeline';
import type { RootState } from '../../rootReducer';
import { selectPlayback } from '../../sounds/soundsSlice';
import { subscribeToState } from '../../store';
import { cameraStatusChanged } from '../cameraStatusSlice';
import type { CameraLink } from '../link';
import { momentReceived } from '../momentsSlice';
import type { SessionContext } from '../sessionContext';

interface CameraDetectionOptions {
  sessionId: string;
  request: StartRequest;
  link: CameraLink;
}

export interface CameraDetection {
  setTalkActive(isActive: boolean): void;
  /** Sends the latest version of every Moment that changed after `lastMomentSeq`. */
  resendMoments(lastMomentSeq: number): void;
}

/** Changes with the Camera's own screen, and when a new facing mode or frame rate restarts the capture. */
function selectSceneKey({ camera, session }: RootState): string {
  const { facingMode, thermal, playback } = camera.status;
  return `${facingMode} ${thermal} ${playback.visual} ${session.state}`;
}

/** Runs detection and delivers its Moments, also across outages. */
export function startCameraDetection(
  { store, services }: SessionContext,
  scope: CleanupScope,
  { sessionId, request, link }: CameraDetectionOptions,
): CameraDetection {
  /** In ascending `seq`. */
  const messagesByMomentId = new Map<string, { t: 'moment'; seq: number; body: Moment }>();
  let momentSeq = 0;

  function sendMoment(moment: Moment): void {
    momentSeq += 1;
    const message = { t: 'moment' as const, seq: momentSeq, body: moment };
    messagesByMomentId.delete(moment.id);
    messagesByMomentId.set(moment.id, message);
    link.send(message);
    store.dispatch(momentReceived(moment));
  }

  const pipeline = createDetectionPipeline({
    services,
    sessionId,
    startedAtMs: Date.parse(request.startedAt),
    elapsedMs: request.elapsedMs,
    detectors: request.detectors,
    sensitivity: request.sensitivity,
    onMoment: sendMoment,
    onStatus: (status) => store.dispatch(cameraStatusChanged(status)),
    onAudioLevel: (level) => link.send({ t: 'status', body: { audioLevel: Math.round(level * 100) / 100 } }),
  });
  scope.add(() => pipeline.dispose());
  scope.add(subscribeToState(store, selectSceneKey, () => pipeline.notifySceneChanged()));
  scope.add(subscribeToState(store, selectPlayback, () => pipeline.notifyPlaybackChanged()));

  return {
    setTalkActive: (isActive) => pipeline.setTalkActive(isActive),
    resendMoments(lastMomentSeq) {
      for (const message of messagesByMomentId.values()) {
        if (message.seq > lastMomentSeq) link.send(message);
      }
    },
  };
}
