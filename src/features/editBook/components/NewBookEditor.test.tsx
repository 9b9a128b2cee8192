import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBook } from '@/database/bookEditRepository';
import { BOOK_COLUMNS, toBook } from '@/database/bookRows';
import { countRows } from '@/database/rowCounts';
import { listBookShelves } from '@/database/shelfRepository';
import { DEFAULT_BOOK_FIELDS, type Book } from '@/domain/book';
import { buildBook, buildBooks } from '@tests/builders';
import { fillField, pickDate, pressControl, renderApp } from '@tests/renderApp';
import { createTestContext, failStatements, type TestContext } from '@tests/testContext';

const SUBSCRIBE_LABEL = /^Subscribe|free trial/;

/** Opens a blank form and enters the title "Emma". */
async function openNewBookForm(books: Book[] = []) {
  const context = await createTestContext({ books });
  await renderApp(context);
  await pressControl('Add book');
  await pressControl('Manual', 'radio');
  await fillField('Title', 'Emma');
  return context;
}

async function saveBook({ database }: TestContext) {
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Emma' });
  return toBook(await database.selectFrom('books').select(BOOK_COLUMNS).executeTakeFirstOrThrow());
}

async function choosePhoto({ photoPicker }: TestContext) {
  photoPicker.selectedFile = { name: 'photo.jpg', bytes: Uint8Array.of(1, 2, 3) };
  await pressControl(/^(Add|Change) cover$/);
  await pressControl('Choose a photo');
}

describe('fields', () => {
  it.each([
    ['Title', '  ', 'Enter a title.'],
    ['Pages', '0', 'Enter a whole number from 1 to 99,999.'],
    ['Pages', '12.5', 'Enter a whole number from 1 to 99,999.'],
    ['ISBN', '9780141439519', 'Check the ISBN for a typo. It has 10 or 13 digits.'],
  ])('rejects %s "%s"', async (label, text, expectedError) => {
    const { database } = await openNewBookForm();

    await fillField(label, text);
    await pressControl('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(await countRows(database, 'books')).toBe(0);
  });

  it('stores an ISBN-10 as ISBN-13', async () => {
    const context = await openNewBookForm();

    await fillField('ISBN', '0-14-143951-3');

    expect((await saveBook(context)).isbn).toBe('9780141439518');
  });

  it('stores each author input as one name', async () => {
    const context = await openNewBookForm();

    await fillField('Author', 'William Strunk, Jr.');
    await pressControl('Add author');
    await fillField('Author 2', 'E. B. White');

    expect((await saveBook(context)).authors).toEqual(['William Strunk, Jr.', 'E. B. White']);
  });

  it.each([
    ['Regency', 'Regency'],
    ['science FICTION', 'scienceFiction'],
  ])('stores the typed genre "%s" as "%s"', async (text, expectedGenre) => {
    const context = await openNewBookForm();

    await pressControl('Add genre');
    await fillField('Find a genre or type your own', text);
    await pressControl('Done');

    expect((await saveBook(context)).genres).toEqual([expectedGenre]);
  });

  it('offers a genre that was typed for another book', async () => {
    await openNewBookForm([buildBook({ genres: ['Regency'] })]);

    await pressControl('Add genre');

    expect(await screen.findByRole('checkbox', { name: 'Regency' })).toBeOnTheScreen();
  });

  it('puts the book on a shelf created in the form', async () => {
    const context = await openNewBookForm();

    await pressControl('New shelf');
    await fillField('Shelf name', 'Book club');
    await fireEvent(screen.getByLabelText('Shelf name'), 'submitEditing');
    await screen.findByRole('checkbox', { name: 'Book club', checked: true });
    const { id } = await saveBook(context);

    expect(await listBookShelves(context.database, id)).toMatchObject([{ name: 'Book club' }]);
  });

  it('finishes a book today on its last page', async () => {
    const context = await openNewBookForm();

    await pressControl('Finished', 'radio');
    await fillField('Pages', '474');

    expect(await saveBook(context)).toMatchObject({ finishedAt: '2026-06-15', currentPage: 474 });
  });

  it('shows an error as soon as the finish date precedes the start date', async () => {
    await openNewBookForm();
    await pressControl('Finished', 'radio');

    await pickDate('Started', '2026-05-02');
    await pickDate('Finished', '2026-05-01');

    expect(
      await screen.findByText('The end date can’t be before the start date.'),
    ).toBeOnTheScreen();
  });
});

describe('placeholder cover', () => {
  beforeEach(async () => {
    await openNewBookForm();
    await fillField('Title', 'Jane Eyre');
  });

  it('does not change while the title is typed', () => {
    expect(screen.queryByText('JE', { includeHiddenElements: true })).toBeNull();
  });

  it('shows the initials after the title field loses focus', async () => {
    await fireEvent(screen.getByLabelText('Title'), 'blur');

    expect(await screen.findByText('JE', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('cover photo', () => {
  it('keeps only the file of the last chosen photo', async () => {
    const context = await openNewBookForm();
    await choosePhoto(context);
    await choosePhoto(context);

    const { coverPath } = await saveBook(context);

    await waitFor(() =>
      expect([...context.files.contents.keys()]).toEqual([`memory://covers/${coverPath}`]),
    );
  });

  it('leaves no file when the form is discarded after a failed save', async () => {
    const context = await openNewBookForm();
    await choosePhoto(context);
    failStatements(context);
    await pressControl('Save');

    await pressControl('Close');
    await pressControl('Discard');

    await waitFor(() => expect(context.files.contents.size).toBe(0));
  });

  it('shows an error for a photo that cannot be decoded', async () => {
    const context = await openNewBookForm();
    jest.spyOn(context.images, 'writeReducedJpeg').mockRejectedValue(new Error('Invalid image'));

    await choosePhoto(context);

    expect(await screen.findByText('Couldn’t use that photo. Try another one.')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('keeps the form contents when the write fails', async () => {
    failStatements(await openNewBookForm());

    await pressControl('Save');

    expect(await screen.findByText(/^Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Emma');
  });

  it.each([
    ['Open', 1],
    ['Add anyway', 2],
  ])(
    'answering "%s" for a duplicate results in a book count of %i',
    async (choice, expectedCount) => {
      const { database } = await openNewBookForm([buildBook({ title: 'Emma', authors: [] })]);

      await pressControl('Save');
      await pressControl(choice);
      await screen.findByRole('heading', { name: 'Emma' });

      expect(await countRows(database, 'books')).toBe(expectedCount);
    },
  );
});

describe('saving at the free limit', () => {
  let context: TestContext;

  beforeEach(async () => {
    context = await openNewBookForm(buildBooks(29));
    await createBook(
      context,
      { fields: { ...DEFAULT_BOOK_FIELDS, title: 'Book 30' }, shelfIds: [] },
      { isPro: false },
    );
    await pressControl('Save');
    await screen.findByRole('button', { name: SUBSCRIBE_LABEL });
  });

  it('keeps the form when the Paywall is closed', async () => {
    await pressControl('Close');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Emma');
    expect(await countRows(context.database, 'books')).toBe(30);
  });

  it('saves the book after a purchase', async () => {
    await pressControl(SUBSCRIBE_LABEL);
    await pressControl('Continue');

    expect(await screen.findByRole('heading', { name: 'Emma' })).toBeOnTheScreen();
    expect(await countRows(context.database, 'books')).toBe(31);
  });
});
