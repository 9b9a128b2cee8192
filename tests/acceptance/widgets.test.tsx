import { act, screen } from '@testing-library/react-native';

import { buildBook } from '../builders';
import { emitAppState, renderApp } from '../renderApp';
import { createTestContext, type TestContext } from '../testContext';

const GOALS = [{ year: 2026, targetBooks: 12 }];

function getCurrentEntry({ widgets }: TestContext) {
  return widgets.snapshots.at(-1).entries[0];
}

describe('the widgets', () => {
  it('receive the current book at launch', async () => {
    const context = await createTestContext({
      books: [buildBook({ title: 'Emma', status: 'reading' })],
    });

    await renderApp(context);

    expect(getCurrentEntry(context).freeBook).toMatchObject({ title: 'Emma' });
  });

  it('unlock when the store reports a subscription', async () => {
    const context = await createTestContext({ goals: GOALS });
    await renderApp(context);

    await act(async () => context.billing.control.setValue('active'));

    expect(getCurrentEntry(context).goal).toMatchObject({ summary: '0 of 12 books' });
  });

  it('drop last year’s goal when the app returns to the foreground in a new year', async () => {
    const context = await createTestContext({ goals: GOALS });
    context.billing.control.setValue('active');
    await renderApp(context);

    context.clock.setNow(new Date(2027, 0, 1));
    await emitAppState('active');

    expect(getCurrentEntry(context).goal).toMatchObject({ text: 'Set a reading goal' });
  });

  it('leave the app running when their write fails', async () => {
    const context = await createTestContext();
    jest.spyOn(context.widgets, 'writeSnapshot').mockRejectedValue(new Error('Injected failure'));

    await renderApp(context);

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeOnTheScreen();
  });
});
