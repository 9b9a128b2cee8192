import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import type { BookStatus } from '@/domain/book';
import { wouldClearDates, type StatusFields } from '@/domain/bookStatus';

/** `reread` keeps the finished read as a past read. Null means that the reader cancelled. */
export type StatusChoice = 'change' | 'reread' | null;

/** Returns a function that asks the question, if any, that changing `book` to `status` needs. */
export function useStatusConfirmation(): (
  book: StatusFields,
  status: BookStatus,
) => Promise<StatusChoice> {
  const { t } = useTranslation();
  const dialog = useDialog();

  return async function confirmStatusChange(book, status) {
    if (book.status === 'finished' && status === 'reading') {
      return dialog.askChoice({
        title: t('bookDetail.reread.title'),
        message: t('bookDetail.reread.message'),
        choices: [
          { value: 'reread', label: t('bookDetail.reread.start') },
          { value: 'change', label: t('bookDetail.reread.continue'), variant: 'secondary' },
        ],
      });
    }
    if (!wouldClearDates(book, status)) return 'change';
    return dialog.askChoice({
      title: t('bookDetail.statusChange.title', { status: t(`status.${status}`) }),
      message:
        status === 'want'
          ? t('bookDetail.statusChange.clearsBothDates')
          : t('bookDetail.statusChange.clearsEndDate'),
      choices: [{ value: 'change', label: t('bookDetail.statusChange.confirm') }],
    });
  };
}
