import { sql, type RawBuilder } from 'kysely';

import type { Book } from '@/domain/book';
import type { LocalDate } from '@/domain/localDate';
import { buildExcerpt, type TextRun } from '@/domain/searchExcerpt';
import { buildMatchExpression, getSearchTerms } from '@/domain/searchQuery';

import { parseStringArray } from './bookRows';
import type { BookRow, Database } from './schema';
import type { SearchTableName } from './searchIndex';

export const SEARCH_GROUPS = ['books', 'quotes', 'notes'] as const;
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

type SearchSource = 'book' | 'quote' | 'note' | 'diary';
type ResultBookField = 'id' | 'title' | 'authors' | 'coverPath' | 'status';

interface SourceFields {
  /** The id of the book, quote or session that holds the text. */
  itemId: string;
  page?: number | null;
  localDate?: LocalDate;
}

export interface SearchResult extends SourceFields {
  source: SearchSource;
  book: Pick<Book, ResultBookField>;
  excerpt: TextRun[];
}

export interface SearchPage {
  matchCount: number;
  results: SearchResult[];
}

type ResultRow = Pick<BookRow, ResultBookField> & SourceFields & { text: string };

const GROUP_SOURCES: Record<SearchGroup, SearchSource[]> = {
  books: ['book'],
  quotes: ['quote'],
  notes: ['note', 'diary'],
};

const SOURCE_SQL: Record<
  SearchSource,
  { table: SearchTableName; columns: RawBuilder<unknown>; joins: RawBuilder<unknown> }
> = {
  book: {
    table: 'bookSearch',
    columns: sql`books.id as itemId, books.title as text`,
    joins: sql`join books on books.rowId = matches.rowid`,
  },
  note: {
    table: 'noteSearch',
    columns: sql`books.id as itemId, books.notes as text`,
    joins: sql`join books on books.rowId = matches.rowid`,
  },
  quote: {
    table: 'quoteSearch',
    columns: sql`quotes.id as itemId, quotes.text, quotes.page`,
    joins: sql`join quotes on quotes.rowId = matches.rowid join books on books.id = quotes.bookId`,
  },
  diary: {
    table: 'diarySearch',
    columns: sql`sessions.id as itemId, diaryEntries.text, sessions.localDate`,
    joins: sql`join diaryEntries on diaryEntries.rowId = matches.rowid
      join sessions on sessions.id = diaryEntries.sessionId
      join books on books.id = sessions.bookId`,
  },
};

/** Ranking scores every match, so a query with more matches than this lists the newest first. */
const MAX_RANKED_MATCH_COUNT = 500;

async function searchSource(
  database: Database,
  source: SearchSource,
  { terms, limit }: { terms: string[]; limit: number },
): Promise<SearchPage> {
  const { table, columns, joins } = SOURCE_SQL[source];
  const matchingRows = sql`${sql.id(table)}(${buildMatchExpression(terms)})`;

  const countResult = await sql<{
    matchCount: number;
  }>`select count(*) as matchCount from ${matchingRows}`.execute(database);
  const matchCount = countResult.rows[0]?.matchCount ?? 0;
  if (matchCount === 0 || limit === 0) return { matchCount, results: [] };

  const matches =
    matchCount <= MAX_RANKED_MATCH_COUNT
      ? sql`select rowid, rank as score from ${matchingRows} order by score, rowid desc`
      : sql`select rowid, 0 as score from ${matchingRows} order by rowid desc`;
  const { rows } = await sql<ResultRow>`
    select books.id, books.title, books.authors, books.coverPath, books.status, ${columns}
    from (${matches} limit ${limit}) as matches ${joins}
    order by matches.score, matches.rowid desc
  `.execute(database);

  const results = rows.map(({ id, title, authors, coverPath, status, text, ...sourceFields }) => ({
    ...sourceFields,
    source,
    book: { id, title, authors: parseStringArray(authors), coverPath, status },
    excerpt: buildExcerpt(text, terms),
  }));
  return { matchCount, results };
}

/** Returns the number of matches for `query` in `group`, and the first `limit` of them. */
export async function searchLibrary(
  database: Database,
  { group, query, limit }: { group: SearchGroup; query: string; limit: number },
): Promise<SearchPage> {
  const page: SearchPage = { matchCount: 0, results: [] };
  const terms = getSearchTerms(query);
  if (terms.length === 0) return page;

  for (const source of GROUP_SOURCES[group]) {
    const { matchCount, results } = await searchSource(database, source, {
      terms,
      limit: limit - page.results.length,
    });
    page.matchCount += matchCount;
    page.results = page.results.concat(results);
  }
  return page;
}
