import { createContext, useContext, useMemo } from 'react';
import { Dimensions, useColorScheme, useWindowDimensions, type ScaledSize } from 'react-native';
import { COLORS, type Colors } from '../constants/colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
  window: ScaledSize;
}

// A context needs one subscription to the system's settings instead of one per text element.
export const ThemeContext = createContext<Theme>({
  colors: COLORS.light,
  isDark: false,
  window: Dimensions.get('window'),
});

export function useSystemTheme(): Theme {
  const isDark = useColorScheme() === 'dark';
  const window = useWindowDimensions();
  return useMemo(
    () => ({ colors: isDark ? COLORS.dark : COLORS.light, isDark, window }),
    [isDark, window],
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
