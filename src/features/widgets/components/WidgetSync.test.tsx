import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';

import { LocalizationProvider } from '@/i18n/LocalizationProvider';
import { DatabaseContext } from '@/queries/DatabaseContext';
import { createQueryClient, invalidateDatabaseQueries } from '@/queries/queryClient';
import { ServicesContext } from '@/services/ServicesContext';
import { createStores, StoresContext } from '@/stores/stores';
import { buildBook } from '@tests/builders';
import { flushUpdates } from '@tests/renderApp';
import { createTestContext } from '@tests/testContext';

import { WidgetSync } from './WidgetSync';

async function renderWidgetSync() {
  const context = await createTestContext({
    books: [buildBook({ status: 'reading', currentPage: 50, pageCount: 200 })],
  });
  const stores = createStores(context.keyValueStorage);
  const queryClient = createQueryClient();
  await render(
    <ServicesContext value={context}>
      <StoresContext value={stores}>
        <QueryClientProvider client={queryClient}>
          <DatabaseContext value={context.database}>
            <LocalizationProvider>
              <WidgetSync />
            </LocalizationProvider>
          </DatabaseContext>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>,
  );
  await flushUpdates();

  return {
    widgets: context.widgets,
    getLastSnapshot: () => context.widgets.snapshots.at(-1),
    updateSettings: (settings) => act(async () => stores.settings.setState(settings)),
    updateBook: (fields) =>
      act(async () => {
        await context.database.updateTable('books').set(fields).execute();
        await invalidateDatabaseQueries(queryClient);
      }),
  };
}

describe('WidgetSync', () => {
  it('writes the snapshot after the progress changes', async () => {
    const { updateBook, getLastSnapshot } = await renderWidgetSync();

    await updateBook({ currentPage: 100 });

    expect(getLastSnapshot().entries[0].freeBook).toMatchObject({ progressText: '50%' });
  });

  it('writes the snapshot after the cover changes', async () => {
    const { updateBook, getLastSnapshot } = await renderWidgetSync();

    await updateBook({ coverPath: 'persuasion.jpg' });

    expect(getLastSnapshot().coverUri).toMatch(/covers\/persuasion\.jpg$/);
  });

  it('writes the snapshot after the theme changes', async () => {
    const { updateSettings, getLastSnapshot } = await renderWidgetSync();

    await updateSettings({ theme: 'burgundy' });

    expect(getLastSnapshot().palettes.light.background).toBe('#1e1b18');
  });

  it('writes the snapshot after the language changes', async () => {
    const { updateSettings, getLastSnapshot } = await renderWidgetSync();

    await updateSettings({ language: 'tr' });

    expect(getLastSnapshot().entries[0].freeBook).toMatchObject({ progressText: '%25' });
  });

  it('writes nothing after a change that no widget shows', async () => {
    const { updateBook, widgets } = await renderWidgetSync();

    await updateBook({ notes: 'A gift' });

    expect(widgets.snapshots).toHaveLength(1);
  });

  it('writes the next change after a failed write', async () => {
    const { updateBook, widgets, getLastSnapshot } = await renderWidgetSync();
    jest.spyOn(widgets, 'writeSnapshot').mockRejectedValueOnce(new Error('Injected failure'));
    await updateBook({ currentPage: 100 });

    await updateBook({ currentPage: 150 });

    expect(getLastSnapshot().entries[0].freeBook).toMatchObject({ progressText: '75%' });
  });

  it('starts no write while another is pending', async () => {
    const { updateBook, widgets } = await renderWidgetSync();
    const writeSnapshot = jest
      .spyOn(widgets, 'writeSnapshot')
      .mockReturnValue(new Promise(() => {}));
    await updateBook({ currentPage: 100 });

    await updateBook({ currentPage: 150 });

    expect(writeSnapshot).toHaveBeenCalledTimes(1);
  });
});
