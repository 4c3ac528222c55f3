import { createContext, use } from 'react';

import { DARK_COLORS, LIGHT_COLORS, TIMER_COLORS, WEATHER_CARD_COLORS, type Colors } from './colors';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const THEME_BY_NAME = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
  timer: { scheme: 'dark', colors: TIMER_COLORS },
  weatherCard: { scheme: 'dark', colors: WEATHER_CARD_COLORS },
} satisfies Record<string, Theme>;

export const ThemeContext = createContext<Theme>(THEME_BY_NAME.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
