import { screen } from '@testing-library/react-native';

import { BOOK_ID } from '@tests/bookContext';
import { buildQuote } from '@tests/builders';
import { fillField, pressControl } from '@tests/renderApp';
import { renderBookDetail } from '@tests/renderBookDetail';
import { failStatements } from '@tests/testContext';

describe('a new quote', () => {
  async function enterQuote(text: string) {
    const context = await renderBookDetail();
    await pressControl('Add quote');
    await fillField('Quote', text);
    return context;
  }

  it('appears on Book Detail with its page and comment', async () => {
    await enterQuote(' Time will explain.\n');
    await fillField('Page', '12');
    await fillField('Comment', 'Lady Russell');

    await pressControl('Save quote');

    const expectedName = '“Time will explain.” · Page 12 · Lady Russell';
    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('rejects blank text', async () => {
    await enterQuote(' \n');

    await pressControl('Save quote');

    expect(await screen.findByText('Enter the quote.')).toBeOnTheScreen();
  });

  it('keeps the text after a failed write', async () => {
    failStatements(await enterQuote('Time will explain.'));

    await pressControl('Save quote');

    await screen.findByText(/^Couldn’t save that/);
    expect(screen.getByLabelText('Quote')).toHaveDisplayValue('Time will explain.');
  });

  it('asks before closing with unsaved text', async () => {
    await enterQuote('Time will explain.');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored quote', () => {
  async function openStoredQuote() {
    const quote = buildQuote({ bookId: BOOK_ID, text: 'Time will explain.', comment: 'Private' });
    const context = await renderBookDetail({}, { quotes: [quote] });
    await pressControl(/Time will explain/);
    return context;
  }

  it('shows its edited text', async () => {
    await openStoredQuote();
    await fillField('Quote', 'You pierce my soul.');

    await pressControl('Save quote');

    expect(await screen.findByText('“You pierce my soul.”')).toBeOnTheScreen();
  });

  it('is deleted after confirmation', async () => {
    await openStoredQuote();
    await pressControl('Delete quote');

    await pressControl('Delete');

    expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
  });

  it('is shared with its author and title, without its comment', async () => {
    const { sharing } = await openStoredQuote();

    await pressControl('Share quote');

    expect(sharing.sharedTexts).toEqual(['“Time will explain.”\n— Jane Austen, Persuasion']);
  });

  it('reports a share failure', async () => {
    const { sharing } = await openStoredQuote();
    jest.spyOn(sharing, 'shareText').mockRejectedValue(new Error('Injected failure'));

    await pressControl('Share quote');

    expect(await screen.findByText(/^Couldn’t share this quote/)).toBeOnTheScreen();
  });
});
