import { MAX_PAGE_COUNT } from '@/domain/book';
import { parseIsbn } from '@/domain/isbn';
import { collapseWhitespace } from '@/domain/text';

import type { CatalogueRecord, IsbnMatch } from '../catalogue';

import type { BookData, SearchDocument, SearchEdition } from './responses';
import { mapSubjectsToGenres } from './subjectGenres';

const COVER_ID_PATTERN = /\/b\/id\/(\d+)-/;

type CoverUrls = Pick<CatalogueRecord, 'coverUrl' | 'thumbnailUrl'>;

function buildCoverUrls(coverIds: (number | undefined)[], coversBaseUrl: string): CoverUrls {
  // The id -1 marks a deleted cover.
  const coverId = coverIds.find((id) => id !== undefined && id > 0);
  if (coverId === undefined) return { coverUrl: null, thumbnailUrl: null };
  // Without default=false, a missing cover is a 1×1 image with status 200.
  return {
    coverUrl: `${coversBaseUrl}/b/id/${coverId}.jpg?default=false`,
    thumbnailUrl: `${coversBaseUrl}/b/id/${coverId}-M.jpg?default=false`,
  };
}

function toPageCount(value = 0): number | null {
  return Number.isInteger(value) && value > 0 && value <= MAX_PAGE_COUNT ? value : null;
}

function toUniqueTexts(texts: (string | undefined)[] = []): string[] {
  return [...new Set(texts.map((text) => collapseWhitespace(text ?? '')))].filter(Boolean);
}

function getEdition(work: SearchDocument): SearchEdition {
  return work.editions?.docs?.[0] ?? {};
}

function getEditionIsbns(work: SearchDocument): string[] {
  return (getEdition(work).isbn ?? []).flatMap((text) => parseIsbn(text) ?? []);
}

function getWorkCoverUrls(work: SearchDocument, coversBaseUrl: string): CoverUrls {
  return buildCoverUrls([getEdition(work).cover_i, work.cover_i], coversBaseUrl);
}

/** Returns null if `book` has no title. */
export function parseBookData(
  book: BookData,
  coversBaseUrl: string,
): Omit<CatalogueRecord, 'isbn'> | null {
  const [title] = toUniqueTexts([book.title]);
  if (title === undefined) return null;
  return {
    title,
    authors: toUniqueTexts(book.authors?.map(({ name }) => name)),
    pageCount: toPageCount(book.number_of_pages),
    genres: mapSubjectsToGenres(toUniqueTexts(book.subjects?.map(({ name }) => name))),
    ...buildCoverUrls([Number(book.cover?.medium?.match(COVER_ID_PATTERN)?.[1])], coversBaseUrl),
  };
}

/** Returns null if `work` has no title. */
export function parseSearchDocument(
  work: SearchDocument,
  coversBaseUrl: string,
): CatalogueRecord | null {
  // The work's title can be in its original language, so the edition's comes first.
  const [title] = toUniqueTexts([getEdition(work).title, work.title]);
  if (title === undefined) return null;
  return {
    title,
    authors: toUniqueTexts(work.author_name),
    pageCount: toPageCount(work.number_of_pages_median),
    isbn: getEditionIsbns(work)[0] ?? null,
    genres: mapSubjectsToGenres(work.subject ?? []),
    ...getWorkCoverUrls(work, coversBaseUrl),
  };
}

export function findIsbnMatch(
  isbn: string,
  works: SearchDocument[],
  coversBaseUrl: string,
): IsbnMatch | null {
  const work = works.find((candidate) => getEditionIsbns(candidate).includes(isbn));
  if (work === undefined) return null;
  const { coverUrl } = getWorkCoverUrls(work, coversBaseUrl);
  return { isbn, coverUrl, genres: mapSubjectsToGenres(work.subject ?? []) };
}
