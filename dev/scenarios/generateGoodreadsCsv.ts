import { unparse } from 'papaparse';

import { generateAuthorName, generateIsbn, generateText } from './generateText';
import { createRandom, type Random } from './random';

const BINDINGS = ['Paperback', 'Hardcover', 'Kindle Edition', 'Audible Audio', 'ebook'];
const SHELF_COUNT = 14;

function generateExclusiveShelf(random: Random): string {
  const fraction = random.getFraction();
  if (fraction < 0.64) return 'read';
  if (fraction < 0.97) return 'to-read';
  return fraction < 0.99 ? 'did-not-finish' : 'currently-reading';
}

function generateDate(random: Random): string {
  const parts = [random.getInteger(2012, 2025), random.getInteger(1, 12), random.getInteger(1, 28)];
  return parts.map((part) => String(part).padStart(2, '0')).join('/');
}

function generateReview(random: Random): string {
  const paragraphs = Array.from(
    { length: random.getInteger(1, 3) },
    () => `${generateText(random, random.getInteger(10, 60))}.`,
  );
  const emphasis = random.getBoolean(0.3) ? ` <i>${generateText(random, 3)}</i>` : '';
  const link = random.getBoolean(0.1) ? ' <a href="https://example.com">Notes &amp; more</a>' : '';
  return paragraphs.join('<br/><br/>') + emphasis + link;
}

function generateRow(random: Random, shelfNames: string[]): Record<string, string | number> {
  const exclusiveShelf = generateExclusiveShelf(random);
  const isRead = exclusiveShelf === 'read';
  const author = generateAuthorName(random);
  const shelves = [
    ...(isRead ? [] : [exclusiveShelf]),
    ...Array.from({ length: random.getInteger(0, 2) }, () => random.pickItem(shelfNames)),
  ];
  const finishedReadCount = random.getBoolean(0.05) ? 2 : 1;

  return {
    'Book Id': random.getInteger(1, 60_000_000),
    Title: generateText(random, random.getInteger(1, 6)),
    Author: author,
    'Author l-f': author.split(' ').reverse().join(', '),
    'Additional Authors': random.getBoolean(0.25) ? generateAuthorName(random) : '',
    ISBN: '=""',
    ISBN13: `="${random.getBoolean(0.8) ? generateIsbn(random) : ''}"`,
    'My Rating': isRead ? random.getInteger(0, 5) : 0,
    'Average Rating': random.getInteger(300, 480) / 100,
    Publisher: generateText(random, 2),
    Binding: random.pickItem(BINDINGS),
    'Number of Pages': random.getInteger(60, 900),
    'Year Published': random.getInteger(1980, 2025),
    'Original Publication Year': random.getInteger(1800, 1980),
    'Date Read': isRead && random.getBoolean(0.67) ? generateDate(random) : '',
    'Date Added': generateDate(random),
    Bookshelves: shelves.join(', '),
    'Bookshelves with positions': shelves.map((name) => `${name} (#1)`).join(', '),
    'Exclusive Shelf': exclusiveShelf,
    'My Review': isRead && random.getBoolean(0.4) ? generateReview(random) : '',
    Spoiler: '',
    'Private Notes': random.getBoolean(0.02) ? generateText(random, 8) : '',
    'Read Count': isRead ? finishedReadCount : 0,
    'Owned Copies': 0,
  };
}

/** Returns a synthetic Goodreads export with 24 columns and a review in a quarter of its rows. */
export function generateGoodreadsCsv({
  rowCount,
  seed,
}: {
  rowCount: number;
  seed: number;
}): string {
  const random = createRandom(seed);
  const shelfNames = Array.from({ length: SHELF_COUNT }, (_, index) => `shelf-${index + 1}`);
  const rows = Array.from({ length: rowCount }, () => generateRow(random, shelfNames));
  return `${unparse(rows, { newline: '\n' })}\n`;
}
