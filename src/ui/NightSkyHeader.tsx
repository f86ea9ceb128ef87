import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Gradient } from './Gradient';
import { Illustration } from './Illustration';
import { layoutStyles, useScreenPadding } from './layout';
import { Text } from './Text';
import { sizes, spacing } from './tokens';

const ARTWORK = { width: 390, height: 340, horizonY: 286, visibleHeight: 256 } as const;
const MAX_SCREEN_FRACTION = 0.36;

interface NightSkyHeaderProps {
  /** Drawn below the row of a floating `Header`. */
  title?: string;
  /** Drawn at the top of the safe area, for a screen without a `Header`. */
  children?: ReactNode;
}

/** The moon and hills for the `hero` of a `Screen`. */
export function NightSkyHeader({ title, children }: NightSkyHeaderProps) {
  const frame = useSafeAreaFrame();
  const padding = useScreenPadding();
  const scale = frame.width / ARTWORK.width;
  const horizonY = ARTWORK.horizonY * scale;
  const minHeight = Math.min(ARTWORK.visibleHeight * scale, frame.height * MAX_SCREEN_FRACTION);

  return (
    <View style={[styles.header, { minHeight, paddingTop: padding.top }]}>
      <Illustration
        name="night-sky"
        style={[styles.artwork, { height: ARTWORK.height * scale, top: (minHeight - horizonY) * 0.85 }]}
      />
      <Gradient name="fadeIn" style={styles.fade} />
      <View style={layoutStyles.column}>
        {title !== undefined && (
          <Text role="heading" variant="title" maxScale={1.1} style={styles.title}>
            {title}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { overflow: 'hidden', paddingBottom: spacing.md },
  artwork: { position: 'absolute', left: 0, right: 0 },
  fade: { top: '84%', bottom: -1 },
  title: { marginTop: sizes.target + spacing.lg },
});
