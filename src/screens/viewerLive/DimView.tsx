import { StatusBar, StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../features/hooks';
import { dimChanged } from '../../features/session/viewerSlice';
import { layoutStyles, useScreenPadding } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { SessionClock } from '../shared/SessionClock';
import { useBrightness } from '../shared/useBrightness';
import { LevelMeter } from './LevelMeter';
import { LiveAlerts } from './LiveAlerts';
import { RoomDetail, RoomHeadline } from './RoomStatus';
import { SoundHistory } from './SoundHistory';
import { StatusLabel } from './StatusPill';

const DIM_BRIGHTNESS = 0.05;
const WAKE_LABEL = 'Tap to show video';

/** The near-black, audio-only view. A tap anywhere returns to the video. */
export function DimView() {
  const dispatch = useAppDispatch();
  const padding = useScreenPadding();
  useBrightness(DIM_BRIGHTNESS);

  return (
    <View style={[styles.view, { paddingTop: padding.top }]}>
      <StatusBar hidden />
      <Touchable
        aria-label={WAKE_LABEL}
        feedback="none"
        onPress={() => dispatch(dimChanged(false))}
        style={[styles.wakeTarget, { paddingBottom: padding.bottom + spacing.sm }]}
      >
        <Text variant="label" color="cameraText" maxScale={1.5}>
          {WAKE_LABEL}
        </Text>
      </Touchable>
      <LiveAlerts isCompact style={layoutStyles.column} />
      <View style={styles.status}>
        <View style={styles.dimmed}>
          <StatusLabel />
        </View>
        <SessionClock variant="clock" color="cameraText" />
        <RoomHeadline variant="heading" color="cameraText" isCentered maxScale={1.2} />
        <RoomDetail color="cameraTextMuted" isCentered maxScale={1.2} />
        <View style={[layoutStyles.row, styles.dimmed]}>
          <SoundHistory width={160} height={40} sampleCount={30} />
          <LevelMeter height={40} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { ...StyleSheet.absoluteFill, backgroundColor: colors.cameraBackground },
  wakeTarget: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'flex-end' },
  status: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: sizes.alarmButton,
    pointerEvents: 'none',
  },
  dimmed: { opacity: 0.75 },
});
