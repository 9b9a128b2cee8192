import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { changeBookStatus } from '@/database/bookStatusRepository';
import type { Book, BookStatus } from '@/domain/book';
import { wouldClearDates } from '@/domain/bookStatus';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';

/** Returns a function that sets the status of `book`, after any confirmation that the change needs. */
export function useStatusChange(book: Book): (status: BookStatus) => Promise<void> {
  const { t } = useTranslation();
  const dialog = useDialog();
  const statusMutation = useDatabaseMutation(changeBookStatus);

  async function offerReread(): Promise<void> {
    const shouldKeepFinishedRead = await dialog.askChoice({
      title: t('bookDetail.reread.title'),
      message: t('bookDetail.reread.message'),
      choices: [
        { value: true, label: t('bookDetail.reread.start') },
        { value: false, label: t('bookDetail.reread.continue'), variant: 'secondary' },
      ],
    });
    if (shouldKeepFinishedRead === null) return;
    statusMutation.mutate({ bookIds: [book.id], status: 'reading', shouldKeepFinishedRead });
  }

  function confirmClearingDates(status: BookStatus): Promise<boolean> {
    return dialog.askConfirmation({
      title: t('bookDetail.statusChange.title', { status: t(`status.${status}`) }),
      message:
        status === 'want'
          ? t('bookDetail.statusChange.clearsBothDates')
          : t('bookDetail.statusChange.clearsEndDate'),
      confirmLabel: t('bookDetail.statusChange.confirm'),
    });
  }

  return async function changeStatus(status) {
    if (status === book.status) return;
    if (book.status === 'finished' && status === 'reading') return offerReread();
    if (wouldClearDates(book, status) && !(await confirmClearingDates(status))) return;
    statusMutation.mutate({ bookIds: [book.id], status, shouldKeepFinishedRead: false });
  };
}
