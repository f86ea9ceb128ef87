import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAppDispatch, useAppSelector } from '../../features/hooks';
import { selectCameraStatus } from '../../features/session/cameraStatusSlice';
import { endSession } from '../../features/session/commands';
import { selectIsStarted } from '../../features/session/sessionSlice';
import { Gradient } from '../../ui/Gradient';
import { layoutStyles, useScreenPadding } from '../../ui/layout';
import { StarrySky } from '../../ui/StarrySky';
import { colors, spacing } from '../../ui/tokens';
import { useBackButton } from '../../ui/useBackButton';
import { EndConfirmationSheet } from '../shared/EndConfirmationSheet';
import { useBrightness } from '../shared/useBrightness';
import { CameraStatusDisplay } from './CameraStatusDisplay';
import { HoldToStopButton } from './HoldToStopButton';

const VISUAL_APPEARANCES = {
  off: { brightness: 0.05, color: 'cameraText', detailColor: 'cameraTextMuted' },
  stars: { brightness: 0.3, color: 'cameraText', detailColor: 'cameraTextMuted' },
  nightLight: { brightness: 0.4, color: 'text', detailColor: 'text' },
} as const;
/** Before Start the parent still has to read this screen. */
const PAIRED_BRIGHTNESS = 0.3;
const TEXT_BANDS = [
  [28, 60],
  [76, 100],
] as const;
/** A sudden change of light can wake the baby. */
const VISUAL_FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: 2_000 };

export function CameraActiveScreen() {
  const dispatch = useAppDispatch();
  const padding = useScreenPadding();
  const visual = useAppSelector((state) => selectCameraStatus(state).playback.visual);
  const isStarted = useAppSelector(selectIsStarted);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const { brightness, color, detailColor } = VISUAL_APPEARANCES[visual];
  useBrightness(isStarted ? brightness : PAIRED_BRIGHTNESS);
  useBackButton(() => setIsConfirmingEnd(true));

  return (
    <View style={styles.screen}>
      <StatusBar hidden />
      {visual !== 'off' && (
        <Animated.View
          key={visual}
          testID={`visual-${visual}`}
          style={[StyleSheet.absoluteFill, VISUAL_FADE_IN]}
        >
          <Gradient name={visual} />
          {visual === 'stars' && <StarrySky clearBands={TEXT_BANDS} />}
        </Animated.View>
      )}
      <View
        aria-hidden={isConfirmingEnd}
        style={[
          layoutStyles.column,
          layoutStyles.fill,
          { paddingTop: padding.top, paddingBottom: padding.bottom + spacing.xs },
        ]}
      >
        <CameraStatusDisplay color={color} detailColor={detailColor} />
        <HoldToStopButton
          color={color}
          onHoldComplete={() => dispatch(endSession())}
          onActivate={() => setIsConfirmingEnd(true)}
        />
      </View>
      {isConfirmingEnd && <EndConfirmationSheet onCancel={() => setIsConfirmingEnd(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.cameraBackground },
});
