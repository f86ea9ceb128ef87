import type { ReceivingPeer } from '../../../media/receivingPeer';
import type { CleanupScope } from '../../cleanupScope';
import { createWatchdog } from '../../watchdog';
import type { SessionContext } from '../sessionContext';
import { audioFreshnessChanged, selectViewer, videoFreshnessChanged } from '../viewerSlice';
import { createFreshnessTracker } from './freshnessTracker';

const VIDEO_FAILURE_TIMEOUT_MS = 10_000;
const AUDIO_FAILURE_TIMEOUT_MS = 6_000;
/** Short while a first frame is awaited, so that the picture is uncovered without delay. */
const AWAITING_POLL_INTERVAL_MS = 40;
const POLL_INTERVAL_MS = 250;
/** While neither audio nor video arrives over a working link, ICE is restarted at this interval. */
const RESTART_INTERVAL_MS = 3_000;

export interface MediaMonitor {
  /** Gives media its full timeouts, so that the end of an outage or a pause does not raise a second fault. */
  awaitMedia(): void;
  setVideoExpected(isExpected: boolean): void;
}

/** Keeps the freshness of received audio and video in the store, from the decoder's own counters. */
export function startMediaMonitor(
  { store, services }: SessionContext,
  scope: CleanupScope,
  peer: ReceivingPeer,
): MediaMonitor {
  const { clock } = services;
  const video = createFreshnessTracker(clock, VIDEO_FAILURE_TIMEOUT_MS, (freshness) =>
    store.dispatch(videoFreshnessChanged(freshness)),
  );
  const audio = createFreshnessTracker(clock, AUDIO_FAILURE_TIMEOUT_MS, (freshness) => {
    store.dispatch(audioFreshnessChanged(freshness));
    // Audio that returns alone marks the end of an outage that was too short for an ICE restart.
    if (freshness === 'fresh' && selectViewer(store.getState()).video === 'stale') peer.requestKeyFrame();
  });
  const pollTimer = createWatchdog(clock, () => void pollCounters());
  const restartWatchdog = createWatchdog(clock, requestRestart);
  let isVideoExpected = true;

  async function pollCounters(): Promise<void> {
    const { viewer, session } = store.getState();
    pollTimer.restart(viewer.video === 'awaited' ? AWAITING_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
    // A call stops playout on iOS, which the pause already reports.
    if (viewer.isTalkPressed || session.isPaused) audio.postponeFailure();

    // A failed read adds no sample, so both trackers decay as they do without media.
    const counters = await peer.readCounters().catch(() => null);
    if (counters === null || scope.isDisposed()) return;
    video.addSample(counters.decodedFrameCount);
    audio.addSample(counters.playedSampleCount);
    const { video: videoFreshness, audio: audioFreshness } = selectViewer(store.getState());
    if (videoFreshness === 'fresh' || audioFreshness === 'fresh' || session.isPaused) {
      restartWatchdog.restart(RESTART_INTERVAL_MS);
    }
  }

  function requestRestart(): void {
    peer.requestRestart();
    restartWatchdog.restart(RESTART_INTERVAL_MS);
  }

  function awaitMedia(): void {
    const viewer = selectViewer(store.getState());
    if (isVideoExpected && viewer.video !== 'fresh') video.awaitMedia();
    if (viewer.audio !== 'fresh') audio.awaitMedia();
    restartWatchdog.restart(RESTART_INTERVAL_MS);
    void pollCounters();
  }

  scope.add(() => {
    for (const timer of [video, audio, pollTimer, restartWatchdog]) timer.stop();
    store.dispatch(videoFreshnessChanged('awaited'));
    store.dispatch(audioFreshnessChanged('awaited'));
  });
  awaitMedia();

  return {
    awaitMedia,
    setVideoExpected(isExpected) {
      if (isExpected === isVideoExpected) return;
      isVideoExpected = isExpected;
      if (isExpected) {
        video.awaitMedia();
        void pollCounters();
      } else {
        video.stop();
        store.dispatch(videoFreshnessChanged('paused'));
      }
    },
  };
}
