import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '@/shared/preferences/preferences';
import {
  DARK_COLORS,
  LIGHT_COLORS,
  type Color,
  type ColorPair,
  type Colors,
  type HexColor,
  type Tone,
} from './tokens';

interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

const LIGHT_THEME: Theme = { scheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME: Theme = { scheme: 'dark', colors: DARK_COLORS };

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns the value for ThemeContext. */
export function usePreferredTheme(): Theme {
  const systemScheme = useColorScheme();
  const appearance = usePreferences((preferences) => preferences.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useColor(color: Color): HexColor {
  const { colors } = useTheme();
  return isHexColor(color) ? color : colors[color];
}

export function useColorPair(tone: Tone | ColorPair): ColorPair {
  const { colors } = useTheme();
  if (typeof tone !== 'string') return tone;
  return { foreground: colors[tone], background: colors[`${tone}-soft`] };
}

function isHexColor(color: Color): color is HexColor {
  return color.startsWith('#');
}
