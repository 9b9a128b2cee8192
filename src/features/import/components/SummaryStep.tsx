import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import Copy01Icon from '@hugeicons/core-free-icons/Copy01Icon';
import Image02Icon from '@hugeicons/core-free-icons/Image02Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { ListGroup } from '@/components/layout/ListGroup';
import { ListRow } from '@/components/layout/ListRow';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { PlannedFile } from '../hooks/useCsvFile';
import type { ImportSummary } from '../write/writeImport';

import { FileHeadline } from './FileHeadline';
import { RowReportLayout } from './RowReportLayout';
import { UnreadableValues } from './UnreadableValues';

interface SummaryStepProps {
  file: PlannedFile;
  summary: ImportSummary;
  onFindCovers(): void;
  onDone(): void;
}

export function SummaryStep({ file, summary, onFindCovers, onDone }: SummaryStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocalization();
  const { addedCount, skippedRows, failedRows, unreadableCounts } = summary;
  const totals = [
    { icon: Tick02Icon, label: t('import.added'), count: addedCount },
    { icon: Copy01Icon, label: t('import.skipped'), count: skippedRows.length },
    { icon: AlertCircleIcon, label: t('import.failed'), count: failedRows.length },
  ];

  return (
    <RowReportLayout
      sections={[
        { title: t('import.failed'), rows: failedRows },
        { title: t('import.skipped'), rows: skippedRows },
      ]}
      footer={
        <ButtonRow>
          <Button label={t('common.done')} variant="secondary" onPress={onDone} />
          <Button label={t('settings.findCovers')} icon={Image02Icon} onPress={onFindCovers} />
        </ButtonRow>
      }
    >
      <FileHeadline
        file={file}
        bookCount={addedCount}
        caption={t('import.addedCaption', { count: addedCount })}
      />
      <ListGroup>
        {totals.map(({ icon, label, count }) => (
          <ListRow key={label} icon={icon} label={label} value={formatNumber(count)} />
        ))}
      </ListGroup>
      <UnreadableValues counts={unreadableCounts} />
    </RowReportLayout>
  );
}
