import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import { createStores } from '@/stores/stores';
import { BOOK_ID, readJournal } from '@tests/bookContext';
import { buildBook } from '@tests/builders';
import { fillField, pressControl, restartApp } from '@tests/renderApp';
import { renderBookDetail } from '@tests/renderBookDetail';
import { failStatements, type TestContext } from '@tests/testContext';

const THREE_DAYS_IN_MINUTES = 3 * 24 * 60;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function advanceMinutes({ clock }: TestContext, minutes: number) {
  clock.setNow(addMinutes(clock.getNow(), minutes));
  await act(() => jest.advanceTimersByTime(1000));
}

async function runTimer(minutes: number) {
  const context = await renderBookDetail({}, { books: [buildBook({ id: 'emma', title: 'Emma' })] });
  await pressControl('Log session');
  await pressControl('Start timer');
  await advanceMinutes(context, minutes);
  return context;
}

function readStoredTimer({ keyValueStorage }: TestContext) {
  return createStores(keyValueStorage).timer.getState().activeTimer;
}

describe('the timer', () => {
  it('keeps running across a restart', async () => {
    const context = await runTimer(75);

    await restartApp(context);

    expect(await screen.findByRole('timer')).toHaveTextContent('1:15:00');
  });

  it('does not count paused time', async () => {
    const context = await runTimer(10);
    await pressControl('Pause');
    await advanceMinutes(context, 60);

    await pressControl('Resume');
    await advanceMinutes(context, 5);

    expect(screen.getByRole('timer')).toHaveTextContent('15:00');
  });

  it('is discarded after confirmation', async () => {
    const context = await runTimer(10);
    await pressControl('Discard timer');

    await pressControl('Discard');

    expect(readStoredTimer(context)).toBeNull();
  });
});

describe('saving a timed session', () => {
  it('takes the timer bar, the page number and Save from the Library', async () => {
    const context = await runTimer(25);
    await restartApp(context);

    await pressControl('Open timer: Persuasion');
    await fillField('To page', '70');
    await pressControl('Save session');

    expect(await readJournal(context)).toMatchObject([
      { durationMin: 25, startPage: 50, endPage: 70 },
    ]);
  });

  it('clears the timer', async () => {
    const context = await runTimer(25);

    await pressControl('Save session');

    expect(readStoredTimer(context)).toBeNull();
  });

  it('keeps the timer when the commit fails', async () => {
    const context = await runTimer(25);
    failStatements(context, /^commit/);

    await pressControl('Save session');

    await screen.findByText(/^Couldn’t save that/);
    expect(readStoredTimer(context)).toMatchObject({ bookId: BOOK_ID });
  });

  it('stores the minutes that were edited after Stop', async () => {
    const context = await runTimer(25);
    await pressControl('Stop');
    await fillField('Minutes', '20');

    await pressControl('Save session');

    expect(await readJournal(context)).toMatchObject([{ durationMin: 20 }]);
  });

  it('includes the time after a stopped timer is resumed', async () => {
    const context = await runTimer(25);
    await pressControl('Stop');
    await pressControl('Resume');
    await advanceMinutes(context, 10);

    await pressControl('Save session');

    expect(await readJournal(context)).toMatchObject([{ durationMin: 35 }]);
  });
});

describe('a timer left running for days', () => {
  it('requires the minutes before saving', async () => {
    const context = await runTimer(THREE_DAYS_IN_MINUTES);
    await fillField('To page', '70');
    await pressControl('Save session');

    await pressControl('Save session');

    expect(screen.getByText('Enter a whole number from 0 to 1,440.')).toBeOnTheScreen();
    expect(await readJournal(context)).toEqual([]);
  });

  it('stores the entered minutes on the date that it started', async () => {
    const context = await runTimer(THREE_DAYS_IN_MINUTES);
    await pressControl('Save session');
    await fillField('Minutes', '40');

    await pressControl('Save session');

    expect(await readJournal(context)).toMatchObject([
      { durationMin: 40, localDate: '2026-06-15' },
    ]);
  });
});

describe('saving in Manual mode', () => {
  it('keeps a running timer', async () => {
    const context = await runTimer(25);
    await pressControl('Manual', 'radio');
    await fillField('Minutes', '10');

    await pressControl('Save session');

    await screen.findByText('Session saved');
    expect(readStoredTimer(context)).toMatchObject({ bookId: BOOK_ID });
  });

  it('clears a stopped timer, whose minutes are in the form', async () => {
    const context = await runTimer(25);
    await pressControl('Stop');
    await pressControl('Manual', 'radio');

    await pressControl('Save session');

    expect(readStoredTimer(context)).toBeNull();
  });
});

describe('the timer of another book', () => {
  async function openOtherBookForm() {
    const context = await runTimer(25);
    await restartApp(context, 'book/emma');
    await pressControl('Log session');
    return context;
  }

  it('opens from Log Session', async () => {
    await openOtherBookForm();

    await pressControl('Open timer');

    expect(await screen.findByRole('timer')).toHaveTextContent('25:00');
  });

  it('is kept when a session is saved', async () => {
    const context = await openOtherBookForm();
    await fillField('To page', '10');

    await pressControl('Save session');

    await screen.findByText('Session saved');
    expect(readStoredTimer(context)).toMatchObject({ bookId: BOOK_ID });
  });
});
