import type { ReactNode } from 'react';

export function FindCoversScreen(): ReactNode {
  return null;
}
