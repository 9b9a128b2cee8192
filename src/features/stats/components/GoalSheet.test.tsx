import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, restartApp } from '@tests/renderApp';
import { createTestContext, failStatements } from '@tests/testContext';

const FIELD_LABEL = 'Books to read in 2026';

async function enterNewGoal(text: string) {
  const context = await createTestContext();
  await renderApp(context, 'stats');
  await pressControl('Set a goal');
  await fillField(FIELD_LABEL, text);
  return context;
}

describe('GoalSheet', () => {
  it.each([
    { text: '1', expectedName: 'Yearly goal, 0 of 1' },
    { text: '999', expectedName: 'Yearly goal, 0 of 999' },
    { text: '٢٤', expectedName: 'Yearly goal, 0 of 24' },
  ])('saves the target $text', async ({ text, expectedName }) => {
    await enterNewGoal(text);

    await pressControl('Save');

    expect(await screen.findByLabelText(expectedName)).toBeOnTheScreen();
  });

  it.each(['', '0', '1000', '2.5'])('rejects the target "%s"', async (text) => {
    await enterNewGoal(text);

    await pressControl('Save');

    expect(await screen.findByText('Enter a whole number from 1 to 999.')).toBeOnTheScreen();
  });

  it('keeps the goal after a restart', async () => {
    const context = await enterNewGoal('24');
    await pressControl('Save');

    await restartApp(context, 'stats');

    expect(await screen.findByLabelText('Yearly goal, 0 of 24')).toBeOnTheScreen();
  });

  it('keeps the typed target after a failed write', async () => {
    failStatements(await enterNewGoal('24'), /into "goals"/);

    await pressControl('Save');
    await screen.findByText(/^Couldn’t save that/);

    expect(screen.getByDisplayValue('24')).toBeOnTheScreen();
  });

  it('asks before discarding a typed target', async () => {
    await enterNewGoal('24');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('removes the goal', async () => {
    await renderApp(await createTestContext({ goals: [{ year: 2026, targetBooks: 12 }] }), 'stats');
    await pressControl('Change goal');

    await pressControl('Remove goal');

    expect(await screen.findByRole('button', { name: 'Set a goal' })).toBeOnTheScreen();
  });
});
