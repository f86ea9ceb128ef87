import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from './tokens';
import { useTextVariant, type TextVariant } from './typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, so that a running clock does not shift. */
  isTabular?: boolean;
  /** Overrides the variant's largest text scale, for a control that cannot grow. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  maxScale,
  style,
  ...props
}: TextProps) {
  const variantProps = useTextVariant(variant, maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={variantProps.maxFontSizeMultiplier}
      style={[
        variantProps.style,
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
