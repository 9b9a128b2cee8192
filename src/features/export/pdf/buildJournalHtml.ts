import { countCovers } from '@/database/coverReferences';
import { listJournalBookIds, listJournalEntries } from '@/database/journalRepository';
import { countRows } from '@/database/rowCounts';
import type { Database } from '@/database/schema';
import type { BookStatus } from '@/domain/book';
import { toLocalDate } from '@/domain/localDate';
import type { CoverServices } from '@/services/coverFiles';
import type { Clock } from '@/services/system';
import type { TaskOptions } from '@/services/taskOptions';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import { createCoverRenderer, getThumbnailWidth } from './coverRenderer';
import { createEntryLabels } from './entryLabels';
import type { JournalLocale } from './journalLocale';
import { renderBookEntry } from './renderBookEntry';
import { renderDocument, type Chapter } from './renderDocument';

const CHAPTER_ORDER: BookStatus[] = ['reading', 'finished', 'dnf', 'want'];
const BATCH_BOOK_COUNT = 50;

export interface JournalContext extends CoverServices {
  database: Database;
  clock: Clock;
  locale: JournalLocale;
}

/** Returns the whole library as one self-contained HTML document, with a chapter per status. */
export async function buildJournalHtml(
  context: JournalContext,
  fontFaceRules: string,
  { signal, onProgress }: TaskOptions,
): Promise<string> {
  const { database, clock, locale } = context;
  const bookCount = await countRows(database, 'books');
  const covers = createCoverRenderer(context, getThumbnailWidth(await countCovers(database)));
  const labels = createEntryLabels(locale);
  let renderedCount = 0;

  async function buildChapter(status: BookStatus): Promise<Chapter> {
    const bookIds = await listJournalBookIds(database, status);
    const chapter: Chapter = { status, books: [] };
    for (let offset = 0; offset < bookIds.length; offset += BATCH_BOOK_COUNT) {
      const batchIds = bookIds.slice(offset, offset + BATCH_BOOK_COUNT);
      for (const entry of await listJournalEntries(database, batchIds)) {
        signal.throwIfAborted();
        const coverHtml = await covers.renderCover(entry.book);
        chapter.books.push({ coverHtml, entryHtml: renderBookEntry(labels, entry, coverHtml) });
        onProgress(++renderedCount / bookCount);
      }
      await yieldToEventLoop();
    }
    return chapter;
  }

  const chapters: Chapter[] = [];
  for (const status of CHAPTER_ORDER) chapters.push(await buildChapter(status));

  return renderDocument(locale, {
    chapters: chapters.filter(({ books }) => books.length > 0),
    date: toLocalDate(clock.getNow()),
    fontFaceRules,
    definitionsHtml: covers.renderDefinitions(),
  });
}
