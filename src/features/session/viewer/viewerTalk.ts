import { openTalkCapture } from '../../../media/capture';
import type { Route } from '../../../media/iceCandidateFilter';
import { createSendingPeer, type SendingPeer } from '../../../media/sendingPeer';
import type { Signal } from '../../../protocol/controlMessage';
import { deriveMediaKey, type SessionCredentials } from '../../../protocol/credentials';
import type { CleanupScope } from '../../cleanupScope';
import { runWhile, subscribeToState } from '../../store';
import { selectIsForeground, selectPermissions } from '../deviceSlice';
import type { ViewerLink } from '../link';
import { requestPermission } from '../permissions';
import type { SessionContext } from '../sessionContext';
import { TALK_REPEAT_INTERVAL_MS } from '../timeouts';
import { selectViewer, talkFailed, talkReleased } from '../viewerSlice';

/** Limits a press that is never released, because the Camera's microphone is muted during it. */
const MAX_PRESS_DURATION_MS = 60_000;

interface ViewerTalkOptions {
  credentials: SessionCredentials;
  link: ViewerLink;
  onDecryptFailure(): void;
}

interface ViewerTalk {
  handleConnection(route: Route): void;
  handleSignal(signal: Signal): void;
}

/** Sends the Viewer's speech while talk is pressed, over a peer connection that the first press opens. */
export function createViewerTalk(
  { store, services }: SessionContext,
  scope: CleanupScope,
  { credentials, link, onDecryptFailure }: ViewerTalkOptions,
): ViewerTalk {
  const { clock, crypto, webRtc } = services;
  let peer: SendingPeer | null = null;
  let route: Route | null = null;
  let isOpening = false;

  function isPressed(): boolean {
    return selectViewer(store.getState()).isTalkPressed;
  }

  function failPress(): void {
    if (isPressed()) store.dispatch(talkFailed());
  }

  async function openPeer(): Promise<void> {
    if (selectPermissions(store.getState()).microphone !== 'granted') {
      await store.dispatch(requestPermission('microphone'));
    }
    if (selectPermissions(store.getState()).microphone !== 'granted') {
      store.dispatch(talkReleased());
      return;
    }
    if (!isPressed()) return;

    const capture = await openTalkCapture(webRtc);
    scope.add(() => webRtc.releaseStream(capture));
    if (scope.isDisposed() || route === null) return;
    peer = createSendingPeer({
      webRtc,
      name: 'talk',
      key: deriveMediaKey(crypto, credentials, 'talk'),
      stream: capture,
      sendSignal: (body) => link.send({ t: 'signal', body }),
      onDecryptFailure,
      onError: failPress,
    });
    scope.add(peer.close);
    peer.configureEncoding('audio', { active: isPressed() });
    peer.connect(route);
  }

  function startSending(): void {
    if (peer !== null) {
      peer.configureEncoding('audio', { active: true });
      if (!peer.isConnected() && route !== null) peer.connect(route);
    } else if (!isOpening) {
      isOpening = true;
      void openPeer()
        .catch(failPress)
        .finally(() => (isOpening = false));
    }
  }

  function handlePress(pressScope: CleanupScope): void {
    const sendPress = (active: boolean) => link.send({ t: 'ptt', body: { active } });
    const releasePress = () => store.dispatch(talkReleased());

    pressScope.add(() => sendPress(false));
    pressScope.add(() => peer?.configureEncoding('audio', { active: false }));
    pressScope.add(clock.setInterval(() => sendPress(true), TALK_REPEAT_INTERVAL_MS));
    pressScope.add(clock.setTimeout(releasePress, MAX_PRESS_DURATION_MS));
    pressScope.add(subscribeToState(store, selectIsForeground, releasePress));
    sendPress(true);
    startSending();
  }

  scope.add(runWhile(store, ({ viewer }) => viewer.isTalkPressed, handlePress));

  return {
    handleConnection(newRoute) {
      route = newRoute;
      peer?.connect(newRoute);
    },
    handleSignal: (signal) => peer?.handleSignal(signal),
  };
}
