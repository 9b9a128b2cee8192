import { screen } from '@testing-library/react-native';

import { buildBook } from '@tests/builders';
import { pressControl, renderApp } from '@tests/renderApp';
import { createTestContext, createTestServices, failStatements } from '@tests/testContext';

describe('startup', () => {
  it('shows the five tabs', async () => {
    await renderApp(createTestServices());

    expect(
      await screen.findAllByRole('tab', { name: /^(Library|Shelves|Search|Stats|Settings)$/ }),
    ).toHaveLength(5);
  });

  it('shows the recovery screen when the schema version is newer', async () => {
    const context = await createTestContext({ books: [buildBook()] });
    context.sql.sqlite.pragma('user_version = 99');

    await renderApp(context);

    expect(
      await screen.findByRole('heading', { name: 'Update Deckle to open your library' }),
    ).toBeVisible();
  });

  it('shows the recovery screen when a migration fails', async () => {
    const services = createTestServices();
    failStatements(services, /create table quotes/);

    await renderApp(services);

    expect(
      await screen.findByRole('heading', { name: 'Couldn’t open your library' }),
    ).toBeVisible();
  });

  it('opens the library when a retry succeeds', async () => {
    const services = createTestServices();
    jest.spyOn(services.sql, 'openConnection').mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    await renderApp(services);

    await pressControl('Try again');

    expect(await screen.findByRole('tab', { name: 'Library' })).toBeSelected();
  });
});
