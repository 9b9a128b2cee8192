import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runInThisContext } from 'node:vm';

import { createOpenLibraryClient, type OpenLibraryOptions } from './createOpenLibraryClient';

const ISBN = '9780141439686';
const BOOKS_PATH = '/api/books.json';
const SEARCH_PATH = '/search.json';

const handlers = new Map<string, (response: ServerResponse) => void>();
let requests: IncomingMessage[] = [];

/** Leaves a request without a handler unanswered. */
const server = createServer((request, response) => {
  requests.push(request);
  handlers.get(parseUrl(request).pathname)?.(response);
});

function parseUrl(request: IncomingMessage) {
  return new URL(request.url, 'http://127.0.0.1');
}

function getFirstRequestParameters() {
  return Object.fromEntries(parseUrl(requests[0]).searchParams);
}

function serveText(path: string, status: number, body: string) {
  handlers.set(path, (response) => response.writeHead(status).end(body));
}

function serveBook(book?: object) {
  serveText(BOOKS_PATH, 200, JSON.stringify({ [`ISBN:${ISBN}`]: book }));
}

function serveWorks(docs: object[]) {
  serveText(SEARCH_PATH, 200, JSON.stringify({ docs }));
}

function createClient(overrides: Partial<OpenLibraryOptions> = {}) {
  return createOpenLibraryClient({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    coversBaseUrl: 'https://covers.invalid',
    userAgent: 'Deckle (books@example.com)',
    timeoutMs: 30_000,
    rateLimiter: { acquirePermit: async () => {} },
    ...overrides,
  });
}

