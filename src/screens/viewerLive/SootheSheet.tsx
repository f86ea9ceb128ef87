import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { selectCameraStatus } from '../../features/session/cameraStatusSlice';
import { requestSoothe } from '../../features/session/commands';
import { selectSootheTracks } from '../../features/session/selectors';
import type { SootheRequest } from '../../protocol/controlMessage';
import { Button } from '../../ui/Button';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { TrackTile } from '../../ui/TrackTile';
import { useIsLargeText } from '../../ui/typography';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { VolumeSlider } from '../../ui/VolumeSlider';
import { getSootheSubtitle, getStopLabel, isSoothing } from './sootheLabels';
import { TrackChip } from './TrackChip';

type SootheSelection = Omit<SootheRequest, 'play'>;

/** The first track, Rain, masks crying from the detector far more than this one. */
const DEFAULT_TRACK_ID = 'white-noise';
const TILE_SIZE = 92;
/** On a shorter screen, tiles would push the volume slider out of view. */
const MIN_SCREEN_HEIGHT_FOR_TILES = 640;
const VISUAL_OPTIONS = [
  { value: 'off', label: 'No light' },
  { value: 'stars', label: 'Stars' },
  { value: 'nightLight', label: 'Night light' },
] as const;

function hasContent({ trackId, visual }: SootheSelection): boolean {
  return trackId !== null || visual !== 'off';
}

/** The selection is local. The subtitle, the playing badge and the button show the Camera's real state. */
export function SootheSheet({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const tracks = useAppSelector(selectSootheTracks);
  const playback = useAppSelector((state) => selectCameraStatus(state).playback);
  const isLargeText = useIsLargeText();
  const hasTiles = useSafeAreaFrame().height >= MIN_SCREEN_HEIGHT_FOR_TILES && !isLargeText;
  const isActive = isSoothing(playback);
  const [selection, setSelection] = useState<SootheSelection>({
    // A track that was stopped must not restart when only the running light is changed.
    trackId: isActive && !playback.isPlaying ? null : (playback.trackId ?? DEFAULT_TRACK_ID),
    visual: playback.visual,
    volume: playback.volume,
  });
  const subtitle = getSootheSubtitle(playback);
  useAnnouncement(playback.hasFailed ? subtitle : null);

  function changeSelection(changes: Partial<SootheSelection>) {
    const nextSelection = { ...selection, ...changes };
    setSelection(nextSelection);
    if (isActive) dispatch(requestSoothe({ ...nextSelection, play: hasContent(nextSelection) }));
  }

  function renderTrack({ id, title }: { id: string; title: string }) {
    const props = {
      trackId: id,
      title,
      isSelected: id === selection.trackId,
      isPlaying: playback.isPlaying && id === playback.trackId,
      onPress: () => changeSelection({ trackId: id === selection.trackId ? null : id }),
    };
    if (!hasTiles) return <TrackChip key={id} {...props} />;
    return <TrackTile key={id} {...props} size={TILE_SIZE} titleLineCount={1} />;
  }

  return (
    <Sheet
      title="Soothe"
      subtitle={subtitle}
      subtitleColor={playback.hasFailed ? 'statusFault' : undefined}
      hasCloseButton
      isInline
      onClose={onClose}
      footer={
        <Button
          label={isActive ? getStopLabel(playback) : 'Play on the Camera'}
          icon={isActive ? Square : Play}
          isIconFilled
          isDisabled={!isActive && !hasContent(selection)}
          onPress={() => dispatch(requestSoothe({ ...selection, play: !isActive }))}
        />
      }
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.tracks}
        contentContainerStyle={[styles.trackRow, !hasTiles && styles.chipRow]}
      >
        {tracks.map(renderTrack)}
      </ScrollView>
      <SegmentedControl
        label="Light on the Camera screen"
        options={VISUAL_OPTIONS}
        value={selection.visual}
        onChange={(visual) => changeSelection({ visual })}
      />
      <VolumeSlider
        label="Camera volume"
        value={selection.volume}
        onChange={(volume) => changeSelection({ volume })}
      />
      <Text variant="caption" color="textSecondary" isCentered maxScale={1.3} style={styles.caution}>
        Keep it low. Loud sound can hide crying from alerts.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  caution: { marginTop: -spacing.xs, pointerEvents: 'none' },
  tracks: { flexGrow: 0, marginHorizontal: -sizes.screenMargin },
  trackRow: { gap: 14, paddingHorizontal: sizes.screenMargin, paddingTop: 6, paddingBottom: spacing.xs },
  chipRow: { gap: spacing.xs, paddingTop: 0 },
});
