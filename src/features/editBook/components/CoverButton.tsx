import ImageAdd01Icon from '@hugeicons/core-free-icons/ImageAdd01Icon';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { CoverImage, useCoverImageUri } from '@/components/books/BookCover';
import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { ShelfEdge } from '@/components/shelves/ShelfEdge';
import { Text } from '@/components/Text';
import { useTheme } from '@/themes/ThemeScope';

import type { CoverValue } from '../bookFormValues';

const COVER_WIDTH = 96;
const START_SPINE_SIZES = [
  { width: 16, height: 92 },
  { width: 26, height: 116 },
  { width: 18, height: 104 },
];
const END_SPINE_SIZES = [
  { width: 22, height: 120 },
  { width: 14, height: 106 },
  { width: 24, height: 96 },
];

function BlankSpines({ sizes }: { sizes: { width: number; height: number }[] }): ReactNode {
  return (
    <View className="flex-row items-end gap-0.5">
      {sizes.map((size, index) => (
        <View key={index} className="rounded-t-sm bg-controlBackground py-3" style={size}>
          <View className="grow border-y-2 border-accent/20" />
        </View>
      ))}
    </View>
  );
}

interface CoverButtonProps {
  label: string;
  /** Selects the placeholder's design and initials. */
  title: string;
  cover: CoverValue;
  isBusy: boolean;
  onPress(): void;
}

/** The cover or its placeholder, on a shelf edge. */
export function CoverButton({ label, title, cover, isBusy, onPress }: CoverButtonProps): ReactNode {
  const { colors } = useTheme();
  const imageUri = useCoverImageUri(cover.coverPath) ?? cover.thumbnailUrl;

  return (
    <Pressable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className="max-w-full items-center gap-3"
    >
      <View aria-hidden>
        <View className="flex-row gap-2 px-4">
          <BlankSpines sizes={START_SPINE_SIZES} />
          <CoverImage title={title} imageUri={imageUri} width={COVER_WIDTH} />
          <BlankSpines sizes={END_SPINE_SIZES} />
        </View>
        <ShelfEdge />
      </View>
      <View className="max-w-full flex-row items-center gap-1.5">
        {isBusy ? (
          <ActivityIndicator color={colors.brandText} />
        ) : (
          <Icon icon={ImageAdd01Icon} size={20} color="brandText" />
        )}
        <Text variant="caption" font="strong" color="brandText" align="center" className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
