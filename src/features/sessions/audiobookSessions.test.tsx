import { screen } from '@testing-library/react-native';

import { BOOK_ID } from '@tests/bookContext';
import { buildSession } from '@tests/builders';
import { fillField, pressControl } from '@tests/renderApp';
import { renderBookDetail } from '@tests/renderBookDetail';

const AUDIOBOOK_FIELDS = { format: 'audio', currentPage: 0, pageCount: null } as const;

describe('an audiobook without a pageCount', () => {
  async function openSessionForm() {
    await renderBookDetail(AUDIOBOOK_FIELDS);
    await pressControl('Log session');
    await screen.findByRole('button', { name: 'Save session' });
  }

  it('has no page fields', async () => {
    await openSessionForm();

    expect(screen.queryByLabelText('To page')).toBeNull();
  });

  it('requires the minutes', async () => {
    await openSessionForm();

    await pressControl('Save session');

    expect(await screen.findByText('Enter a whole number from 1 to 1,440.')).toBeOnTheScreen();
  });

  it('shows the entered minutes on Book Detail', async () => {
    await openSessionForm();
    await fillField('Minutes', '90');

    await pressControl('Save session');

    expect(await screen.findByText('Reading time · 1 h 30 min')).toBeOnTheScreen();
  });

  it('saves a running timer without any input', async () => {
    await openSessionForm();
    await pressControl('Start timer');

    await pressControl('Save session');

    expect(await screen.findByText('Reading time · 1 min')).toBeOnTheScreen();
  });

  it('keeps the page fields of a stored session with pages', async () => {
    const sessions = [buildSession({ bookId: BOOK_ID, endPage: 20 })];
    await renderBookDetail(AUDIOBOOK_FIELDS, { sessions });
    await pressControl(/^Sessions/, 'tab');

    await pressControl(/Pages 0–20/);

    expect(await screen.findByLabelText('To page')).toHaveDisplayValue('20');
  });
});
