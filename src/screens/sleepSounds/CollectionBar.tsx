import Plus from 'lucide-react-native/icons/plus';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../features/hooks';
import { selectIsImporting } from '../../features/sounds/soundsSlice';
import { Icon } from '../../ui/Icon';
import { layoutStyles, useIsNarrowScreen } from '../../ui/layout';
import { pillStyle } from '../../ui/Pill';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { colors, sizes } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/typography';

const COLLECTION_OPTIONS = [
  { value: 'bundled', label: 'Library' },
  { value: 'imported', label: 'My sounds' },
] as const;
export type Collection = (typeof COLLECTION_OPTIONS)[number]['value'];

interface CollectionBarProps {
  collection: Collection;
  onCollectionChange(collection: Collection): void;
  onImport(): void;
}

/** The switch between bundled and imported sounds, and the Import button. */
export function CollectionBar({ collection, onCollectionChange, onImport }: CollectionBarProps) {
  const isImporting = useAppSelector(selectIsImporting);
  const isLargeText = useIsLargeText();
  const hasLabel = !useIsNarrowScreen() && !isLargeText;

  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <SegmentedControl
          label="Sounds to show"
          options={COLLECTION_OPTIONS}
          value={collection}
          onChange={onCollectionChange}
        />
      </View>
      <Touchable
        aria-label="Import"
        aria-busy={isImporting}
        onPress={() => onImport()}
        style={[pillStyle, !hasLabel && styles.roundButton]}
      >
        {isImporting ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon icon={Plus} color="accent" size={20} />
        )}
        {hasLabel && (
          <Text variant="pill" color="accent" maxScale={1.1}>
            Import
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  roundButton: { width: sizes.target, justifyContent: 'center', paddingHorizontal: 0 },
});
