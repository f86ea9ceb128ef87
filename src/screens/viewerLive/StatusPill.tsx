import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { isBatteryLow } from '../../features/alerts/warnings';
import { useAppSelector } from '../../features/hooks';
import { selectCameraStatus } from '../../features/session/cameraStatusSlice';
import { selectLiveStatus } from '../../features/session/selectors';
import { formatPercent } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { useIsNarrowScreen } from '../../ui/layout';
import { pillStyle } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getBatteryIcon } from '../shared/batteryIcon';
import { SessionClock } from '../shared/SessionClock';
import { StatusDot } from '../shared/StatusDot';
import { LIVE_STATUS_APPEARANCES } from './liveStatusAppearance';

/** From this screen width the pill has room for a long status beside the clock and the battery. */
const WIDE_SCREEN_WIDTH = 500;

/** The connection state as an icon and a word. */
export function StatusLabel({ maxScale }: { maxScale?: number }) {
  const status = useAppSelector(selectLiveStatus);
  const { label, icon, color } = LIVE_STATUS_APPEARANCES[status];
  useAnnouncement(label);
  return (
    <View style={[styles.item, styles.shrinking]}>
      {status === 'live' ? <StatusDot color={color} /> : <Icon icon={icon} color={color} size={18} />}
      <Text variant="pill" color={color} maxScale={maxScale} numberOfLines={1} style={styles.shrinking}>
        {label}
      </Text>
    </View>
  );
}

function CameraBattery({ maxScale }: { maxScale: number }) {
  const battery = useAppSelector((state) => selectCameraStatus(state).battery);
  const isLow = isBatteryLow(battery);
  const level = battery.level === null ? '–' : formatPercent(battery.level);
  const states = [
    battery.level === null ? 'unknown' : level,
    battery.isCharging && 'charging',
    isLow && 'low',
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={`Camera battery ${states.filter(Boolean).join(', ')}`}
      style={styles.item}
    >
      <Icon icon={getBatteryIcon(battery)} color={isLow ? 'statusFault' : 'textSecondary'} size={20} />
      <Text variant="pill" color={isLow ? 'statusFault' : 'text'} maxScale={maxScale}>
        {level}
      </Text>
    </View>
  );
}

export function StatusPill() {
  const status = useAppSelector(selectLiveStatus);
  const isNarrow = useIsNarrowScreen();
  const isWide = useSafeAreaFrame().width >= WIDE_SCREEN_WIDTH;
  const maxScale = isWide ? 1.3 : 1;
  // During an outage the battery level is outdated, and the clock would read as a second countdown.
  const hasBattery = status !== 'reconnecting';
  const hasClock = hasBattery && (isWide || status === 'live');
  const isFault = LIVE_STATUS_APPEARANCES[status].color === 'statusFault';

  return (
    <View style={[pillStyle, styles.pill, isNarrow && styles.narrow, isFault && styles.fault]}>
      <StatusLabel maxScale={maxScale} />
      {hasClock && <View style={styles.separator} />}
      {hasClock && <SessionClock variant="pill" maxScale={maxScale} />}
      {hasBattery && <View style={styles.separator} />}
      {hasBattery && <CameraBattery maxScale={maxScale} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: 14, backgroundColor: colors.surface },
  narrow: { gap: spacing.xxs, paddingHorizontal: spacing.xs },
  fault: { backgroundColor: colors.faultSurface, borderColor: colors.faultBorder },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinking: { flexShrink: 1 },
  separator: { width: 1, height: 18, backgroundColor: colors.surfaceSelected },
});
