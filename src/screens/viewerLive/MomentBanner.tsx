import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { bannerDismissed } from '../../features/alerts/alertsSlice';
import { useAppDispatch } from '../../features/hooks';
import type { Moment } from '../../protocol/moment';
import { formatDuration } from '../../ui/format';
import { Gradient } from '../../ui/Gradient';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { layoutStyles, useIsNarrowScreen } from '../../ui/layout';
import { useEntranceStyle } from '../../ui/motion';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { MOMENT_APPEARANCES } from '../shared/momentAppearance';
import { useTimeOfDayFormat } from '../shared/useTimeOfDayFormat';

const SOUND_GRADIENTS: Partial<Record<Moment['type'], 'alarm' | 'primary'>> = {
  cry: 'alarm',
  loudSound: 'primary',
};

export function MomentBanner({ moment, isCompact }: { moment: Moment; isCompact: boolean }) {
  const dispatch = useAppDispatch();
  const formatTime = useTimeOfDayFormat();
  const entranceStyle = useEntranceStyle('rise');
  const isNarrow = useIsNarrowScreen();
  const isSmall = isCompact || isNarrow;
  const gradient = SOUND_GRADIENTS[moment.type];
  const time = formatTime(moment.at);
  const timePrefix = isNarrow ? '' : 'Since ';
  useAnnouncement(`${moment.text} at ${time}`);

  return (
    <Animated.View style={[styles.banner, isSmall && styles.smallBanner, entranceStyle]}>
      {gradient && <Gradient name={gradient} />}
      <Icon icon={MOMENT_APPEARANCES[moment.type].icon} color={gradient ? 'onFault' : 'accent'} size={28} />
      <View accessible role="alert" style={layoutStyles.fill}>
        <Text variant={isSmall ? 'section' : 'banner'} color={gradient ? 'onFault' : 'text'} maxScale={1.3}>
          {moment.text}
        </Text>
        <Text variant="label" color={gradient ? 'onFault' : 'textSecondary'} maxScale={1.3} isTabular>
          {moment.durationSec >= 1
            ? `${timePrefix}${time} · ${formatDuration(moment.durationSec)}`
            : `At ${time}`}
        </Text>
      </View>
      <IconButton
        label="Dismiss alert"
        icon={X}
        variant={gradient ? 'onFault' : 'plain'}
        onPress={() => dispatch(bannerDismissed())}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
  smallBanner: {
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
