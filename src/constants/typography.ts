import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'NotoSans_400Regular',
  medium: 'NotoSans_500Medium',
  bold: 'NotoSans_700Bold',
} as const;

export const textStyles = {
  display: { fontFamily: fontFamilies.bold, fontSize: 36, lineHeight: 48 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 34, letterSpacing: -0.3 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28 },
  label: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export const MAX_FONT_SCALE = 1.5;
