import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSetting } from '@/stores/useSetting';

import { resolveThemeName, THEMES } from './themes';
import { ThemeScope } from './ThemeScope';

/** Applies the theme setting to the app, the status bar and the window. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const [preference] = useSetting('theme');
  const isSystemDark = useColorScheme() === 'dark';
  const theme = THEMES[resolveThemeName(preference, isSystemDark)];

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeScope theme={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeScope>
  );
}
