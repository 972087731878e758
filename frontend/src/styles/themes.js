import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, lightColors } from './colors';
import { fontFamilies, typography } from './typography';

function createPaperColors(colors) {
  return {
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primary,
    tertiary: colors.source,
    onTertiary: colors.onPrimary,
    tertiaryContainer: colors.sourceTint,
    onTertiaryContainer: colors.source,
    onError: colors.onPrimary,
    errorContainer: colors.errorTint,
    onErrorContainer: colors.error,
    onBackground: colors.text,
    onSurface: colors.text,
    surfaceVariant: colors.neutralTint,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.neutralTint,
    onSurfaceDisabled: colors.muted,
    outline: colors.muted,
    outlineVariant: colors.border,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  };
}

function createNavigationTheme(colors, isDark) {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}

function createTheme(paperTheme, colors) {
  return {
    ...paperTheme,
    colors: { ...paperTheme.colors, ...createPaperColors(colors), ...colors },
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
    }),
    navigation: createNavigationTheme(colors, paperTheme.dark),
    // The values of the `tone` prop: a foreground colour and the background that it is legible on.
    tones: {
      primary: { color: colors.primary, tint: colors.primaryTint },
      source: { color: colors.source, tint: colors.sourceTint },
      warning: { color: colors.warning, tint: colors.warningTint },
      error: { color: colors.error, tint: colors.errorTint },
      success: { color: colors.success, tint: colors.successTint },
      neutral: { color: colors.muted, tint: colors.neutralTint },
    },
    fontFamilies,
    typography,
    spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
    radius: { tile: 10, card: 12, chip: 20, sheet: 20, full: 999 },
    shadows: {
      card: '0 1px 2px rgba(15, 20, 26, 0.1)',
      floating: '0 4px 12px rgba(0, 50, 110, 0.3)',
    },
    minTouchSize: 44,
    pressedOpacity: 0.6,
    disabledOpacity: 0.4,
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);
