const LIGHT_COLORS = {
  background: '#F5F4F0',
  card: '#FFFFFF',
  text: '#17212B',
  secondaryText: '#5A6571',
  primary: '#17475E',
  primaryContainer: '#E1ECF1',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#C9DCE5',
  success: '#1B6E4C',
  successContainer: '#E1F1E9',
  warning: '#83560E',
  warningContainer: '#F9EED8',
  error: '#A53A24',
  errorContainer: '#F8E6E1',
  neutral: '#4D5864',
  neutralContainer: '#E9E8E2',
  badge: '#E5AE4F',
  onBadge: '#17212B',
  divider: '#E6E5DF',
  outline: '#7C8792',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** A foreground colour that has a matching `<tone>Container` background. */
export type Tone = 'primary' | 'success' | 'warning' | 'error' | 'neutral';

const DARK_COLORS: Colors = {
  background: '#0F171D',
  card: '#19242D',
  text: '#ECF0F2',
  secondaryText: '#9FADB8',
  primary: '#8CC6E0',
  primaryContainer: '#1E3441',
  onPrimary: '#0F171D',
  onPrimarySecondary: '#1E3441',
  success: '#7FD3AB',
  successContainer: '#16332A',
  warning: '#EBBE6E',
  warningContainer: '#3A2E16',
  error: '#F2A08D',
  errorContainer: '#3F221D',
  neutral: '#B4C0C9',
  neutralContainer: '#2A3843',
  badge: '#E5AE4F',
  onBadge: '#17212B',
  divider: '#2A3843',
  outline: '#7C8B97',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
