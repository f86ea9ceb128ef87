import type { SootheRequest } from '../../protocol/controlMessage';
import { createObservableValue, type MutableObservableValue } from '../../services/observable';
import type { MediaStream } from '../../services/webRtc';

interface Controller {
  /** Ends a started session with `user`. */
  endSession(): void;
  flipCamera(): void;
  /** Cancels a pairing, releases every resource and wipes the keys. */
  dispose(): void;
}

export interface CameraController extends Controller {
  role: 'camera';
}

export interface ViewerController extends Controller {
  role: 'viewer';
  scanCode(text: string): void;
  resetScanner(): void;
  startMonitoring(): void;
  requestSoothe(request: SootheRequest): void;
}

/** The parts of a session that stay out of the store: sockets, streams and keys. */
export interface SessionControllers {
  active: CameraController | ViewerController | null;
  /** The Camera's own capture, or the Viewer's received video. */
  videoStream: MutableObservableValue<MediaStream | null>;
  /** The text of the Camera's QR code, which contains the key. */
  pairingCode: MutableObservableValue<string | null>;
}

export function createSessionControllers(): SessionControllers {
  return {
    active: null,
    videoStream: createObservableValue<MediaStream | null>(null),
    pairingCode: createObservableValue<string | null>(null),
  };
}
