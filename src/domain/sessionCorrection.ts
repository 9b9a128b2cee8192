import type { Book } from './book';
import type { LocalDate } from './localDate';
import { applyEarlierStart, isInPastRead, type SessionProgress } from './sessionRules';

/** Summarises the sessions of the current read, except the corrected one. */
export interface OtherSessionsSummary {
  /** The highest `endPage` up to `currentPage`, or 0. */
  maxEndPage: number;
  minLocalDate: LocalDate | null;
}

export interface SessionCorrection {
  storedSession: SessionProgress;
  /** For a deleted session, `endPage` is its `startPage`. */
  correctedSession: SessionProgress;
  otherSessions: OtherSessionsSummary;
  pastReadEndDate: LocalDate | null;
}

function correctCurrentPage(book: Book, correction: SessionCorrection): Book {
  const { storedSession, correctedSession, otherSessions, pastReadEndDate } = correction;
  const { endPage } = correctedSession;
  if (book.status === 'finished' || endPage === storedSession.endPage) return book;
  if (isInPastRead(book, storedSession.localDate, pastReadEndDate)) return book;

  if (storedSession.endPage === book.currentPage) {
    return { ...book, currentPage: Math.max(endPage, otherSessions.maxEndPage) };
  }
  const wasPageSetBack = book.currentPage < storedSession.endPage;
  return wasPageSetBack ? book : { ...book, currentPage: Math.max(book.currentPage, endPage) };
}

function correctStartDate(book: Book, correction: SessionCorrection): Book {
  const { storedSession, correctedSession, otherSessions, pastReadEndDate } = correction;
  const { localDate } = correctedSession;
  if (localDate === storedSession.localDate) return book;
  if (isInPastRead(book, localDate, pastReadEndDate)) return book;

  // Only a Reading book can start later: it has no end date that `startedAt` could pass.
  const isFirstSession = book.status === 'reading' && storedSession.localDate === book.startedAt;
  const startedAt = isFirstSession ? (otherSessions.minLocalDate ?? localDate) : book.startedAt;
  return applyEarlierStart({ ...book, startedAt }, localDate);
}

/**
 * Returns `book` after one of its sessions is edited or deleted. If that session set `currentPage`
 * or `startedAt`, they follow the correction, so that a mistyped page or date can be undone.
 */
export function applySessionCorrection(book: Book, correction: SessionCorrection): Book {
  return correctStartDate(correctCurrentPage(book, correction), correction);
}
