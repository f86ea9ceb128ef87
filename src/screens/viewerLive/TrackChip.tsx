import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { getTrackLabel, TrackArtwork, type TrackButtonProps } from '../../ui/TrackTile';

const ARTWORK_SIZE = 36;

/** A one-line `TrackTile`, for a sheet that is too short for tiles. */
export function TrackChip(props: TrackButtonProps) {
  const { trackId, title, isSelected, isPlaying, onPress } = props;
  return (
    <Touchable
      aria-label={getTrackLabel(props)}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <TrackArtwork trackId={trackId} size={ARTWORK_SIZE} />
      <Text variant="pill" color={isSelected ? 'accent' : 'text'} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {isPlaying && <Icon icon={Volume2} color="accent" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 5,
    paddingRight: spacing.sm,
    borderRadius: radii.tile - 6,
    borderWidth: 1.5,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
  title: { flexShrink: 1 },
});
