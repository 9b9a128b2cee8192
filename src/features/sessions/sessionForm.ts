import { set } from 'date-fns/set';

import type { Book } from '@/domain/book';
import { exceedsPageCount, isTrackedByTime } from '@/domain/bookProgress';
import { parseLocalDate, type Instant, type LocalDate } from '@/domain/localDate';
import type { DiaryFields, JournalEntry, Mood, Session, SessionDraft } from '@/domain/session';
import { collapseWhitespace } from '@/domain/text';
import { parseWholeNumber } from '@/domain/wholeNumber';

export interface SessionFormSource {
  book: Book;
  /** The session to edit, or null for a new one. */
  entry: JournalEntry | null;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface SessionFormValues {
  localDate: LocalDate;
  minutes: string;
  startPage: string;
  endPage: string;
  pageCount: string;
  mood: Mood | null;
  placeName: string;
  coordinates: Coordinates | null;
  text: string;
}

type PageTexts = Pick<SessionFormValues, 'startPage' | 'endPage'>;

export function getInitialValues(
  { book, entry }: SessionFormSource,
  today: LocalDate,
  formatDigits: (value: number) => string,
): SessionFormValues {
  if (entry === null) {
    return {
      localDate: today,
      minutes: '',
      // A finished book is on its last page, where no session can start.
      startPage: formatDigits(book.status === 'finished' ? 0 : book.currentPage),
      endPage: '',
      pageCount: '',
      mood: null,
      placeName: '',
      coordinates: null,
      text: '',
    };
  }
  const { lat, lng } = entry;
  return {
    localDate: entry.localDate,
    minutes: entry.durationMin > 0 ? formatDigits(entry.durationMin) : '',
    startPage: formatDigits(entry.startPage),
    endPage: entry.endPage > entry.startPage ? formatDigits(entry.endPage) : '',
    pageCount: '',
    mood: entry.mood,
    placeName: entry.placeName ?? '',
    coordinates: lat === null || lng === null ? null : { lat, lng },
    text: entry.text,
  };
}

export function hasPageFields({ book, entry }: SessionFormSource): boolean {
  const hasStoredPages = entry !== null && entry.endPage > entry.startPage;
  return hasStoredPages || !isTrackedByTime(book);
}

/** A blank `endPage` gives a session without pages. */
export function parsePages(texts: PageTexts): Pick<Session, 'startPage' | 'endPage'> {
  const startPage = parseWholeNumber(texts.startPage) ?? 0;
  return { startPage, endPage: parseWholeNumber(texts.endPage) ?? startPage };
}

/** Returns whether the reader has entered an end page that is beyond the book's page count. */
export function needsPageCount({ book, entry }: SessionFormSource, texts: PageTexts): boolean {
  const { endPage } = parsePages(texts);
  return endPage !== entry?.endPage && exceedsPageCount(book, endPage);
}

function toDiaryFields({ mood, coordinates, ...values }: SessionFormValues): DiaryFields | null {
  const placeName = collapseWhitespace(values.placeName) || null;
  const text = values.text.trim();
  if (mood === null && placeName === null && coordinates === null && text === '') return null;
  return { mood, placeName, text, lat: coordinates?.lat ?? null, lng: coordinates?.lng ?? null };
}

/** Returns the time of day of `time` on `localDate`. */
function moveToDate(time: Date, localDate: LocalDate): Instant {
  return set(parseLocalDate(localDate), {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: time.getSeconds(),
  }).toISOString();
}

function getStartedAt(entry: JournalEntry | null, localDate: LocalDate, startTime: Date): Instant {
  if (entry === null) return moveToDate(startTime, localDate);
  // The stored instant may be from another time zone, so it changes only with the date.
  if (entry.localDate === localDate) return entry.startedAt;
  return moveToDate(new Date(entry.startedAt), localDate);
}

/** Converts validated `values`. `startTime` gives a new session its time of day. */
export function toSessionDraft(
  source: SessionFormSource,
  values: SessionFormValues,
  startTime: Date,
): SessionDraft {
  return {
    fields: {
      ...parsePages(values),
      localDate: values.localDate,
      startedAt: getStartedAt(source.entry, values.localDate, startTime),
      durationMin: parseWholeNumber(values.minutes) ?? 0,
    },
    diary: toDiaryFields(values),
    correctedPageCount: needsPageCount(source, values) ? parseWholeNumber(values.pageCount) : null,
  };
}
