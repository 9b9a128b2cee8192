import type { TextSizeService } from '@/services/system';
import textVariants from '@/themes/textVariants.json';

const BASE_RULES = `
  body { overflow: hidden; -webkit-font-smoothing: antialiased; }
  * { scrollbar-width: none; }
  /* A phone keeps the layout, and so the scroll position, of a covered screen. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
  input:focus, textarea:focus { outline: none; }
  html[dir='rtl'] .text-left { text-align: right; }
  html[dir='rtl'] .text-right { text-align: left; }
`;

function getFontScaleRules(fontScale: number): string {
  return Object.entries(textVariants)
    .map(([name, { fontSize, lineHeight, maxScale }]) => {
      const scale = Math.min(fontScale, maxScale ?? Infinity);
      return `html .text-${name} { font-size: ${fontSize * scale}px; }
        html .leading-${name} { line-height: ${lineHeight * scale}px; }`;
    })
    .join('\n');
}

/** Does in CSS what a phone does natively: scales text, and swaps its alignment for right to left. */
export function emulatePhoneStyles(textSize: TextSizeService): void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  function updateRules(): void {
    styleElement.textContent = BASE_RULES + getFontScaleRules(textSize.getFontScale());
  }
  updateRules();
  textSize.subscribeToFontScale(updateRules);
}
