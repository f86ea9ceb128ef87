import type { EdgeInsets } from 'react-native-safe-area-context';

const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };

/** The insets of a typical device of this size: a tablet, a phone with a home button, or one with a notch. */
export function getSafeAreaInsets({ width, height }: { width: number; height: number }): EdgeInsets {
  const isLandscape = width > height;
  const isPictureInPicture = Math.min(width, height) < 300;
  if (isPictureInPicture) return NO_INSETS;
  // In a browser the safe-area provider reads the frame again only when an inset changes.
  if (Math.min(width, height) >= 600) return { ...NO_INSETS, top: 24, bottom: isLandscape ? 21 : 20 };
  if (Math.max(width, height) < 700) return isLandscape ? NO_INSETS : { ...NO_INSETS, top: 20 };
  return isLandscape ? { top: 0, right: 47, bottom: 21, left: 47 } : { ...NO_INSETS, top: 47, bottom: 34 };
}
