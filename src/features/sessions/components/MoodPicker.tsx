import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/controls/Pressable';
import { Icon } from '@/components/Icon';
import { MOOD_ICONS } from '@/components/moodIcons';
import { Text } from '@/components/Text';
import { useWrapDetection } from '@/components/useWrapDetection';
import { MOODS, type Mood } from '@/domain/session';

interface MoodPickerProps {
  value: Mood | null;
  onChange(value: Mood | null): void;
}

/** A press on the selected mood clears it. */
export function MoodPicker({ value, onChange }: MoodPickerProps): ReactNode {
  const { t } = useTranslation();
  const { hasWrapped, detectWrap } = useWrapDetection();

  return (
    <View role="radiogroup" aria-label={t('diary.mood')} className="flex-row flex-wrap gap-1.5">
      {MOODS.map((mood) => {
        const isSelected = mood === value;
        const color = isSelected ? 'brandText' : 'textSecondary';
        return (
          <Pressable
            key={mood}
            role="radio"
            label={t(`mood.${mood}`)}
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : mood)}
            onLayout={detectWrap}
            className={clsx(
              'min-h-16 max-w-full grow items-center justify-center gap-1 rounded-control border px-1 py-2',
              // Rows of three and two, in place of four and one.
              hasWrapped ? 'min-w-[30%]' : 'min-w-[18%]',
              isSelected ? 'border-brandText bg-brandTint' : 'border-divider bg-card',
            )}
          >
            <Icon icon={MOOD_ICONS[mood]} size={26} color={color} />
            <Text variant="footnote" font={isSelected ? 'strong' : 'regular'} color={color}>
              {t(`mood.${mood}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
