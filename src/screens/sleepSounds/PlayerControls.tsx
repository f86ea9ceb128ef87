import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { setPlaybackVolume, setSleepTimer } from '../../features/sounds/playbackCommands';
import {
  selectPlayback,
  selectPlaybackIntent,
  selectTimerEndsAtMs,
  selectTimerMinutes,
  selectVolume,
  TIMER_OPTIONS_MINUTES,
} from '../../features/sounds/soundsSlice';
import { formatClock } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles, useIsNarrowScreen, useScreenPadding } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/typography';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { VolumeSlider } from '../../ui/VolumeSlider';
import { useElapsedSeconds } from '../shared/useElapsedSeconds';
import { useTrackSelection } from './useTrackSelection';

const PLAY_BUTTON_SIZE = 64;
const FAILURE_MESSAGE = 'Couldn’t play. Try again.';

function Countdown({ endsAtMs }: { endsAtMs: number }) {
  return `Stops in ${formatClock(-useElapsedSeconds(endsAtMs))}`;
}

function PlaybackStatus() {
  const intent = useAppSelector(selectPlaybackIntent);
  const hasFailed = useAppSelector((state) => selectPlayback(state).hasFailed);
  const timerEndsAtMs = useAppSelector(selectTimerEndsAtMs);
  useAnnouncement(hasFailed ? FAILURE_MESSAGE : null);

  function renderStatus() {
    if (hasFailed) return FAILURE_MESSAGE;
    if (intent === 'stopped') return 'Ready to play';
    if (intent === 'paused' || intent === 'interrupted') return 'Paused';
    return timerEndsAtMs === null ? 'Playing' : <Countdown endsAtMs={timerEndsAtMs} />;
  }

  return (
    <Text color={hasFailed ? 'statusFault' : 'textSecondary'} isTabular maxScale={1.2}>
      {renderStatus()}
    </Text>
  );
}

function TimerControl() {
  const dispatch = useAppDispatch();
  const timerMinutes = useAppSelector(selectTimerMinutes);
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  // Only one option has room for its unit.
  const minutesWithUnit = isNarrow && isLargeText ? null : (timerMinutes ?? TIMER_OPTIONS_MINUTES[0]);
  const options = TIMER_OPTIONS_MINUTES.map((minutes) => ({
    value: minutes,
    label: minutes === minutesWithUnit ? `${minutes} min` : `${minutes}`,
    accessibilityLabel: `${minutes} minutes`,
  }));

  return (
    <View style={styles.timer}>
      {!isNarrow && <Icon icon={Timer} />}
      <View style={layoutStyles.fill}>
        <SegmentedControl
          label="Sleep timer"
          options={[...options, { value: null, label: 'Off', accessibilityLabel: 'Timer off' }]}
          value={timerMinutes}
          onChange={(minutes) => dispatch(setSleepTimer(minutes))}
        />
      </View>
    </View>
  );
}

function VolumeControl() {
  const dispatch = useAppDispatch();
  const volume = useAppSelector(selectVolume);
  return (
    <VolumeSlider label="Volume" value={volume} onChange={(value) => dispatch(setPlaybackVolume(value))} />
  );
}

/** The selected track, play and pause, volume and timer. `accessory` is drawn beside the play button. */
export function PlayerControls({ accessory }: { accessory?: ReactNode }) {
  const { selectedTrack, isPlaying, toggleTrack } = useTrackSelection();
  const padding = useScreenPadding();

  return (
    <View style={[layoutStyles.column, styles.controls, { paddingBottom: padding.bottom }]}>
      <View style={layoutStyles.row}>
        <View accessible style={layoutStyles.fill}>
          <Text variant="heading" numberOfLines={1} maxScale={1.2}>
            {selectedTrack.title}
          </Text>
          <PlaybackStatus />
        </View>
        {accessory}
        <IconButton
          label={isPlaying ? 'Pause' : 'Play'}
          icon={isPlaying ? Pause : Play}
          variant="primary"
          size={PLAY_BUTTON_SIZE}
          isIconFilled
          onPress={() => toggleTrack(selectedTrack)}
        />
      </View>
      <VolumeControl />
      <TimerControl />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xxs, paddingTop: spacing.md },
  timer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
