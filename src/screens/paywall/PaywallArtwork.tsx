import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Glow } from '../../ui/Glow';
import { Gradient } from '../../ui/Gradient';
import { ILLUSTRATIONS, TRACK_ARTWORK } from '../../ui/illustrationSources';
import { useScreenPadding } from '../../ui/layout';
import { colors, sizes, spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/typography';

/** The fan's size at scale 1. */
const FAN = { width: 390, height: 190 } as const;
const MIN_SCALE = 0.4;
const MAX_SCALE = 1.8;

/** From back to front. `x` is measured from the fan's center and `y` from its top. */
const TILES = [
  { source: TRACK_ARTWORK.forest, size: 100, x: -152, y: 70, angle: -17, opacity: 0.6 },
  { source: TRACK_ARTWORK['night-train'], size: 100, x: 152, y: 70, angle: 17, opacity: 0.6 },
  { source: TRACK_ARTWORK.ocean, size: 108, x: -86, y: 38, angle: -9, opacity: 0.9 },
  { source: TRACK_ARTWORK.campfire, size: 108, x: 86, y: 38, angle: 9, opacity: 0.9 },
  { source: ILLUSTRATIONS['app-icon'], size: 136, x: 0, y: 8, angle: 0, opacity: 1 },
];

interface PaywallArtworkProps {
  /** The height that the content below needs. The fan shrinks to leave it. */
  reservedHeight: number;
}

/** The app icon in a fan of track tiles, for the `hero` of a `Screen` with a `Header`. */
export function PaywallArtwork({ reservedHeight }: PaywallArtworkProps) {
  const frame = useSafeAreaFrame();
  const paddingTop = useScreenPadding().top + sizes.target + spacing.xs;
  const availableHeight = useIsLargeText() ? 0 : frame.height - paddingTop - reservedHeight;
  const scale = Math.max(
    MIN_SCALE,
    Math.min(frame.width / FAN.width, availableHeight / FAN.height, MAX_SCALE),
  );
  const spareHeight = Math.max(0, availableHeight - FAN.height * scale);

  return (
    <View
      aria-hidden
      style={{ paddingTop: paddingTop + spareHeight * 0.6, paddingBottom: spareHeight * 0.4 }}
    >
      <Gradient name="screen" style={{ height: paddingTop + 2 * FAN.height * scale }} />
      <View style={{ height: FAN.height * scale }}>
        <Glow size={FAN.width * scale} opacity={0.3} />
        {TILES.map(({ source, size, x, y, angle, opacity }) => (
          <View
            key={x}
            style={[
              styles.tile,
              {
                width: size * scale,
                height: size * scale,
                top: y * scale,
                marginLeft: (x - size / 2) * scale,
                borderRadius: size * scale * 0.23,
                transform: [{ rotate: `${angle}deg` }],
              },
            ]}
          >
            <Image source={source} fadeDuration={0} style={[styles.image, { opacity }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    position: 'absolute',
    left: '50%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.surfaceSelected,
    backgroundColor: colors.background,
  },
  image: { width: '100%', height: '100%' },
});
