import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useAppSelector } from '../../features/hooks';
import { selectPlayback } from '../../features/sounds/soundsSlice';
import { useServices } from '../../services/ServicesContext';
import { Gradient } from '../../ui/Gradient';
import { Header } from '../../ui/Header';
import { Illustration } from '../../ui/Illustration';
import { layoutStyles, useScreenPadding } from '../../ui/layout';
import { useEntranceStyle } from '../../ui/motion';
import { StarrySky } from '../../ui/StarrySky';
import { colors, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useBackButton } from '../../ui/useBackButton';
import { PlayerControls } from './PlayerControls';

/** The screen stays on while a sound plays, and may lock again once the timer has stopped it. */
function useKeepAwakeWhilePlaying() {
  const { display } = useServices();
  const isPlaying = useAppSelector((state) => selectPlayback(state).isPlaying);
  useEffect(() => {
    if (!isPlaying) return;
    display.setKeepAwake(true);
    return () => display.setKeepAwake(false);
  }, [display, isPlaying]);
}

/** The night sky over the whole screen. A tap on it hides or shows the controls. */
export function FullScreenSky({ onClose }: { onClose(): void }) {
  const [hasControls, setHasControls] = useState(true);
  const frame = useSafeAreaFrame();
  const padding = useScreenPadding();
  const fadeStyle = useEntranceStyle('fade');
  useBackButton(onClose);
  useKeepAwakeWhilePlaying();

  return (
    <Animated.View
      role="dialog"
      aria-label="Night sky"
      aria-modal
      onAccessibilityEscape={onClose}
      style={[styles.sky, fadeStyle]}
    >
      {!hasControls && <StatusBar hidden />}
      <Illustration
        name={frame.width > frame.height ? 'night-sky' : 'starry-sky'}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.stars}>
        <StarrySky />
      </View>
      <Touchable
        aria-label={hasControls ? 'Hide controls' : 'Show controls'}
        feedback="none"
        onPress={() => setHasControls(!hasControls)}
        style={StyleSheet.absoluteFill}
      />
      {hasControls && (
        <>
          <Animated.View style={[layoutStyles.column, styles.header, { marginTop: padding.top }, fadeStyle]}>
            <Header backLabel="Close night sky" backIcon={ChevronDown} onBack={onClose} />
          </Animated.View>
          <Animated.View style={[styles.controls, fadeStyle]}>
            <Gradient name="fadeIn" style={styles.controlsFade} />
            <PlayerControls />
          </Animated.View>
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sky: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', backgroundColor: colors.background },
  stars: { ...StyleSheet.absoluteFill, bottom: '44%' },
  header: { pointerEvents: 'box-none' },
  controls: { backgroundColor: colors.background },
  controlsFade: { top: -2 * spacing.xxl, bottom: '100%' },
});
