import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { useToast } from '@/components/overlays/ToastProvider';
import { changeBookStatus } from '@/database/bookStatusRepository';
import type { Book } from '@/domain/book';
import { shouldOfferFinish } from '@/domain/sessionRules';

import { useDatabaseMutation } from './useDatabaseMutation';

/**
 * Returns a function that asks "Mark as finished?" if `book` is unfinished and on its last page.
 * It resolves when the reader has answered, and still works after the calling screen has closed.
 */
export function useFinishPrompt(): (book: Book) => Promise<void> {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const finishMutation = useDatabaseMutation(async (context, bookId: string) => {
    await changeBookStatus(context, {
      bookIds: [bookId],
      status: 'finished',
      shouldKeepFinishedRead: false,
    });
    toast.showSuccess(t('finishPrompt.done'));
  });

  return async function offerFinish(book) {
    if (!shouldOfferFinish(book, book.currentPage)) return;
    const isConfirmed = await dialog.askConfirmation({
      title: t('finishPrompt.title'),
      message: t('finishPrompt.message', { title: book.title }),
      confirmLabel: t('finishPrompt.confirm'),
      cancelLabel: t('finishPrompt.cancel'),
    });
    if (isConfirmed) finishMutation.mutate(book.id);
  };
}
