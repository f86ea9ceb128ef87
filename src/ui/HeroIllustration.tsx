import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Gradient } from './Gradient';
import { Illustration } from './Illustration';
import { useIsLargeText } from './typography';

const ASPECT_RATIOS = { welcome: 390 / 470, permission: 390 / 380, disconnected: 390 / 340 } as const;

interface HeroIllustrationProps {
  name: keyof typeof ASPECT_RATIOS;
  /** The height that the content below needs. The artwork is cropped to leave it. */
  reservedHeight: number;
}

/** Full-width artwork for the `hero` of a `Screen`. It fades into the background. */
export function HeroIllustration({ name, reservedHeight }: HeroIllustrationProps) {
  const frame = useSafeAreaFrame();
  const minHeight = frame.height * 0.26;
  const availableHeight = useIsLargeText() ? minHeight : Math.max(minHeight, frame.height - reservedHeight);

  return (
    <View style={{ height: Math.min(frame.width / ASPECT_RATIOS[name], availableHeight) }}>
      <Illustration name={name} style={StyleSheet.absoluteFill} />
      <Gradient name="fadeIn" style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({ fade: { top: '82%', bottom: -1 } });
