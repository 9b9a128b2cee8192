/** @jest-environment ./tests/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import type { LibraryData } from '@dev/scenarios/libraryData';
import { emitAppState, renderApp } from '@tests/renderApp';
import { buildFinishedBook, buildSessionHistory } from '@tests/statsBuilders';
import { createTestContext } from '@tests/testContext';

declare function setTimeZone(timeZone: string): void;

async function openStatsAt(now: string, library: Partial<LibraryData>) {
  const context = await createTestContext(library);
  context.clock.setNow(new Date(now));
  context.billing.control.setValue('active');
  await renderApp(context, 'stats');
  return context;
}

describe.each([
  { timeZone: 'America/Los_Angeles', offset: '-08:00', expectedOffsetMinutes: 480 },
  { timeZone: 'Pacific/Auckland', offset: '+13:00', expectedOffsetMinutes: -780 },
])('31 December in $timeZone', ({ timeZone, offset, expectedOffsetMinutes }) => {
  const library = {
    books: [buildFinishedBook({ finishedAt: '2026-12-31' })],
    goals: [{ year: 2026, targetBooks: 12 }],
  };

  beforeEach(() => setTimeZone(timeZone));

  it('runs in that time zone', () => {
    expect(new Date(2026, 11, 31).getTimezoneOffset()).toBe(expectedOffsetMinutes);
  });

  it('shows the goal of the ending year until local midnight', async () => {
    await openStatsAt(`2026-12-31T23:59${offset}`, library);

    expect(await screen.findByLabelText('Yearly goal, 1 of 12')).toBeOnTheScreen();
  });

  it('starts the new year at local midnight', async () => {
    const { clock } = await openStatsAt(`2026-12-31T23:59${offset}`, library);

    clock.setNow(new Date(`2027-01-01T00:00${offset}`));
    await emitAppState('active');

    expect(await screen.findByLabelText('Finished, 0 books')).toBeOnTheScreen();
  });
});

// At each `now`, subtracting multiples of 24 hours gives the wrong local date.
describe.each([
  {
    timeZone: 'America/Los_Angeles',
    changeDate: '2026-03-08',
    expectedHourCount: 23,
    now: '2026-03-09T00:30-07:00',
    previousDate: '2026-03-07',
    weekBoundaryDates: ['2026-03-02', '2026-03-03'],
  },
  {
    timeZone: 'America/Los_Angeles',
    changeDate: '2026-11-01',
    expectedHourCount: 25,
    now: '2026-11-01T23:30-08:00',
    previousDate: '2026-10-31',
    weekBoundaryDates: ['2026-10-25', '2026-10-26'],
  },
  {
    timeZone: 'Pacific/Auckland',
    changeDate: '2026-09-27',
    expectedHourCount: 23,
    now: '2026-09-28T00:30+13:00',
    previousDate: '2026-09-26',
    weekBoundaryDates: ['2026-09-21', '2026-09-22'],
  },
  {
    timeZone: 'Pacific/Auckland',
    changeDate: '2026-04-05',
    expectedHourCount: 25,
    now: '2026-04-05T23:30+12:00',
    previousDate: '2026-04-04',
    weekBoundaryDates: ['2026-03-29', '2026-03-30'],
  },
])('the daylight-saving change on $changeDate in $timeZone', (change) => {
  beforeEach(() => setTimeZone(change.timeZone));

  it(`makes that day ${change.expectedHourCount} hours long`, () => {
    const durationMs =
      Date.parse(`${change.changeDate}T24:00`) - Date.parse(`${change.changeDate}T00:00`);

    expect(durationMs / 3_600_000).toBe(change.expectedHourCount);
  });

  it('keeps the current streak', async () => {
    await openStatsAt(change.now, buildSessionHistory([change.previousDate, change.changeDate]));

    expect(await screen.findByLabelText('Current streak, 2 days')).toBeOnTheScreen();
  });

  it('counts the pages of six days ago but not of seven days ago', async () => {
    await openStatsAt(change.now, buildSessionHistory(change.weekBoundaryDates, { endPage: 10 }));

    expect(await screen.findByLabelText('Pages per week, 10')).toBeOnTheScreen();
  });
});
