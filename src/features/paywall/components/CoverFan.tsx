import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoverImage } from '@/components/books/BookCover';

/** Each title only selects a binding and its initials. */
const FAN_COVERS = [
  { title: 'Ulysses', width: 84, offset: -78, angle: -12 },
  { title: 'The Moonstone', width: 84, offset: 78, angle: 12 },
  { title: 'Deckle', width: 100, offset: 0, angle: 0 },
];

export function CoverFan(): ReactNode {
  return (
    <View aria-hidden className="h-[152px] items-center justify-end self-stretch">
      {FAN_COVERS.map(({ title, width, offset, angle }) => (
        <View
          key={title}
          className="absolute bottom-0.5"
          style={{ transform: [{ translateX: offset }, { rotate: `${angle}deg` }] }}
        >
          <CoverImage title={title} imageUri={null} width={width} />
        </View>
      ))}
    </View>
  );
}
