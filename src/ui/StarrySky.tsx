import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { usePulseStyle } from './motion';
import { colors } from './tokens';

/** Each layer fades as a whole, so a frame changes three opacities and redraws no star. */
const LAYER_PERIODS_MS = [12_000, 15_400, 19_800];
const STARS_PER_LAYER = 56;

/** Returns a fixed pseudorandom number from 0 to 1 for `seed`. */
function hashToFraction(seed: number): number {
  const value = Math.sin(seed * 12.9898) * 43758.5453;
  return value - Math.floor(value);
}

function createStars(layerIndex: number) {
  return Array.from({ length: STARS_PER_LAYER }, (_, starIndex) => {
    const seed = (layerIndex * STARS_PER_LAYER + starIndex + 1) * 4;
    return {
      x: hashToFraction(seed) * 100,
      y: hashToFraction(seed + 1) * 100,
      radius: 0.8 + hashToFraction(seed + 2) ** 3 * 1.6,
      opacity: 0.5 + hashToFraction(seed + 3) * 0.5,
    };
  });
}

/** A vertical range, in percent of the height. */
type Band = readonly [top: number, bottom: number];

interface StarrySkyProps {
  /** Ranges that hold text. No star is drawn in their middle 70%. Pass a constant. */
  clearBands?: readonly Band[];
}

function StarLayer({ index, periodMs, clearBands }: { index: number; periodMs: number } & StarrySkyProps) {
  const pulseStyle = usePulseStyle(periodMs);
  const stars = createStars(index).filter(
    ({ x, y }) => x < 15 || x > 85 || !clearBands?.some(([top, bottom]) => y >= top && y <= bottom),
  );
  return (
    <Animated.View renderToHardwareTextureAndroid style={[StyleSheet.absoluteFill, pulseStyle]}>
      <Svg width="100%" height="100%">
        {stars.map(({ x, y, radius, opacity }) => (
          <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={colors.text} opacity={opacity} />
        ))}
      </Svg>
    </Animated.View>
  );
}

/** Slowly fading stars on a transparent background that fills the parent. */
export const StarrySky = memo(function StarrySky({ clearBands }: StarrySkyProps) {
  return (
    <View aria-hidden testID="starry-sky" style={styles.sky}>
      {LAYER_PERIODS_MS.map((periodMs, index) => (
        <StarLayer key={periodMs} index={index} periodMs={periodMs} clearBands={clearBands} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ sky: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
