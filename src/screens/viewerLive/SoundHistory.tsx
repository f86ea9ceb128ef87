import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppSelector } from '../../features/hooks';
import {
  selectSoundHistory,
  SOUND_HISTORY_LENGTH,
  type SoundSample,
} from '../../features/session/soundLevelSlice';
import { colors } from '../../ui/tokens';

const BAR_WIDTH = 3;
const KIND_COLORS = {
  sound: colors.soundBar,
  alert: colors.statusFault,
  talk: colors.accent,
  gap: colors.surfaceSelected,
};
const KINDS = Object.keys(KIND_COLORS) as SoundSample['kind'][];
const MISSING_SAMPLE: SoundSample = { level: 0, kind: 'gap' };

interface SoundHistoryProps {
  width: number;
  height: number;
  sampleCount?: number;
}

/** One bar per second, the newest on the right. It is four paths, whatever the number of bars. */
export function SoundHistory({ width, height, sampleCount = SOUND_HISTORY_LENGTH }: SoundHistoryProps) {
  const history = useAppSelector(selectSoundHistory);
  const pitch = (width - BAR_WIDTH) / (sampleCount - 1);
  const paths = { sound: '', alert: '', talk: '', gap: '' };
  for (let index = 0; index < sampleCount; index += 1) {
    const { level, kind } = history[history.length - sampleCount + index] ?? MISSING_SAMPLE;
    // Squaring keeps room noise low, so that a cry stands out.
    const length = kind === 'talk' ? 0.1 : Math.max(0.1, level ** 2 * (height - BAR_WIDTH));
    const x = BAR_WIDTH / 2 + index * pitch;
    paths[kind] += `M${x.toFixed(1)} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  }

  return (
    <View aria-hidden style={styles.history}>
      <Svg width={width} height={height} strokeWidth={BAR_WIDTH} strokeLinecap="round">
        {KINDS.map((kind) => (
          <Path key={kind} d={paths[kind]} stroke={KIND_COLORS[kind]} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ history: { pointerEvents: 'none' } });
