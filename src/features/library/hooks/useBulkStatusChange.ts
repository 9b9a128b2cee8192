import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { useToast } from '@/components/overlays/ToastProvider';
import { changeBookStatus, listBooksWithOtherStatus } from '@/database/bookStatusRepository';
import type { Book, BookStatus } from '@/domain/book';
import { wouldClearDates } from '@/domain/bookStatus';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';

type StatusChoice = 'change' | 'keepFinishedReads';

/** Returns a function that sets the status of `bookIds`, after at most one question. */
export function useBulkStatusChange(
  bookIds: string[],
  onChanged: () => void,
): (status: BookStatus) => void {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();

  /** Resolves to null if the reader cancels. */
  async function askStatusChoice(books: Book[], status: BookStatus): Promise<StatusChoice | null> {
    const title = t('selection.statusTitle', { status: t(`status.${status}`) });
    if (status === 'reading' && books.some((book) => book.status === 'finished')) {
      return dialog.askChoice<StatusChoice>({
        title,
        message: t('selection.rereadMessage'),
        choices: [
          { value: 'keepFinishedReads', label: t('selection.keepReads') },
          { value: 'change', label: t('selection.clearReads'), variant: 'destructive' },
        ],
      });
    }

    const affectedCount = books.filter((book) => wouldClearDates(book, status)).length;
    if (affectedCount === 0) return 'change';
    return dialog.askChoice<StatusChoice>({
      title,
      message: t('selection.clearsDates', { count: affectedCount }),
      choices: [{ value: 'change', label: t('selection.changeStatus') }],
    });
  }

  const { mutate: changeStatus } = useDatabaseMutation(async (context, status: BookStatus) => {
    const books = await listBooksWithOtherStatus(context.database, bookIds, status);
    const choice = await askStatusChoice(books, status);
    if (choice === null) return;

    const shouldKeepFinishedRead = choice === 'keepFinishedReads';
    await changeBookStatus(context, { bookIds, status, shouldKeepFinishedRead });
    toast.showSuccess(t('selection.statusChanged'));
    onChanged();
  });
  return changeStatus;
}
