import { PDF_PAGE } from '@/services/sharing';
import { COVER_FOIL_COLOR } from '@/themes/placeholderCover';
import { THEMES } from '@/themes/themes';

const { colors } = THEMES.sepia;

// The title page is shorter than the printable area, because WebKit prints CSS lengths about 7%
// larger than Chromium does. Engines without margin boxes omit the page numbers.
export const JOURNAL_STYLES = `
@page {
  size: A4;
  margin: ${PDF_PAGE.margin}pt;
  @bottom-center { content: counter(page); font: 9pt Body, serif; color: ${colors.textSecondary}; }
}
@page :first { @bottom-center { content: none; } }

* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  font: 10.5pt/1.55 Body, serif;
  font-variant-numeric: lining-nums;
  color: ${colors.text};
  overflow-wrap: anywhere;
  orphans: 2;
  widows: 2;
}
h1, h2, h3 { font-family: Heading, serif; font-weight: 600; line-height: 1.25; }
.book-title, .book-authors, .prose { unicode-bidi: plaintext; }
.overline { font-size: 8pt; letter-spacing: 1.4pt; text-transform: uppercase; color: ${colors.accent}; }
.definitions { position: absolute; width: 0; height: 0; }

.title-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-between;
  height: 630pt;
  margin: 46pt 20pt 0;
  padding: 40pt 24pt;
  border: 3.5pt double ${colors.accent};
  text-align: center;
  page-break-inside: avoid;
}
.journal-title { font-size: 40pt; }
.journal-size { margin-top: 6pt; font-size: 14pt; font-style: italic; color: ${colors.textSecondary}; }
.shelf {
  display: flex;
  justify-content: center;
  gap: 10pt;
  width: 360pt;
  margin: 40pt auto 32pt;
  border-bottom: 4pt solid ${colors.divider};
}
.shelf .cover { width: 60pt; height: 90pt; }
.contents-row { display: flex; align-items: baseline; gap: 6pt; width: 220pt; margin: 4pt auto; }
.leader { flex: 1; border-bottom: 0.75pt dotted ${colors.outline}; }

.title-page + .chapter { margin-top: 0; page-break-before: always; }
.chapter { margin-top: 34pt; }
.chapter-header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding-bottom: 8pt;
  border-bottom: 1pt solid ${colors.accent};
}
.chapter-title { font-size: 24pt; }

.book { padding-bottom: 12pt; border-bottom: 0.5pt solid ${colors.divider}; }
.book:last-child { border-bottom: none; padding-bottom: 0; }
.book-header { display: flex; align-items: center; gap: 16pt; padding-top: 12pt; }
.book-header, .chapter-header { page-break-inside: avoid; page-break-after: avoid; }
.book-summary { flex: 1; min-width: 0; text-align: left; }
html[dir='rtl'] .book-summary { text-align: right; }
.book-title { font-size: 14pt; }
.book-details, .quote-caption { font-size: 8.5pt; color: ${colors.textSecondary}; }
.cover { display: block; flex: none; width: 44pt; height: 66pt; border-radius: 1.5pt; object-fit: cover; }
.cover text { font-family: Heading, serif; font-weight: 600; text-anchor: middle; fill: ${COVER_FOIL_COLOR}; }
.rating { flex: none; width: 60pt; height: 12pt; color: ${colors.accent}; }
html[dir='rtl'] .rating { transform: scaleX(-1); }

.annotations { margin-inline-start: 60pt; }
.notes, .quote { margin-top: 10pt; }
.notes .overline { page-break-after: avoid; }
.prose { white-space: pre-wrap; }
.quote { padding-inline-start: 12pt; border-inline-start: 1.5pt solid ${colors.divider}; }
.quote-text { font-size: 11pt; font-style: italic; }
.unbroken { page-break-inside: avoid; }

.system-font { font-style: normal; letter-spacing: 0; text-transform: none; }
`;
