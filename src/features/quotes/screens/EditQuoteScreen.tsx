import type { ReactNode } from 'react';

export function EditQuoteScreen(): ReactNode {
  return null;
}
