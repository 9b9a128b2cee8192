import { BOOK_ID, createBookContext } from '@tests/bookContext';
import { expectAtomicWrite } from '@tests/faultInjection';

import { setCurrentPage, stepCurrentPage } from './bookProgressRepository';

it('steps the page atomically', async () => {
  const context = await createBookContext();

  await expectAtomicWrite(context, () =>
    stepCurrentPage(context, { bookId: BOOK_ID, pageDelta: 1 }),
  );
});

it('sets the page and a corrected pageCount atomically', async () => {
  const context = await createBookContext();

  await expectAtomicWrite(context, () =>
    setCurrentPage(context, { bookId: BOOK_ID, page: 320, correctedPageCount: 350 }),
  );
});
