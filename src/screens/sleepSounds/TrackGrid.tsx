import { StyleSheet, View } from 'react-native';

import { selectIsUnlocked } from '../../features/entitlement/entitlementSlice';
import { useAppSelector } from '../../features/hooks';
import { BUNDLED_TRACKS, isTrackLocked } from '../../features/sounds/catalog';
import { useContentWidth } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { TrackTile } from '../../ui/TrackTile';
import { useTrackSelection } from './useTrackSelection';

const FOUR_COLUMN_MIN_WIDTH = 460;

export function TrackGrid() {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const { selectedTrack, isPlaying, toggleTrack } = useTrackSelection();
  const contentWidth = useContentWidth();
  const columnCount = contentWidth >= FOUR_COLUMN_MIN_WIDTH ? 4 : 3;
  const tileSize = Math.floor((contentWidth - (columnCount - 1) * spacing.sm) / columnCount);

  return (
    <View style={styles.grid}>
      {BUNDLED_TRACKS.map((track) => (
        <TrackTile
          key={track.id}
          trackId={track.id}
          title={track.title}
          size={tileSize}
          isSelected={track.id === selectedTrack.id}
          isPlaying={isPlaying && track.id === selectedTrack.id}
          isLocked={isTrackLocked(track, isUnlocked)}
          onPress={() => toggleTrack(track)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
});
