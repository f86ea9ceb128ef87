import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { SessionSummary } from '../../features/summary/sessionSummary';
import { formatDuration } from '../../ui/format';
import { layoutStyles, useContentWidth } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { useTimeOfDayFormat } from '../shared/useTimeOfDayFormat';
import { getTimelineGeometry, type Span } from './timelineGeometry';

const HEIGHT = 40;
const BAR_HEIGHT = 16;
const HATCH_PITCH = 6;
const MAX_TEXT_SCALE = 1.6;

function createTickPath(positions: number[], length: number): string {
  return positions.map((x) => `M${x} ${(HEIGHT - length) / 2}v${length}`).join('');
}

/** Fills each gap with slanted strokes. */
function createGapPath(gaps: Span[]): string {
  return gaps
    .map(({ start, end }) => {
      const strokeCount = Math.floor((end - start - HATCH_PITCH / 2) / HATCH_PITCH);
      const firstX = (start + end - (strokeCount - 1) * HATCH_PITCH) / 2;
      return `M${firstX + 2} 13${`l-4 14m${HATCH_PITCH + 4} -14`.repeat(strokeCount)}`;
    })
    .join('');
}

export function Timeline({ summary }: { summary: SessionSummary }) {
  const width = useContentWidth();
  const formatTime = useTimeOfDayFormat();
  const { gaps, segments, cryTicks, otherTicks } = getTimelineGeometry(summary, width);
  const gapSec = summary.gaps.reduce((total, gap) => total + gap.durationSec, 0);
  const gapCountSuffix = summary.gaps.length > 1 ? `, in ${summary.gaps.length} gaps` : '';

  return (
    <View>
      <View aria-hidden>
        <Svg width={width} height={HEIGHT} strokeLinecap="round">
          {segments.map(({ start, end }) => (
            <Rect
              key={start}
              x={start}
              y={(HEIGHT - BAR_HEIGHT) / 2}
              width={end - start}
              height={BAR_HEIGHT}
              rx={Math.min(BAR_HEIGHT, end - start) / 2}
              fill={colors.timeline}
            />
          ))}
          <Path d={createGapPath(gaps)} stroke={colors.statusFault} strokeWidth={2} />
          <Path d={createTickPath(otherTicks, 22)} stroke={colors.accent} strokeWidth={3} />
          <Path d={createTickPath(cryTicks, 34)} stroke={colors.statusFault} strokeWidth={4} />
        </Svg>
      </View>
      <View
        accessible
        role="group"
        aria-label={`From ${formatTime(summary.startedAt)} to ${formatTime(summary.endedAt)}`}
        style={styles.times}
      >
        <Text variant="label" maxScale={MAX_TEXT_SCALE}>
          {formatTime(summary.startedAt)}
        </Text>
        <Text variant="label" maxScale={MAX_TEXT_SCALE}>
          {formatTime(summary.endedAt)}
        </Text>
      </View>
      {gaps.length > 0 && (
        <View style={[layoutStyles.row, styles.gapCaption]}>
          <Text aria-hidden maxScale={MAX_TEXT_SCALE} variant="label" color="statusFault">
            {'//'}
          </Text>
          <Text color="statusFault" maxScale={MAX_TEXT_SCALE} style={layoutStyles.fill}>
            Not monitored for {formatDuration(Math.ceil(gapSec))}
            {gapCountSuffix}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  gapCaption: { marginTop: spacing.xxs },
});
