import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../features/hooks';
import { selectLiveStatus, type LiveStatus } from '../../features/session/selectors';
import { selectSession, type Session } from '../../features/session/sessionSlice';
import { selectViewer } from '../../features/session/viewerSlice';
import { formatClock } from '../../ui/format';
import { Glow } from '../../ui/Glow';
import { Icon } from '../../ui/Icon';
import { useIsNarrowScreen } from '../../ui/layout';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { useElapsedSeconds } from '../shared/useElapsedSeconds';
import { LIVE_STATUS_APPEARANCES } from './liveStatusAppearance';

const MAX_RING_SIZE = 196;
const LARGE_RING_SIZE = 190;

/** Replaces the status pill's label where the cover has room to say more. */
const COVER_TITLES: Partial<Record<LiveStatus, string>> = {
  reconnecting: 'Connection lost',
  resumingVideo: 'Resuming video',
  noAudio: 'No video or sound',
  paused: 'Monitoring paused',
};

/** An opaque cover with the reason why there is no picture. It also fits picture-in-picture. */
export function VideoCover({ hasDetail }: { hasDetail?: boolean }) {
  const status = useAppSelector(selectLiveStatus);
  const isMuted = useAppSelector((state) => selectViewer(state).isMuted);
  // On the smallest phones the cover is shorter than the glow, and would cut it off.
  const hasGlow = !useIsNarrowScreen();
  const { label, icon, color } = LIVE_STATUS_APPEARANCES[status];
  return (
    <View style={[styles.cover, color === 'statusFault' && styles.faultCover]}>
      {hasGlow && <Glow size={300} color={color} opacity={0.14} />}
      <Icon icon={icon} color={color} size={32} />
      <Text variant="section" isCentered maxScale={1.2}>
        {COVER_TITLES[status] ?? label}
      </Text>
      {hasDetail && status === 'noVideo' && (
        <Text color="textSecondary" maxScale={1.2}>
          {isMuted ? 'Sound is muted.' : 'Sound is still live.'}
        </Text>
      )}
    </View>
  );
}

function ReconnectCountdown({ outage }: { outage: NonNullable<Session['outage']> }) {
  const [size, setSize] = useState(MAX_RING_SIZE);
  const remainingSec = Math.max(0, -useElapsedSeconds(outage.deadlineMs));
  const isLarge = size >= LARGE_RING_SIZE;
  const caption = (
    <Text color="textSecondary" maxScale={1}>
      to reconnect
    </Text>
  );

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(MAX_RING_SIZE, layout.height - spacing.md, layout.width - spacing.md))
      }
      style={[styles.cover, styles.faultCover, styles.countdown]}
    >
      {isLarge && <Glow size={size * 2} color="statusFault" opacity={0.2} />}
      <ProgressRing
        progress={(remainingSec * 1000) / (outage.deadlineMs - outage.lastMessageAtMs)}
        size={size}
        strokeWidth={isLarge ? 8 : 5}
        color="statusFault"
      >
        {isLarge && <Icon icon={VideoOff} color="statusFault" size={26} />}
        <Text role="timer" variant={isLarge ? 'countdown' : 'button'} isTabular maxScale={1}>
          {formatClock(remainingSec)}
        </Text>
        {isLarge && caption}
      </ProgressRing>
      {!isLarge && caption}
    </View>
  );
}

/** The cover inside the app, which counts down during an outage. */
export function DetailedVideoCover() {
  const outage = useAppSelector((state) => selectSession(state).outage);
  return outage === null ? <VideoCover hasDetail /> : <ReconnectCountdown outage={outage} />;
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  countdown: { flexDirection: 'row', gap: spacing.sm },
  faultCover: { backgroundColor: colors.faultBackground },
});
