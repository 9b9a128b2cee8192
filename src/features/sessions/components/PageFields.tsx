import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { AdaptiveRow } from '@/components/layout/AdaptiveRow';
import { Notice } from '@/components/states/Notice';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/themes/useFontScale';
import { useIsNarrowWindow } from '@/themes/useIsNarrowWindow';

import {
  hasPageFields,
  needsPageCount,
  parsePages,
  type SessionFormSource,
  type SessionFormValues,
} from '../sessionForm';

interface PageFieldsProps {
  source: SessionFormSource;
  control: Control<SessionFormValues>;
}

export function PageFields({ source, control }: PageFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const [startPage, endPage] = useWatch({ control, name: ['startPage', 'endPage'] });
  const pages = parsePages({ startPage, endPage });
  const readPageCount = pages.endPage - pages.startPage;
  const isCounterInField = !isLargeText && !isNarrowWindow;
  const counter = readPageCount > 0 && (
    <Text
      variant="footnote"
      color="textSecondary"
      align="end"
      className={isCounterInField ? 'max-w-[64%]' : '-my-2'}
    >
      {t('common.pageCount', { count: readPageCount })}
    </Text>
  );

  if (!hasPageFields(source)) return null;
  return (
    <>
      <AdaptiveRow>
        <FormTextField
          control={control}
          name="startPage"
          dependentNames={['endPage']}
          label={t('sessions.startPage')}
          inputMode="numeric"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="endPage"
          dependentNames={['pageCount']}
          label={t('sessions.endPage')}
          inputMode="numeric"
          selectTextOnFocus
          endAccessory={isCounterInField && counter}
        />
      </AdaptiveRow>
      {!isCounterInField && counter}
      {needsPageCount(source, { startPage, endPage }) && (
        <>
          <Notice message={t('pageInput.beyondPageCount', { pageCount: source.book.pageCount })} />
          <FormTextField
            control={control}
            name="pageCount"
            label={t('pageInput.pageCount')}
            inputMode="numeric"
          />
        </>
      )}
    </>
  );
}
