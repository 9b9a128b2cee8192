import { screen, waitFor } from '@testing-library/react-native';

import { getBook } from '@/database/bookReads';
import { countRows } from '@/database/rowCounts';
import type { Book } from '@/domain/book';
import { buildBook } from '@tests/builders';
import { fillField, pressControl, renderApp } from '@tests/renderApp';
import { createTestContext, failStatements, type TestContext } from '@tests/testContext';

const READING_FIELDS: Partial<Book> = {
  status: 'reading',
  pageCount: 300,
  currentPage: 120,
  startedAt: '2026-05-01',
};
const FINISHED_FIELDS: Partial<Book> = {
  ...READING_FIELDS,
  status: 'finished',
  currentPage: 300,
  finishedAt: '2026-05-20',
};

async function openEditForm(overrides: Partial<Book> = {}) {
  const context = await createTestContext({ books: [buildBook({ id: 'book', ...overrides })] });
  if (overrides.coverPath)
    await context.files.writeBytes(`memory://covers/${overrides.coverPath}`, Uint8Array.of(1));
  await renderApp(context, 'book/book');
  await pressControl('Edit');
  await screen.findByLabelText('Title');
  return context;
}

async function saveBook({ database }: TestContext) {
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Log session' });
  return getBook(database, 'book');
}

async function removeCover() {
  await pressControl('Change cover');
  await pressControl('Remove cover');
}

describe('saving', () => {
  it('returns to Book Detail with the new title', async () => {
    await openEditForm();

    await fillField('Title', 'Emma');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Emma' })).toBeOnTheScreen();
  });

  it('keeps progress that was stored while the form was open', async () => {
    const context = await openEditForm(READING_FIELDS);
    await context.database.updateTable('books').set({ currentPage: 150 }).execute();

    await fillField('Title', 'Emma');

    expect(await saveBook(context)).toMatchObject({ title: 'Emma', currentPage: 150 });
  });

  it('rejects a page count below the current page', async () => {
    await openEditForm(READING_FIELDS);

    await fillField('Pages', '100');
    await pressControl('Save');

    expect(await screen.findByText('You’re already on page 120.')).toBeOnTheScreen();
  });

  it('asks before closing with unsaved changes', async () => {
    await openEditForm();

    await pressControl('Comic', 'radio');
    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('status', () => {
  it('clears both dates after Want to read is confirmed', async () => {
    const context = await openEditForm(FINISHED_FIELDS);

    await pressControl('Want to read', 'radio');
    await pressControl('Move');

    expect(await saveBook(context)).toMatchObject({
      status: 'want',
      startedAt: null,
      finishedAt: null,
    });
  });

  it('keeps the status when the confirmation is cancelled', async () => {
    await openEditForm(FINISHED_FIELDS);

    await pressControl('Want to read', 'radio');
    await pressControl('Cancel');

    expect(screen.getByRole('radio', { name: 'Finished' })).toBeChecked();
  });

  it('keeps the finished read when a re-read starts', async () => {
    const context = await openEditForm(FINISHED_FIELDS);

    await pressControl('Reading', 'radio');
    await pressControl('Start again');

    expect(await saveBook(context)).toMatchObject({ currentPage: 0, startedAt: '2026-06-15' });
    expect(await context.database.selectFrom('pastReads').selectAll().execute()).toMatchObject([
      { startedAt: '2026-05-01', finishedAt: '2026-05-20' },
    ]);
  });

  it('undoes a re-read when Finished is selected again', async () => {
    const context = await openEditForm(FINISHED_FIELDS);
    await pressControl('Reading', 'radio');
    await pressControl('Start again');

    await pressControl('Finished', 'radio');

    expect((await saveBook(context)).finishedAt).toBe('2026-05-20');
    expect(await countRows(context.database, 'pastReads')).toBe(0);
  });

  it('keeps the current page when DNF is selected after Finished', async () => {
    const context = await openEditForm(READING_FIELDS);

    await pressControl('Finished', 'radio');
    await pressControl('DNF', 'radio');

    expect(await saveBook(context)).toMatchObject({ currentPage: 120, dnfAt: '2026-06-15' });
  });
});

describe('cover', () => {
  it('deletes the file of a removed cover', async () => {
    const context = await openEditForm({ coverPath: 'old.jpg' });

    await removeCover();
    await saveBook(context);

    expect(context.files.contents.size).toBe(0);
  });

  it('keeps the file of a removed cover when the save fails', async () => {
    const context = await openEditForm({ coverPath: 'old.jpg' });
    failStatements(context);

    await removeCover();
    await pressControl('Save');
    await screen.findByText(/^Couldn’t save that/);

    expect([...context.files.contents.keys()]).toEqual(['memory://covers/old.jpg']);
  });

  it('removes a cover whose download ended while the form was open', async () => {
    const context = await openEditForm({ coverUrl: 'https://covers.invalid/slow.jpg' });
    await context.database.updateTable('books').set({ coverPath: 'downloaded.jpg' }).execute();

    await removeCover();

    expect(await saveBook(context)).toMatchObject({ coverPath: null, coverUrl: null });
  });

  it('says what a cover search sends before it starts', async () => {
    await openEditForm();

    await pressControl('Add cover');

    expect(screen.getByText('Sends the ISBN, title and author to Open Library.')).toBeOnTheScreen();
  });

  it('replaces a photo with a catalogue cover', async () => {
    const context = await openEditForm({ coverPath: 'old.jpg' });

    await pressControl('Change cover');
    await pressControl(/^Find in the catalogue/);
    await pressControl('Persuasion, Jane Austen');
    await saveBook(context);

    const catalogueImage = context.files.downloads.get('https://covers.invalid/9780141439686.jpg');
    await waitFor(() => expect([...context.files.contents.values()]).toEqual([catalogueImage]));
  });
});

describe('deleting', () => {
  it('deletes the book and returns to the tabs, also with unsaved changes', async () => {
    const { database } = await openEditForm();
    await fillField('Title', 'Emma');

    await pressControl('Delete book');
    await pressControl('Delete');

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
    expect(await countRows(database, 'books')).toBe(0);
  });

  it('keeps the book when the confirmation is cancelled', async () => {
    const { database } = await openEditForm();

    await pressControl('Delete book');
    await pressControl('Cancel');

    expect(await countRows(database, 'books')).toBe(1);
  });
});
