import type { ReactNode } from 'react';

export function ImportCsvScreen(): ReactNode {
  return null;
}
