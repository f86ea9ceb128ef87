import { createContext, useContext } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';

import type { FONT_SOURCES } from './fonts';

interface TextVariantStyle {
  fontFamily: keyof typeof FONT_SOURCES;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  /** The largest text scale that applies. Display sizes are already large and would break mid-word. */
  maxScale: number;
}

const DISPLAY_FONT = { fontFamily: 'Fraunces_400Regular', letterSpacing: -0.6 } as const;
const HEADING_FONT = { fontFamily: 'Fraunces_500Medium', letterSpacing: -0.3 } as const;

const TEXT_VARIANTS = {
  duration: { ...DISPLAY_FONT, fontSize: 56, lineHeight: 64, maxScale: 1.1 },
  welcome: { ...DISPLAY_FONT, fontSize: 38, lineHeight: 42, maxScale: 1.2 },
  title: { ...DISPLAY_FONT, fontSize: 34, lineHeight: 40, maxScale: 1.25 },
  banner: { ...HEADING_FONT, fontSize: 28, lineHeight: 34, maxScale: 1.35 },
  heading: { ...HEADING_FONT, fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  section: { ...HEADING_FONT, fontSize: 20, lineHeight: 26, maxScale: 1.8 },
  button: { fontFamily: 'Nunito_800ExtraBold', fontSize: 18, lineHeight: 22, maxScale: 1.6 },
  pill: { fontFamily: 'Nunito_800ExtraBold', fontSize: 16, lineHeight: 22, maxScale: 1.3 },
  rowTitle: { fontFamily: 'Nunito_700Bold', fontSize: 17, lineHeight: 22, maxScale: 2 },
  label: { fontFamily: 'Nunito_700Bold', fontSize: 16, lineHeight: 22, maxScale: 2 },
  lead: { fontFamily: 'Nunito_500Medium', fontSize: 17, lineHeight: 24, maxScale: 2 },
  body: { fontFamily: 'Nunito_500Medium', fontSize: 16, lineHeight: 22, maxScale: 2 },
  caption: { fontFamily: 'Nunito_500Medium', fontSize: 14, lineHeight: 22, maxScale: 2 },
  clock: { fontFamily: 'Nunito_300Light', fontSize: 72, lineHeight: 88, maxScale: 1 },
  countdown: { fontFamily: 'Nunito_700Bold', fontSize: 60, lineHeight: 66, maxScale: 1 },
} satisfies Record<string, TextVariantStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;

/** A text scale that applies in addition to the system font scale. */
export const TextScaleContext = createContext(1);

const LARGE_TEXT_SCALE = 1.4;

/** True when text is so large that side-by-side content must be stacked. */
export function useIsLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  return useContext(TextScaleContext) * fontScale >= LARGE_TEXT_SCALE;
}

/** Returns the `style` and `maxFontSizeMultiplier` props of a `Text` or `TextInput`. */
export function useTextVariant(
  variant: TextVariant,
  maxScaleOverride?: number,
): { style: TextStyle; maxFontSizeMultiplier: number } {
  const { maxScale, fontSize, lineHeight, ...font } = TEXT_VARIANTS[variant];
  const maxFontSizeMultiplier = maxScaleOverride ?? maxScale;
  const scale = Math.min(useContext(TextScaleContext), maxFontSizeMultiplier);
  return {
    style: { ...font, fontSize: fontSize * scale, lineHeight: lineHeight * scale },
    maxFontSizeMultiplier,
  };
}
