import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { gradients, type GradientName } from './tokens';

interface GradientProps {
  name: GradientName;
  style?: StyleProp<ViewStyle>;
}

/** A vertical gradient that fills its parent. */
export function Gradient({ name, style }: GradientProps) {
  return <LinearGradient colors={gradients[name]} style={[StyleSheet.absoluteFill, styles.inert, style]} />;
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
