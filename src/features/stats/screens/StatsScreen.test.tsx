import { fireEvent, screen, within } from '@testing-library/react-native';

import type { BillingState } from '@dev/fakes/billing';
import type { LibraryData } from '@dev/scenarios/libraryData';
import { buildBook, buildBooks, buildDiaryEntry } from '@tests/builders';
import { pressControl, renderApp } from '@tests/renderApp';
import { buildFinishedBook, buildSessionHistory } from '@tests/statsBuilders';
import { createTestContext, failStatements } from '@tests/testContext';

async function openStats(library: Partial<LibraryData> = {}, billingState: BillingState = 'free') {
  const context = await createTestContext(library);
  context.billing.control.setValue(billingState);
  await renderApp(context, 'stats');
  await screen.findByText('Books per month');
}

describe('StatsScreen', () => {
  it.each(['Yearly goal, 1 of 12', 'Average rating, 4.5', 'Science fiction, 1'])(
    'shows "%s" without Pro',
    async (name) => {
      await openStats({
        books: [buildFinishedBook({ rating: 4.5, genres: ['scienceFiction'] })],
        goals: [{ year: 2026, targetBooks: 12 }],
      });

      expect(screen.getByLabelText(name)).toBeOnTheScreen();
    },
  );

  it('shows a whole average rating with one decimal', async () => {
    await openStats({ books: [buildFinishedBook({ rating: 4 })] });

    expect(screen.getByLabelText('Average rating, 4.0')).toBeOnTheScreen();
  });

  it('says when the goal is reached', async () => {
    await openStats({ books: [buildFinishedBook()], goals: [{ year: 2026, targetBooks: 1 }] });

    expect(screen.getByText('Goal reached')).toBeOnTheScreen();
  });

  it('shows the selected year', async () => {
    await openStats({ books: [buildFinishedBook({ finishedAt: '2024-08-01' })] });

    await pressControl('Year, 2026');
    await pressControl('2024', 'radio');

    expect(await screen.findByText('Most in August, with 1.')).toBeOnTheScreen();
  });

  it('says how many books have no date', async () => {
    await openStats({
      books: [buildFinishedBook({ finishedAt: null }), buildBook({ status: 'dnf' })],
    });

    expect(
      screen.getByText('2 finished or DNF books have no date, so they count in no year.'),
    ).toBeOnTheScreen();
  });

  it('recovers from a failed read', async () => {
    const context = await createTestContext();
    failStatements(context, /averageRating/);
    await renderApp(context, 'stats');
    await screen.findByText('Couldn’t load this');

    context.sql.onStatement = null;
    await pressControl('Try again');

    expect(await screen.findByText('Books per month')).toBeOnTheScreen();
  });
});

describe('books per month', () => {
  afterEach(() => jest.useRealTimers());

  it('labels a bar with its count after layout', async () => {
    await openStats({ books: buildBooks(4, { status: 'finished', finishedAt: '2026-03-10' }) });
    const chart = screen.getByTestId('month-bars', { includeHiddenElements: true });
    // BarChart starts a timer that it never clears.
    jest.useFakeTimers();

    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 324 } } });

    expect(within(chart).getByText('4', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens a book from its month', async () => {
    await openStats({ books: [buildFinishedBook({ title: 'Emma', finishedAt: '2026-03-10' })] });

    await pressControl('March, 1 book');
    await pressControl(/^Emma/);

    expect(await screen.findByRole('heading', { name: 'Emma' })).toBeOnTheScreen();
  });

  it('lists a month 20 books at a time', async () => {
    await openStats({ books: buildBooks(25, { status: 'finished', finishedAt: '2026-03-10' }) });
    await pressControl('March, 25 books');
    expect(await screen.findAllByLabelText(/^Book \d/)).toHaveLength(20);

    await pressControl('Show more');

    expect(await screen.findByLabelText(/^Book 25/)).toBeOnTheScreen();
  });

  it('disables a month without books', async () => {
    await openStats();

    expect(screen.getByRole('button', { name: 'March, 0 books' })).toBeDisabled();
  });
});

describe('advanced stats without Pro', () => {
  it.each([
    'Pages per week',
    'Finish rate',
    'Average length',
    'Reading calendar',
    'Moods',
    'Yearly review, Your 2026 in books',
  ])('opens the Paywall from "%s"', async (name) => {
    await openStats();

    await pressControl(`${name}, Pro`);

    expect(await screen.findByText('Deckle Pro')).toBeOnTheScreen();
  });

  it('renders none of the values', async () => {
    const { books, sessions } = buildSessionHistory(['2026-06-15'], {
      endPage: 77,
      durationMin: 43,
    });
    const finishedBooks = [100, 346].map((pageCount) => buildFinishedBook({ pageCount }));

    await openStats({ books: [...books, ...finishedBooks], sessions });

    expect(
      screen.queryByText(/^(77|100%|223|1 day|43 min)$/, { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe('advanced stats with Pro', () => {
  it.each([
    'Pages per week, 40',
    'Finish rate, 100%',
    'Average length, 250',
    'Current streak, 2 days',
    'Longest streak, 2 days, All time',
    'Time read, 1.7 h',
    'Reading days, 2',
    'Calm, 2',
  ])('shows "%s"', async (name) => {
    const { books, sessions } = buildSessionHistory(['2026-06-14', '2026-06-15'], {
      endPage: 20,
      durationMin: 50,
    });
    const diaryEntries = sessions.map(({ id }) => buildDiaryEntry({ sessionId: id, mood: 'calm' }));

    await openStats(
      { books: [...books, buildFinishedBook({ pageCount: 250 })], sessions, diaryEntries },
      'active',
    );

    expect(await screen.findByLabelText(name)).toBeOnTheScreen();
  });

  it.each(['Average rating', 'Finish rate', 'Average length'])(
    'shows a dash for "%s" without data',
    async (label) => {
      await openStats({}, 'active');

      expect(await screen.findByLabelText(`${label}, Nothing yet`)).toHaveTextContent(/^–/);
    },
  );

  it('rounds the time read to whole hours from 100 hours', async () => {
    const dates = Array(10).fill('2026-06-15');

    await openStats(buildSessionHistory(dates, { durationMin: 604 }), 'active');

    expect(await screen.findByLabelText('Time read, 101 h')).toBeOnTheScreen();
  });

  it('does not page the calendar beyond the current month', async () => {
    await openStats({}, 'active');

    expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  it('shows the reading days of the previous month', async () => {
    await openStats(buildSessionHistory(['2026-05-20'], { durationMin: 25 }), 'active');

    await pressControl('Previous month');

    expect(await screen.findByLabelText('20 May 2026, 25 min')).toBeOnTheScreen();
  });
});
