import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenPadding } from '../../ui/layout';
import { colors, radii, spacing } from '../../ui/tokens';
import type { LiveSheetName } from './LiveSheet';
import { MomentsButton, SootheButton } from './SheetButtons';
import { TALK_BUTTON_WIDTH, TalkButton } from './TalkButton';
import { getVisibilityStyle } from './useAutoHide';

/** The horizontal space that the rail takes beside the right safe area. */
export const CONTROL_RAIL_WIDTH = TALK_BUTTON_WIDTH + spacing.xs;

function getRailSizes(screenHeight: number) {
  if (screenHeight >= 500) return { sheetButton: 68, talk: 104, gap: spacing.lg };
  if (screenHeight >= 380) return { sheetButton: 52, talk: 88, gap: spacing.xs };
  return { sheetButton: 48, talk: 64, gap: spacing.xxs };
}

interface ControlRailProps {
  isVisible: boolean;
  onInteraction(): void;
  onOpenSheet(name: LiveSheetName): void;
}

/** Soothe, Moments and talk in landscape. It is anchored to the screen, so a banner never moves it. */
export function ControlRail({ isVisible, onInteraction, onOpenSheet }: ControlRailProps) {
  const right = Math.max(useSafeAreaInsets().right, spacing.xs);
  const { bottom } = useScreenPadding();
  const { sheetButton, talk, gap } = getRailSizes(useSafeAreaFrame().height);

  return (
    <Animated.View style={[styles.frame, { right, bottom }, getVisibilityStyle(isVisible)]}>
      <View onTouchStart={onInteraction} style={[styles.rail, { gap, paddingVertical: gap + spacing.xxs }]}>
        <SootheButton size={sheetButton} labelGap={2} onPress={() => onOpenSheet('soothe')} />
        <MomentsButton size={sheetButton} labelGap={2} onPress={() => onOpenSheet('moments')} />
        <TalkButton size={talk} onExplainPermission={() => onOpenSheet('talkPermission')} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  rail: { alignItems: 'center', borderRadius: radii.sheet, backgroundColor: colors.scrim },
});
