import type { Route } from '../../../media/iceCandidateFilter';
import { createReceivingPeer, type ReceivingPeer } from '../../../media/receivingPeer';
import type { Signal } from '../../../protocol/controlMessage';
import { deriveMediaKey, type SessionCredentials } from '../../../protocol/credentials';
import { createCleanupScope, type CleanupScope } from '../../cleanupScope';
import { setPlaybackDucked } from '../../sounds/playbackCommands';
import { createWatchdog } from '../../watchdog';
import { cameraStatusChanged } from '../cameraStatusSlice';
import type { CameraLink } from '../link';
import type { SessionContext } from '../sessionContext';
import { TALK_REPEAT_INTERVAL_MS } from '../timeouts';

/** Ends a press whose release message was lost. */
const PRESS_TIMEOUT_MS = 3 * TALK_REPEAT_INTERVAL_MS;
/** Time for the jitter buffer to drain before the microphone is unmuted. */
const RELEASE_DELAY_MS = 250;
const PLAYOUT_POLL_INTERVAL_MS = 100;

interface CameraTalkOptions {
  credentials: SessionCredentials;
  link: CameraLink;
  onActiveChange(isActive: boolean): void;
  onDecryptFailure(): void;
}

interface CameraTalk {
  setRoute(route: Route): void;
  handleSignal(signal: Signal): void;
  setPressed(isPressed: boolean): void;
}

/** Plays the Viewer's speech, with the microphone muted and soothing audio ducked meanwhile. */
export function createCameraTalk(
  { store, services }: SessionContext,
  scope: CleanupScope,
  { credentials, link, onActiveChange, onDecryptFailure }: CameraTalkOptions,
): CameraTalk {
  const { captureTap, clock, crypto, webRtc } = services;
  const releaseWatchdog = createWatchdog(clock, endPress);
  let peer: ReceivingPeer | null = null;
  let route: Route | null = null;
  let pressScope: CleanupScope | null = null;

  function openPeer(): ReceivingPeer {
    const newPeer = createReceivingPeer({
      webRtc,
      name: 'talk',
      key: deriveMediaKey(crypto, credentials, 'talk'),
      sendSignal: (body) => link.send({ t: 'signal', body }),
      onDecryptFailure,
      // `isTalkAudible` stays false, which the Viewer shows. Its next press restarts ICE.
      onError: () => undefined,
    });
    scope.add(newPeer.close);
    if (route !== null) newPeer.setRoute(route);
    newPeer.setVolume(pressScope === null ? 0 : 1);
    return newPeer;
  }

  /** Reports speech as audible only while its samples are played. */
  function pollPlayout(pollScope: CleanupScope): void {
    const reportAudible = (isTalkAudible: boolean) => store.dispatch(cameraStatusChanged({ isTalkAudible }));
    const silenceWatchdog = createWatchdog(clock, () => reportAudible(false));
    let previousSampleCount = Infinity;

    async function readPlayout(): Promise<void> {
      const counters = await peer?.readCounters().catch(() => undefined);
      if (counters === undefined || pollScope.isDisposed()) return;
      if (counters.playedSampleCount > previousSampleCount) {
        reportAudible(true);
        silenceWatchdog.restart(TALK_REPEAT_INTERVAL_MS);
      }
      previousSampleCount = counters.playedSampleCount;
    }

    void readPlayout();
    pollScope.add(() => reportAudible(false));
    pollScope.add(silenceWatchdog.stop);
    pollScope.add(clock.setInterval(() => void readPlayout(), PLAYOUT_POLL_INTERVAL_MS));
  }

  function beginPress(): void {
    pressScope = createCleanupScope();
    // Each cleanup is registered before its change, so that a call that throws cannot leave the room muted.
    pressScope.add(() => onActiveChange(false));
    onActiveChange(true);
    pressScope.add(() => store.dispatch(setPlaybackDucked(false)));
    store.dispatch(setPlaybackDucked(true));
    pressScope.add(() => captureTap.setMicrophoneMuted(false));
    captureTap.setMicrophoneMuted(true);
    pressScope.add(() => peer?.setVolume(0));
    peer?.setVolume(1);
    pollPlayout(pressScope);
  }

  function endPress(): void {
    releaseWatchdog.stop();
    pressScope?.dispose();
    pressScope = null;
  }

  scope.add(endPress);

  return {
    setRoute(newRoute) {
      route = newRoute;
      peer?.setRoute(newRoute);
    },
    handleSignal(signal) {
      peer ??= openPeer();
      peer.handleSignal(signal);
    },
    setPressed(isPressed) {
      releaseWatchdog.restart(isPressed ? PRESS_TIMEOUT_MS : RELEASE_DELAY_MS);
      if (isPressed && pressScope === null) beginPress();
    },
  };
}
