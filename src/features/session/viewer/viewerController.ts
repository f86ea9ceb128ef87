import { selectLocalInterface } from '../../../protocol/address';
import type { ConnectFailure } from '../../../protocol/controlConnector';
import { parsePairingPayload, type PairingPayload } from '../../../protocol/pairingPayload';
import { createCleanupScope } from '../../cleanupScope';
import { pausePlayback } from '../../sounds/playbackCommands';
import type { ViewerController } from '../controllers';
import { pairingStepChanged, selectPairingStep, type ScanProblem } from '../pairingSlice';
import { acquirePermissions, requestPermission } from '../permissions';
import type { SessionContext } from '../sessionContext';
import {
  pairingLost,
  selectSessionState,
  sessionEnded,
  sessionPaired,
  type EndReason,
} from '../sessionSlice';
import { createViewerSession, type ViewerSession } from './viewerSession';

/** Time from a scan without media after which the network counts as blocking devices. */
const CONNECT_TIMEOUT_MS = 15_000;
/** Time from a scan without a connection after which a code whose `exp` has passed is reported as expired. */
const EXPIRY_NOTICE_DELAY_MS = 2_500;

/** Takes the Viewer from its permissions, through any number of scans, to the end of one session. */
export function createViewerController(context: SessionContext): ViewerController {
  const { store, services } = context;
  const { clock, localNetwork } = services;
  const scope = createCleanupScope();
  let sessionScope = createCleanupScope();
  let session: ViewerSession | null = null;
  /** The scanner reports a code for every frame. Only its first report starts an attempt. */
  let lastScannedText: string | null = null;

  function showScanner(problem: ScanProblem | null): void {
    const current = selectPairingStep(store.getState());
    if (current.step === 'scanning' && current.problem === problem) return;
    store.dispatch(pairingStepChanged({ step: 'scanning', problem }));
  }

  function discardSession(): void {
    sessionScope.dispose();
    session = null;
    store.dispatch(pairingLost());
  }

  function failPairing(problem: ScanProblem | null): void {
    showScanner(problem);
    discardSession();
  }

  function finishSession(reason: EndReason): void {
    // The alarm starts on this action. iOS may suspend the app once the peer connection is closed.
    store.dispatch(sessionEnded(reason));
    scope.dispose();
  }

  function startPairing(payload: PairingPayload): void {
    discardSession();
    sessionScope = createCleanupScope();
    store.dispatch(pairingStepChanged({ step: 'connecting' }));
    // The phones' clocks may differ by hours, so `exp` only selects the wording of a failure.
    const isPastExpiry = payload.exp * 1_000 < clock.getWallTimeMs();
    let hasReachedCamera = false;
    let previousFailure: ConnectFailure | null = null;

    const timerScope = createCleanupScope();
    sessionScope.add(timerScope.dispose);
    const isLikelyExpired = () => isPastExpiry && !hasReachedCamera;
    timerScope.add(
      clock.setTimeout(() => {
        if (isLikelyExpired()) showScanner('expired');
      }, EXPIRY_NOTICE_DELAY_MS),
    );
    timerScope.add(
      clock.setTimeout(() => failPairing(isLikelyExpired() ? 'expired' : 'blocked'), CONNECT_TIMEOUT_MS),
    );

    function handleConnectFailure(reason: ConnectFailure): void {
      if (hasReachedCamera) return;
      // Renewal keeps the port and replaces the key, so an expired code is rejected every time.
      // A single rejection can be a reset during the handshake.
      const isExpired = reason === 'rejected' && previousFailure === 'rejected';
      previousFailure = reason;
      if (isExpired) failPairing('expired');
      else if (reason === 'alreadyPaired') failPairing('alreadyPaired');
    }

    session = createViewerSession(context, sessionScope, {
      payload,
      onConnectFailure: handleConnectFailure,
      onCameraReached() {
        hasReachedCamera = true;
      },
      onMediaConnected() {
        if (timerScope.isDisposed()) return;
        timerScope.dispose();
        store.dispatch(sessionPaired({ id: payload.sessionId }));
        // A sleep sound on this phone would mask the room.
        store.dispatch(pausePlayback());
        void store.dispatch(requestPermission('notifications'));
      },
      onPairingLost: () => failPairing(timerScope.isDisposed() ? 'disconnected' : 'blocked'),
      onEnd: finishSession,
    });
  }

  function scanCode(text: string): void {
    const { step } = selectPairingStep(store.getState());
    const isScanning = step === 'scanning' || step === 'connecting';
    if (!isScanning || selectSessionState(store.getState()) !== 'waiting' || text === lastScannedText) return;

    const result = parsePairingPayload(text);
    if (!result.ok) {
      // Another code that passes through the frame must not disturb an attempt.
      if (session === null) showScanner(result.reason);
      return;
    }
    // Without Wi-Fi, a private address could be routed over cellular or a VPN.
    const network = selectLocalInterface(localNetwork.interfaces.getValue());
    if (network.status !== 'available') return failPairing(network.status);
    lastScannedText = text;
    startPairing(result.payload);
  }

  localNetwork.setWifiBinding(true);
  scope.add(() => {
    sessionScope.dispose();
    session = null;
    lastScannedText = null;
    localNetwork.setWifiBinding(false);
  });
  void acquirePermissions(context, scope, 'viewer', () => showScanner(null));

  return {
    role: 'viewer',
    scanCode,
    resetScanner() {
      if (selectSessionState(store.getState()) !== 'waiting') return;
      lastScannedText = null;
      failPairing(null);
    },
    startMonitoring: () => session?.startMonitoring(),
    requestSoothe: (request) => session?.requestSoothe(request),
    flipCamera: () => session?.flipCamera(),
    endSession: () => finishSession('user'),
    dispose: scope.dispose,
  };
}
