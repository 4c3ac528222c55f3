import type { Phase } from '@domain/plan/phase';

export const LIGHT_COLORS = {
  background: '#F7EFE6',
  surface: '#FFFBF6',
  border: '#E8DBCC',
  inputBorder: '#94806F',
  textPrimary: '#26160E',
  textSecondary: '#6F5B4E',
  primary: '#B23E12',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FBE3D3',
  phaseDrying: '#4F8A5B',
  phaseMaillard: '#AD7A33',
  phaseDevelopment: '#7A3B22',
  warning: '#8A5200',
  warningContainer: '#FFE9BF',
  success: '#1F6B3A',
  danger: '#B3261E',
  dangerContainer: '#FBE1DE',
  scrim: '#26160E80',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#15100D',
  surface: '#241C17',
  border: '#3A2E26',
  inputBorder: '#827062',
  textPrimary: '#FAF1E8',
  textSecondary: '#B8A596',
  primary: '#FF8F5A',
  onPrimary: '#241005',
  primaryContainer: '#3E2114',
  phaseDrying: '#8CC79A',
  phaseMaillard: '#E2C398',
  phaseDevelopment: '#E0805A',
  warning: '#FFB81F',
  warningContainer: '#3D2C05',
  success: '#8CD3A0',
  danger: '#F6A39C',
  dangerContainer: '#451B17',
  scrim: '#000000A6',
};

export const TIMER_COLORS: Colors = { ...DARK_COLORS, background: '#0B0807' };

export const WEATHER_GRADIENT = ['#3B1C0E', '#7C2D10', '#B23E12'] as const;

/** For content on `WEATHER_GRADIENT`, in both themes. */
export const WEATHER_CARD_COLORS: Colors = {
  ...DARK_COLORS,
  surface: '#00000029',
  border: '#FFFFFF47',
  textPrimary: '#FFFFFF',
  textSecondary: '#FFE8D9',
  primary: '#FFD8A3',
  warning: LIGHT_COLORS.warning,
  warningContainer: LIGHT_COLORS.warningContainer,
};

export const PHASE_COLOR_NAMES: Record<Phase, ColorName> = {
  drying: 'phaseDrying',
  maillard: 'phaseMaillard',
  development: 'phaseDevelopment',
};
