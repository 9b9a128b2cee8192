import { screen } from '@testing-library/react-native';

import { BOOK_ID, createBookContext } from '@tests/bookContext';
import { buildDiaryEntry, buildPastRead, buildQuote, buildSession } from '@tests/builders';
import { fillField, pickDate, pressControl, renderApp } from '@tests/renderApp';
import { renderBookDetail } from '@tests/renderBookDetail';

describe('the Sessions section', () => {
  it('describes a session with its diary entry and origin', async () => {
    const session = buildSession({ bookId: BOOK_ID, startPage: 20, endPage: 50, origin: 'watch' });
    const diaryEntry = buildDiaryEntry({
      sessionId: session.id,
      mood: 'calm',
      placeName: 'Bath',
      text: 'The letter',
    });
    await renderBookDetail({}, { sessions: [session], diaryEntries: [diaryEntry] });

    await pressControl('Sessions, 1', 'tab');

    const expectedName = '14 Jun 2026, Pages 20–50 · 30 min, The letter, Calm, Bath, Watch';
    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('mounts fewer than 30 of 1,000 sessions', async () => {
    const sessions = Array.from({ length: 1000 }, () => buildSession({ bookId: BOOK_ID }));
    await renderBookDetail({}, { sessions });

    await pressControl('Sessions, 1,000', 'tab');

    expect((await screen.findAllByText('30 min')).length).toBeLessThan(30);
  });
});

describe('the Notes section', () => {
  async function enterNotes(notes: string) {
    await pressControl('Notes', 'tab');
    await pressControl('Write notes');
    await fillField('Your notes', notes);
  }

  it('shows the saved notes', async () => {
    await renderBookDetail();
    await enterNotes('Autumnal');

    await pressControl('Save');

    expect(await screen.findByText('Autumnal')).toBeOnTheScreen();
  });

  it('asks before closing with unsaved notes', async () => {
    await renderBookDetail();
    await enterNotes('Autumnal');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a past read', () => {
  async function openPastRead() {
    const pastRead = buildPastRead({
      bookId: BOOK_ID,
      startedAt: '2024-03-01',
      finishedAt: '2024-03-20',
    });
    await renderBookDetail({}, { pastReads: [pastRead] });
    await pressControl('Details', 'tab');
    await pressControl(/^Finished 20 Mar 2024/);
  }

  it('stores an edited date', async () => {
    await openPastRead();
    await pickDate('Finished', '2024-04-02');

    await pressControl('Save');

    expect(await screen.findByText('Finished 2 Apr 2024')).toBeOnTheScreen();
  });

  it('rejects finishedAt before startedAt', async () => {
    await openPastRead();
    await pickDate('Finished', '2024-02-01');

    await pressControl('Save');

    expect(
      await screen.findByText('The end date can’t be before the start date.'),
    ).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await openPastRead();
    await pressControl('Delete past read');

    await pressControl('Delete');

    await screen.findByText('Past read deleted');
    expect(screen.queryByText('Past reads')).toBeNull();
  });
});

it('marks the quote that a search result opens', async () => {
  const quotes = [
    buildQuote({ bookId: BOOK_ID, text: 'You pierce my soul.' }),
    buildQuote({ bookId: BOOK_ID, text: 'Time will explain.' }),
  ];
  await renderApp(await createBookContext({}, { quotes }), 'search');
  await fillField('Search your library', 'pierce');

  await pressControl(/pierce my soul/);

  expect(await screen.findByRole('button', { selected: true })).toHaveAccessibleName(
    '“You pierce my soul.”',
  );
});
