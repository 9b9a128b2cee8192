import { screen } from '@testing-library/react-native';

import { buildBook } from '@tests/builders';
import { pressControl, renderApp } from '@tests/renderApp';
import { createTestContext, createTestServices } from '@tests/testContext';

describe('deep links', () => {
  it('puts the Library beneath a linked book', async () => {
    await renderApp(await createTestContext({ books: [buildBook({ id: 'emma' })] }), 'book/emma');

    await pressControl('Back');

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
  });

  it.each(['Export?format=csv', 'EditBook', 'book/%E0%A4%A'])(
    'opens the Library for the unsupported path %s',
    async (path) => {
      await renderApp(createTestServices(), path);

      expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
    },
  );
});