beforeAll(async () => {
  // Expo's fetch needs its native module, so these tests use Node's.
  globalThis.fetch = runInThisContext('fetch');
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(() => {
  handlers.clear();
  requests = [];
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

describe('lookupIsbn', () => {
  it('returns the edition from the Books API', async () => {
    serveBook({
      title: 'Persuasion',
      authors: [{ name: 'Jane Austen' }],
      number_of_pages: 249,
      subjects: [{ name: 'Love stories' }, { name: 'Bath (England)' }],
      cover: { medium: 'https://images.invalid/b/id/42-M.jpg' },
    });

    expect(await createClient().lookupIsbn(ISBN)).toEqual({
      title: 'Persuasion',
      authors: ['Jane Austen'],
      pageCount: 249,
      isbn: '9780141439686',
      genres: ['romance', 'fiction'],
      coverUrl: 'https://covers.invalid/b/id/42.jpg?default=false',
      thumbnailUrl: 'https://covers.invalid/b/id/42-M.jpg?default=false',
    });
  });

  it('sends only the ISBN', async () => {
    serveBook({ title: 'Persuasion' });

    await createClient().lookupIsbn(ISBN);

    expect(requests.map(({ url }) => url)).toEqual([
      '/api/books.json?bibkeys=ISBN%3A9780141439686&jscmd=data',
    ]);
  });

  it('returns empty values for a sparse record', async () => {
    serveBook({ title: 'Persuasion', authors: [{ name: '' }], subjects: [{}], number_of_pages: 0 });

    expect(await createClient().lookupIsbn(ISBN)).toMatchObject({
      authors: [],
      pageCount: null,
      genres: [],
      coverUrl: null,
    });
  });

  it('returns null when both endpoints miss', async () => {
    serveBook(undefined);
    serveWorks([]);

    expect(await createClient().lookupIsbn(ISBN)).toBeNull();
  });

  it('falls back to the search index when the Books API fails', async () => {
    serveText(BOOKS_PATH, 404, '<html>Not found</html>');
    serveWorks([{ title: 'Persuasion' }]);

    expect(await createClient().lookupIsbn(ISBN)).toMatchObject({ title: 'Persuasion' });
  });

  it('keeps the requested ISBN when the search index lists another', async () => {
    serveBook(undefined);
    serveWorks([{ title: 'Persuasion', editions: { docs: [{ isbn: ['9780141439518'] }] } }]);

    expect(await createClient().lookupIsbn(ISBN)).toMatchObject({ isbn: '9780141439686' });
  });

  it('acquires a rate-limit permit for each request', async () => {
    const acquirePermit = jest.fn(async () => {});
    serveBook(undefined);
    serveWorks([]);

    await createClient({ rateLimiter: { acquirePermit } }).lookupIsbn(ISBN);

    expect(acquirePermit).toHaveBeenCalledTimes(2);
  });
});

describe('searchTitle', () => {
  it('sends the query, the limit and the ISO 639-1 language', async () => {
    serveWorks([]);

    await createClient().searchTitle('Memórias #1', 'pt-BR');

    expect(getFirstRequestParameters()).toMatchObject({
      q: 'Memórias #1',
      limit: '20',
      lang: 'pt',
    });
  });

  it('identifies the app in the User-Agent header', async () => {
    serveWorks([]);

    await createClient().searchTitle('Emma', 'en');

    expect(requests[0].headers['user-agent']).toBe('Deckle (books@example.com)');
  });

  it('forbids an HTTP cache to store a lookup', async () => {
    serveWorks([]);

    await createClient().searchTitle('Emma', 'en');

    expect(requests[0].headers['cache-control']).toBe('no-store');
  });

  it('prefers the title, cover and ISBN of the edition', async () => {
    const edition = { title: 'The Trial', cover_i: 2, isbn: ['0141182903'] };
    serveWorks([{ title: 'Der Process', cover_i: 1, editions: { docs: [edition] } }]);

    expect(await createClient().searchTitle('trial', 'en')).toMatchObject([
      {
        title: 'The Trial',
        isbn: '9780141182902',
        coverUrl: 'https://covers.invalid/b/id/2.jpg?default=false',
      },
    ]);
  });

  it('treats cover id -1 as no cover', async () => {
    serveWorks([{ title: 'Emma', cover_i: -1 }]);

    expect(await createClient().searchTitle('Emma', 'en')).toMatchObject([{ coverUrl: null }]);
  });

  it('omits a work without a title', async () => {
    serveWorks([{ author_name: ['Jane Austen'] }]);

    expect(await createClient().searchTitle('Austen', 'en')).toEqual([]);
  });

  it.each([403, 422, 429, 503])('rejects on status %i', async (status) => {
    serveText(SEARCH_PATH, status, '{}');

    await expect(createClient().searchTitle('Emma', 'en')).rejects.toThrow(
      `GET /search.json returned status ${status}`,
    );
  });

  it('rejects an HTML error page that has status 200', async () => {
    serveText(SEARCH_PATH, 200, '<html>Down for maintenance</html>');

    await expect(createClient().searchTitle('Emma', 'en')).rejects.toMatchObject({
      name: 'SyntaxError',
    });
  });
});

describe('lookupIsbnBatch', () => {
  it('sends all ISBNs in one query', async () => {
    serveWorks([]);

    await createClient().lookupIsbnBatch([ISBN, '9780141439518']);

    expect(getFirstRequestParameters().q).toBe('isbn:(9780141439686 OR 9780141439518)');
  });

  it('rejects a pending request when cancelSignal aborts', async () => {
    const controller = new AbortController();
    handlers.set(SEARCH_PATH, () => controller.abort());

    await expect(createClient().lookupIsbnBatch([ISBN], controller.signal)).rejects.toMatchObject({
      name: 'AbortError',
    });
  });

  it('matches each work by the ISBN of its edition', async () => {
    serveWorks([
      { cover_i: 7, subject: ['Classics'], editions: { docs: [{ isbn: ['0141439513'] }] } },
    ]);

    expect(await createClient().lookupIsbnBatch([ISBN, '9780141439518'])).toEqual([
      {
        isbn: '9780141439518',
        genres: ['classics'],
        coverUrl: 'https://covers.invalid/b/id/7.jpg?default=false',
      },
    ]);
  });
});

describe('timeoutMs', () => {
  it('rejects when the server does not respond', async () => {
    await expect(createClient({ timeoutMs: 50 }).searchTitle('Emma', 'en')).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });

  it('rejects when the response body stalls', async () => {
    handlers.set(SEARCH_PATH, (response) => response.write('{"docs":['));

    await expect(createClient({ timeoutMs: 50 }).searchTitle('Emma', 'en')).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });

  it('is shared between an ISBN lookup and its fallback', async () => {
    serveWorks([{ title: 'Persuasion' }]);

    await expect(createClient({ timeoutMs: 50 }).lookupIsbn(ISBN)).rejects.toMatchObject({
      name: 'TimeoutError',
    });
  });
});
