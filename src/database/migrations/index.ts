import { BOOK_STATEMENTS } from './001/books';
import { JOURNAL_STATEMENTS } from './001/journal';
import { LIBRARY_INDEX_STATEMENTS } from './001/libraryIndexes';
import { SEARCH_STATEMENTS } from './001/search';
import { STATS_STATEMENTS } from './001/stats';

/** The SQL statements that advance the schema by one version. */
export type Migration = string[];

/** Migration N is at index N - 1. A released migration never changes: append a new one. */
export const MIGRATIONS: Migration[] = [
  [
    ...BOOK_STATEMENTS,
    ...JOURNAL_STATEMENTS,
    ...LIBRARY_INDEX_STATEMENTS,
    ...STATS_STATEMENTS,
    ...SEARCH_STATEMENTS,
  ],
];
