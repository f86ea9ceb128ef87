import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { pressTalk } from '../../features/session/commands';
import { selectTalkStatus, type TalkStatus } from '../../features/session/selectors';
import { talkReleased } from '../../features/session/viewerSlice';
import { Glow } from '../../ui/Glow';
import { Gradient } from '../../ui/Gradient';
import { HapticsContext } from '../../ui/HapticsContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { createActivationProps } from '../shared/activationProps';

const LABELS: Record<TalkStatus, string> = {
  idle: 'Hold to talk',
  connecting: 'Connecting…',
  talking: 'Release to listen',
  failed: 'Failed. Hold again',
  noPermission: 'Talk is off',
  unavailable: 'Can’t talk now',
};
/** Fits the longest label, so that the neighboring buttons never move. */
export const TALK_BUTTON_WIDTH = 136;
const RING_WIDTH = 8;
/** How far a thumb can slide off the button before speech stops. */
const PRESS_RETENTION_OFFSET = 120;

interface TalkButtonProps {
  size: number;
  onExplainPermission(): void;
}

/** Held to talk. With a screen reader, one activation starts speech and the next one stops it. */
export function TalkButton({ size, onExplainPermission }: TalkButtonProps) {
  const dispatch = useAppDispatch();
  const playHaptic = useContext(HapticsContext);
  const status = useAppSelector(selectTalkStatus);
  const isPressed = status === 'connecting' || status === 'talking';
  const isAvailable = status !== 'noPermission' && status !== 'unavailable';
  useAnnouncement(status === 'failed' ? 'Talk failed' : null);

  useEffect(() => {
    if (status === 'talking') playHaptic('impact');
  }, [playHaptic, status]);
  // A fault or a rotation can remove the button during a press, and no press-out event follows.
  useEffect(() => () => void dispatch(talkReleased()), [dispatch]);

  const holdProps = {
    accessibilityHint: isPressed ? 'Double tap to stop talking' : 'Double tap to start talking',
    ...createActivationProps('Talk', () => dispatch(isPressed ? talkReleased() : pressTalk())),
    pressRetentionOffset: PRESS_RETENTION_OFFSET,
    onPressIn: () => dispatch(pressTalk()),
  };

  return (
    <Touchable
      aria-label={LABELS[status]}
      isDisabled={status === 'unavailable'}
      onPressOut={() => dispatch(talkReleased())}
      {...(status === 'noPermission' ? { onPress: () => onExplainPermission() } : holdProps)}
      style={styles.button}
    >
      <View
        style={[styles.ring, isAvailable && styles.availableRing, status === 'talking' && styles.talkingRing]}
      >
        {isAvailable && <Glow size={size * 2} opacity={status === 'talking' ? 0.5 : 0.22} />}
        <View style={[styles.disc, { width: size, height: size }]}>
          {isAvailable && <Gradient name="primary" />}
          <Icon
            icon={isAvailable ? Mic : MicOff}
            color={isAvailable ? 'onAccent' : 'textMuted'}
            size={size * 0.36}
          />
        </View>
      </View>
      <Text
        variant="pill"
        color={isAvailable ? 'accent' : 'textSecondary'}
        isCentered
        maxScale={1}
        numberOfLines={1}
      >
        {LABELS[status]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TALK_BUTTON_WIDTH, alignItems: 'center', gap: spacing.xxs },
  ring: { padding: RING_WIDTH, borderRadius: radii.round },
  availableRing: { backgroundColor: 'rgba(255, 191, 107, 0.1)' },
  talkingRing: { backgroundColor: 'rgba(255, 191, 107, 0.4)' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.surfaceControl,
  },
});
