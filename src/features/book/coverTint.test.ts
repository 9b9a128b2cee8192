import { getPlaceholderDesign } from '@/themes/placeholderCover';
import { THEMES, type Theme } from '@/themes/themes';
import { buildBooks } from '@tests/builders';
import { blendColors, getContrastRatio, parseColor } from '@tests/colorContrast';

import { COVER_TINT_HEIGHT, getTintOpacity } from './coverTint';

/** Content scrolls up to the header, which ends here below the lowest status bar. */
const MIN_CONTENT_TOP = 20 + 56;
const PLACEHOLDER_COLORS = buildBooks(200).map(({ title }) => getPlaceholderDesign(title).color);

function getMinContrast({ colors }: Theme, tintColors: string[], opacity: number) {
  const visibleOpacity = opacity * (1 - MIN_CONTENT_TOP / COVER_TINT_HEIGHT);
  const ratios = tintColors.flatMap((tintColor) => {
    const background = blendColors(tintColor, colors.background, visibleOpacity);
    return [colors.textSecondary, colors.brandText].map((textColor) =>
      getContrastRatio(parseColor(textColor), background),
    );
  });
  return Math.min(...ratios);
}

describe.each(Object.entries(THEMES))('the cover tint in %s', (_, theme) => {
  it.each([
    { source: 'image', tintColors: ['#000000', '#ffffff'] },
    { source: 'placeholder', tintColors: PLACEHOLDER_COLORS },
  ] as const)('keeps 4.5:1 text contrast over any $source', ({ source, tintColors }) => {
    const opacity = getTintOpacity(theme, source);

    expect(getMinContrast(theme, [...tintColors], opacity)).toBeGreaterThanOrEqual(4.5);
  });
});
