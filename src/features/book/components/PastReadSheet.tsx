import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { deletePastRead, updatePastRead } from '@/database/pastReadRepository';
import type { PastRead } from '@/domain/book';
import { useConfirmedDelete } from '@/queries/useConfirmedDelete';

import { ReadDatesSheet } from './ReadDatesSheet';

interface PastReadSheetProps {
  pastRead: PastRead;
  onClose(): void;
}

export function PastReadSheet({ pastRead, onClose }: PastReadSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmDelete = useConfirmedDelete({
    title: t('bookDetail.pastReads.deleteTitle'),
    message: t('bookDetail.pastReads.deleteMessage'),
    successMessage: t('bookDetail.pastReads.deleted'),
    deleteRecord: (context) => deletePastRead(context, pastRead.id),
    onDeleted: onClose,
  });

  return (
    <ReadDatesSheet
      title={t('bookDetail.pastReads.edit')}
      dates={pastRead}
      successMessage={t('bookDetail.pastReads.saved')}
      writeValues={(context, dates) => updatePastRead(context, { id: pastRead.id, ...dates })}
      onClose={onClose}
    >
      <Button
        label={t('bookDetail.pastReads.delete')}
        variant="destructive"
        onPress={() => void confirmDelete()}
      />
    </ReadDatesSheet>
  );
}
