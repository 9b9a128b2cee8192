import type { Instant } from './localDate';

export interface QuoteFields {
  text: string;
  page: number | null;
  comment: string | null;
}

export interface Quote extends QuoteFields {
  id: string;
  bookId: string;
  createdAt: Instant;
}
