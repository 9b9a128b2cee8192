import type { JournalEntry } from '@/database/journalRepository';
import { MAX_RATING, type Book } from '@/domain/book';
import type { QuoteFields } from '@/domain/quote';
import { getRatingPath, RATING_VIEW_BOX } from '@/themes/ratingPath';

import type { EntryLabels } from './entryLabels';
import { escapeHtml, renderText } from './html';

/** Longer text may continue on the next page, so that it does not leave a large gap. */
const MAX_UNBROKEN_TEXT_LENGTH = 600;

function renderBlock(className: string, text: string, contentHtml: string): string {
  const classNames = text.length <= MAX_UNBROKEN_TEXT_LENGTH ? `${className} unbroken` : className;
  return `<div class="${classNames}" dir="auto">${contentHtml}</div>`;
}

function renderRating(labels: EntryLabels, rating: number | null): string {
  if (rating === null) return '';
  const label = escapeHtml(labels.formatRating(rating));
  return `<svg class="rating" viewBox="${RATING_VIEW_BOX}" role="img" aria-label="${label}">
    <path d="${getRatingPath(rating)}" fill="currentColor"/>
    <path d="${getRatingPath(MAX_RATING)}" fill="none" stroke="currentColor" stroke-linejoin="round"/>
  </svg>`;
}

function formatBookDetails(labels: EntryLabels, book: Book): string {
  return labels.formatDetails([
    book.pageCount === null ? null : labels.formatPageCount(book.pageCount),
    book.startedAt && labels.formatStartDate(book.startedAt),
    book.finishedAt && labels.formatFinishDate(book.finishedAt),
  ]);
}

function renderNotes(labels: EntryLabels, notes: string): string {
  if (notes.trim() === '') return '';
  const labelHtml = renderText('p', 'overline', labels.notesHeading);
  return renderBlock('notes', notes, labelHtml + renderText('p', 'prose', notes));
}

function renderQuote(labels: EntryLabels, { text, page, comment }: QuoteFields): string {
  const contentHtml = [
    renderText('blockquote', 'prose quote-text', text),
    renderText('p', 'prose quote-caption', comment ?? ''),
    renderText('p', 'quote-caption', page === null ? '' : labels.formatPage(page)),
  ].join('');
  return renderBlock('quote', text, contentHtml);
}

export function renderBookEntry(
  labels: EntryLabels,
  { book, quotes }: JournalEntry,
  coverHtml: string,
): string {
  return `<article class="book">
    <header class="book-header">
      ${coverHtml}
      <div class="book-summary">
        ${renderText('h3', 'book-title', book.title)}
        ${renderText('p', 'book-authors', labels.formatList(book.authors))}
        ${renderText('p', 'book-details', formatBookDetails(labels, book))}
      </div>
      ${renderRating(labels, book.rating)}
    </header>
    <div class="annotations">
      ${renderNotes(labels, book.notes)}
      ${quotes.map((quote) => renderQuote(labels, quote)).join('')}
    </div>
  </article>`;
}
