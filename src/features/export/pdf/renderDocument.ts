import type { BookStatus } from '@/domain/book';
import { isRightToLeftLanguage } from '@/domain/languages';
import type { LocalDate } from '@/domain/localDate';

import { escapeHtml, renderText } from './html';
import { getChapterTitle, type JournalLocale } from './journalLocale';
import { JOURNAL_STYLES } from './journalStyles';

const TITLE_PAGE_COVER_COUNT = 5;
/** Blocks every request, so that printing cannot reach the network. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

export interface Chapter {
  status: BookStatus;
  books: { coverHtml: string; entryHtml: string }[];
}

interface JournalDocument {
  chapters: Chapter[];
  date: LocalDate;
  fontFaceRules: string;
  definitionsHtml: string;
}

function renderContentsRow(locale: JournalLocale, { status, books }: Chapter): string {
  return `<div class="contents-row">
    ${renderText('span', 'contents-title', getChapterTitle(locale, status))}
    <span class="leader"></span>
    ${renderText('span', 'contents-count', locale.t('common.bookCount', { count: books.length }))}
  </div>`;
}

function renderTitlePage(locale: JournalLocale, { chapters, date }: JournalDocument): string {
  const { t } = locale;
  const books = chapters.flatMap((chapter) => chapter.books);
  const covers = books.slice(0, TITLE_PAGE_COVER_COUNT).map(({ coverHtml }) => coverHtml);
  return `<section class="title-page">
    ${renderText('p', 'overline', t('common.appName'))}
    <div>
      ${renderText('h1', 'journal-title', t('journal.title'))}
      ${renderText('p', 'journal-size', t('common.bookCount', { count: books.length }))}
      <div class="shelf">${covers.join('')}</div>
      ${chapters.map((chapter) => renderContentsRow(locale, chapter)).join('')}
    </div>
    ${renderText('p', 'overline', locale.formatDate(date))}
  </section>`;
}

function renderChapter(locale: JournalLocale, { status, books }: Chapter): string {
  return `<section class="chapter">
    <header class="chapter-header">
      ${renderText('h2', 'chapter-title', getChapterTitle(locale, status))}
      ${renderText('p', 'overline', locale.t('common.bookCount', { count: books.length }))}
    </header>
    ${books.map(({ entryHtml }) => entryHtml).join('')}
  </section>`;
}

export function renderDocument(locale: JournalLocale, journal: JournalDocument): string {
  const direction = isRightToLeftLanguage(locale.language) ? 'rtl' : 'ltr';
  return `<!DOCTYPE html>
<html lang="${locale.language}" dir="${direction}">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <title>${escapeHtml(locale.t('journal.title'))}</title>
    <style>${journal.fontFaceRules}${JOURNAL_STYLES}</style>
  </head>
  <body>
    ${journal.definitionsHtml}
    ${renderTitlePage(locale, journal)}
    ${journal.chapters.map((chapter) => renderChapter(locale, chapter)).join('')}
  </body>
</html>`;
}
