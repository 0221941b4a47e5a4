import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import {
  colors,
  fonts,
  maxFontScale,
  tones,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
  type Tone,
} from '../../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** A status colour, which overrides `color`. */
  tone?: Tone;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  weight,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { lineHeight, ...font } = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        font,
        // With a fixed line height, a rounding error makes iOS shrink the text to its minimum.
        textProps.adjustsFontSizeToFit ? { includeFontPadding: false } : { lineHeight },
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
