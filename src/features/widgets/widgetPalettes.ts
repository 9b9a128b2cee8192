import type { Settings } from '@/domain/settings';
import type { WidgetPalette, WidgetPalettes } from '@/services/widgets';
import { resolveThemeName, THEMES, type Theme } from '@/themes/themes';

function toPalette({ colors }: Theme): WidgetPalette {
  return {
    background: colors.card,
    text: colors.text,
    textSecondary: colors.textSecondary,
    accent: colors.accent,
    chart: colors.chart,
    track: colors.controlBackground,
  };
}

/** Returns a palette for each system appearance, which can change while the app is closed. */
export function buildWidgetPalettes(preference: Settings['theme']): WidgetPalettes {
  const lightModeTheme = THEMES[resolveThemeName(preference, false)];
  const darkModeTheme = THEMES[resolveThemeName(preference, true)];
  const defaultDarkTheme = THEMES[resolveThemeName('system', true)];
  return {
    light: toPalette(lightModeTheme),
    dark: toPalette(darkModeTheme),
    standBy: toPalette(darkModeTheme.isDark ? darkModeTheme : defaultDarkTheme),
  };
}
