import type { ThemeName } from '@/domain/settings';

import themeTokens from './themes.json';

export type Theme = (typeof themeTokens)[ThemeName];
export type ColorToken = keyof Theme['colors'];
export type FontRole = keyof Theme['fonts'];

export const THEMES: Record<ThemeName, Theme> = themeTokens;

export const SHADOWS = {
  cover: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.3)' },
  paper: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)' },
  floating: { boxShadow: '0 6px 18px rgba(0, 0, 0, 0.22)' },
};

/** Reanimated skips this animation when Reduce Motion is on. */
export const GENTLE_SPRING = { damping: 26, stiffness: 260, mass: 0.7 };

export function resolveThemeName(
  preference: ThemeName | 'system',
  isSystemDark: boolean,
): ThemeName {
  if (preference !== 'system') return preference;
  return isSystemDark ? 'burgundy' : 'sepia';
}
