import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_PAGE_COUNT, type Book } from './book';

/** Watch Connectivity rejects a large message, so the book count and title length are limited. */
export const MAX_WATCH_BOOK_COUNT = 30;
const MAX_TITLE_GRAPHEME_COUNT = 80;

export type WatchBookFields = Pick<Book, 'id' | 'title' | 'currentPage' | 'pageCount'>;

export interface WatchBook extends WatchBookFields {
  /** The highest page that the crown can select. */
  maxEndPage: number;
}

export interface WatchSnapshot {
  books: WatchBook[];
}

function truncateTitle(title: string): string {
  const graphemes = [...splitGraphemes(title)];
  if (graphemes.length <= MAX_TITLE_GRAPHEME_COUNT) return title;
  return `${graphemes.slice(0, MAX_TITLE_GRAPHEME_COUNT).join('')}…`;
}

export function buildWatchSnapshot(books: WatchBookFields[]): WatchSnapshot {
  return {
    books: books.map(({ id, title, currentPage, pageCount }) => ({
      id,
      title: truncateTitle(title),
      currentPage,
      pageCount,
      maxEndPage: pageCount ?? MAX_PAGE_COUNT,
    })),
  };
}
