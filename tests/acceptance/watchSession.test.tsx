import { act, screen } from '@testing-library/react-native';

import { buildBook } from '../builders';
import { pressControl, renderApp } from '../renderApp';
import { createTestContext } from '../testContext';

it('shows a session logged while the phone was away, with origin watch', async () => {
  const context = await createTestContext({
    books: [buildBook({ id: 'emma', status: 'reading', pageCount: 300, currentPage: 50 })],
  });
  await renderApp(context, 'book/emma');
  await pressControl(/^Sessions/, 'tab');
  context.watch.control.setValue('disconnected');
  await act(async () => context.watch.actions.watchSession.run('70'));
  expect(screen.queryByText('Watch')).not.toBeOnTheScreen();

  await act(async () => context.watch.control.setValue('connected'));

  expect(await screen.findByText('Watch')).toBeOnTheScreen();
  expect(await context.database.selectFrom('sessions').selectAll().execute()).toMatchObject([
    { bookId: 'emma', startPage: 50, endPage: 120, origin: 'watch' },
  ]);
});
