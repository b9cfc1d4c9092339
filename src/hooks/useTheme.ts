import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS, type Colors } from '../constants/colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: COLORS.light, isDark: false };
const DARK_THEME: Theme = { colors: COLORS.dark, isDark: true };

// A context needs one subscription to the system theme instead of one per text element.
export const ThemeContext = createContext(LIGHT_THEME);

export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
