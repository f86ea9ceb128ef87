import type { AudioRoute } from '../../services/audioSession';
import type { Unsubscribe } from '../../services/observable';
import type { Services } from '../../services/services';
import type { RootState } from '../rootReducer';
import { selectIsSessionOpen } from '../session/selectors';
import { observeState, runWhile, type StoreApi } from '../store';
import {
  fadeOutRequested,
  interruptionChanged,
  pauseRequested,
  playerStatusChanged,
  playRequested,
  selectCurrentTrack,
  selectPlayback,
  selectPlaybackIntent,
  selectPlaybackRequest,
  selectTimerEndsAtMs,
} from './soundsSlice';

/** Long enough that the end of the sound does not wake a child. */
const TIMER_FADE_OUT_MS = 30_000;
const ROUTE_POLL_INTERVAL_MS = 500;

/** Copies the real player's status to the store, including changes that the OS or the lock screen made. */
export function observePlayerStatus(store: StoreApi, { clock, soundPlayer }: Services): Unsubscribe {
  return soundPlayer.status.subscribe((status) => {
    store.dispatch(playerStatusChanged(status));
    const { trackId, intent } = selectPlaybackRequest(store.getState());
    if (status === 'playing' && trackId !== null && (intent === 'paused' || intent === 'interrupted')) {
      const hasTimer = !selectIsSessionOpen(store.getState());
      store.dispatch(playRequested({ trackId, nowMs: clock.getMonotonicMs(), hasTimer }));
    }
  });
}

export function observeInterruptions(store: StoreApi, { audioSession }: Services): Unsubscribe {
  return audioSession.isInterrupted.subscribe((isInterrupted) => {
    store.dispatch(interruptionChanged(isInterrupted));
  });
}

function isExternalRoute(route: AudioRoute): boolean {
  return route === 'headphones' || route === 'bluetooth';
}

/** iOS pauses the player when headphones disconnect. Android would continue on the loudspeaker. */
export function pauseOnHeadphoneRemoval(store: StoreApi, { audioSession, clock }: Services): Unsubscribe {
  return runWhile(
    store,
    (state) => selectPlayback(state).isPlaying,
    (scope) => {
      let previousRoute = audioSession.getOutput().route;
      function checkRoute() {
        const { route } = audioSession.getOutput();
        if (isExternalRoute(previousRoute) && route === 'speaker') store.dispatch(pauseRequested());
        previousRoute = route;
      }
      scope.add(clock.setInterval(checkRoute, ROUTE_POLL_INTERVAL_MS));
    },
  );
}

export function runSleepTimer(store: StoreApi, { clock }: Services): Unsubscribe {
  let cancelTimeout: Unsubscribe | undefined;
  const unsubscribe = observeState(store, selectTimerEndsAtMs, (endsAtMs) => {
    cancelTimeout?.();
    if (endsAtMs === null) return;
    const getRemainingMs = () => Math.max(0, endsAtMs - clock.getMonotonicMs());
    cancelTimeout = clock.setTimeout(
      () => store.dispatch(fadeOutRequested({ durationMs: getRemainingMs() })),
      Math.max(0, getRemainingMs() - TIMER_FADE_OUT_MS),
    );
  });
  return () => {
    unsubscribe();
    cancelTimeout?.();
  };
}

/** During a session a lock-screen pause button would look as if it controlled the monitor. */
function selectLockScreenTitle(state: RootState): string | null {
  if (selectIsSessionOpen(state) || selectPlaybackIntent(state) === 'stopped') return null;
  return selectCurrentTrack(state)?.title ?? null;
}

export function updateLockScreenControls(store: StoreApi, { soundPlayer }: Services): Unsubscribe {
  return observeState(store, selectLockScreenTitle, (title) => soundPlayer.setLockScreenTitle(title));
}
