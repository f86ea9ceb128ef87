import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../features/hooks';
import type { Track } from '../../features/sounds/catalog';
import { pausePlayback } from '../../features/sounds/playbackCommands';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { TrackArtwork } from '../../ui/TrackTile';

export function NowPlayingBar({ track, onOpen }: { track: Track; onOpen(): void }) {
  const dispatch = useAppDispatch();

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`Playing ${track.title}`}
        feedback="fade"
        onPress={() => onOpen()}
        style={styles.track}
      >
        <TrackArtwork trackId={track.id} size={sizes.target} />
        <View style={layoutStyles.fill}>
          <Text variant="rowTitle" numberOfLines={1} maxScale={1.4}>
            {track.title}
          </Text>
          <Text color="accent" maxScale={1.4}>
            Playing
          </Text>
        </View>
      </Touchable>
      <IconButton
        label="Pause"
        icon={Pause}
        variant="primary"
        isIconFilled
        onPress={() => dispatch(pausePlayback())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.notice,
    backgroundColor: colors.surfaceRaised,
  },
  track: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
