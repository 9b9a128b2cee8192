import type { BookFormat } from '@/domain/book';

/** The first match wins: "Digital Audiobook" is audio, and "Paperback Comic" is a comic. */
const FORMAT_PATTERNS: [BookFormat, RegExp][] = [
  ['audio', /audio|audible|mp3|\bcds?\b(?!.rom)|cassette|playaway|podcast|hörbuch/],
  ['comic', /comic|graphic|manga|webtoon|single issue/],
  ['ebook', /kindle|\be.?book|nook|kobo|digital|electronic|epub|pdf|online|web.?novel|wattpad/],
  [
    'print',
    /paper|hard|soft|print|mass.?market|board|library|textbook|turtleback|roughcut|pamphlet|bound|spiral|leather|cloth|pocket|chapbook|physical|taschenbuch|gebunden|broch|broschiert|poche|relié|tapa|capa|copertina/,
  ],
];

/** Returns the format that a Binding or Format cell names. An empty cell is print. */
export function parseBookFormat(cell: string): BookFormat {
  const text = cell.normalize('NFKC').trim().toLowerCase();
  if (text === '') return 'print';
  return FORMAT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}
