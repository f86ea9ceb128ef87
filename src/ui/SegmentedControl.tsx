import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Replaces a `label` that is unclear when read alone, such as "15". */
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="pill" color={isSelected ? 'accent' : 'textSecondary'} numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: sizes.target / 2,
    backgroundColor: colors.surfaceRaised,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selectedSegment: { borderColor: colors.accent, backgroundColor: colors.surfaceSelected },
});
