import { screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '@tests/renderApp';
import { createTestContext, type TestContext } from '@tests/testContext';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
  context.scanner.actions.barcode.run('9780141439518');
  await renderApp(context);
  await pressControl('Add book');
});

describe('scanning ISBN 9780141439518 on a fresh install', () => {
  it('opens Edit Book with the title, author, page count and cover', async () => {
    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Pride and Prejudice');
    expect(screen.getByLabelText('Author')).toHaveDisplayValue('Jane Austen');
    expect(screen.getByLabelText('Pages')).toHaveDisplayValue('400');
    expect(screen.getByRole('button', { name: 'Change cover' })).toBeOnTheScreen();
  });

  it('shows one book in the Library after saving', async () => {
    await pressControl('Save');
    await screen.findByRole('heading', { name: 'Pride and Prejudice' });
    await pressControl('Back');

    expect(await screen.findAllByRole('button', { name: /^Pride and Prejudice/ })).toHaveLength(1);
    expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
  });

  it('stores the cover on the phone after saving', async () => {
    await pressControl('Save');

    await waitFor(async () =>
      expect(await context.files.listFileNames(context.files.coversDirectoryUri)).toHaveLength(1),
    );
  });

  it('saves without waiting for the cover download', async () => {
    jest.spyOn(context.files, 'downloadFile').mockReturnValue(new Promise(() => {}));

    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Pride and Prejudice' })).toBeOnTheScreen();
  });
});
