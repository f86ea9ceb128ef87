import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Illustration } from '../../ui/Illustration';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

const MAX_ARTWORK_SCREEN_FRACTION = 0.22;

export function HotspotGuide({ title, message }: { title: string; message: string }) {
  const maxHeight = useSafeAreaFrame().height * MAX_ARTWORK_SCREEN_FRACTION;
  useAnnouncement(`${title} ${message}`);

  return (
    <View style={styles.card}>
      <Illustration name="hotspot-guide" style={[styles.artwork, { maxHeight }]} />
      <Text role="alert" color="textSecondary" style={styles.text}>
        <Text variant="rowTitle">{title}</Text> {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  artwork: { minWidth: '100%', aspectRatio: 350 / 160 },
  text: { padding: spacing.lg },
});
