import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors, fontFamilies, MAX_FONT_SCALE, textStyles } from '@/constants';

type TextProps = NativeTextProps & {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', color = 'text', weight, align, style, ...textProps }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
