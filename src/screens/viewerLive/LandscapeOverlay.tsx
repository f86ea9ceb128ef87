import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles, useScreenPadding } from '../../ui/layout';
import { Pill, pillStyle } from '../../ui/Pill';
import { colors, durationsMs, radii, spacing } from '../../ui/tokens';
import { FlipCameraButton } from '../shared/FlipCameraButton';
import { LevelMeter } from './LevelMeter';
import type { LiveSheetName } from './LiveSheet';
import { RoomHeadline } from './RoomStatus';
import { MomentsButton, SootheButton } from './SheetButtons';
import { SoundHistory } from './SoundHistory';
import { StatusPill } from './StatusPill';
import { TalkButton } from './TalkButton';
import { DarknessBadge, DimButton, MuteButton, PictureInPictureButton } from './VideoTools';

const FADE_TRANSITION = {
  transitionProperty: 'opacity',
  transitionDuration: durationsMs.transition,
} as const;
const MIN_WIDTH_FOR_SOUND_PILL = 720;
const MIN_HEIGHT_FOR_LARGE_RAIL = 500;

interface LandscapeOverlayProps {
  areControlsVisible: boolean;
  /** True while a sheet or a fault is beside the video. Only the status and End remain. */
  hasSidePanel: boolean;
  onInteraction(): void;
  onOpenSheet(name: LiveSheetName): void;
}

function SoundPill() {
  return (
    <View style={[pillStyle, styles.soundPill]}>
      <RoomHeadline variant="pill" maxScale={1} />
      <SoundHistory width={52} height={28} sampleCount={10} />
      <LevelMeter height={28} />
    </View>
  );
}

function ControlRail({ onOpenSheet }: Pick<LandscapeOverlayProps, 'onOpenSheet'>) {
  const isLarge = useSafeAreaFrame().height >= MIN_HEIGHT_FOR_LARGE_RAIL;
  const buttonProps = { size: isLarge ? 68 : 48, labelGap: spacing.xxs };
  return (
    <View style={[styles.rail, isLarge && styles.largeRail]}>
      <View style={styles.railButtons}>
        <SootheButton {...buttonProps} onPress={() => onOpenSheet('soothe')} />
        <MomentsButton {...buttonProps} onPress={() => onOpenSheet('moments')} />
      </View>
      <TalkButton size={isLarge ? 104 : 80} onExplainPermission={() => onOpenSheet('talkPermission')} />
    </View>
  );
}

/** The controls over landscape video. They fade, and the status pill never does. */
export function LandscapeOverlay({
  areControlsVisible,
  hasSidePanel,
  onInteraction,
  onOpenSheet,
}: LandscapeOverlayProps) {
  const insets = useSafeAreaInsets();
  const padding = useScreenPadding();
  const hasSoundPill = useSafeAreaFrame().width >= MIN_WIDTH_FOR_SOUND_PILL;
  const fadeStyle = [FADE_TRANSITION, areControlsVisible ? styles.visible : styles.hidden];
  const edgeStyle = {
    top: padding.top,
    bottom: padding.bottom,
    left: Math.max(insets.left, spacing.sm),
    right: hasSidePanel ? spacing.sm : Math.max(insets.right, spacing.xs),
  };

  return (
    <View onTouchStart={onInteraction} style={[styles.overlay, edgeStyle]}>
      <View style={styles.main}>
        <View style={[layoutStyles.row, styles.statusRow]}>
          <StatusPill />
          <DarknessBadge />
        </View>
        <Animated.View style={[styles.tools, fadeStyle]}>
          <Pill label="End" color="text" onPress={() => onOpenSheet('end')} />
          {!hasSidePanel && (
            <View style={layoutStyles.row}>
              <DimButton />
              <FlipCameraButton />
              <MuteButton />
              <PictureInPictureButton />
              {hasSoundPill && <SoundPill />}
            </View>
          )}
        </Animated.View>
      </View>
      {!hasSidePanel && (
        <Animated.View style={[styles.railFrame, fadeStyle]}>
          <ControlRail onOpenSheet={onOpenSheet} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', flexDirection: 'row', pointerEvents: 'box-none' },
  main: { flex: 1, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  statusRow: { flexWrap: 'wrap', pointerEvents: 'none' },
  tools: { flex: 1, alignItems: 'flex-start', justifyContent: 'space-between' },
  visible: { opacity: 1, pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  soundPill: { backgroundColor: colors.surface },
  railFrame: { justifyContent: 'flex-end' },
  rail: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sheet,
    backgroundColor: colors.scrim,
  },
  largeRail: { gap: spacing.lg, paddingVertical: spacing.lg },
  railButtons: { flexDirection: 'row' },
});
