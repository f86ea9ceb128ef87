import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface CenteredMessageProps {
  icon: IconComponent;
  title: string;
  message: string;
}

/** A problem that replaces the main content of a setup screen. */
export function CenteredMessage({ icon, title, message }: CenteredMessageProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View accessible role="alert" style={styles.message}>
      <Icon icon={icon} color="statusFault" size={32} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    maxWidth: 264,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
