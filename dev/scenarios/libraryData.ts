import { insertBooks } from '@/database/bookRepository';
import { insertRows } from '@/database/bulkSql';
import { insertQuotes } from '@/database/quoteRepository';
import type { Database } from '@/database/schema';
import { insertDiaryEntries } from '@/database/sessionRepository';
import { insertShelves } from '@/database/shelfRepository';
import type { Book, PastRead } from '@/domain/book';
import type { Goal } from '@/domain/goal';
import type { Quote } from '@/domain/quote';
import type { DiaryEntry, Session } from '@/domain/session';
import type { Shelf } from '@/domain/shelf';

export interface LibraryData {
  books: Book[];
  pastReads: PastRead[];
  shelves: Shelf[];
  bookShelves: { bookId: string; shelfId: string }[];
  sessions: Session[];
  diaryEntries: DiaryEntry[];
  quotes: Quote[];
  goals: Goal[];
}

export function createEmptyLibrary(): LibraryData {
  return {
    books: [],
    pastReads: [],
    shelves: [],
    bookShelves: [],
    sessions: [],
    diaryEntries: [],
    quotes: [],
    goals: [],
  };
}

/** Inserts and indexes `data` as it is, without the book limit or the session rules. */
export function insertLibrary(database: Database, data: Partial<LibraryData>): Promise<void> {
  const library = { ...createEmptyLibrary(), ...data };
  return database.transaction().execute(async (transaction) => {
    await insertBooks(transaction, library.books, { isPro: true });
    await insertRows(transaction, 'pastReads', library.pastReads);
    await insertShelves(transaction, library.shelves);
    await insertRows(transaction, 'bookShelves', library.bookShelves);
    await insertRows(transaction, 'sessions', library.sessions);
    await insertDiaryEntries(transaction, library.diaryEntries);
    await insertQuotes(transaction, library.quotes);
    await insertRows(transaction, 'goals', library.goals);
  });
}
