import { listCsvExportEntries, type CsvExportEntry } from '@/database/csvExportRepository';
import { listPastReads } from '@/database/pastReadRepository';
import type { Database } from '@/database/schema';
import { SEARCH_GROUPS, searchLibrary } from '@/database/searchRepository';
import { getBookStats } from '@/database/stats/bookStats';
import type { Book } from '@/domain/book';
import type { ImportSummary } from '@/features/import/write/writeImport';

import type { InspectOptions } from './parseArguments';

const NO_LIMIT = 2 ** 31 - 1;

type ReportedField =
  | 'title'
  | 'authors'
  | 'isbn'
  | 'pageCount'
  | 'format'
  | 'status'
  | 'currentPage'
  | 'rating'
  | 'finishedAt'
  | 'notes';

interface BookReport extends Pick<Book, ReportedField> {
  /** The number of finished reads. */
  readCount: number;
  shelves: string[];
  quotes: string[];
}

interface Report {
  addedCount: number;
  skippedCount: number;
  failedCount: number;
  books: BookReport[];
  searches: Record<string, string[]>;
  stats: {
    finishedCount: number;
    booksPerMonth: number[];
    averageRating: number | null;
    averageLength: number | null;
  };
}

async function buildBookReport(
  database: Database,
  { book, shelfNames, quoteTexts }: CsvExportEntry,
): Promise<BookReport> {
  const pastReads = await listPastReads(database, book.id);
  return {
    title: book.title,
    authors: book.authors,
    isbn: book.isbn,
    pageCount: book.pageCount,
    format: book.format,
    status: book.status,
    currentPage: book.currentPage,
    rating: book.rating,
    finishedAt: book.finishedAt,
    readCount: pastReads.length + (book.status === 'finished' ? 1 : 0),
    shelves: shelfNames.toSorted(),
    notes: book.notes,
    quotes: quoteTexts,
  };
}

export async function listBookReports(database: Database): Promise<BookReport[]> {
  const entries = await listCsvExportEntries(database, { afterRowId: 0, limit: NO_LIMIT });
  const reports: BookReport[] = [];
  for (const entry of entries) reports.push(await buildBookReport(database, entry));
  return reports;
}

async function listMatchingTitles(database: Database, query: string): Promise<string[]> {
  const titlesByBookId = new Map<string, string>();
  for (const group of SEARCH_GROUPS) {
    const { results } = await searchLibrary(database, { group, query, limit: NO_LIMIT });
    for (const { book } of results) titlesByBookId.set(book.id, book.title);
  }
  return [...titlesByBookId.values()];
}

export async function buildReport(
  database: Database,
  summary: ImportSummary,
  { queries, year }: Pick<InspectOptions, 'queries' | 'year'>,
): Promise<Report> {
  const stats = await getBookStats(database, year);
  const searches = await Promise.all(
    queries.map(async (query) => [query, await listMatchingTitles(database, query)] as const),
  );
  return {
    addedCount: summary.addedCount,
    skippedCount: summary.skippedRows.length,
    failedCount: summary.failedRows.length,
    books: await listBookReports(database),
    searches: Object.fromEntries(searches),
    stats: {
      finishedCount: stats.finishedCount,
      booksPerMonth: stats.monthlyCounts,
      averageRating: stats.averageRating,
      averageLength: stats.averagePageCount,
    },
  };
}
