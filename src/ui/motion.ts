import { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { durationsMs } from './tokens';

const KEYFRAMES = {
  fade: { from: { opacity: 0 } },
  rise: { from: { opacity: 0, transform: [{ translateY: 12 }] } },
  slide: { from: { transform: [{ translateY: 480 }] } },
};
const PULSE_KEYFRAMES = { from: { opacity: 1 }, to: { opacity: 0.25 } };

/** Returns the style that animates an `Animated.View` in when it mounts. Reduced motion always fades. */
export function useEntranceStyle(kind: keyof typeof KEYFRAMES): CSSAnimationProperties {
  return {
    animationName: KEYFRAMES[useReducedMotion() ? 'fade' : kind],
    animationDuration: durationsMs.transition,
    animationTimingFunction: 'ease-out',
  };
}

/** Returns the style that fades an `Animated.View` out and in forever. Reduced motion has no loop. */
export function usePulseStyle(periodMs: number): CSSAnimationProperties {
  if (useReducedMotion()) return { animationName: 'none' };
  return {
    animationName: PULSE_KEYFRAMES,
    animationDuration: periodMs / 2,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };
}
