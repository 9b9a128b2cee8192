import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { number, object, string, type InferType } from 'yup';

import { MAX_PAGE_COUNT } from './book';
import { isLocalDate } from './localDate';
import { MAX_SESSION_MINUTES, type Session } from './session';

const PAGE_SCHEMA = number().required().integer().min(0);

const PAYLOAD_SCHEMA = object({
  bookId: string().required(),
  /** Names the book in the notice, if the book is deleted before the session arrives. */
  bookTitle: string().required(),
  startedAt: string()
    .required()
    .test((text) => isValid(parseISO(text))),
  localDate: string()
    .required()
    .test((text) => isLocalDate(text)),
  elapsedSeconds: number().required(),
  startPage: PAGE_SCHEMA,
  endPage: PAGE_SCHEMA,
});

export type WatchPayload = InferType<typeof PAYLOAD_SCHEMA>;

/** What the reader is told or asked about a delivered session. */
export type WatchNotice =
  | { kind: 'lastPageReached'; bookId: string }
  | { kind: 'bookDeleted'; payload: WatchPayload }
  | { kind: 'malformed' };

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Returns null if `payloadJson` is malformed. */
export function parseWatchPayload(payloadJson: string): WatchPayload | null {
  const payload = parseJson(payloadJson);
  return PAYLOAD_SCHEMA.isValidSync(payload, { strict: true }) ? payload : null;
}

/** Clamped, because the watch's clock can be set back and its timer can be left running. */
export function getWatchDurationMin({ elapsedSeconds }: WatchPayload): number {
  return Math.min(Math.max(Math.round(elapsedSeconds / 60), 1), MAX_SESSION_MINUTES);
}

/** Clamps the pages to `pageCount`, which can change after the watch receives the book. */
export function buildWatchSession(
  sessionId: string,
  payload: WatchPayload,
  pageCount: number | null,
): Session {
  const endPage = Math.min(payload.endPage, pageCount ?? MAX_PAGE_COUNT);
  return {
    id: sessionId,
    bookId: payload.bookId,
    startedAt: parseISO(payload.startedAt).toISOString(),
    localDate: payload.localDate,
    durationMin: getWatchDurationMin(payload),
    startPage: Math.min(payload.startPage, endPage),
    endPage,
    origin: 'watch',
  };
}
