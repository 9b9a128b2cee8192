import { act, screen } from '@testing-library/react-native';

import type { Book } from '@/domain/book';
import { BOOK_ID, createBookContext, readJournal } from '@tests/bookContext';
import { buildBooks, buildDiaryEntry, buildSession } from '@tests/builders';
import { fillField, pickDate, pressControl, renderApp } from '@tests/renderApp';
import { renderBookDetail } from '@tests/renderBookDetail';
import { failStatements } from '@tests/testContext';

async function openManualForm(bookFields?: Partial<Book>) {
  const context = await renderBookDetail(bookFields);
  await pressControl('Log session');
  await pressControl('Manual', 'radio');
  return context;
}

describe('a manual session', () => {
  it('is stored on the chosen date with minutes and no pages', async () => {
    const context = await openManualForm({ currentPage: 0, pageCount: null });
    await pickDate('Date', '2026-06-10');
    await fillField('Minutes', '45');

    await pressControl('Save session');

    expect(await readJournal(context)).toMatchObject([
      { localDate: '2026-06-10', durationMin: 45, startPage: 0, endPage: 0 },
    ]);
  });

  it.each([
    ['', 'Enter the page you reached, or how long you read.'],
    ['40', 'This can’t be before the page you started on.'],
    ['6.5', 'Enter a whole number from 0 to 99,999.'],
    ['320', 'Enter a whole number from 320 to 99,999.'],
  ])('rejects the end page "%s" at page 50 of 300', async (endPage, expectedError) => {
    await openManualForm();
    await fillField('To page', endPage);

    await pressControl('Save session');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('starts at page 0 in a finished book', async () => {
    await openManualForm({ status: 'finished', currentPage: 300 });

    expect(screen.getByLabelText('From page')).toHaveDisplayValue('0');
  });

  it('clears the end page error when the start page is corrected', async () => {
    await openManualForm();
    await fillField('To page', '40');
    await pressControl('Save session');

    await fillField('From page', '30');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('corrects pageCount for an end page beyond it', async () => {
    await openManualForm();
    await fillField('To page', '320');
    await fillField('Pages in your edition', '350');

    await pressControl('Save session');

    expect(await screen.findByRole('button', { name: 'Page 320 of 350' })).toBeOnTheScreen();
  });

  it('is stored once after a double tap', async () => {
    const context = await openManualForm();
    await fillField('To page', '70');
    const { props } = screen.getByRole('button', { name: 'Save session' });

    await act(() => {
      props.onClick({ nativeEvent: {} });
      props.onClick({ nativeEvent: {} });
    });

    await screen.findByText('Session saved');
    expect(await readJournal(context)).toHaveLength(1);
  });

  it('keeps the form after a failed write', async () => {
    const context = await openManualForm();
    await fillField('To page', '70');
    failStatements(context);

    await pressControl('Save session');

    await screen.findByText(/^Couldn’t save that/);
    expect(screen.getByLabelText('To page')).toHaveDisplayValue('70');
  });

  it('asks before closing with unsaved changes', async () => {
    await openManualForm();
    await pressControl('Calm', 'radio');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('stores a session above the free limit after Pro has lapsed', async () => {
  const context = await createBookContext({}, { books: buildBooks(30) });
  context.billing.control.setValue('lapsed');
  await renderApp(context, `book/${BOOK_ID}`);
  await pressControl('Log session');
  await fillField('To page', '70');

  await pressControl('Save session');

  expect(await screen.findByRole('button', { name: 'Page 70 of 300' })).toBeOnTheScreen();
});

describe('a stored session', () => {
  const session = buildSession({ bookId: BOOK_ID, startPage: 50, endPage: 210, origin: 'watch' });
  const diaryFields = {
    mood: 'calm',
    placeName: 'Bath',
    lat: 51.38,
    lng: -2.36,
    text: 'Rain',
  } as const;

  async function openStoredSession(bookFields?: Partial<Book>) {
    const context = await renderBookDetail(
      { currentPage: 210, ...bookFields },
      {
        sessions: [session],
        diaryEntries: [buildDiaryEntry({ sessionId: session.id, ...diaryFields })],
      },
    );
    await pressControl(/^Sessions/, 'tab');
    await pressControl(/Pages 50–210/);
    return context;
  }

  it('is unchanged when saved without edits', async () => {
    const context = await openStoredSession();

    await pressControl('Save session');

    await screen.findByText('Session saved');
    expect(await readJournal(context)).toEqual([{ ...session, ...diaryFields }]);
  });

  it('does not ask "Mark as finished?" again when its end page is unchanged', async () => {
    await openStoredSession({ pageCount: 210 });

    await pressControl('Save session');

    await screen.findByText('Session saved');
    expect(screen.queryByText('Mark as finished?')).toBeNull();
  });

  it('lowers the current page when its end page is corrected', async () => {
    await openStoredSession();
    await fillField('To page', '120');

    await pressControl('Save session');

    expect(await screen.findByRole('button', { name: 'Page 120 of 300' })).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await openStoredSession();
    await pressControl('Delete session');

    await pressControl('Delete');

    expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
  });
});
