import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, restartApp } from '@tests/renderApp';
import { createTestContext, type TestContext } from '@tests/testContext';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.connectivity.control.setValue('offline');
  await renderApp(context);
  await pressControl('Add book');
  await pressControl('Search', 'radio');
  await fillField('Title, author or ISBN', 'Persuasion');
  await pressControl('Search');
});

describe('searching for a title in airplane mode', () => {
  it('shows the offline message', async () => {
    expect(
      await screen.findByText("Couldn't reach the catalogue — enter manually"),
    ).toBeOnTheScreen();
  });

  it('saves the manually entered book', async () => {
    await fillField('Author', 'Jane Austen');
    await pressControl('Save');
    await screen.findByRole('heading', { name: 'Persuasion' });

    await restartApp(context);

    expect(
      await screen.findByRole('button', { name: /^Persuasion, Jane Austen/ }),
    ).toBeOnTheScreen();
  });
});
