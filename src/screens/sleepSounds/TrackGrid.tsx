import { StyleSheet, View } from 'react-native';

import { selectIsUnlocked } from '../../features/entitlement/entitlementSlice';
import { useAppSelector } from '../../features/hooks';
import { BUNDLED_TRACKS, isTrackLocked } from '../../features/sounds/catalog';
import { useContentWidth } from '../../ui/layout';
import { spacing } from '../../ui/tokens';
import { TrackTile } from '../../ui/TrackTile';
import { useIsLargeText } from '../../ui/typography';
import { useTrackSelection } from './useTrackSelection';

/** The narrowest tile on which the longest title, "Underwater", stays on one line. */
const MIN_TILE_SIZES = { regularText: 84, largeText: 106 };
const TABLET_MIN_WIDTH = 460;

export function TrackGrid() {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const { selectedTrack, isPlaying, toggleTrack } = useTrackSelection();
  const contentWidth = useContentWidth();
  const minTileSize = MIN_TILE_SIZES[useIsLargeText() ? 'largeText' : 'regularText'];
  const columnCount = Math.min(
    Math.floor((contentWidth + spacing.sm) / (minTileSize + spacing.sm)),
    contentWidth >= TABLET_MIN_WIDTH ? 4 : 3,
  );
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
