import RepeatIcon from '@hugeicons/core-free-icons/RepeatIcon';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStatusConfirmation } from '@/components/books/useStatusConfirmation';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { DateField } from '@/components/forms/DateField';
import { Field } from '@/components/forms/Field';
import { Notice } from '@/components/states/Notice';
import { BOOK_STATUSES, type BookStatus } from '@/domain/book';
import { useToday } from '@/stores/useClockValue';
import { useIsLargeText } from '@/themes/useFontScale';

import { applyStatusSelection, toStatusFields, type ReadingState } from '../readingState';

import type { BookFieldProps } from './bookFieldProps';

type DateName = 'startedAt' | 'finishedAt' | 'dnfAt';

const DATE_NAMES: Record<BookStatus, DateName[]> = {
  want: [],
  reading: ['startedAt'],
  finished: ['startedAt', 'finishedAt'],
  dnf: ['startedAt', 'dnfAt'],
};

const DATE_LABEL_KEYS = { startedAt: 'started', finishedAt: 'finished', dnfAt: 'stopped' } as const;

export function ReadingFields({
  control,
  initialState,
}: BookFieldProps & { initialState: ReadingState }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const today = useToday();
  const confirmStatusChange = useStatusConfirmation();
  const { field, fieldState } = useController({
    control,
    name: 'reading',
    rules: { deps: 'pageCount' },
  });
  const { value: state, onChange, onBlur } = field;
  const dateNames = DATE_NAMES[state.status];

  function setState(changedState: ReadingState): void {
    onChange(changedState);
    // These controls have no blur event, which is what starts the validation of a field.
    onBlur();
  }

  async function selectStatus(status: BookStatus): Promise<void> {
    if (status === state.status) return;
    // Only stored dates need a confirmation, and a re-read keeps them.
    const choice = state.isReread
      ? 'change'
      : await confirmStatusChange(toStatusFields(initialState), status);
    if (choice === null) return;
    const shouldKeepFinishedRead = choice === 'reread';
    setState(applyStatusSelection(state, { initialState, status, shouldKeepFinishedRead, today }));
  }

  return (
    <>
      <Field label={t('bookDetail.status')}>
        <SegmentedControl
          label={t('bookDetail.status')}
          options={BOOK_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
          value={state.status}
          onChange={(status) => void selectStatus(status)}
        />
      </Field>
      {state.isReread && <Notice icon={RepeatIcon} message={t('editBook.rereadNotice')} />}
      {dateNames.length > 0 && (
        <View className="flex-row flex-wrap gap-3">
          {dateNames.map((name) => (
            <DateField
              key={name}
              label={t(`bookDetail.facts.${DATE_LABEL_KEYS[name]}`)}
              value={state[name]}
              error={name === 'startedAt' ? undefined : fieldState.error?.message}
              onChange={(date) => setState({ ...state, [name]: date })}
              onClear={() => setState({ ...state, [name]: null })}
              className={isLargeText ? 'w-full' : 'grow basis-40'}
            />
          ))}
        </View>
      )}
    </>
  );
}
