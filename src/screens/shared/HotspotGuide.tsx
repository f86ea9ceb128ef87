import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Illustration } from '../../ui/Illustration';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/typography';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** On a shorter screen, or with large text, the instruction needs the artwork's space. */
const MIN_SCREEN_HEIGHT_FOR_ARTWORK = 700;

export function HotspotGuide({ title, message }: { title: string; message: string }) {
  const isLargeText = useIsLargeText();
  const hasArtwork = useSafeAreaFrame().height >= MIN_SCREEN_HEIGHT_FOR_ARTWORK && !isLargeText;
  useAnnouncement(`${title} ${message}`);

  return (
    <View style={styles.card}>
      {hasArtwork && <Illustration name="hotspot-guide" style={styles.artwork} />}
      <Text role="alert" color="textSecondary" style={styles.text}>
        <Text variant="rowTitle">{title}</Text>
        {'\n'}
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  artwork: { aspectRatio: 350 / 160 },
  text: { padding: spacing.lg },
});
