import { StyleSheet, View } from 'react-native';

import { CHECK_ON_BABY } from '../../features/alerts/messages';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** What failed, and that the parent must check in person. */
export function FaultMessage({ title, body }: { title: string; body: string }) {
  useAnnouncement(`${title} ${body} ${CHECK_ON_BABY}`);
  return (
    <View accessible role="alert" style={styles.message}>
      <Text variant="title" color="statusFault">
        {title}
      </Text>
      <Text variant="lead">{body}</Text>
      <Text variant="rowTitle">{CHECK_ON_BABY}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ message: { gap: spacing.xxs } });
