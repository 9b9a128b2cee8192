import type { BookFields } from './book';

/** Returns the fields of `editedFields` whose values differ from those of `initialFields`. */
export function getChangedFields<Fields extends object>(
  initialFields: Fields,
  editedFields: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in editedFields) {
    if (JSON.stringify(editedFields[name]) !== JSON.stringify(initialFields[name])) {
      changedFields[name] = editedFields[name];
    }
  }
  return changedFields;
}

/**
 * Returns `book` with `changes`, and with the page and end dates that its status and page count
 * allow. `book` can be newer than the form that produced `changes`, for example after a watch session.
 */
export function applyBookEdit<T extends BookFields>(book: T, changes: Partial<BookFields>): T {
  const editedBook = { ...book, ...changes };
  const { status, pageCount, currentPage, finishedAt, dnfAt } = editedBook;
  const lastPage = pageCount ?? currentPage;
  const shouldMoveToLastPage =
    status === 'finished' && ('status' in changes || 'pageCount' in changes);
  return {
    ...editedBook,
    currentPage: shouldMoveToLastPage ? lastPage : Math.min(currentPage, lastPage),
    finishedAt: status === 'finished' ? finishedAt : null,
    dnfAt: status === 'dnf' ? dnfAt : null,
  };
}
