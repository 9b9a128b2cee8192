import type { LibraryBook } from '@/domain/library';
import type { LibraryView } from '@/domain/settings';
import { hashText } from '@/themes/placeholderCover';

export const SCREEN_MARGIN = 20;
export const GRID_GAP = 16;
export const SPINE_GAP = 2;

const MIN_CELL_WIDTH = 92;
const MAX_COVER_WIDTH = 170;

const SPINE_WIDTH = { min: 24, max: 48 };
const SPINE_HEIGHT = { min: 138, max: 166 };
/** A book with at least this many pages has the widest spine. */
const MAX_SPINE_PAGE_COUNT = 900;
const DEFAULT_SPINE_PAGE_COUNT = 150;
const MAX_SPINE_SCALE = 1.8;

export interface Viewport {
  width: number;
  fontScale: number;
}

export interface GridLayout {
  columnCount: number;
  cellWidth: number;
  coverWidth: number;
}

export function getGridLayout({ width, fontScale }: Viewport): GridLayout {
  // Each cell is counted with one gap, and the last cell has none.
  const availableWidth = width - 2 * SCREEN_MARGIN + GRID_GAP;
  const minCellWidth = MIN_CELL_WIDTH * Math.max(1, fontScale);
  const columnCount = Math.max(1, Math.floor(availableWidth / (minCellWidth + GRID_GAP)));
  const cellWidth = availableWidth / columnCount - GRID_GAP;
  return { columnCount, cellWidth, coverWidth: Math.min(cellWidth, MAX_COVER_WIDTH) };
}

/** Returns the factor by which a spine and its lettering grow at `fontScale`. */
export function getSpineScale(fontScale: number): number {
  return Math.min(Math.max(1, fontScale), MAX_SPINE_SCALE);
}

export function getSpineWidth(pageCount: number | null, fontScale: number): number {
  const fraction = Math.min(1, (pageCount ?? DEFAULT_SPINE_PAGE_COUNT) / MAX_SPINE_PAGE_COUNT);
  const width = SPINE_WIDTH.min + fraction * (SPINE_WIDTH.max - SPINE_WIDTH.min);
  return Math.round(width * getSpineScale(fontScale));
}

/** Returns a height that varies between titles and is stable for each. */
export function getSpineHeight(title: string, fontScale: number): number {
  const height = SPINE_HEIGHT.min + (hashText(title) % (SPINE_HEIGHT.max - SPINE_HEIGHT.min));
  return Math.round(height * getSpineScale(fontScale));
}

export function getMaxSpineHeight(fontScale: number): number {
  return SPINE_HEIGHT.max * getSpineScale(fontScale);
}

/** Splits `books`, in order, into rows whose sizes add up to at most `rowCapacity`. */
function packRows(
  books: LibraryBook[],
  rowCapacity: number,
  getSize: (book: LibraryBook) => number,
): LibraryBook[][] {
  const rows: LibraryBook[][] = [];
  let row: LibraryBook[] = [];
  let remainingCapacity = 0;
  for (const book of books) {
    const size = getSize(book);
    if (size > remainingCapacity) {
      row = [];
      rows.push(row);
      remainingCapacity = rowCapacity;
    }
    row.push(book);
    remainingCapacity -= size;
  }
  return rows;
}

/** Returns the list rows that display `books` in `view`. */
export function groupBooksIntoRows(
  books: LibraryBook[],
  view: LibraryView,
  viewport: Viewport,
): LibraryBook[][] {
  switch (view) {
    case 'list':
      return books.map((book) => [book]);
    case 'grid':
      return packRows(books, getGridLayout(viewport).columnCount, () => 1);
    case 'spines':
      return packRows(
        books,
        viewport.width - 2 * SCREEN_MARGIN + SPINE_GAP,
        ({ pageCount }) => getSpineWidth(pageCount, viewport.fontScale) + SPINE_GAP,
      );
  }
}
