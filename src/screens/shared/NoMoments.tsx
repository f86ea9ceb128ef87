import MoonStar from 'lucide-react-native/icons/moon-star';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** Fills the space of an empty list of Moments. */
export function NoMoments({ title, message }: { title: string; message: string }) {
  return (
    <View accessible style={styles.empty}>
      <Icon icon={MoonStar} color="accent" size={32} />
      <Text variant="section" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
