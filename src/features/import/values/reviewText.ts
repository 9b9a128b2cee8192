import { compile } from 'html-to-text';

const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const TAG_NAMES =
  'a|abbr|b|big|blockquote|br|center|cite|code|del|div|em|figcaption|figure|font|h[1-6]|hr|i|iframe|img|ins|li|mark|ol|p|pre|q|s|script|small|span|spoiler|strike|strong|style|sub|sup|table|tbody|td|th|thead|tr|u|ul';

/** A less-than sign that opens no HTML tag, as in `<sigh>` or `a<b and c>d`. */
const LITERAL_LESS_THAN = new RegExp(
  String.raw`<(?!/?(?:${TAG_NAMES})(?:\s+[\w-]+\s*=[^<>]*)?\s*/?>|!--)`,
  'gi',
);

/** A Goodreads link to a book or an author, such as `[b:Emma|6969|…]`. Captures its label. */
const GOODREADS_LINK =
  /\[(?:(?:b|bc|a|ai):([^|[\]]*)\|[^[\]]*|(?:book|bookcover|author|authorimage):([^|[\]]*)(?:\|[^[\]]*)?)\]/gi;

const LINE_BREAK_TAG = /<br *\/?>/gi;
const EMPHASIS_TAG = /<\/?(?:b|i|u|em|strong)>/gi;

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
    ...['td', 'th'].map((selector) => ({ selector, format: 'block' })),
    ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...HEADING_TAGS.map((selector) => ({ selector, format: 'paragraph' })),
  ],
});

/** Converts the HTML and Goodreads links in `review` to plain text with the same line breaks. */
export function convertReviewToText(review: string): string {
  // Most reviews have no other markup than these tags, and so avoid the much slower HTML parser.
  const html = review
    .replace(GOODREADS_LINK, '$1$2')
    .replace(LINE_BREAK_TAG, '\n')
    .replace(EMPHASIS_TAG, '');
  const hasMarkup = html.includes('<') || html.includes('&');
  return hasMarkup ? convertHtml(html.replace(LITERAL_LESS_THAN, '&lt;')) : html;
}
