import { MAX_SEARCH_RESULT_COUNT, type CatalogueClient, type CatalogueRecord } from '../catalogue';
import type { RateLimiter } from '../rateLimiter';
import { createTimeoutSignal } from '../timeoutSignal';

import { findIsbnMatch, parseBookData, parseSearchDocument } from './records';
import type { BooksResponse, SearchDocument, SearchResponse } from './responses';
import { buildTextParameter } from './searchParameters';

const SEARCH_FIELDS = [
  'key',
  'title',
  'author_name',
  'number_of_pages_median',
  'cover_i',
  'subject',
  'editions',
  'editions.key',
  'editions.title',
  'editions.cover_i',
  'editions.isbn',
  'editions.language',
].join(',');

/** Exceeds the batch size, because several works can list the same ISBN. */
const BATCH_RESULT_LIMIT = 100;

type QueryParameters = Record<string, string>;

export interface OpenLibraryOptions {
  baseUrl: string;
  coversBaseUrl: string;
  userAgent: string;
  /** Applies to a whole call, including its rate-limit delay and its fallback request. */
  timeoutMs: number;
  rateLimiter: RateLimiter;
}

export function createOpenLibraryClient(options: OpenLibraryOptions): CatalogueClient {
  const { baseUrl, coversBaseUrl, userAgent, timeoutMs, rateLimiter } = options;

  async function fetchJson<Body>(
    path: string,
    parameters: QueryParameters,
    signal: AbortSignal,
  ): Promise<Body> {
    await rateLimiter.acquirePermit();
    signal.throwIfAborted();
    const response = await fetch(`${baseUrl}${path}?${new URLSearchParams(parameters)}`, {
      // Without no-store, Android's HTTP cache keeps each lookup on disk.
      headers: { Accept: 'application/json', 'Cache-Control': 'no-store', 'User-Agent': userAgent },
      // A stored cookie would let the server link one reader's lookups.
      credentials: 'omit',
      signal,
    });
    if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
    return (await response.json()) as Body;
  }

  async function searchWorks(
    parameters: QueryParameters,
    signal: AbortSignal,
  ): Promise<SearchDocument[]> {
    const searchParameters = { ...parameters, fields: SEARCH_FIELDS };
    return (await fetchJson<SearchResponse>('/search.json', searchParameters, signal)).docs;
  }

  async function searchRecords(
    parameters: QueryParameters,
    signal: AbortSignal,
  ): Promise<CatalogueRecord[]> {
    const works = await searchWorks(parameters, signal);
    return works.flatMap((work) => parseSearchDocument(work, coversBaseUrl) ?? []);
  }

  async function fetchEdition(isbn: string, signal: AbortSignal): Promise<CatalogueRecord | null> {
    const bookKey = `ISBN:${isbn}`;
    const parameters = { bibkeys: bookKey, jscmd: 'data' };
    const books = await fetchJson<BooksResponse>('/api/books.json', parameters, signal);
    const record = parseBookData(books[bookKey] ?? {}, coversBaseUrl);
    return record && { ...record, isbn };
  }

  return {
    coversBaseUrl,

    async lookupIsbn(isbn) {
      const signal = AbortSignal.timeout(timeoutMs);
      // Only the Books API has the edition's page count, but it is a legacy endpoint that also
      // reports an internal error as a miss. The search index decides when it has no record.
      const edition = await fetchEdition(isbn, signal).catch(() => null);
      if (edition !== null) return edition;

      const [record] = await searchRecords({ q: `isbn:${isbn}`, limit: '1' }, signal);
      return record ? { ...record, isbn } : null;
    },

    async lookupIsbnBatch(isbns, cancelSignal) {
      const parameters = { q: `isbn:(${isbns.join(' OR ')})`, limit: String(BATCH_RESULT_LIMIT) };
      const works = await searchWorks(parameters, createTimeoutSignal(timeoutMs, cancelSignal));
      return isbns.flatMap((isbn) => findIsbnMatch(isbn, works, coversBaseUrl) ?? []);
    },

    searchTitle(query, languageTag) {
      const parameters = {
        ...buildTextParameter(query),
        limit: String(MAX_SEARCH_RESULT_COUNT),
        lang: languageTag.replace(/-.*/, ''),
      };
      return searchRecords(parameters, AbortSignal.timeout(timeoutMs));
    },
  };
}
