import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import type { Theme } from './palettes';

export function toPaperTheme({ dark, colors, accents }: Theme): typeof MD3LightTheme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onSolid,
      primaryContainer: accents.blue.tint,
      onPrimaryContainer: accents.blue.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.sheet,
      onSurface: colors.text,
      surfaceVariant: accents.grey.tint,
      onSurfaceVariant: colors.muted,
      outline: accents.grey.solid,
      outlineVariant: colors.divider,
      error: accents.red.text,
      backdrop: colors.scrim,
    },
  };
}

export function toNavigationTheme({ dark, colors, accents }: Theme): NavigationTheme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.sheet,
      text: colors.text,
      border: colors.divider,
      notification: accents.red.solid,
    },
  };
}
