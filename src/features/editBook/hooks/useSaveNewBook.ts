import { useTranslation } from 'react-i18next';

import { useDialog } from '@/components/overlays/DialogProvider';
import { useToast } from '@/components/overlays/ToastProvider';
import { createBook, findDuplicateBook, type NewBook } from '@/database/bookEditRepository';
import type { WriteContext } from '@/database/schema';
import type { Book } from '@/domain/book';
import { BookLimitError } from '@/domain/entitlement';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';
import { useProGate } from '@/queries/useProGate';
import { useIsPro } from '@/stores/useIsPro';

/**
 * Returns a function that saves a new book, after asking about a duplicate. At the free limit it
 * opens the Paywall and saves after a purchase. `openBook` receives the new or the existing book.
 */
export function useSaveNewBook(
  openBook: (bookId: string) => void,
): (newBook: NewBook) => Promise<void> {
  const { t } = useTranslation();
  const { formatDetails, formatList } = useLocalization();
  const dialog = useDialog();
  const toast = useToast();
  const isPro = useIsPro();
  const { openPaywall } = useProGate('addBook');
  const addMutation = useDatabaseMutation(addBook, { onError: handleSaveError });

  function askAboutDuplicate({ title, authors }: Book): Promise<'open' | 'add' | null> {
    return dialog.askChoice({
      title: t('editBook.duplicate.title'),
      message: formatDetails([title, formatList(authors)]),
      choices: [
        { value: 'open', label: t('editBook.duplicate.open') },
        { value: 'add', label: t('editBook.duplicate.addAnyway'), variant: 'secondary' },
      ],
    });
  }

  /** Returns the book to open, or null if the reader cancels. */
  async function addBook(context: WriteContext, newBook: NewBook): Promise<Book | null> {
    const duplicateBook = await findDuplicateBook(context.database, newBook.fields);
    const choice = duplicateBook ? await askAboutDuplicate(duplicateBook) : 'add';
    if (choice === null) return null;
    if (choice === 'open') return duplicateBook;

    const book = await createBook(context, newBook, { isPro });
    toast.showSuccess(t('editBook.saved'));
    return book;
  }

  function handleSaveError(error: Error): void {
    if (!(error instanceof BookLimitError)) toast.showError(t('errors.writeFailed'));
  }

  return async function saveNewBook(newBook) {
    try {
      const book = await addMutation.mutateAsync(newBook);
      if (book !== null) openBook(book.id);
    } catch (error) {
      if (error instanceof BookLimitError) openPaywall(() => void saveNewBook(newBook));
    }
  };
}
