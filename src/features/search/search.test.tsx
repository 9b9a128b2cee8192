import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildBook, buildBooks, buildDiaryEntry, buildSession } from '@tests/builders';
import { fillField, pressControl, renderApp, restartApp } from '@tests/renderApp';
import { createTestContext, failStatements } from '@tests/testContext';

const FIELD_LABEL = 'Search your library';

async function submitQuery(query) {
  await fillField(FIELD_LABEL, query);
  await fireEvent(screen.getByLabelText(FIELD_LABEL), 'submitEditing');
  await pressControl('Clear search');
}

describe('Search', () => {
  it('shows "Nothing found" without a match', async () => {
    await renderApp(await createTestContext({ books: [buildBook()] }), 'search');

    await fillField(FIELD_LABEL, 'zeppelin');

    expect(await screen.findByRole('heading', { name: 'Nothing found' })).toBeOnTheScreen();
  });

  it('announces the number of matches', async () => {
    await renderApp(await createTestContext({ books: buildBooks(6) }), 'search');

    await fillField(FIELD_LABEL, 'book');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Books\W+6$/),
    );
  });

  it('replaces stale results with a retry when their refresh fails', async () => {
    const context = await createTestContext({ books: buildBooks(1) });
    await renderApp(context, 'search');
    await fillField(FIELD_LABEL, 'book');
    await pressControl(/^Book 1,/);
    await pressControl('Finished', 'radio');
    failStatements(context, /bookSearch/);

    await pressControl('Back');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('lists further results after "Show more"', async () => {
    await renderApp(await createTestContext({ books: buildBooks(6) }), 'search');
    await fillField(FIELD_LABEL, 'book');

    await pressControl('Show more, Books');

    expect(await screen.findByRole('button', { name: /^Book 1,/ })).toBeOnTheScreen();
  });

  it('opens a diary result at the sessions of its book', async () => {
    const context = await createTestContext({
      books: [buildBook({ id: 'book' })],
      sessions: [buildSession({ id: 'session', bookId: 'book' })],
      diaryEntries: [buildDiaryEntry({ sessionId: 'session', text: 'Rain all day' })],
    });
    await renderApp(context, 'search');
    await fillField(FIELD_LABEL, 'rain');

    await pressControl(/^Rain all day/);

    expect(await screen.findByRole('tab', { name: /^Sessions/ })).toBeSelected();
  });

  it('offers a retry when the query fails', async () => {
    const context = await createTestContext();
    await renderApp(context, 'search');
    failStatements(context, /bookSearch/);

    await fillField(FIELD_LABEL, 'emma');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('keeps the ten latest searches across a restart', async () => {
    const context = await createTestContext();
    await renderApp(context, 'search');
    for (const letter of 'abcdefghijk') await submitQuery(letter);

    await restartApp(context, 'search');

    const rows = await screen.findAllByRole('button', { name: /^[a-k]$/ });
    expect(rows.map((row) => row.props.accessibilityLabel).join('')).toBe('kjihgfedcb');
  });

  it('lists a repeated search once', async () => {
    await renderApp(await createTestContext(), 'search');

    await submitQuery('whale');
    await submitQuery('Whale');

    expect(screen.getAllByRole('button', { name: /whale/i })).toHaveLength(1);
  });

  it('clears the recent searches', async () => {
    await renderApp(await createTestContext(), 'search');
    await submitQuery('whale');

    await pressControl('Clear recent searches');

    expect(screen.queryByRole('button', { name: 'whale' })).toBeNull();
  });
});
