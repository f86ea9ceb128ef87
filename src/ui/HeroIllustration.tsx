import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Gradient } from './Gradient';
import { Illustration } from './Illustration';
import { useIsLargeText } from './typography';

/** `focusY` is the fraction of the artwork's height that a crop keeps at its center, where it can. */
const ARTWORK = {
  welcome: { aspectRatio: 390 / 470, focusY: 0.64 },
  permission: { aspectRatio: 390 / 380, focusY: 0.5 },
  disconnected: { aspectRatio: 390 / 340, focusY: 0.5 },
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
  const artworkHeight = frame.width / ARTWORK[name].aspectRatio;
  const height = Math.min(artworkHeight, availableHeight);
  const cropTop = Math.min(
    Math.max(0, ARTWORK[name].focusY * artworkHeight - height / 2),
    artworkHeight - height,
  );

  return (
    <View style={[styles.frame, { height }]}>
      <Illustration name={name} style={{ height: artworkHeight, marginTop: -cropTop }} />
      <Gradient name="fadeIn" style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' }, fade: { top: '82%', bottom: -1 } });
