import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { colors, sizes, type ColorName } from './tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The surrounding control or text carries its meaning for screen readers. */
export function Icon({ icon: Glyph, color = 'textSecondary', size = sizes.icon, isFilled }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} strokeWidth={2} />
    </View>
  );
}
