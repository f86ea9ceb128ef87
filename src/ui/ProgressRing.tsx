import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming, Easing, ReduceMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { colors, type ColorName } from './tokens';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** 0 to 1, clockwise from the top. */
  progress: number;
  /** The time that the arc takes to reach a new `progress`. */
  transitionMs?: number;
  size: number;
  strokeWidth: number;
  color: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  transitionMs = 0,
  size,
  strokeWidth,
  color,
  children,
}: ProgressRingProps) {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', stroke: colors[color], strokeWidth };
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(circumference * (1 - progress), {
      duration: transitionMs,
      easing: Easing.linear,
      // The arc reports elapsed time, so reduced motion must not complete it early.
      reduceMotion: ReduceMotion.Never,
    }),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} strokeOpacity={0.2} />
          <AnimatedCircle
            {...circle}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
