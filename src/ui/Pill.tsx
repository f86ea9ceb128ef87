import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, radii, sizes, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  icon?: IconComponent;
  color?: ColorName;
  /** Without it the pill is a badge. */
  onPress?(): void;
}

export function Pill({ label, icon, color = 'accent', onPress }: PillProps) {
  const content = (
    <>
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="pill" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={pillStyle}>{content}</View>;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={pillStyle}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceControl,
  },
  label: { flexShrink: 1 },
});

export const pillStyle = styles.pill;
