import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Illustration } from '../../ui/Illustration';
import { useContentWidth } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { colors, radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/typography';

const ARTWORK_WIDTH = 350;
const ARTWORK_HEIGHTS = { 'card-camera': 196, 'card-viewer': 196, 'card-sleep-sounds': 148 } as const;

interface HomeCardProps {
  artwork: keyof typeof ARTWORK_HEIGHTS;
  title: string;
  subtitle: string;
  isLocked?: boolean;
  onPress(): void;
}

export function HomeCard({ artwork, title, subtitle, isLocked = false, onPress }: HomeCardProps) {
  const scale = useContentWidth() / ARTWORK_WIDTH;
  // Large text would cover the subject of the artwork, so it moves above it.
  const isTextSeparate = useIsLargeText();
  const isNarrow = scale < 0.9;
  const isWide = scale > 1.25;

  return (
    <Touchable
      aria-label={title}
      accessibilityHint={isLocked ? 'Your trial has ended. Opens the purchase screen.' : subtitle}
      haptic="impact"
      onPress={() => onPress()}
      style={styles.card}
    >
      <View style={[styles.text, isNarrow && styles.narrowText, !isTextSeparate && styles.floatingText]}>
        <Text
          variant={isNarrow ? 'section' : isWide ? 'banner' : 'heading'}
          maxScale={isTextSeparate ? undefined : 1.15}
        >
          {title}
        </Text>
        <Text
          variant={isNarrow ? 'caption' : isWide ? 'lead' : 'body'}
          maxScale={isTextSeparate ? undefined : 1.15}
        >
          {subtitle}
        </Text>
      </View>
      <Illustration name={artwork} style={{ height: ARTWORK_HEIGHTS[artwork] * scale }} />
      {isLocked && (
        <View style={[styles.lock, isTextSeparate ? { bottom: spacing.sm } : { top: spacing.sm }]}>
          <Icon icon={Lock} color="text" size={18} />
        </View>
      )}
      <View style={styles.border} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
  text: { gap: 2, padding: spacing.lg },
  narrowText: { gap: 0, padding: spacing.md },
  floatingText: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  lock: {
    position: 'absolute',
    right: spacing.sm,
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  border: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    pointerEvents: 'none',
  },
});
