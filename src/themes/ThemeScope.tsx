import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { createRequiredContext } from '@/services/createRequiredContext';

import type { Theme } from './themes';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

function toRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function getCssVariables({ colors, radii }: Theme): Record<string, string | number> {
  return Object.fromEntries([
    ...Object.entries(colors).map(([name, color]) => [`--color-${name}`, toRgbChannels(color)]),
    ...Object.entries(radii).map(([name, radius]) => [`--radius-${name}`, `${radius}px`]),
  ]);
}

interface ThemeScopeProps {
  theme: Theme;
  className?: string;
  children: ReactNode;
}

/** Applies `theme` to `useTheme` and to the token classes of its descendants. */
export function ThemeScope({ theme, className = 'flex-1', children }: ThemeScopeProps): ReactNode {
  const variables = useMemo(() => vars(getCssVariables(theme)), [theme]);
  return (
    <ThemeContext value={theme}>
      <View className={className} style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
