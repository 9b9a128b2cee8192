import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COVER_FOIL_COLOR } from '@/themes/placeholderCover';

import { ShelfEdge } from './ShelfEdge';
import { Spine } from './Spine';

const SPINES = [
  { width: 38, height: 162, color: '#6d2a2e' },
  { width: 31, height: 149, color: '#27423a' },
  { width: 36, height: 158, color: '#6a2c4c' },
  { width: 29, height: 145, color: '#1f4c55' },
  { width: 39, height: 163, color: '#7a4a1c' },
];
const ORNAMENT_STYLE = { backgroundColor: COVER_FOIL_COLOR, transform: [{ rotate: '45deg' }] };

/** Five untitled books on a shelf, for empty states. */
export function ShelfIllustration(): ReactNode {
  return (
    <View aria-hidden className="mb-2 w-[266px] items-center">
      <View className="flex-row items-end gap-0.5">
        {SPINES.map((spine) => (
          <Spine key={spine.color} {...spine}>
            <View className="size-[7px]" style={ORNAMENT_STYLE} />
          </Spine>
        ))}
      </View>
      <ShelfEdge />
    </View>
  );
}
