import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { ListRow, type ListRowProps } from './ListRow';
import { colors, durationsMs, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

const THUMB_TRANSITION = { transitionProperty: 'transform', transitionDuration: durationsMs.press } as const;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch that the whole row operates. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const toggle = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, THUMB_TRANSITION, isOn && styles.thumbOn]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      feedback="fade"
      onPress={() => onChange(!isOn)}
    >
      <View
        importantForAccessibility="no-hide-descendants"
        style={rowProps.subtitle !== undefined && styles.twoLineRow}
      >
        <ListRow {...rowProps} trailing={toggle} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  twoLineRow: { paddingVertical: spacing.xxs },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: { backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.textMuted,
    transform: [{ translateX: 2 }, { scale: 0.84 }],
  },
  thumbOn: { backgroundColor: colors.onAccent, transform: [{ translateX: 22 }, { scale: 1 }] },
});
