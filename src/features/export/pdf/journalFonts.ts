import type { PrintService } from '@/services/sharing';
import { FONT_ASSETS } from '@/themes/fonts';

const FONT_FACES = [
  {
    asset: FONT_ASSETS.PlayfairDisplay_600SemiBold,
    family: 'Heading',
    weight: 600,
    style: 'normal',
  },
  { asset: FONT_ASSETS.Lora_400Regular, family: 'Body', weight: 400, style: 'normal' },
  { asset: FONT_ASSETS.Lora_400Regular_Italic, family: 'Body', weight: 400, style: 'italic' },
];

/** Returns `@font-face` rules with the font data inlined: the print view cannot load app assets. */
export async function loadFontFaceRules(printing: PrintService): Promise<string> {
  const rules = await Promise.all(
    FONT_FACES.map(
      async ({ asset, family, weight, style }) => `@font-face {
        font-family: ${family}; font-weight: ${weight}; font-style: ${style}; font-display: swap;
        src: url(data:font/ttf;base64,${await printing.readFontBase64(asset)});
      }`,
    ),
  );
  return rules.join('');
}
