import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { usePulseStyle } from '../../ui/motion';
import { colors, radii, type ColorName } from '../../ui/tokens';

const PULSE_PERIOD_MS = 2_400;

/** A dot with a pulsing halo, for an activity in progress. */
export function StatusDot({ color }: { color: ColorName }) {
  const pulseStyle = usePulseStyle(PULSE_PERIOD_MS);
  const fill = { backgroundColor: colors[color] };
  return (
    <View style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View style={[styles.halo, fill]} />
      </Animated.View>
      <View style={[styles.dot, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 18, height: 18, alignItems: 'center', justifyContent: 'center' },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radii.round, opacity: 0.3 },
  dot: { width: 9, height: 9, borderRadius: radii.round },
});
