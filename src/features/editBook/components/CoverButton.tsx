import ImageAdd01Icon from '@hugeicons/core-free-icons/ImageAdd01Icon';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { CoverImage, useCoverImageUri } from '@/components/books/BookCover';
import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { COVER_HEIGHT_RATIO } from '@/themes/placeholderCover';
import { useTheme } from '@/themes/ThemeScope';

import type { CoverValue } from '../bookFormValues';

const COVER_WIDTH = 96;

interface CoverButtonProps {
  label: string;
  title: string;
  cover: CoverValue;
  isBusy: boolean;
  onPress(): void;
}

export function CoverButton({ label, title, cover, isBusy, onPress }: CoverButtonProps): ReactNode {
  const { colors } = useTheme();
  const imageUri = useCoverImageUri(cover.coverPath) ?? cover.thumbnailUrl;

  return (
    <Pressable
      label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      className="max-w-full items-center gap-2.5"
    >
      {imageUri === null || isBusy ? (
        <View
          aria-hidden
          className="items-center justify-center rounded-control border border-dashed border-outline bg-card"
          style={{ width: COVER_WIDTH, height: COVER_WIDTH * COVER_HEIGHT_RATIO }}
        >
          {isBusy ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon icon={ImageAdd01Icon} size={30} color="accent" />
          )}
        </View>
      ) : (
        <CoverImage title={title} imageUri={imageUri} width={COVER_WIDTH} />
      )}
      <Text variant="caption" font="strong" color="brandText" align="center">
        {label}
      </Text>
    </Pressable>
  );
}
