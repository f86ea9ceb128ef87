import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { Gradient } from './Gradient';
import { layoutStyles, useScreenPadding } from './layout';
import { colors, durationsMs, spacing } from './tokens';

const BACKDROP_TRANSITION = {
  transitionProperty: 'opacity',
  transitionDuration: durationsMs.transition,
} as const;

interface ScreenProps {
  /** A fixed row at the top. With `hero` it floats over the artwork. */
  header?: ReactNode;
  /** Full-width artwork that starts under the status bar and scrolls with the content. */
  hero?: ReactNode;
  /** Fixed at the bottom, inside the side margins. */
  footer?: ReactNode;
  /** Fixed at the bottom, edge to edge. It applies the bottom safe area itself. */
  bottomPanel?: ReactNode;
  /** An open sheet. The rest of the screen is hidden from screen readers meanwhile. */
  overlay?: ReactNode;
  /** False when `children` is a list that scrolls itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  hero,
  footer,
  bottomPanel,
  overlay,
  isScrollable = true,
  contentStyle,
  children,
}: ScreenProps) {
  const padding = useScreenPadding();
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingBottom = footer || bottomPanel ? spacing.sm : padding.bottom;

  return (
    <View style={styles.screen}>
      {!hero && <Gradient name="screen" style={styles.gradient} />}
      <View aria-hidden={Boolean(overlay)} style={layoutStyles.fill}>
        <View style={[styles.top, { paddingTop: padding.top }, Boolean(hero) && styles.floatingTop]}>
          {hero && <Gradient name="fadeOut" style={[styles.statusBarScrim, { height: padding.top }]} />}
          {hero && (
            <Animated.View
              style={[styles.topBackdrop, BACKDROP_TRANSITION, { opacity: isScrolled ? 1 : 0 }]}
            />
          )}
          {header && <View style={[layoutStyles.column, styles.header]}>{header}</View>}
        </View>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            scrollEventThrottle={50}
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.md)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
          >
            {hero}
            <View style={[layoutStyles.column, styles.scrollContent, contentStyle]}>{children}</View>
          </ScrollView>
        ) : (
          <View style={[layoutStyles.column, layoutStyles.fill, contentStyle]}>{children}</View>
        )}
        {footer && (
          <View>
            <Gradient name="fadeIn" style={styles.scrollFade} />
            <View style={[layoutStyles.column, styles.footer, { paddingBottom: padding.bottom }]}>
              {footer}
            </View>
          </View>
        )}
        {bottomPanel}
      </View>
      {overlay}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  gradient: { height: 420 },
  top: { zIndex: 1, pointerEvents: 'box-none' },
  floatingTop: { position: 'absolute', top: 0, left: 0, right: 0 },
  topBackdrop: { ...StyleSheet.absoluteFill, pointerEvents: 'none', backgroundColor: colors.background },
  statusBarScrim: { opacity: 0.7 },
  header: { paddingBottom: spacing.sm, pointerEvents: 'box-none' },
  scrollContent: { flexGrow: 1 },
  scrollFade: { top: -spacing.sm, height: spacing.sm },
  footer: { gap: spacing.xs, paddingTop: spacing.xs },
});
