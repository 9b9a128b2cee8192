import type { JournalEntry } from '@/database/journalRepository';
import { MAX_RATING, type Book } from '@/domain/book';
import type { QuoteFields } from '@/domain/quote';
import { getRatingPath, RATING_VIEW_BOX } from '@/themes/ratingPath';

import { escapeHtml, renderText } from './html';
import type { JournalLocale } from './journalLocale';

/** Longer text may continue on the next page, so that it does not leave a large gap. */
const MAX_UNBROKEN_TEXT_LENGTH = 600;

function renderBlock(className: string, text: string, contentHtml: string): string {
  const classNames = text.length <= MAX_UNBROKEN_TEXT_LENGTH ? `${className} unbroken` : className;
  return `<div class="${classNames}" dir="auto">${contentHtml}</div>`;
}

function renderRating({ t }: JournalLocale, rating: number | null): string {
  if (rating === null) return '';
  const label = escapeHtml(t('rating.value', { rating }));
  return `<svg class="rating" viewBox="${RATING_VIEW_BOX}" role="img" aria-label="${label}">
    <path d="${getRatingPath(rating)}" fill="currentColor"/>
    <path d="${getRatingPath(MAX_RATING)}" fill="none" stroke="currentColor" stroke-linejoin="round"/>
  </svg>`;
}

function formatBookDetails({ t, formatDate, formatDetails }: JournalLocale, book: Book): string {
  return formatDetails([
    book.pageCount === null ? null : t('common.pageCount', { count: book.pageCount }),
    book.startedAt && t('journal.started', { date: formatDate(book.startedAt) }),
    book.finishedAt && t('journal.finished', { date: formatDate(book.finishedAt) }),
  ]);
}

function renderNotes({ t }: JournalLocale, notes: string): string {
  if (notes.trim() === '') return '';
  const labelHtml = renderText('p', 'overline', t('journal.notes'));
  return renderBlock('notes', notes, labelHtml + renderText('p', 'prose', notes));
}

function renderQuote({ t }: JournalLocale, { text, page, comment }: QuoteFields): string {
  const contentHtml = [
    renderText('blockquote', 'prose quote-text', text),
    renderText('p', 'prose quote-caption', comment ?? ''),
    renderText('p', 'quote-caption', page === null ? '' : t('journal.page', { page })),
  ].join('');
  return renderBlock('quote', text, contentHtml);
}

export function renderBookEntry(
  locale: JournalLocale,
  { book, quotes }: JournalEntry,
  coverHtml: string,
): string {
  return `<article class="book">
    <header class="book-header">
      ${coverHtml}
      <div class="book-summary">
        ${renderText('h3', 'book-title', book.title)}
        ${renderText('p', 'book-authors', locale.formatList(book.authors))}
        ${renderText('p', 'book-details', formatBookDetails(locale, book))}
      </div>
      ${renderRating(locale, book.rating)}
    </header>
    <div class="annotations">
      ${renderNotes(locale, book.notes)}
      ${quotes.map((quote) => renderQuote(locale, quote)).join('')}
    </div>
  </article>`;
}
