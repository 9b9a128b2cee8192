import type { ReactNode } from 'react';

export function EditBookScreen(): ReactNode {
  return null;
}
