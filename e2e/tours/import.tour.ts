import type { Page } from '@playwright/test';

import { generateGoodreadsCsv } from '@dev/scenarios/generateGoodreadsCsv';

import type { TourContext } from './tour';

const NEW_BOOK_COUNT = 412;
const SAMPLE_DUPLICATES = ['To the Lighthouse,Virginia Woolf', 'Middlemarch,George Eliot'];

const GOODREADS_CSV =
  generateGoodreadsCsv({ rowCount: NEW_BOOK_COUNT, seed: 1 }) +
  [...SAMPLE_DUPLICATES, ',Anonymous'].map((cells) => `,${cells}${','.repeat(21)}`).join('\n');

const RESAVED_CSV = `Title,Author,ISBN13,Date Read,Exclusive Shelf
Agnes Grey,Anne Brontë,9.78E+12,3/4/24,read
Cranford,Elizabeth Gaskell,9.78E+12,########,read
Pamela, or Virtue Rewarded,Samuel Richardson,,,read
Cranford,Elizabeth Gaskell,,,read`;

/** Stops the timers on which the importer yields, so that a transient step stays on the screen. */
async function suspendYields(page: Page) {
  const suspension = await page.evaluateHandle(`(() => {
    const originalSetTimeout = window.setTimeout;
    const callbacks = [];
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === 0 ? -callbacks.push(callback) : originalSetTimeout(callback, delayMs, ...args);
    return {
      resumeYields() {
        window.setTimeout = originalSetTimeout;
        callbacks.forEach((callback) => callback());
      },
    };
  })()`);
  return () => suspension.evaluate((handle) => handle.resumeYields());
}

export default async function visitImport(context: TourContext) {
  const { page, t, openApp, pressControl, captureState } = context;

  async function pickFile(buttonLabel: string, text: string) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressControl(buttonLabel);
    await (
      await fileChooser
    ).setFiles({
      name: 'goodreads_library_export.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    });
  }

  async function captureWithText(stateName: string, text: string) {
    await page.getByText(text).first().waitFor();
    await captureState(stateName);
  }

  await openApp('/settings', { billing: 'active' });
  await pressControl(t('settings.importCsv'));
  await captureState('pick');
  await pickFile(t('import.chooseFile'), 'Date,Amount\n2025-01-02,12.50');
  await captureWithText('refused', t('import.refusal.noTitleColumn'));

  await pickFile(t('import.chooseAnotherFile'), ['Title,Author', ...SAMPLE_DUPLICATES].join('\n'));
  await captureWithText('nothing-new', t('import.alreadyInLibrary'));

  const resumeReading = await suspendYields(page);
  await pickFile(t('import.chooseAnotherFile'), GOODREADS_CSV);
  await captureWithText('reading', t('import.readingFile'));
  await resumeReading();
  await captureWithText('preview', t('import.newShelves'));

  const resumeImport = await suspendYields(page);
  await pressControl(t('import.importBooks', { count: NEW_BOOK_COUNT }));
  await captureWithText('importing', t('import.importing'));
  await resumeImport();
  await captureWithText('summary', t('import.addedCaption', { count: NEW_BOOK_COUNT }));

  await pressControl(t('common.done'));
  await pressControl(t('settings.importCsv'));
  await pickFile(t('import.chooseFile'), RESAVED_CSV);
  await captureWithText('date-question', t('import.dateOrder.dmy'));
  await page.getByRole('radio', { name: t('import.dateOrder.dmy') }).click();
  await pressControl(t('import.importBooks', { count: 2 }));
  await captureWithText('summary-unreadable', t('import.addedCaption', { count: 2 }));

  await openApp('/settings', { scenario: 'empty', billing: 'free' });
  await pressControl(t('settings.importCsv'));
  await pickFile(t('import.chooseFile'), GOODREADS_CSV);
  await captureWithText('over-limit', t('import.importAllWithPro'));
}
