import type { BackupRows, BackupTable } from '@/database/backupRepository';
import { BOOK_FORMATS, BOOK_STATUSES, MAX_RATING, RATING_STEP } from '@/domain/book';
import { MAX_GOAL_TARGET, MIN_GOAL_TARGET } from '@/domain/goal';
import { MAX_DIARY_TEXT_LENGTH, MOODS } from '@/domain/session';
import { getShelfNameKey, MAX_SHELF_NAME_LENGTH } from '@/domain/shelf';

import {
  allowNull,
  isDate,
  isInstant,
  isNonBlankString,
  isString,
  isStringArray,
  isWatchNoticeJson,
  requireInteger,
  requireLength,
  requireNumber,
  requireOneOf,
  type Predicate,
} from './valuePredicates';

export interface TableRules<Row> {
  columns: Record<keyof Row, Predicate>;
  getPrimaryKey(row: Row): string;
  /** Returns a second key that is unique within the table, unless it is null. */
  getUniqueKey?(row: Row): string | null;
  /** Returns the table and primary key of each row that `row` references. */
  getReferences?(row: Row): [BackupTable, string][];
  /** Checks the constraints that span several columns. */
  isConsistent?(row: Row): boolean;
}

/** The column types and schema constraints only. A form's rule could refuse a stored row. */
export const TABLE_RULES: { [Table in BackupTable]: TableRules<BackupRows[Table]> } = {
  books: {
    columns: {
      id: isString,
      title: isNonBlankString,
      authors: isStringArray,
      isbn: allowNull(requireLength(13, 13)),
      pageCount: allowNull(requireInteger(1)),
      format: requireOneOf(BOOK_FORMATS),
      genres: isStringArray,
      coverPath: allowNull(isString),
      coverUrl: allowNull(isString),
      status: requireOneOf(BOOK_STATUSES),
      currentPage: requireInteger(0),
      rating: allowNull(requireNumber(RATING_STEP, MAX_RATING)),
      notes: isString,
      startedAt: allowNull(isDate),
      finishedAt: allowNull(isDate),
      dnfAt: allowNull(isDate),
      source: requireOneOf(['manual', 'catalogue', 'import']),
      progressAt: allowNull(isInstant),
      createdAt: isInstant,
      updatedAt: isInstant,
    },
    getPrimaryKey: ({ id }) => id,
    getUniqueKey: ({ coverPath }) => coverPath,
    isConsistent: (book) =>
      (book.pageCount === null || book.currentPage <= book.pageCount) &&
      (book.rating === null || book.rating % RATING_STEP === 0) &&
      (book.finishedAt === null || book.status === 'finished') &&
      (book.dnfAt === null || book.status === 'dnf'),
  },
  pastReads: {
    columns: {
      id: isString,
      bookId: isString,
      startedAt: allowNull(isDate),
      finishedAt: allowNull(isDate),
    },
    getPrimaryKey: ({ id }) => id,
    getReferences: ({ bookId }) => [['books', bookId]],
  },
  shelves: {
    columns: {
      id: isString,
      name: requireLength(1, MAX_SHELF_NAME_LENGTH),
      sortIndex: Number.isSafeInteger,
      createdAt: isInstant,
    },
    getPrimaryKey: ({ id }) => id,
    getUniqueKey: ({ name }) => getShelfNameKey(name),
  },
  bookShelves: {
    columns: { bookId: isString, shelfId: isString },
    getPrimaryKey: ({ bookId, shelfId }) => JSON.stringify([bookId, shelfId]),
    getReferences: ({ bookId, shelfId }) => [
      ['books', bookId],
      ['shelves', shelfId],
    ],
  },
  sessions: {
    columns: {
      id: isString,
      bookId: isString,
      startedAt: isInstant,
      localDate: isDate,
      durationMin: requireInteger(0),
      startPage: requireInteger(0),
      endPage: requireInteger(0),
      origin: requireOneOf(['phone', 'watch']),
    },
    getPrimaryKey: ({ id }) => id,
    getReferences: ({ bookId }) => [['books', bookId]],
    isConsistent: ({ startPage, endPage }) => endPage >= startPage,
  },
  diaryEntries: {
    columns: {
      sessionId: isString,
      mood: allowNull(requireOneOf(MOODS)),
      placeName: allowNull(isString),
      lat: allowNull(requireNumber(-90, 90)),
      lng: allowNull(requireNumber(-180, 180)),
      text: requireLength(0, MAX_DIARY_TEXT_LENGTH),
    },
    getPrimaryKey: ({ sessionId }) => sessionId,
    getReferences: ({ sessionId }) => [['sessions', sessionId]],
    isConsistent: ({ lat, lng }) => (lat === null) === (lng === null),
  },
  quotes: {
    columns: {
      id: isString,
      bookId: isString,
      text: isNonBlankString,
      page: allowNull(requireInteger(0)),
      comment: allowNull(isString),
      createdAt: isInstant,
    },
    getPrimaryKey: ({ id }) => id,
    getReferences: ({ bookId }) => [['books', bookId]],
  },
  goals: {
    columns: {
      year: Number.isSafeInteger,
      targetBooks: requireInteger(MIN_GOAL_TARGET, MAX_GOAL_TARGET),
    },
    getPrimaryKey: ({ year }) => String(year),
  },
  watchDeliveries: {
    columns: {
      sessionId: isString,
      receivedAt: isInstant,
      pendingNotice: allowNull(isWatchNoticeJson),
    },
    getPrimaryKey: ({ sessionId }) => sessionId,
  },
};
