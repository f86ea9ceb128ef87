import { StyleSheet, View } from 'react-native';

import type { SessionSummary } from '../../features/summary/sessionSummary';
import { MOMENT_TYPES, type MomentType } from '../../protocol/moment';
import { useIsNarrowScreen } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { spacing, type ColorName } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/typography';

const COUNT_LABELS: Record<MomentType, string> = {
  cry: 'Crying',
  loudSound: 'Loud',
  motion: 'Motion',
  person: 'People',
  empty: 'Empty',
  pet: 'Pets',
};
const MAX_SINGLE_ROW_COUNT = 999;

function getCountColor(type: MomentType, count: number): ColorName {
  if (count === 0) return 'textMuted';
  return type === 'cry' ? 'statusFault' : 'text';
}

export function MomentCounts({ summary: { counts, detectors, moments } }: { summary: SessionSummary }) {
  const isLargeText = useIsLargeText();
  const isSingleRow = !useIsNarrowScreen() && !isLargeText && moments.length <= MAX_SINGLE_ROW_COUNT;

  return (
    <View style={styles.counts}>
      {MOMENT_TYPES.map((type) => {
        const isEnabled = detectors[type === 'loudSound' ? 'cry' : type];
        const value = isEnabled ? String(counts[type]) : 'Off';
        return (
          <View
            key={type}
            accessible
            role="group"
            aria-label={`${COUNT_LABELS[type]}: ${value}`}
            style={[styles.count, !isSingleRow && styles.thirdOfRow]}
          >
            <Text variant={isEnabled ? 'banner' : 'section'} color={getCountColor(type, counts[type])}>
              {value}
            </Text>
            <Text color="textSecondary" maxScale={1.6}>
              {COUNT_LABELS[type]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.sm },
  count: { alignItems: 'center', justifyContent: 'flex-end' },
  thirdOfRow: { width: '33%' },
});
