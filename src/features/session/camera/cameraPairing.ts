import { selectLocalInterface, type InterfaceSelection } from '../../../protocol/address';
import { openControlListener, type ControlListener } from '../../../protocol/controlListener';
import { generateCredentials } from '../../../protocol/credentials';
import { createPairingCode, PAIRING_CODE_LIFETIME_MS } from '../../../protocol/pairingPayload';
import { subscribeToForeground } from '../../../services/background';
import type { MediaStream } from '../../../services/webRtc';
import { createCleanupScope, type CleanupScope } from '../../cleanupScope';
import { pairingStepChanged, type PairingStep } from '../pairingSlice';
import type { SessionContext } from '../sessionContext';
import { pairingLost, selectSessionState, sessionPaired, type EndReason } from '../sessionSlice';
import { createCameraSession, type CameraSession } from './cameraSession';
import type { CaptureControl } from './captureControl';

interface CameraPairingOptions {
  capture: MediaStream;
  captureControl: CaptureControl;
  onEnd(reason: EndReason): void;
}

type AvailableInterface = Extract<InterfaceSelection, { status: 'available' }>;

/** Listens on the local interface and offers a session by QR code, renewing both until a Viewer starts it. */
export function startCameraPairing(
  context: SessionContext,
  scope: CleanupScope,
  { capture, captureControl, onEnd }: CameraPairingOptions,
): void {
  const { store, services, controllers } = context;
  const { background, clock, crypto, localNetwork } = services;
  let listenerScope = createCleanupScope();
  let sessionScope = createCleanupScope();
  let listener: ControlListener | null = null;
  let session: CameraSession | null = null;
  /** The selection that `listener` was opened for, as JSON. */
  let appliedSelection = '';
  let stopRenewal = () => {};

  function isWaiting(): boolean {
    return selectSessionState(store.getState()) === 'waiting';
  }

  function showStep(step: PairingStep, code: string | null = null): void {
    controllers.pairingCode.setValue(code);
    store.dispatch(pairingStepChanged(step));
  }

  function closeListener(): void {
    sessionScope.dispose();
    listenerScope.dispose();
    listener = null;
    controllers.pairingCode.setValue(null);
  }

  function failSetup(): void {
    closeListener();
    appliedSelection = '';
    showStep({ step: 'failed', cause: 'network' });
  }

  function offerSession(openListener: ControlListener, network: AvailableInterface): void {
    sessionScope.dispose();
    sessionScope = createCleanupScope();
    const credentials = generateCredentials(crypto);
    sessionScope.add(() => credentials.key.fill(0));
    openListener.setCredentials(credentials);

    function showCode(fingerprint: string): void {
      const { address: host, networkName } = network;
      const wallTimeMs = clock.getWallTimeMs();
      const code = createPairingCode({ host, port: openListener.port, credentials, fingerprint, wallTimeMs });
      const expiresAtMs = clock.getMonotonicMs() + PAIRING_CODE_LIFETIME_MS;
      stopRenewal = clock.setTimeout(() => offerSession(openListener, network), PAIRING_CODE_LIFETIME_MS);
      sessionScope.add(stopRenewal);
      showStep({ step: 'showingCode', expiresAtMs, networkName }, code);
    }

    function restartPairing(): void {
      if (isWaiting()) return failSetup();
      store.dispatch(pairingLost());
      offerSession(openListener, network);
      applyNetworkSelection();
    }

    session = createCameraSession(context, sessionScope, {
      capture,
      captureControl,
      credentials,
      onPrepared: showCode,
      onPaired() {
        stopRenewal();
        store.dispatch(sessionPaired({ id: credentials.sessionId }));
        showStep({ step: 'preparing' });
      },
      onPairingLost: restartPairing,
      onEnd,
    });
  }

  async function listenOnInterface(network: AvailableInterface): Promise<void> {
    const attemptScope = (listenerScope = createCleanupScope());
    showStep({ step: 'preparing' });
    try {
      const openListener = await openControlListener(services, {
        host: network.address,
        onViewer(channel, hello) {
          if (session === null) throw new Error('A Viewer authenticated before any session was offered');
          return session.acceptViewer(channel, hello);
        },
      });
      attemptScope.add(() => openListener.close());
      if (attemptScope.isDisposed()) return;
      listener = openListener;
      offerSession(openListener, network);
    } catch {
      if (!attemptScope.isDisposed()) failSetup();
    }
  }

  function applyNetworkSelection(): void {
    const selection = selectLocalInterface(localNetwork.interfaces.getValue());
    if (!isWaiting() || JSON.stringify(selection) === appliedSelection) return;
    appliedSelection = JSON.stringify(selection);
    closeListener();
    if (selection.status === 'available') void listenOnInterface(selection);
    else if (selection.status === 'noNetwork') showStep({ step: 'noNetwork' });
    else showStep({ step: 'unsupportedAddress', kind: selection.kind });
  }

  /** iOS closes the listening socket of a suspended app, and of an interface that went down. */
  function reopenListener(): void {
    void listener?.reopen();
  }

  localNetwork.setWifiBinding(true);
  scope.add(() => localNetwork.setWifiBinding(false));
  scope.add(closeListener);
  scope.add(
    localNetwork.interfaces.subscribe(() => {
      applyNetworkSelection();
      if (!isWaiting()) reopenListener();
    }),
  );
  scope.add(subscribeToForeground(background.visibility, reopenListener));
  applyNetworkSelection();
}
