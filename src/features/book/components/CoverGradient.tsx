import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCoverImageUri } from '@/components/books/BookCover';
import type { CoverFields } from '@/domain/book';
import { getPlaceholderDesign } from '@/themes/placeholderCover';
import { useTheme } from '@/themes/ThemeScope';

/** A cover image can have any brightness, so it stays faint enough for the text above it. */
const IMAGE_OPACITY = 0.24;
const CLOTH_OPACITY = { dark: 0.7, light: 0.24 };

/** Tints the top of the screen with the blurred cover, or with the placeholder's colour. */
export function CoverGradient({ book }: { book: CoverFields }): ReactNode {
  const { colors, isDark } = useTheme();
  const imageUri = useCoverImageUri(book.coverPath);

  return (
    <View aria-hidden className="absolute top-0 h-80 w-full overflow-hidden">
      {imageUri === null ? (
        <View
          className="flex-1"
          style={{
            backgroundColor: getPlaceholderDesign(book.title).color,
            opacity: isDark ? CLOTH_OPACITY.dark : CLOTH_OPACITY.light,
          }}
        />
      ) : (
        <Image
          source={{ uri: imageUri }}
          blurRadius={40}
          cachePolicy="memory"
          contentFit="cover"
          style={{ flex: 1, opacity: IMAGE_OPACITY }}
        />
      )}
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
