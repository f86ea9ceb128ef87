import { selectIsUnlocked } from '../../features/entitlement/entitlementSlice';
import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { BUNDLED_TRACKS, isTrackLocked, type Track } from '../../features/sounds/catalog';
import { pausePlayback, playTrack } from '../../features/sounds/playbackCommands';
import { selectCurrentTrack, selectPlaybackIntent } from '../../features/sounds/soundsSlice';
import { useAppNavigation } from '../navigation';

interface TrackSelection {
  /** The track that the play button plays. It is never locked. */
  selectedTrack: Track;
  isPlaying: boolean;
  /** Pauses `track` if it is playing, opens the Paywall if it is locked, and otherwise plays it. */
  toggleTrack(track: Track): void;
}

export function useTrackSelection(): TrackSelection {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const currentTrack = useAppSelector(selectCurrentTrack);
  // The intent follows the real player, but does not flicker while the next track loads.
  const intent = useAppSelector(selectPlaybackIntent);
  const isPlaying = intent === 'playing' || intent === 'fadingOut';
  // Soothe can leave behind a track that only the other device had unlocked.
  const selectedTrack =
    currentTrack && !isTrackLocked(currentTrack, isUnlocked) ? currentTrack : BUNDLED_TRACKS[0];

  return {
    selectedTrack,
    isPlaying,
    toggleTrack(track) {
      if (isPlaying && track.id === selectedTrack.id) dispatch(pausePlayback());
      else if (!dispatch(playTrack({ trackId: track.id, isUnlocked }))) navigation.navigate('Paywall');
    },
  };
}
