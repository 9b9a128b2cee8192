import type { ReactNode } from 'react';

export function ShelvesScreen(): ReactNode {
  return null;
}
