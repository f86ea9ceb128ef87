import Music from 'lucide-react-native/icons/music';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppSelector } from '../../features/hooks';
import type { RootState } from '../../features/rootReducer';
import { selectCameraStatus } from '../../features/session/cameraStatusSlice';
import { selectIsStarted, selectSession } from '../../features/session/sessionSlice';
import { findTrack } from '../../features/sounds/catalog';
import { selectImportedTracks } from '../../features/sounds/soundsSlice';
import { formatPercent } from '../../ui/format';
import { Glow } from '../../ui/Glow';
import { Icon, type IconComponent } from '../../ui/Icon';
import { layoutStyles } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii, spacing, type ColorName } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getBatteryIcon } from '../shared/batteryIcon';
import { SessionClock } from '../shared/SessionClock';

const MONITORING_LABEL = 'Monitoring';
const CRESCENT_PATH = 'M21 1A23 23 0 1 0 47 31A20.5 20.5 0 0 1 21 1Z';

function selectStatusLabel(state: RootState): string {
  const session = selectSession(state);
  if (session.state === 'paired') return 'Paired. Tap Start on the Viewer.';
  if (session.isPaused) return 'Paused by the Viewer';
  if (session.state === 'reconnecting') return 'Reconnecting';
  return selectCameraStatus(state).interruption === null ? MONITORING_LABEL : 'Camera interrupted';
}

function useDetail(): { icon: IconComponent; text: string } {
  const { battery, playback, isTalkAudible } = useAppSelector(selectCameraStatus);
  const track = findTrack(playback.trackId, useAppSelector(selectImportedTracks));
  if (isTalkAudible) return { icon: Volume2, text: 'The Viewer is talking' };
  if (playback.isPlaying && track) return { icon: Music, text: `Playing ${track.title}` };
  const levelPrefix = battery.level === null ? '' : `${formatPercent(battery.level)} · `;
  return { icon: getBatteryIcon(battery), text: `${levelPrefix}Keep this screen open` };
}

/** Nothing here is animated, because the Camera shows it for hours while it encodes video. */
export function CameraStatusDisplay({ color, detailColor }: { color: ColorName; detailColor: ColorName }) {
  const label = useAppSelector(selectStatusLabel);
  const isStarted = useAppSelector(selectIsStarted);
  const detail = useDetail();
  useAnnouncement(label);

  return (
    <View style={styles.display}>
      <View aria-hidden style={styles.moon}>
        <Glow size={260} opacity={0.12} />
        <Svg width={52} height={52} viewBox="0 0 48 48">
          <Path d={CRESCENT_PATH} fill={colors.accent} />
        </Svg>
      </View>
      <View style={[layoutStyles.row, isStarted ? styles.line : styles.twoLines]}>
        {label === MONITORING_LABEL && <View style={styles.dot} />}
        <Text role="heading" variant="heading" color={color} isCentered style={styles.text}>
          {label}
        </Text>
      </View>
      {isStarted && <SessionClock variant="clock" color={color} />}
      <View style={[layoutStyles.row, styles.line]}>
        <Icon icon={detail.icon} color={detailColor} size={18} />
        <Text color={detailColor} maxScale={1.3} numberOfLines={2} style={styles.text}>
          {detail.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  moon: { marginBottom: spacing.md, opacity: 0.5 },
  line: { maxWidth: '100%' },
  twoLines: { maxWidth: 210, marginBottom: spacing.xs },
  text: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.statusLive, opacity: 0.55 },
});
