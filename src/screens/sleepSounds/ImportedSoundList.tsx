import FileMusic from 'lucide-react-native/icons/file-music';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../features/hooks';
import type { ImportedTrack } from '../../features/sounds/catalog';
import { MAX_IMPORT_COUNT } from '../../features/sounds/importedLibrary';
import { selectImportedTracks } from '../../features/sounds/soundsSlice';
import { formatDuration } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles, useIsNarrowScreen } from '../../ui/layout';
import { DividedList } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { colors, radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { TrackArtwork } from '../../ui/TrackTile';
import { useIsLargeText } from '../../ui/typography';
import { useTrackSelection } from './useTrackSelection';

interface TrackActions {
  onRename(track: ImportedTrack): void;
  onDelete(track: ImportedTrack): void;
}

function ImportedSoundRow({ track, onRename, onDelete }: { track: ImportedTrack } & TrackActions) {
  const selection = useTrackSelection();
  const isSelected = selection.selectedTrack.id === track.id;
  const isPlaying = isSelected && selection.isPlaying;
  const isLargeText = useIsLargeText();
  const hasArtwork = !useIsNarrowScreen() && !isLargeText;
  const duration =
    track.durationSec === null ? null : formatDuration(Math.max(1, Math.round(track.durationSec)));
  const subtitle = isPlaying ? 'Playing' : duration;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[track.title, subtitle].filter(Boolean).join(', ')}
        feedback="fade"
        onPress={() => selection.toggleTrack(track)}
        style={styles.track}
      >
        {hasArtwork && <TrackArtwork trackId={track.id} size={sizes.target} />}
        <View style={layoutStyles.fill}>
          <Text variant="rowTitle" color={isSelected ? 'accent' : 'text'} numberOfLines={2}>
            {track.title}
          </Text>
          {subtitle !== null && <Text color="textSecondary">{subtitle}</Text>}
        </View>
      </Touchable>
      <IconButton
        label={`Rename ${track.title}`}
        icon={Pencil}
        variant="plain"
        onPress={() => onRename(track)}
      />
      <IconButton
        label={`Delete ${track.title}`}
        icon={Trash2}
        variant="plain"
        onPress={() => onDelete(track)}
      />
    </View>
  );
}

function EmptyList() {
  return (
    <View accessible style={styles.emptyCard}>
      <View style={styles.emptyIcon}>
        <Icon icon={FileMusic} color="accent" size={26} />
      </View>
      <Text variant="section">Bring a sound from home</Text>
      <Text color="textSecondary">
        Import a favorite lullaby or your own voice. MP3, M4A, WAV, AAC and FLAC files of up to 30 MB all
        work.
      </Text>
    </View>
  );
}

export function ImportedSoundList(actions: TrackActions) {
  const tracks = useAppSelector(selectImportedTracks);
  if (tracks.length === 0) return <EmptyList />;

  return (
    <View>
      <Text variant="caption" color="textMuted">
        {tracks.length} of {MAX_IMPORT_COUNT} imported
      </Text>
      <DividedList>
        {tracks.map((track) => (
          <ImportedSoundRow key={track.id} track={track} {...actions} />
        ))}
      </DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  track: {
    flex: 1,
    minHeight: sizes.target + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  emptyCard: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  emptyIcon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
});
