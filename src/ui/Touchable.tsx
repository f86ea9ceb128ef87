import { useContext, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { HapticsContext, type HapticKind } from './HapticsContext';
import { durationsMs } from './tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TRANSITION = {
  transitionProperty: ['transform', 'opacity'] as ('transform' | 'opacity')[],
  transitionDuration: durationsMs.press,
};

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'disabled'> {
  'aria-label': string;
  /** `fade` suits full-width rows, whose edges would move visibly under `scale`. */
  feedback?: 'scale' | 'fade' | 'none';
  haptic?: HapticKind;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a required label, a pressed state and a haptic. */
export function Touchable({
  role = 'button',
  feedback = 'scale',
  haptic = 'selection',
  isDisabled = false,
  onPress,
  onPressIn,
  onPressOut,
  style,
  ...props
}: TouchableProps) {
  const playHaptic = useContext(HapticsContext);
  const [isPressed, setIsPressed] = useState(false);

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onPress={(event) => {
        if (!onPress) return;
        playHaptic(haptic);
        onPress(event);
      }}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      style={[PRESS_TRANSITION, styles.none, style, isPressed && styles[feedback], isDisabled && styles.fade]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  none: { opacity: 1, transform: [{ scale: 1 }] },
  scale: { transform: [{ scale: 0.96 }] },
  fade: { opacity: 0.55 },
});
