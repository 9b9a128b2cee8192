import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/states/Notice';
import { FREE_BOOK_LIMIT, getRemainingBookCapacity } from '@/domain/entitlement';
import { useIsPro } from '@/stores/useIsPro';

import type { PlannedFile } from '../hooks/useCsvFile';
import { countUnreadableValues } from '../plan/importPlan';
import type { DateOrder } from '../values/dates';

import { DateOrderQuestion } from './DateOrderQuestion';
import { FileHeadline } from './FileHeadline';
import { ImportActions } from './ImportActions';
import { PlanCounts } from './PlanCounts';
import { RowReportLayout } from './RowReportLayout';
import { UnreadableValues } from './UnreadableValues';

interface PreviewStepProps {
  file: PlannedFile;
  onChangeDateOrder(dateOrder: DateOrder): void;
  onPickFile(): Promise<void>;
  onImport(dateOrder: DateOrder): Promise<void>;
}

export function PreviewStep({
  file,
  onChangeDateOrder,
  onPickFile,
  onImport,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const { plan, dateOrder } = file;
  const bookCount = plan.newRows.length;
  const capacity = getRemainingBookCapacity({ isPro, bookCount: plan.storedBookCount });
  const storedRows = plan.skippedRows.filter(({ reason }) => reason !== 'repeatedInFile');
  const repeatedRows = plan.skippedRows.filter(({ reason }) => reason === 'repeatedInFile');

  async function importBooks(): Promise<void> {
    if (dateOrder !== null) await onImport(dateOrder);
  }

  return (
    <RowReportLayout
      sections={[
        { title: t('import.alreadyInLibrary'), rows: storedRows },
        { title: t('import.leftOut'), rows: [...plan.failedRows, ...repeatedRows] },
      ]}
      footer={
        bookCount === 0 ? (
          <Button label={t('import.chooseAnotherFile')} onPress={onPickFile} />
        ) : (
          <ImportActions
            bookCount={bookCount}
            capacity={capacity}
            isDisabled={dateOrder === null}
            onImport={importBooks}
          />
        )
      }
    >
      <FileHeadline
        file={file}
        bookCount={bookCount}
        caption={t('import.readyCaption', { count: bookCount })}
      />
      {bookCount > 0 && (
        <>
          {plan.ambiguousDate && (
            <DateOrderQuestion
              date={plan.ambiguousDate}
              value={dateOrder}
              onChange={onChangeDateOrder}
            />
          )}
          {bookCount > capacity && (
            <Notice message={t('import.overLimit', { count: FREE_BOOK_LIMIT })} />
          )}
          <PlanCounts plan={plan} />
          <UnreadableValues counts={countUnreadableValues(plan.newRows)} />
        </>
      )}
    </RowReportLayout>
  );
}
