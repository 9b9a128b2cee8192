import type { ReactNode } from 'react';

export function LogSessionScreen(): ReactNode {
  return null;
}
