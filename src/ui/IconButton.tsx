import { StyleSheet } from 'react-native';

import { Gradient } from './Gradient';
import { Icon, type IconComponent } from './Icon';
import { colors, radii, sizes } from './tokens';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'text',
  overlay: 'text',
  plain: 'textSecondary',
  primary: 'onAccent',
  onFault: 'onFault',
} as const;

interface IconButtonProps {
  /** The accessibility label. */
  label: string;
  icon: IconComponent;
  /** `overlay` has the dark backing that a control over video needs. */
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  isIconFilled?: boolean;
  onPress(): void;
}

export function IconButton({
  label,
  icon,
  variant = 'surface',
  size = sizes.target,
  isIconFilled,
  onPress,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      {variant === 'primary' && <Gradient name="primary" />}
      <Icon
        icon={icon}
        color={ICON_COLORS[variant]}
        isFilled={isIconFilled}
        size={size > sizes.target ? 26 : sizes.icon}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round, overflow: 'hidden' },
  surface: { backgroundColor: colors.surfaceControl, borderWidth: 1, borderColor: colors.divider },
  overlay: { backgroundColor: colors.scrim, borderWidth: 1, borderColor: colors.divider },
  plain: {},
  primary: { backgroundColor: colors.accent },
  onFault: { backgroundColor: 'rgba(43, 12, 10, 0.12)' },
});
