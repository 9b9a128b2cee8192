import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/themes/themes';

/** The board that covers and spines stand on. */
export function ShelfEdge(): ReactNode {
  return (
    <View
      className="h-[7px] self-stretch rounded-b-sm border-t border-outline bg-divider"
      style={SHADOWS.cover}
    />
  );
}
