import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { TRACK_ARTWORK } from './illustrationSources';
import { Text } from './Text';
import { colors, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

const RING_OFFSET = 4;
/** A title may reach halfway into the gap on each side of its tile. */
const TITLE_OVERHANG = 6;

interface TrackArtworkProps {
  trackId: string;
  size: number;
}

/** The picture of a bundled track, or a music note for an imported one. */
export function TrackArtwork({ trackId, size }: TrackArtworkProps) {
  const frame = { width: size, height: size, borderRadius: Math.min(radii.tile, size * 0.27) };
  return (
    <View aria-hidden style={[styles.artwork, frame]}>
      {Object.hasOwn(TRACK_ARTWORK, trackId) ? (
        <Image source={TRACK_ARTWORK[trackId]} fadeDuration={0} style={frame} />
      ) : (
        <Icon icon={Music} color="soundBar" size={size * 0.42} />
      )}
    </View>
  );
}

export interface TrackButtonProps {
  trackId: string;
  title: string;
  isSelected: boolean;
  isPlaying: boolean;
  isLocked?: boolean;
  onPress(): void;
}

/** Returns the accessibility label of a track's button. */
export function getTrackLabel({ title, isLocked, isPlaying, isSelected }: TrackButtonProps): string {
  return [title, isLocked && 'locked', isPlaying ? 'playing' : isSelected && 'selected']
    .filter(Boolean)
    .join(', ');
}

interface TrackTileProps extends TrackButtonProps {
  size: number;
  /** The number of lines after which the title is truncated. */
  titleLineCount?: number;
}

export function TrackTile({ size, titleLineCount = 2, ...props }: TrackTileProps) {
  const { trackId, title, isSelected, isPlaying, isLocked, onPress } = props;
  const idleColor = isLocked ? 'textSecondary' : 'text';
  return (
    <Touchable
      aria-label={getTrackLabel(props)}
      onPress={() => onPress()}
      style={[styles.tile, { width: size }]}
    >
      <View style={isLocked && styles.lockedArtwork}>
        <TrackArtwork trackId={trackId} size={size} />
        {isSelected && <View style={styles.ring} />}
      </View>
      {(isLocked || isPlaying) && (
        <View style={[styles.badge, isPlaying && styles.playingBadge]}>
          <Icon icon={isPlaying ? Volume2 : Lock} color={isPlaying ? 'onAccent' : 'text'} size={15} />
        </View>
      )}
      <View style={[styles.title, { minWidth: size + 2 * TITLE_OVERHANG }]}>
        <Text
          variant="label"
          color={isSelected ? 'accent' : idleColor}
          isCentered
          maxScale={1.3}
          numberOfLines={titleLineCount}
        >
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  artwork: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceSelected },
  lockedArtwork: { opacity: 0.7 },
  ring: {
    position: 'absolute',
    top: -RING_OFFSET,
    right: -RING_OFFSET,
    bottom: -RING_OFFSET,
    left: -RING_OFFSET,
    borderRadius: radii.tile + RING_OFFSET,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  playingBadge: { borderWidth: 1.5, borderColor: colors.background, backgroundColor: colors.accent },
  title: { marginHorizontal: -TITLE_OVERHANG },
});
