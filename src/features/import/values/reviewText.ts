import { compile } from 'html-to-text';

import { memoize } from '@/domain/memoize';

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const TAG_NAMES =
  'a|abbr|b|big|blockquote|br|center|cite|code|del|details|div|em|figcaption|figure|font|h[1-6]|hr|i|iframe|img|ins|li|mark|ol|p|pre|q|s|script|small|span|spoiler|strike|strong|style|sub|summary|sup|table|tbody|td|th|thead|tr|u|ul';
const INLINE_TAG_NAMES = 'a|b|em|i|span|spoiler|strong|u';
const TAG_END = String.raw`(?:\s+[\w-]+\s*=[^<>]*)?\s*/?>`;

/** A less-than sign that opens no HTML tag, as in `<sigh>` or `a<b and c>d`. */
const LITERAL_LESS_THAN = new RegExp(`<(?!/?(?:${TAG_NAMES})${TAG_END}|!--)`, 'gi');
/** An HTML parser would read the `&reg` in `?id=1&region=uk` as an entity. */
const LITERAL_AMPERSAND = /&(?!#?\w+;)/g;
const ENTITY = /&#?\w+;/g;

/** Text up to a `|` or `]`. A title can itself contain brackets, as in `火の鳥 [Phoenix]`. */
const LINK_FIELD = String.raw`(?:[^|[\]]|\[[^|[\]]*\])*`;
/** A Goodreads link to a book or an author, such as `[b:Emma|6969|…]`. Captures its label. */
const GOODREADS_LINK = new RegExp(
  String.raw`\[(?:(?:bc?|ai?):(?=${LINK_FIELD}\|)|(?:book|bookcover|author|authorimage):)(${LINK_FIELD})(?:\|${LINK_FIELD})*\]`,
  'gi',
);

/** Old Goodreads reviews contain the line break tag of its template engine. */
const LINE_BREAK_TAG = /<(?:br|haml:newline) *\/?>/gi;
const INLINE_TAG = new RegExp(`</?(?:${INLINE_TAG_NAMES})${TAG_END}`, 'gi');

const convertHtml = compile({
  wordwrap: false,
  // Deeper nesting would overflow the stack.
  limits: { maxDepth: 200 },
  preserveNewlines: true,
  whitespaceCharacters: ' \t\n\u00a0',
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'blockquote', format: 'paragraph' },
    { selector: 'hr', format: 'paragraph' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['td', 'th', 'summary'].map((selector) => ({ selector, format: 'block' })),
    ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...HEADING_TAGS.map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

/** The `pre` element keeps an entity that stands for whitespace. */
const decodeEntity = memoize((entity: string) =>
  convertHtml(`<pre>${entity}</pre>`).replace('\u00a0', ' '),
);

export function convertLineBreakTags(text: string): string {
  return text.replace(LINE_BREAK_TAG, '\n');
}

/** Converts the HTML and Goodreads links in `review` to plain text with the same line breaks. */
export function convertReviewToText(review: string): string {
  const html = convertLineBreakTags(review).replace(GOODREADS_LINK, '$1').replace(INLINE_TAG, '');
  // Most reviews have no tag left, and parsing their whole text would be much slower.
  if (!html.includes('<')) return html.replace(ENTITY, decodeEntity);
  return convertHtml(html.replace(LITERAL_AMPERSAND, '&amp;').replace(LITERAL_LESS_THAN, '&lt;'));
}
