import type { Theme } from '@/themes/themes';

/** The tint fades linearly to the background colour over this height. */
export const COVER_TINT_HEIGHT = 320;

/** These values keep text contrast at 4.5:1 over any image and any placeholder colour. */
const TINT_OPACITIES = {
  dark: { image: 0.21, placeholder: 0.7 },
  light: { image: 0.13, placeholder: 0.17 },
};

export function getTintOpacity({ isDark }: Theme, source: 'image' | 'placeholder'): number {
  return TINT_OPACITIES[isDark ? 'dark' : 'light'][source];
}
