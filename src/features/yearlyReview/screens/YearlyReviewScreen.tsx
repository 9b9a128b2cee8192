import type { ReactNode } from 'react';

export function YearlyReviewScreen(): ReactNode {
  return null;
}
