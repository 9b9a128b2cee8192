import { act, screen } from '@testing-library/react-native';

import { BOOK_ID } from '@tests/bookContext';
import { buildSession } from '@tests/builders';
import { fillField, pressControl } from '@tests/renderApp';
import { renderBookDetail } from '@tests/renderBookDetail';
import { failStatements } from '@tests/testContext';

describe('the page stepper', () => {
  it.each([
    ['Next page', 'Page 51 of 300'],
    ['Previous page', 'Page 49 of 300'],
  ])('steps from page 50 on "%s"', async (buttonName, expectedName) => {
    await renderBookDetail({ currentPage: 50 });

    await pressControl(buttonName);

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('counts each step that is requested before the first is stored', async () => {
    await renderBookDetail({ currentPage: 50 });
    const { props } = screen.getByRole('adjustable', { name: 'Reading progress' });

    await act(() => {
      for (let stepCount = 0; stepCount < 5; stepCount++) {
        props.onAccessibilityAction({ nativeEvent: { actionName: 'increment' } });
      }
    });

    expect(await screen.findByRole('button', { name: 'Page 55 of 300' })).toBeOnTheScreen();
  });

  it('asks "Mark as finished?" on reaching the last page', async () => {
    await renderBookDetail({ currentPage: 299, pageCount: 300 });

    await pressControl('Next page');

    expect(await screen.findByText('Mark as finished?')).toBeOnTheScreen();
  });

  it('is absent without a pageCount', async () => {
    await renderBookDetail({ pageCount: null });

    expect(screen.queryByLabelText('Reading progress')).toBeNull();
  });
});

describe('the page input', () => {
  async function enterPage(page: string) {
    await pressControl('Page 50 of 300');
    await fillField('Current page', page);
  }

  it('stores a page typed in Arabic digits', async () => {
    await renderBookDetail();
    await enterPage('١٢٠');

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Page 120 of 300' })).toBeOnTheScreen();
  });

  it('corrects pageCount for a page beyond it', async () => {
    await renderBookDetail();
    await enterPage('320');
    await fillField('Pages in your edition', '350');

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Page 320 of 350' })).toBeOnTheScreen();
  });

  it('lowers a pageCount that is too high', async () => {
    await renderBookDetail();
    await pressControl('Page 50 of 300');
    await fillField('Pages in your edition', '240');

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Page 50 of 240' })).toBeOnTheScreen();
  });

  it('rejects a page beyond pageCount without a correction', async () => {
    await renderBookDetail();
    await enterPage('320');

    await pressControl('Save');

    expect(await screen.findByText('Enter a whole number from 320 to 99,999.')).toBeOnTheScreen();
  });

  it('adds a missing pageCount', async () => {
    await renderBookDetail({ currentPage: 0, pageCount: null });
    await pressControl('Add a page count');
    await fillField('Pages in your edition', '90');

    await pressControl('Save');

    expect(await screen.findByRole('button', { name: 'Page 0 of 90' })).toBeOnTheScreen();
  });

  it('keeps the typed page after a failed write', async () => {
    const context = await renderBookDetail();
    await enterPage('120');
    failStatements(context);

    await pressControl('Save');

    await screen.findByText(/^Couldn’t save that/);
    expect(screen.getByLabelText('Current page')).toHaveDisplayValue('120');
  });
});

it('shows the time left at the pace of the sessions', async () => {
  await renderBookDetail(
    { currentPage: 200, pageCount: 300 },
    { sessions: [buildSession({ bookId: BOOK_ID, endPage: 20, durationMin: 30 })] },
  );

  expect(screen.getByText('about 2 h 30 min left')).toBeOnTheScreen();
});
