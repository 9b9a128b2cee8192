import { normalizeSearchText } from '@/domain/searchText';
import {
  CATALOGUE_TIMEOUT_MS,
  type CatalogueClient,
  type CatalogueRecord,
} from '@/services/catalogue';

import catalogueBooks from './catalogueBooks.json';
import catalogueCovers from './catalogueCovers.json';
import { createFakeControl, type FakeControl } from './fakeControl';
import type { MemoryFiles } from './memoryFiles';

const COVERS_BASE_URL = 'https://covers.invalid';

/** Base64 JPEG images by ISBN, drawn for this project. Inline, so that every runtime can load them. */
const COVER_IMAGES = new Map<string | null, string>(Object.entries(catalogueCovers));

const RECORDS: CatalogueRecord[] = catalogueBooks.map((book) => {
  const image = COVER_IMAGES.get(book.isbn);
  return {
    ...book,
    coverUrl: image ? getCoverUrl(book.isbn) : null,
    thumbnailUrl: image ? `data:image/jpeg;base64,${image}` : null,
  };
});

export interface FakeCatalogue extends CatalogueClient {
  /** In the `pending` state, a call settles only when it is cancelled. */
  control: FakeControl<'success' | 'empty' | 'timeout' | 'error' | 'pending'>;
  /** The delay before a call rejects in the `timeout` state. */
  timeoutMs: number;
}

function getCoverUrl(isbn: string | null): string {
  return `${COVERS_BASE_URL}/${isbn}.jpg`;
}

function matchesQuery({ title, authors }: CatalogueRecord, query: string): boolean {
  const recordText = normalizeSearchText([title, ...authors].join(' '));
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => recordText.includes(word));
}

/** Returns a catalogue of public-domain books, and registers their covers as downloads of `files`. */
export function createFakeCatalogue(files: MemoryFiles): FakeCatalogue {
  for (const [isbn, image] of COVER_IMAGES) {
    const bytes = Uint8Array.from(atob(image), (character) => character.charCodeAt(0));
    files.downloads.set(getCoverUrl(isbn), bytes);
  }

  async function fetchRecords(cancelSignal?: AbortSignal): Promise<CatalogueRecord[]> {
    switch (catalogue.control.getValue()) {
      case 'success':
        return RECORDS;
      case 'empty':
        return [];
      case 'timeout':
        await new Promise((resolve) => setTimeout(resolve, catalogue.timeoutMs));
        throw new Error(`Catalogue request exceeded timeoutMs ${catalogue.timeoutMs}`);
      case 'error':
        throw new Error('Catalogue request returned status 503');
      case 'pending':
        return new Promise((_resolve, reject) => {
          cancelSignal?.addEventListener('abort', () => reject(cancelSignal.reason));
        });
    }
  }

  const catalogue: FakeCatalogue = {
    control: createFakeControl(['success', 'empty', 'timeout', 'error', 'pending']),
    timeoutMs: CATALOGUE_TIMEOUT_MS,
    coversBaseUrl: COVERS_BASE_URL,
    lookupIsbn: async (isbn) =>
      (await fetchRecords()).find((record) => record.isbn === isbn) ?? null,
    lookupIsbnBatch: async (isbns, cancelSignal) =>
      (await fetchRecords(cancelSignal)).flatMap(({ isbn, genres, coverUrl }) =>
        isbn !== null && isbns.includes(isbn) ? { isbn, genres, coverUrl } : [],
      ),
    searchTitle: async (query) =>
      (await fetchRecords()).filter((record) => matchesQuery(record, query)),
  };
  return catalogue;
}
