import { Platform } from 'react-native';

// expo-font registers each face as its own family, so styles set no fontWeight or fontStyle.
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  italic: 'Inter_400Regular_Italic',
  semiboldItalic: 'Inter_600SemiBold_Italic',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export const typography = {
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
};
