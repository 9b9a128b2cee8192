import { screen } from '@testing-library/react-native';

import { createBookContext } from '../bookContext';
import { fillField, pressControl, renderApp } from '../renderApp';

async function openBook() {
  const context = await createBookContext(
    { status: 'reading', currentPage: 50, pageCount: 300 },
    { goals: [{ year: 2026, targetBooks: 12 }] },
  );
  context.billing.control.setValue('active');
  await renderApp(context);
  await pressControl('Stats', 'tab');
  await screen.findByLabelText(/0 of 12/);
  await pressControl('Library', 'tab');
  await pressControl(/^Persuasion/);
}

async function logSession(endPage: string) {
  await pressControl('Log session');
  await pressControl('Manual', 'radio');
  await fillField('To page', endPage);
  await pressControl('Save session');
}

async function openStats() {
  await pressControl('Back');
  await pressControl('Stats', 'tab');
}

describe('a session for pages 50–120', () => {
  it('sets the current page to 120', async () => {
    await openBook();

    await logSession('120');

    expect(await screen.findByRole('button', { name: 'Page 120 of 300' })).toBeOnTheScreen();
  });

  it('raises pages per week by 70', async () => {
    await openBook();

    await logSession('120');
    await openStats();

    expect(await screen.findByLabelText(/^Pages per week, 70/)).toBeOnTheScreen();
  });
});

describe('a session that ends on the last page', () => {
  it('asks "Mark as finished?"', async () => {
    await openBook();

    await logSession('300');

    expect(await screen.findByRole('heading', { name: 'Mark as finished?' })).toBeOnTheScreen();
  });

  it('sets Finished when the reader accepts', async () => {
    await openBook();
    await logSession('300');

    await pressControl('Mark as finished');

    expect(await screen.findByRole('radio', { name: 'Finished', checked: true })).toBeOnTheScreen();
  });

  it('advances the goal by 1 when the reader accepts', async () => {
    await openBook();
    await logSession('300');

    await pressControl('Mark as finished');
    await openStats();

    expect(await screen.findByLabelText(/1 of 12/)).toBeOnTheScreen();
  });

  it('keeps Reading when the reader declines', async () => {
    await openBook();
    await logSession('300');

    await pressControl('Not yet');

    expect(screen.getByRole('radio', { name: 'Reading' })).toBeChecked();
  });
});
