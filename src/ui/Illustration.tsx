import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ILLUSTRATIONS, type IllustrationName } from './illustrationSources';

interface IllustrationProps {
  name: IllustrationName;
  /** Sets the size. The artwork covers it. */
  style: StyleProp<ViewStyle>;
}

/** Decorative artwork, hidden from screen readers. */
export function Illustration({ name, style }: IllustrationProps) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image source={ILLUSTRATIONS[name]} resizeMode="cover" fadeDuration={0} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  image: { width: '100%', height: '100%' },
});
