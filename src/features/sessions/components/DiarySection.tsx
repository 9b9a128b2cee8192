import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/forms/FormTextField';
import { Text } from '@/components/Text';
import { MAX_DIARY_TEXT_LENGTH } from '@/domain/session';
import { countCharacters } from '@/domain/text';
import { useIsLargeText } from '@/themes/useFontScale';

import type { SessionFormValues } from '../sessionForm';

import { LocationField } from './LocationField';
import { MoodPicker } from './MoodPicker';

interface DiarySectionProps {
  control: Control<SessionFormValues>;
}

function CharacterCounter({ control }: DiarySectionProps): ReactNode {
  const { t } = useTranslation();
  const length = countCharacters(useWatch({ control, name: 'text' }));
  return (
    <Text
      variant="footnote"
      color={length > MAX_DIARY_TEXT_LENGTH ? 'destructive' : 'textSecondary'}
      align="end"
      className="pb-2"
    >
      {t('diary.characterCount', { length, max: MAX_DIARY_TEXT_LENGTH })}
    </Text>
  );
}

export function DiarySection({ control }: DiarySectionProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field: moodField } = useController({ control, name: 'mood' });
  const { field: coordinatesField } = useController({ control, name: 'coordinates' });

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="heading">
          {t('diary.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('common.optional')}
        </Text>
      </View>
      <MoodPicker value={moodField.value} onChange={moodField.onChange} />
      <View>
        <FormTextField
          control={control}
          name="placeName"
          label={t('diary.place')}
          placeholder={isLargeText ? t('diary.place') : t('diary.placePlaceholder')}
          isLabelHidden
        />
        <LocationField value={coordinatesField.value} onChange={coordinatesField.onChange} />
        <FormTextField
          control={control}
          name="text"
          label={t('diary.text')}
          placeholder={t('diary.textPlaceholder')}
          isLabelHidden
          multiline
          style={{ minHeight: 72 }}
          endAccessory={<CharacterCounter control={control} />}
        />
      </View>
    </View>
  );
}
