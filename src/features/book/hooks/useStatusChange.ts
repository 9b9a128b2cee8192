import { useStatusConfirmation } from '@/components/books/useStatusConfirmation';
import { changeBookStatus } from '@/database/bookStatusRepository';
import type { Book, BookStatus } from '@/domain/book';
import { useDatabaseMutation } from '@/queries/useDatabaseMutation';

/** Returns a function that sets the status of `book`, after any confirmation that the change needs. */
export function useStatusChange(book: Book): (status: BookStatus) => Promise<void> {
  const confirmStatusChange = useStatusConfirmation();
  const statusMutation = useDatabaseMutation(changeBookStatus);

  return async function changeStatus(status) {
    const choice = await confirmStatusChange(book, status);
    if (choice === null) return;
    statusMutation.mutate({
      bookIds: [book.id],
      status,
      shouldKeepFinishedRead: choice === 'reread',
    });
  };
}
