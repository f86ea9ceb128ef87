import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles, useScreenPadding } from '../../ui/layout';
import { Pill, pillStyle } from '../../ui/Pill';
import { colors, spacing } from '../../ui/tokens';
import { FlipCameraButton } from '../shared/FlipCameraButton';
import { CONTROL_RAIL_WIDTH } from './ControlRail';
import { LevelMeter } from './LevelMeter';
import { RoomHeadline } from './RoomStatus';
import { SoundHistory } from './SoundHistory';
import { StatusPill } from './StatusPill';
import { getVisibilityStyle } from './useAutoHide';
import { DarknessBadge, DimButton, MuteButton, PictureInPictureButton } from './VideoTools';

const MIN_WIDTH_FOR_HEADLINE = 720;

interface LandscapeOverlayProps {
  areControlsVisible: boolean;
  /** True while a sheet or a fault is beside the video. Only the status and End remain. */
  hasSidePanel: boolean;
  onInteraction(): void;
  onEnd(): void;
}

function SoundPill() {
  const hasHeadline = useSafeAreaFrame().width >= MIN_WIDTH_FOR_HEADLINE;
  return (
    <View style={[pillStyle, styles.soundPill]}>
      {hasHeadline && <RoomHeadline variant="pill" maxScale={1} />}
      <SoundHistory width={52} height={28} sampleCount={10} />
      <LevelMeter height={28} />
    </View>
  );
}

/** The status and tools over landscape video. The tools fade, and the status pill never does. */
export function LandscapeOverlay({
  areControlsVisible,
  hasSidePanel,
  onInteraction,
  onEnd,
}: LandscapeOverlayProps) {
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  const visibilityStyle = getVisibilityStyle(areControlsVisible);
  const edgeStyle = {
    ...padding,
    left: Math.max(insets.left, spacing.sm),
    right: hasSidePanel ? spacing.xs : insets.right + CONTROL_RAIL_WIDTH,
  };

  return (
    <View onTouchStart={onInteraction} style={[styles.overlay, edgeStyle]}>
      <View style={[layoutStyles.row, styles.statusRow]}>
        <StatusPill />
        <DarknessBadge />
      </View>
      <Animated.View style={[visibilityStyle, hasSidePanel && styles.bottom]}>
        <Pill label="End" color="text" onPress={onEnd} />
      </Animated.View>
      {!hasSidePanel && (
        <Animated.View style={[layoutStyles.row, styles.bottom, visibilityStyle]}>
          <DimButton />
          <FlipCameraButton />
          <MuteButton />
          <PictureInPictureButton />
          <SoundPill />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', alignItems: 'flex-start', gap: spacing.xs, pointerEvents: 'box-none' },
  statusRow: { maxWidth: '100%', flexWrap: 'wrap', pointerEvents: 'none' },
  bottom: { marginTop: 'auto' },
  soundPill: { backgroundColor: colors.surface },
});
