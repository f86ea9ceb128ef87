import { ActivityIndicator, StyleSheet } from 'react-native';

import { Gradient } from './Gradient';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { colors, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './typography';

const LABEL_COLORS = { primary: 'onAccent', secondary: 'text', alarm: 'onFault', text: 'text' } as const;

interface ButtonProps {
  /** The visible text and the accessibility label. */
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconComponent;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant: enabledVariant = 'primary',
  icon,
  isIconFilled,
  isDisabled,
  isBusy = false,
  onPress,
}: ButtonProps) {
  // A faded fill looks muddy, so a disabled primary button is drawn as a secondary one.
  const variant = isDisabled && enabledVariant === 'primary' ? 'secondary' : enabledVariant;
  const color = LABEL_COLORS[variant];
  const isFilled = variant === 'primary' || variant === 'alarm';
  // A large label needs the icon's width to stay on one line.
  const hasIcon = !useIsLargeText() && !isBusy;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      haptic={isFilled ? 'impact' : 'selection'}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isFilled && <Gradient name={variant} />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {hasIcon && icon && <Icon icon={icon} color={color} isFilled={isIconFilled} size={20} />}
      <Text variant="button" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised },
  alarm: { minHeight: sizes.alarmButton, backgroundColor: colors.statusFault },
  text: { minHeight: sizes.target },
  label: { flexShrink: 1 },
});
