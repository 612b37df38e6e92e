import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {configureFonts} from 'react-native-paper';
import {fontFamilies} from './metrics';
import {darkPalette, lightPalette, type ColorName} from './palette';

const TINT_STRENGTH = 0.14;

function mixColors(
  color: string,
  background: string,
  strength: number,
): string {
  const readChannel = (hex: string, offset: number) =>
    parseInt(hex.slice(offset, offset + 2), 16);
  const channels = [1, 3, 5].map(offset =>
    Math.round(
      readChannel(color, offset) * strength +
        readChannel(background, offset) * (1 - strength),
    ),
  );
  return `rgb(${channels.join(', ')})`;
}

function createTheme(isDark: boolean) {
  const colors = isDark ? darkPalette : lightPalette;
  const paperOverrides = {
    dark: isDark,
    fonts: configureFonts({
      config: {
        fontFamily: fontFamilies.regular,
        fontWeight: 'normal',
        letterSpacing: 0,
      },
    }),
    colors: {
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.canvas,
      surface: colors.surface,
      onSurface: colors.ink,
      onSurfaceVariant: colors.inkSoft,
      secondaryContainer: colors.surface,
      onSecondaryContainer: colors.ink,
      inverseSurface: colors.ink,
      inverseOnSurface: colors.canvas,
      outline: colors.line,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
  const navigation: NavigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.canvas,
      card: colors.surface,
      text: colors.ink,
      border: colors.line,
      notification: colors.danger,
    },
  };
  return {
    isDark,
    colors,
    paperOverrides,
    navigation,
    /** The background of a badge or notice in this colour. */
    getTint: (name: ColorName) =>
      mixColors(colors[name], colors.surface, TINT_STRENGTH),
  };
}

export const themes = {light: createTheme(false), dark: createTheme(true)};
