import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useAppSelector } from '../../features/hooks';
import type { RootState } from '../../features/rootReducer';
import { selectSoundHistory, selectSoundLevel } from '../../features/session/soundLevelSlice';
import { selectViewer } from '../../features/session/viewerSlice';
import { colors, radii } from '../../ui/tokens';

const SEGMENT_COUNT = 8;
const SEGMENT_INDEXES = Array.from({ length: SEGMENT_COUNT }, (_, index) => index);
const ATTACK_TRANSITION = { transitionProperty: 'backgroundColor', transitionDuration: 80 } as const;
const RELEASE_TRANSITION = { transitionProperty: 'backgroundColor', transitionDuration: 400 } as const;

function selectLitSegmentCount(state: RootState): number {
  const { audio, isTalkPressed } = selectViewer(state);
  return audio === 'fresh' && !isTalkPressed ? Math.ceil(selectSoundLevel(state) * SEGMENT_COUNT) : 0;
}

/** The room's current sound level. It re-renders only when the number of lit segments changes. */
export function LevelMeter({ height }: { height: number }) {
  const litCount = useAppSelector(selectLitSegmentCount);
  const isAlert = useAppSelector((state) => selectSoundHistory(state).at(-1)?.kind === 'alert');
  const litStyle = [ATTACK_TRANSITION, isAlert ? styles.alertSegment : styles.litSegment];

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Sound level"
      aria-valuemin={0}
      aria-valuemax={SEGMENT_COUNT}
      aria-valuenow={litCount}
      style={[styles.meter, { height, gap: height / 26 }]}
    >
      {SEGMENT_INDEXES.map((index) => (
        <Animated.View
          key={index}
          style={[styles.segment, index < litCount ? litStyle : RELEASE_TRANSITION]}
        />
      ))}
    </View>
  );
}

export const LEVEL_METER_WIDTH = 16;

const styles = StyleSheet.create({
  meter: { width: LEVEL_METER_WIDTH, flexDirection: 'column-reverse' },
  segment: { flex: 1, borderRadius: radii.round, backgroundColor: colors.surfaceSelected },
  litSegment: { backgroundColor: colors.statusLive },
  alertSegment: { backgroundColor: colors.statusFault },
});
