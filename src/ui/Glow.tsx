import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors, type ColorName } from './tokens';

interface GlowProps {
  size: number;
  color?: ColorName;
  /** The opacity at the center. */
  opacity?: number;
}

/** A radial glow behind the center of its parent. It can extend past the parent's edges. */
export function Glow({ size, color = 'accent', opacity = 0.25 }: GlowProps) {
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.glow, { marginLeft: -size / 2, marginTop: -size / 2 }]}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors[color]} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={colors[color]} stopOpacity={opacity * 0.4} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', left: '50%', top: '50%', pointerEvents: 'none' },
});
