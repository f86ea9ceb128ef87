import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Gradient } from './Gradient';
import { Illustration } from './Illustration';
import { useContentWidth } from './layout';
import { radii, spacing } from './tokens';
import { useIsLargeText } from './typography';

/**
 * `focusY` is the fraction of the artwork's height that a crop keeps at its center, where it can.
 * `topMargin` is empty space above the artwork, which clears the status bar and a back button.
 */
const ARTWORK = {
  welcome: { aspectRatio: 390 / 470, focusY: 0.64, topMargin: 0 },
  permission: { aspectRatio: 390 / 380, focusY: 0.42, topMargin: 36 },
  disconnected: { aspectRatio: 390 / 340, focusY: 0.5, topMargin: 80 },
} as const;

interface HeroIllustrationProps {
  name: keyof typeof ARTWORK;
  /** The height that the content below needs. The artwork is cropped to leave it. */
  reservedHeight: number;
}

/** Full-width artwork for the `hero` of a `Screen`. It fades into the background. */
export function HeroIllustration({ name, reservedHeight }: HeroIllustrationProps) {
  const frame = useSafeAreaFrame();
  const minHeight = frame.height * 0.26;
  const availableHeight = useIsLargeText() ? minHeight : Math.max(minHeight, frame.height - reservedHeight);
  const { aspectRatio, focusY, topMargin } = ARTWORK[name];
  // In landscape, a full-width crop would leave only a strip of the artwork.
  const isLandscape = frame.width > frame.height;
  const contentWidth = useContentWidth();
  const width = isLandscape ? contentWidth : frame.width;
  const artworkHeight = width / aspectRatio;
  const height = Math.min(topMargin + artworkHeight, availableHeight);
  const cropTop = Math.min(Math.max(-topMargin, focusY * artworkHeight - height / 2), artworkHeight - height);

  return (
    <View style={[styles.frame, { width, height }, isLandscape && styles.card]}>
      <Illustration name={name} style={{ height: artworkHeight, marginTop: -cropTop }} />
      <Gradient name="fadeIn" style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignSelf: 'center' },
  card: { borderRadius: radii.card, marginTop: spacing.xxl },
  fade: { top: '82%', bottom: -1 },
});
