import type { Quote } from '@/domain/quote';
import type { JournalEntry } from '@/domain/session';

export const BOOK_SECTIONS = ['quotes', 'sessions', 'notes', 'details'] as const;

export type BookSection = (typeof BOOK_SECTIONS)[number];
export type SectionItem = Quote | JournalEntry;

export function isJournalEntry(item: SectionItem): item is JournalEntry {
  return 'localDate' in item;
}
