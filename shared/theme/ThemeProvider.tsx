import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { darkColors, lightColors, MAX_FONT_SCALE, type Colors } from './tokens';

export type ThemeMode = 'system' | 'light' | 'dark';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system and in-app text sizes combined. */
  fontScale: number;
  /** True when side-by-side content must stack for its text to fit. */
  isLargeText: boolean;
}

/** Below this screen width, in points divided by `fontScale`, two text columns no longer fit. */
const MIN_TWO_COLUMN_WIDTH = 290;

const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  fontScale: 1,
  isLargeText: false,
});

type ThemeProviderProps = PropsWithChildren<{ mode: ThemeMode; textScale: number }>;

export function ThemeProvider({ mode, textScale, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const window = useWindowDimensions();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';
  const fontScale = Math.min(window.fontScale * textScale, MAX_FONT_SCALE);
  const isLargeText = window.width / fontScale < MIN_TWO_COLUMN_WIDTH;
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, fontScale, isLargeText }),
    [isDark, fontScale, isLargeText],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
