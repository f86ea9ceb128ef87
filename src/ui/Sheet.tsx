import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Gradient } from './Gradient';
import { IconButton } from './IconButton';
import { layoutStyles, useScreenPadding } from './layout';
import { useEntranceStyle } from './motion';
import { Text } from './Text';
import { colors, radii, sizes, spacing, type ColorName } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useBackButton } from './useBackButton';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  hasCloseButton?: boolean;
  /** False when `children` is a list that scrolls itself. The sheet then takes all available height. */
  isScrollable?: boolean;
  /** True when the parent is a region of the screen. The rest stays visible and operable. */
  isInline?: boolean;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
  onClose(): void;
}

/**
 * A bottom sheet that covers its parent while it is mounted. It is not a native modal, because a modal
 * would hide a fault that appears behind it.
 */
export function Sheet({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  hasCloseButton,
  isScrollable = true,
  isInline,
  footer,
  children,
  onClose,
}: SheetProps) {
  const padding = useScreenPadding();
  const fadeStyle = useEntranceStyle('fade');
  const slideStyle = useEntranceStyle('slide');
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  useBackButton(onClose);
  useAnnouncement(title);

  const drag = Gesture.Pan()
    .activeOffsetY(spacing.xs)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0));
    });
  const heightStyle = isScrollable ? styles.shrinking : layoutStyles.fill;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View aria-hidden style={[styles.scrim, fadeStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={() => onClose()} style={layoutStyles.fill} />
      </Animated.View>
      <Animated.View style={[styles.frame, heightStyle, slideStyle, !isInline && { marginTop: padding.top }]}>
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal={!isInline}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, heightStyle, dragStyle, { paddingBottom: padding.bottom }]}
        >
          <Gradient name="sheet" />
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <View style={layoutStyles.fill}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle !== undefined && (
                  <Text color={subtitleColor} maxScale={1.3} numberOfLines={2}>
                    {subtitle}
                  </Text>
                )}
              </View>
              {hasCloseButton && <IconButton label="Close" icon={X} onPress={onClose} />}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  shrinking: { flexShrink: 1 },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
    paddingHorizontal: sizes.screenMargin,
  },
  handle: {
    position: 'absolute',
    top: spacing.xs,
    left: '50%',
    width: 40,
    height: 4,
    marginLeft: -20,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  content: { paddingHorizontal: sizes.screenMargin },
  footer: { gap: spacing.xs, paddingTop: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
