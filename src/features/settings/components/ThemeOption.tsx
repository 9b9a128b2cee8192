import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoverImage } from '@/components/books/BookCover';
import { RatingStars } from '@/components/books/RatingStars';
import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { CARD_CLASSES } from '@/components/layout/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { ThemeName } from '@/domain/settings';
import { THEMES } from '@/themes/themes';
import { ThemeScope } from '@/themes/ThemeScope';

/** A miniature screen in the surrounding theme. */
function ThemePreview({ title }: { title: string }): ReactNode {
  return (
    <View aria-hidden className="gap-2">
      <View className={clsx(CARD_CLASSES, 'flex-row items-center gap-2 p-2.5')}>
        <CoverImage title={title} imageUri={null} width={38} />
        <View className="flex-1 gap-2 overflow-hidden">
          <View className="h-1.5 w-4/5 rounded-full bg-text" />
          <RatingStars rating={4} starSize={8} />
          <ProgressBar percent={64} />
        </View>
      </View>
      <View className="gap-1.5 rounded-cover border border-divider bg-quoteBackground p-2.5">
        <View className="h-1 rounded-full bg-quoteText/50" />
        <View className="h-1 w-3/5 rounded-full bg-quoteText/50" />
      </View>
      <View className="h-6 flex-row gap-2">
        <View className="flex-1 rounded-control bg-controlBackground" />
        <View className="flex-1 rounded-control bg-brand" />
      </View>
    </View>
  );
}

interface ThemeOptionProps {
  themeName: ThemeName;
  isChecked: boolean;
  onPress(): void;
}

export function ThemeOption({ themeName, isChecked, onPress }: ThemeOptionProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`appearance.themes.${themeName}`);

  return (
    <Pressable
      role="radio"
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      className={clsx(
        'grow overflow-hidden rounded-card border-2',
        isChecked ? 'border-accent' : 'border-divider',
      )}
    >
      <ThemeScope theme={THEMES[themeName]} className="grow">
        <View className="grow gap-3 bg-background p-2.5">
          <ThemePreview title={label} />
          <View className="flex-row flex-wrap items-center justify-between">
            <Text font="heading" className="shrink">
              {label}
            </Text>
            {isChecked && <Icon icon={Tick02Icon} size={20} color="brandText" />}
          </View>
        </View>
      </ThemeScope>
    </Pressable>
  );
}
