import Square from 'lucide-react-native/icons/square';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { durationsMs, spacing, type ColorName } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { createActivationProps } from '../shared/activationProps';

const HOLD_DURATION_MS = 1_500;

interface HoldToStopButtonProps {
  color: ColorName;
  onHoldComplete(): void;
  /** Called instead of `onHoldComplete` when a screen reader activates the button. */
  onActivate(): void;
}

export function HoldToStopButton({ color, onHoldComplete, onActivate }: HoldToStopButtonProps) {
  const { clock } = useServices();
  const [isHeld, setIsHeld] = useState(false);
  const completeHold = useEffectEvent(onHoldComplete);

  useEffect(() => {
    if (isHeld) return clock.setTimeout(() => completeHold(), HOLD_DURATION_MS);
  }, [clock, isHeld]);

  return (
    <Touchable
      aria-label="Hold to Stop"
      {...createActivationProps('Stop', onActivate)}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={styles.button}
    >
      <ProgressRing
        progress={isHeld ? 1 : 0}
        transitionMs={isHeld ? HOLD_DURATION_MS : durationsMs.press}
        size={88}
        strokeWidth={3}
        color={color}
      >
        <Icon icon={Square} color={color} isFilled />
      </ProgressRing>
      <Text variant="label" color={color} maxScale={1.5}>
        {isHeld ? 'Keep holding' : 'Hold to Stop'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm } });
