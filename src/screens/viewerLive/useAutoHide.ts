import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { durationsMs } from '../../ui/tokens';

const HIDE_DELAY_MS = 5_000;
const FADE_TRANSITION = {
  transitionProperty: 'opacity',
  transitionDuration: durationsMs.transition,
} as const;

const styles = StyleSheet.create({
  visible: { opacity: 1, pointerEvents: 'auto' },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

/** Returns the style that fades an `Animated.View` of controls. Hidden controls take no touches. */
export function getVisibilityStyle(isVisible: boolean) {
  return [FADE_TRANSITION, isVisible ? styles.visible : styles.hidden];
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);
  return isEnabled;
}

/**
 * Hides controls `HIDE_DELAY_MS` after the last `showControls` call. They stay visible while `canHide`
 * is false and while a screen reader runs.
 */
export function useAutoHide(canHide: boolean): { areControlsVisible: boolean; showControls(): void } {
  const { clock } = useServices();
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [interactionCount, setInteractionCount] = useState(0);
  const [isHidden, setIsHidden] = useState(false);
  const isEnabled = canHide && !isScreenReaderEnabled;

  useEffect(() => {
    if (!isEnabled) return;
    const cancelTimer = clock.setTimeout(() => setIsHidden(true), HIDE_DELAY_MS);
    return () => {
      cancelTimer();
      setIsHidden(false);
    };
  }, [clock, isEnabled, interactionCount]);

  return { areControlsVisible: !isHidden, showControls: () => setInteractionCount((count) => count + 1) };
}
