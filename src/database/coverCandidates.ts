import { sql, type NotNull, type SqlBool } from 'kysely';

import type { Book, BookFields } from '@/domain/book';

import { findBook } from './bookReads';
import { writeBookChange } from './bookRepository';
import type { Database, WriteContext } from './schema';

const IS_COVER_CANDIDATE = sql<SqlBool>`isbn is not null and (coverPath is null or genres = '[]')`;

/** A book that has an ISBN and lacks a cover or genres. */
export interface CoverCandidate {
  rowId: number;
  id: string;
  isbn: string;
}

export async function countCoverCandidates(database: Database): Promise<number> {
  const { candidateCount } = await database
    .selectFrom('books')
    .select(({ fn }) => fn.countAll<number>().as('candidateCount'))
    .where(IS_COVER_CANDIDATE)
    .executeTakeFirstOrThrow();
  return candidateCount;
}

export function listCoverCandidates(
  database: Database,
  { afterRowId, limit }: { afterRowId: number; limit: number },
): Promise<CoverCandidate[]> {
  return database
    .selectFrom('books')
    .select(['rowId', 'id', 'isbn'])
    .where('rowId', '>', afterRowId)
    .where(IS_COVER_CANDIDATE)
    .orderBy('rowId')
    .limit(limit)
    .$narrowType<{ isbn: NotNull }>()
    .execute();
}

/** Sets `genres` and `coverUrl` where the book has none. Returns null if the book was deleted. */
export function fillEmptyBookFields(
  { database, clock }: WriteContext,
  bookId: string,
  { genres, coverUrl }: Pick<BookFields, 'genres' | 'coverUrl'>,
): Promise<{ book: Book; hasNewGenres: boolean } | null> {
  return database.transaction().execute(async (transaction) => {
    const storedBook = await findBook(transaction, bookId);
    if (storedBook === null) return null;

    const hasNewGenres = storedBook.genres.length === 0 && genres.length > 0;
    const hasCover = storedBook.coverPath !== null || storedBook.coverUrl !== null;
    const changedBook = {
      ...storedBook,
      genres: hasNewGenres ? genres : storedBook.genres,
      coverUrl: hasCover ? storedBook.coverUrl : coverUrl,
    };
    const book = await writeBookChange(transaction, { storedBook, changedBook }, clock.getNow());
    return { book, hasNewGenres };
  });
}
