import {DefaultTheme} from '@react-navigation/native';
// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme, so importing either bundles every component.
import {DefaultTheme as DefaultPaperTheme} from 'react-native-paper';
import {darkColors, lightColors} from './colors';

/** Maps every Paper colour role to Cuspid's tokens, so that none of Paper's default purple appears. */
export function createPaperTheme({isDark, colors, tones}) {
  const inverseColors = isDark ? lightColors : darkColors;
  const accentRoles = {
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    tertiary: tones.non_clinical.text,
    onTertiary: colors.surface,
    tertiaryContainer: tones.non_clinical.container,
    onTertiaryContainer: tones.non_clinical.text,
    error: colors.error,
    onError: colors.onError,
    errorContainer: tones.error.container,
    onErrorContainer: colors.error,
  };
  const surfaceRoles = {
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: colors.divider,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.divider,
    onSurfaceDisabled: colors.outline,
    outline: colors.outline,
    outlineVariant: colors.divider,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
    inversePrimary: inverseColors.primary,
    shadow: colors.hero,
    scrim: colors.scrim,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      ...Object.fromEntries([1, 2, 3, 4, 5].map(level => [`level${level}`, colors.surface])),
    },
  };
  return {...DefaultPaperTheme, dark: isDark, colors: {...accentRoles, ...surfaceRoles}};
}

export function createNavigationTheme({isDark, colors}) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.error,
    },
  };
}
