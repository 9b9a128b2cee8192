import type { ReactNode } from 'react';

export function BookDetailScreen(): ReactNode {
  return null;
}
