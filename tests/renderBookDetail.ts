import { screen } from '@testing-library/react-native';

import type { Book } from '@/domain/book';
import type { LibraryData } from '@dev/scenarios/libraryData';

import { BOOK_ID, createBookContext } from './bookContext';
import { renderApp } from './renderApp';

/** Launches the app at the Book Detail of the book from `createBookContext`. */
export async function renderBookDetail(bookFields?: Partial<Book>, library?: Partial<LibraryData>) {
  const context = await createBookContext(bookFields, library);
  await renderApp(context, `book/${BOOK_ID}`);
  await screen.findByRole('button', { name: 'Log session' });
  return context;
}
