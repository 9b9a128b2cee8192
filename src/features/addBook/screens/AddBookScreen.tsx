import type { ReactNode } from 'react';

export function AddBookScreen(): ReactNode {
  return null;
}
