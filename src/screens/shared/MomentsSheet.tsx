import MoonStar from 'lucide-react-native/icons/moon-star';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Moment } from '../../protocol/moment';
import { Icon } from '../../ui/Icon';
import { Divider } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/tokens';
import { MomentRow } from './MomentRow';

interface MomentsSheetProps {
  /** Newest first. */
  moments: readonly Moment[];
  isInline?: boolean;
  onClose(): void;
}

export function MomentsSheet({ moments, isInline, onClose }: MomentsSheetProps) {
  return (
    <Sheet
      title="Moments"
      subtitle="Text only. No images or clips."
      hasCloseButton
      isScrollable={false}
      isInline={isInline}
      onClose={onClose}
    >
      <FlatList
        tabIndex={0}
        data={moments}
        keyExtractor={(moment) => moment.id}
        renderItem={({ item }) => <MomentRow moment={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={EmptyMoments}
        windowSize={7}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

function EmptyMoments() {
  return (
    <View style={styles.empty}>
      <Icon icon={MoonStar} color="accent" size={32} />
      <Text variant="section">No Moments yet</Text>
      <Text color="textSecondary" isCentered>
        Each alert is listed here with its time.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: sizes.screenMargin },
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
