import type { Generated, Kysely, Transaction } from 'kysely';

import type { Book, PastRead } from '@/domain/book';
import type { Goal } from '@/domain/goal';
import type { Instant, LocalDate } from '@/domain/localDate';
import type { Quote } from '@/domain/quote';
import type { DiaryEntry, Session } from '@/domain/session';
import type { Shelf } from '@/domain/shelf';
import type { Clock, IdGenerator } from '@/services/system';

/** A table with text in a search table, whose `rowid` equals this `rowId`. */
interface IndexedTable {
  rowId: Generated<number>;
}

export interface BookRow extends Omit<Book, 'authors' | 'genres'> {
  /** JSON array of strings. */
  authors: string;
  /** JSON array of strings. */
  genres: string;
  titleSortKey: string;
  authorSortKey: string;
}

interface SearchTable {
  rowid: number;
  text: string;
}

export interface Schema {
  books: BookRow & IndexedTable;
  pastReads: PastRead;
  /** View with one row per finished read: finished books and past reads. */
  finishedReads: { bookId: string; finishedAt: LocalDate | null };
  shelves: Shelf & { nameKey: string };
  bookShelves: { bookId: string; shelfId: string };
  sessions: Session;
  diaryEntries: DiaryEntry & IndexedTable;
  quotes: Quote & IndexedTable;
  goals: Goal;
  /** One row per session that the watch has delivered. Outlives the session and its book. */
  watchDeliveries: {
    sessionId: string;
    receivedAt: Instant;
    /** JSON of a notice that the reader has not seen yet. */
    pendingNotice: string | null;
  };
  bookSearch: SearchTable;
  noteSearch: SearchTable;
  quoteSearch: SearchTable;
  diarySearch: SearchTable;
}

export type Database = Kysely<Schema>;

/** Inside a transaction, use only this handle: a query on the root handle deadlocks. */
export type DatabaseTransaction = Transaction<Schema>;

/** The dependencies of a repository function that opens a transaction. */
export interface WriteContext {
  database: Database;
  clock: Clock;
  ids: IdGenerator;
}
