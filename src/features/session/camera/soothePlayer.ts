import type { SootheRequest } from '../../../protocol/controlMessage';
import type { CleanupScope } from '../../cleanupScope';
import { selectIsUnlocked } from '../../entitlement/entitlementSlice';
import { BUNDLED_TRACKS } from '../../sounds/catalog';
import { fadeOutPlayback, pausePlayback, playTrack, setPlaybackVolume } from '../../sounds/playbackCommands';
import { selectPlayback } from '../../sounds/soundsSlice';
import { observeState } from '../../store';
import { cameraPlaybackChanged } from '../cameraStatusSlice';
import type { SessionContext } from '../sessionContext';

interface SoothePlayer {
  applyRequest(request: SootheRequest, isViewerUnlocked: boolean): void;
}

/**
 * Applies Soothe requests to the device's one sound player and reports that player's real state. A sleep
 * sound that was playing before the session therefore continues, and the Viewer sees and controls it.
 */
export function createSoothePlayer({ store }: SessionContext, scope: CleanupScope): SoothePlayer {
  scope.add(
    observeState(store, selectPlayback, (playback) => store.dispatch(cameraPlaybackChanged(playback))),
  );
  scope.add(() => {
    if (store.getState().session.startedAt !== null) store.dispatch(fadeOutPlayback());
  });

  function playRequestedTrack(trackId: string, isViewerUnlocked: boolean): void {
    const isBundled = BUNDLED_TRACKS.some(({ id }) => id === trackId);
    const isUnlocked = selectIsUnlocked(store.getState()) || (isBundled && isViewerUnlocked);
    const isAccepted = store.dispatch(playTrack({ trackId, isUnlocked }));
    if (!isAccepted) store.dispatch(cameraPlaybackChanged({ hasFailed: true }));
  }

  return {
    applyRequest({ trackId, visual, play, volume }, isViewerUnlocked) {
      store.dispatch(cameraPlaybackChanged({ visual: play ? visual : 'off', hasFailed: false }));
      store.dispatch(setPlaybackVolume(volume));
      if (play && trackId !== null) playRequestedTrack(trackId, isViewerUnlocked);
      else store.dispatch(pausePlayback());
    },
  };
}
