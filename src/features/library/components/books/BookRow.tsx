import { useMappingHelper } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ShelfEdge } from '@/components/shelves/ShelfEdge';
import type { LibraryView } from '@/domain/settings';
import { COVER_HEIGHT_RATIO } from '@/themes/placeholderCover';

import {
  getGridLayout,
  getMaxSpineHeight,
  GRID_GAP,
  SCREEN_MARGIN,
  SPINE_GAP,
  type Viewport,
} from '../../libraryLayout';

import type { BookItemProps } from './BookPressable';
import { GridBook } from './GridBook';
import { ListBook } from './ListBook';
import { SpineBook } from './SpineBook';

interface RowProps {
  items: BookItemProps[];
  viewport: Viewport;
}

function GridRow({ items, viewport }: RowProps): ReactNode {
  const { getMappingKey } = useMappingHelper();
  const { cellWidth, coverWidth } = getGridLayout(viewport);
  return (
    <View className="pb-5">
      <View className="flex-row" style={{ gap: GRID_GAP, paddingHorizontal: SCREEN_MARGIN }}>
        {items.map((item, index) => (
          <GridBook
            key={getMappingKey(item.book.id, index)}
            {...item}
            cellWidth={cellWidth}
            coverWidth={coverWidth}
          />
        ))}
      </View>
      <View
        className="absolute w-full px-3"
        style={{ top: coverWidth * COVER_HEIGHT_RATIO, pointerEvents: 'none' }}
      >
        <ShelfEdge />
      </View>
    </View>
  );
}

function CardRow({ items }: RowProps): ReactNode {
  const { getMappingKey } = useMappingHelper();
  return (
    <View className="pb-2.5" style={{ paddingHorizontal: SCREEN_MARGIN }}>
      {items.map((item, index) => (
        <ListBook key={getMappingKey(item.book.id, index)} {...item} />
      ))}
    </View>
  );
}

function SpineRow({ items, viewport: { fontScale } }: RowProps): ReactNode {
  const { getMappingKey } = useMappingHelper();
  return (
    <View className="py-2">
      <View
        className="flex-row items-end"
        style={{
          gap: SPINE_GAP,
          paddingHorizontal: SCREEN_MARGIN,
          height: getMaxSpineHeight(fontScale),
        }}
      >
        {items.map((item, index) => (
          <SpineBook key={getMappingKey(item.book.id, index)} {...item} fontScale={fontScale} />
        ))}
      </View>
      <View className="px-3">
        <ShelfEdge />
      </View>
    </View>
  );
}

const ROW_COMPONENTS = { grid: GridRow, list: CardRow, spines: SpineRow };

export function BookRow({ view, ...props }: RowProps & { view: LibraryView }): ReactNode {
  const Row = ROW_COMPONENTS[view];
  return <Row {...props} />;
}
