import type { Instant, LocalDate } from './localDate';

export const MOODS = ['calm', 'happy', 'moved', 'bored', 'tense'] as const;
export const MAX_DIARY_TEXT_LENGTH = 1000;
export const MAX_SESSION_MINUTES = 24 * 60;

export type Mood = (typeof MOODS)[number];

export interface Session {
  id: string;
  bookId: string;
  startedAt: Instant;
  /** The reader's calendar date at `startedAt`. Stored, so that travel does not change a streak. */
  localDate: LocalDate;
  durationMin: number;
  /** Equals `endPage` in a session without pages. */
  startPage: number;
  endPage: number;
  origin: 'phone' | 'watch';
}

export interface DiaryFields {
  mood: Mood | null;
  placeName: string | null;
  lat: number | null;
  lng: number | null;
  text: string;
}

export interface DiaryEntry extends DiaryFields {
  sessionId: string;
}

/** A session with its diary fields, which are empty if it has no diary entry. */
export type JournalEntry = Session & DiaryFields;

/** Everything that the session form saves in one transaction. */
export interface SessionDraft {
  fields: Omit<Session, 'id' | 'bookId' | 'origin'>;
  diary: DiaryFields | null;
  /** Null keeps the book's stored `pageCount`. */
  correctedPageCount: number | null;
}
