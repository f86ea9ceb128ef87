import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from './tokens';

/** Returns the padding that keeps a header and a bottom action clear of the system bars. */
export function useScreenPadding(): { top: number; bottom: number } {
  const insets = useSafeAreaInsets();
  return {
    top: Math.max(insets.top + spacing.xs, spacing.sm),
    bottom: Math.max(insets.bottom + spacing.xxs, spacing.md),
  };
}

const NARROW_SCREEN_WIDTH = 360;

/** True on the smallest phones, where a row must drop its decoration to fit. */
export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < NARROW_SCREEN_WIDTH;
}

const TALL_SCREEN_HEIGHT = 1_100;

/** True on an upright tablet, where a phone's content would leave a third of the screen empty. */
export function useIsTallScreen(): boolean {
  return useSafeAreaFrame().height >= TALL_SCREEN_HEIGHT;
}

/** Returns the width inside the side margins of `layoutStyles.column`. */
export function useContentWidth(): number {
  return Math.min(useSafeAreaFrame().width, sizes.maxContentWidth) - 2 * sizes.screenMargin;
}

export const layoutStyles = StyleSheet.create({
  /** Side margins, and a centered maximum width on tablets. */
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: sizes.screenMargin,
  },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
