import { FlatList, StyleSheet } from 'react-native';

import type { Moment } from '../../protocol/moment';
import { Divider } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { sizes } from '../../ui/tokens';
import { MomentRow } from './MomentRow';
import { NoMoments } from './NoMoments';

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
        ListEmptyComponent={
          <NoMoments title="No Moments yet" message="Each alert is listed here with its time." />
        }
        windowSize={7}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: sizes.screenMargin },
});
